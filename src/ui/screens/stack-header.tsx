import type { Href } from 'expo-router';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/core/i18n';

import { IconButton, Text } from '../components';
import { sizes, spacing } from '../theme';

import { navigateBack } from './navigate-back';

export interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons. */
  actions?: ReactNode;
  /** Where Back leads when there is no history. The Dog List by default. */
  fallbackHref?: Href;
  /** Replaces the navigation that Back performs. */
  onBack?: () => void;
}

export function BackButton({
  fallbackHref,
  onBack,
}: Pick<StackHeaderProps, 'fallbackHref' | 'onBack'>): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={CaretLeftIcon}
      accessibilityLabel={t('back')}
      onPress={onBack ?? (() => navigateBack(fallbackHref))}
    />
  );
}

export function StackHeader({ title, subtitle, actions, ...backProps }: StackHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <BackButton {...backProps} />
      <View style={styles.titles}>
        <Text role="heading" variant="heading" align="center" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted" align="center" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    paddingBottom: 6,
  },
  titles: { flex: 1 },
  actions: { minWidth: sizes.touchTarget, flexDirection: 'row', gap: spacing.sm },
});
