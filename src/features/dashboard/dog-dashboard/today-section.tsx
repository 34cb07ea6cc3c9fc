import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { useMemo, type ReactElement } from 'react';

import { useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useRecords } from '@/core/sync';
import { ActivityRow } from '@/features/activity';
import { FeedingRow } from '@/features/feeding';
import { SymptomRow } from '@/features/health';
import { TaskRow, useTodayTasks } from '@/features/tasks';
import { Row, RowGroup, Section } from '@/ui';

import { buildTimeline, type TimelineEntry } from './timeline';

export function TodaySection({ dogId }: { dogId: string }): ReactElement {
  const { t } = useTranslation('dashboard');
  const today = useToday();
  const todayTasks = useTodayTasks(dogId);
  const feedings = useRecords('feedings', dogId);
  const activities = useRecords('activities', dogId);
  const symptoms = useRecords('symptoms', dogId);
  const entries = useMemo(
    () => buildTimeline({ todayTasks, feedings, activities, symptoms }, today),
    [todayTasks, feedings, activities, symptoms, today],
  );
  const openCount = todayTasks.filter((task) => task.state === 'open').length;
  const taskSummary = openCount > 0 ? t('today.openCount', { count: openCount }) : t('today.allDone');

  return (
    <Section title={t('today.title')} detail={todayTasks.length > 0 ? taskSummary : undefined}>
      <RowGroup>
        {entries.length === 0 && (
          <Row
            icon={SunHorizonIcon}
            tone="other"
            title={t('today.emptyTitle')}
            subtitle={t('today.emptyMessage')}
          />
        )}
        {entries.map((entry) => (
          <TimelineRow key={`${entry.type}/${entry.record.id}`} entry={entry} />
        ))}
      </RowGroup>
    </Section>
  );
}

function TimelineRow({ entry }: { entry: TimelineEntry }): ReactElement {
  switch (entry.type) {
    case 'task':
      return <TaskRow task={entry.record} />;
    case 'feeding':
      return <FeedingRow feeding={entry.record} />;
    case 'activity':
      return <ActivityRow activity={entry.record} />;
    case 'symptom':
      return <SymptomRow symptom={entry.record} />;
  }
}
