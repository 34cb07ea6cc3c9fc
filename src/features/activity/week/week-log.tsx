import type { ReactElement } from 'react';

import { formatDay, formatDuration, useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { EmptyState, RowGroup, Section } from '@/ui';

import { ACTIVITY_ICONS } from '../activity';
import { ActivityRow } from '../activity-row';

import type { DayProgress } from './weekly-progress';

/** The week's activities by day, newest first. */
export function WeekLog({ days }: { days: DayProgress[] }): ReactElement {
  const { t } = useTranslation('activity');
  const today = useToday();
  const activeDays = days.filter((day) => day.activities.length > 0).reverse();
  if (activeDays.length === 0) {
    const emptyKey = days.some((day) => day.date === today) ? 'emptyCurrent' : 'emptyPast';
    return (
      <EmptyState
        icon={ACTIVITY_ICONS.walk}
        tone="activity"
        title={t(`week.${emptyKey}.title`)}
        message={t(`week.${emptyKey}.message`)}
      />
    );
  }
  return (
    <>
      {activeDays.map(({ date, minutes, activities }) => (
        <Section
          key={date}
          title={formatDay(date, today)}
          detail={activities.length > 1 ? formatDuration(minutes) : undefined}
        >
          <RowGroup>
            {activities.map((activity) => (
              <ActivityRow key={activity.id} activity={activity} variant="log" />
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}
