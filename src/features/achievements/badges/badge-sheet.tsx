import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate, formatDistance, formatNumber } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { Sheet, spacing, Tag, Text } from '@/ui';

import { Medal } from '../medal';

import { BADGE_SYMBOLS } from './badge-symbols';
import type { BadgeState } from './use-badge-states';

const DISTANCES_KM: Partial<Record<BadgeState['code'], number>> = { distance_100: 100, distance_500: 500 };

export function BadgeSheet({ badge, onClose }: { badge: BadgeState; onClose: () => void }): ReactElement {
  const { t } = useTranslation('achievements');
  const { code, earnedAt, milestone } = badge;
  const distanceKm = DISTANCES_KM[code];
  const formatValue = distanceKm ? formatDistance : formatNumber;
  const lockedLabel =
    milestone && milestone.target > 1
      ? t('badges.progress', { value: formatValue(milestone.value), target: formatValue(milestone.target) })
      : t('badges.notEarned');
  return (
    <Sheet title={t(`badgeTexts.${code}.name`)} onClose={onClose}>
      <View style={styles.content}>
        <Medal
          symbol={BADGE_SYMBOLS[code]}
          isEarned={earnedAt !== null}
          size={132}
          progress={milestone && milestone.value / milestone.target}
        />
        <Text align="center">
          {t(`badgeTexts.${code}.rule`, { distance: formatDistance(distanceKm ?? 0) })}
        </Text>
        {earnedAt === null ? (
          <Tag label={lockedLabel} />
        ) : (
          <Tag
            icon={CheckIcon}
            tone={BADGE_SYMBOLS[code].tone}
            label={t('badges.earnedOn', { date: formatDate(earnedAt, 'long') })}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center', gap: spacing.lg, padding: spacing.lg } });
