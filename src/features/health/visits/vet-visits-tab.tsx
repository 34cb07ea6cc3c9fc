import { StethoscopeIcon } from 'phosphor-react-native/src/icons/Stethoscope';
import { useMemo, type ReactElement } from 'react';

import { formatDayAndTime, toDate, useToday, type PlainDate } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useRecords, type RecordOf } from '@/core/sync';
import { EmptyState, GroupedList } from '@/ui';

import { NotePreview } from '../records/note-preview';
import { RecordRow } from '../records/record-row';
import { groupByPeriod, sortNewestFirst } from '../records/sections';

import { VetVisitSheet } from './vet-visit-sheet';

export function VetVisitsTab({ dogId }: { dogId: string }): ReactElement {
  const { t } = useTranslation('health');
  const today = useToday();
  const visits = useRecords('vet_visits', dogId);
  const sections = useMemo(() => {
    const sortedVisits = sortNewestFirst(visits, ({ at }) => at);
    const startOfToday = toDate(today);
    const upcomingVisits = sortedVisits.filter(({ at }) => new Date(at) >= startOfToday).reverse();
    return [
      { key: 'upcoming', title: t('visits.upcoming'), items: upcomingVisits },
      ...groupByPeriod(sortedVisits.slice(upcomingVisits.length), 'year', ({ at }) => at),
    ];
  }, [t, today, visits]);
  return (
    <GroupedList
      sections={sections}
      renderRow={(visit) => <VetVisitRow visit={visit} today={today} />}
      ListEmptyComponent={
        <EmptyState
          icon={StethoscopeIcon}
          tone="appointment"
          title={t('visits.emptyTitle')}
          message={t('visits.emptyMessage')}
        />
      }
    />
  );
}

function VetVisitRow({ visit, today }: { visit: RecordOf<'vet_visits'>; today: PlainDate }): ReactElement {
  return (
    <RecordRow
      record={visit}
      icon={StethoscopeIcon}
      tone="appointment"
      title={visit.reason}
      details={[formatDayAndTime(visit.at, today), visit.clinic_name]}
      renderSheet={(record, onClose) => (
        <VetVisitSheet dogId={record.dog_id} visit={record} onClose={onClose} />
      )}
    >
      <NotePreview note={visit.notes} />
    </RecordRow>
  );
}
