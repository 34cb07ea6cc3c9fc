import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { Section } from '@/ui';

import { BadgeGrid } from './badge-grid';
import { useBadgeStates } from './use-badge-states';

const BADGE_COUNT = 3;

/** The Dashboard's section on the newest badges. The easiest locked ones fill an incomplete row. */
export function RecentBadgesCard({ dogId }: { dogId: string }): ReactElement {
  const { t } = useTranslation('achievements');
  const badges = useBadgeStates(dogId).slice(0, BADGE_COUNT);
  return (
    <Section
      title={badges.some(({ earnedAt }) => earnedAt !== null) ? t('badges.recent') : t('badges.first')}
      action={{
        label: t('badges.all'),
        accessibilityLabel: t('badges.showAll'),
        onPress: () => router.push(`/dogs/${dogId}/achievements`),
      }}
    >
      <BadgeGrid badges={badges} />
    </Section>
  );
}
