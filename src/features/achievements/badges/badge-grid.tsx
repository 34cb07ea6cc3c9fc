import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { Card, PressableScale, spacing, Text, useScaledWidth } from '@/ui';

import { Medal } from '../medal';

import { BadgeSheet } from './badge-sheet';
import { BADGE_SYMBOLS, type BadgeCode } from './badge-symbols';
import type { BadgeState } from './use-badge-states';

const MIN_WIDTH_FOR_THREE_COLUMNS = 300;

export function BadgeGrid({ badges }: { badges: BadgeState[] }): ReactElement {
  const { t } = useTranslation('achievements');
  const [openCode, setOpenCode] = useState<BadgeCode | null>(null);
  const isNarrow = useScaledWidth() < MIN_WIDTH_FOR_THREE_COLUMNS;
  const openBadge = badges.find(({ code }) => code === openCode);
  return (
    <Card style={styles.grid}>
      {badges.map(({ code, earnedAt, milestone }) => {
        const name = t(`badgeTexts.${code}.name`);
        const isEarned = earnedAt !== null;
        return (
          <PressableScale
            key={code}
            aria-label={t(isEarned ? 'badges.earned' : 'badges.locked', { name })}
            onPress={() => setOpenCode(code)}
            style={[styles.cell, isNarrow && styles.wideCell]}
          >
            <Medal
              symbol={BADGE_SYMBOLS[code]}
              isEarned={isEarned}
              size={66}
              progress={milestone && milestone.value / milestone.target}
            />
            <Text
              variant={isEarned ? 'captionStrong' : 'caption'}
              color={isEarned ? 'text' : 'muted'}
              align="center"
            >
              {name}
            </Text>
          </PressableScale>
        );
      })}
      {openBadge && <BadgeSheet badge={openBadge} onClose={() => setOpenCode(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  cell: { width: '33.33%', alignItems: 'center', gap: 6, paddingHorizontal: 2, paddingVertical: spacing.sm },
  wideCell: { width: '50%', paddingHorizontal: spacing.sm },
});
