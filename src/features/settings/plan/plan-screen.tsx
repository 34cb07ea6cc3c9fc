import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/core/i18n';
import {
  Banner,
  Button,
  Card,
  Divider,
  IconTile,
  showToast,
  spacing,
  StackScreen,
  Text,
  useIsLargeText,
  useTheme,
} from '@/ui';

import { usePlan } from './use-plan';

const FEATURES = ['pack', 'health', 'offline', 'export'] as const;

export function PlanScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { plan, status, pendingAction, runAction } = usePlan();
  const canPurchase = plan === 'free' && (status === 'ok' || status === 'declined');

  async function restorePurchases(): Promise<void> {
    if ((await runAction('restore')) === 'ok') {
      showToast({ message: t('plan.restored') });
    }
  }

  return (
    <StackScreen title={t('plan.title')} fallbackHref="/settings">
      <Card>
        <View style={styles.line}>
          {!isLargeText && (
            <IconTile icon={plan === 'free' ? SparkleIcon : HeartIcon} tone="medication" size={56} />
          )}
          <View style={styles.text}>
            <Text role="heading" aria-level={2} variant="subtitle">
              {t(`plan.names.${plan}`)}
            </Text>
            <Text color="muted">{t(`plan.summaries.${plan}`)}</Text>
          </View>
        </View>
        <Divider />
        {FEATURES.map((feature) => (
          <View key={feature} style={styles.line}>
            <CheckIcon color={colors.primary} size={18} weight="bold" />
            <Text style={styles.text}>{t(`plan.features.${feature}`)}</Text>
          </View>
        ))}
      </Card>
      {status && status !== 'ok' && <Banner icon={InfoIcon} message={t(`plan.statuses.${status}`)} />}
      {canPurchase && (
        <Button
          icon={HeartIcon}
          label={t('plan.purchase')}
          isLoading={pendingAction === 'purchase'}
          onPress={() => void runAction('purchase')}
        />
      )}
      <Button
        variant="secondary"
        label={t('plan.restore')}
        isLoading={pendingAction === 'restore'}
        onPress={() => void restorePurchases()}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
