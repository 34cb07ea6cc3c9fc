import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { PawPrintIcon } from 'phosphor-react-native/src/icons/PawPrint';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { useServices } from '@/core/services';
import { useIsSignedIn } from '@/features/auth';
import { useOpenUrl } from '@/features/nearby-help';
import { Button, Card, IconTile, spacing, StackScreen, Text, useIsLargeText } from '@/ui';

const TOPICS = [
  { key: 'account', icon: UserIcon, tone: 'primary' },
  { key: 'dogs', icon: PawPrintIcon, tone: 'feeding' },
  { key: 'health', icon: HeartbeatIcon, tone: 'prevention' },
  { key: 'location', icon: MapPinIcon, tone: 'appointment' },
  { key: 'google', icon: GlobeIcon, tone: 'other' },
  { key: 'control', icon: DownloadSimpleIcon, tone: 'activity' },
] as const;

/** Needs no sign-in: Welcome links to it, and Health Connect can open it at any time. */
export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { privacyPolicyUrl } = useServices();
  const isSignedIn = useIsSignedIn();
  const isLargeText = useIsLargeText();
  const openUrl = useOpenUrl();
  return (
    <StackScreen title={t('privacy.title')} fallbackHref={isSignedIn ? '/settings' : '/welcome'}>
      <Text color="muted">{t('privacy.summary')}</Text>
      {privacyPolicyUrl && (
        <Button
          variant="secondary"
          icon={ArrowSquareOutIcon}
          label={t('privacy.openPolicy')}
          onPress={() => openUrl(privacyPolicyUrl)}
        />
      )}
      {TOPICS.map(({ key, icon, tone }) => (
        <Card key={key}>
          <View style={styles.heading}>
            {!isLargeText && <IconTile icon={icon} tone={tone} />}
            <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
              {t(`privacy.topics.${key}.title`)}
            </Text>
          </View>
          <Text>{t(`privacy.topics.${key}.text`)}</Text>
        </Card>
      ))}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
