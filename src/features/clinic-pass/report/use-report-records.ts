import { useMemo } from 'react';

import { addDays, toDate } from '@/core/format';
import { useLastSyncedAt, useRecordRange, useRecords } from '@/core/sync';

import { selectReportRecords, type Period, type ReportRecords, type ReportSection } from './report-records';

interface ReportRecordsResult {
  records: ReportRecords;
  /** True while doses or feedings from before the synced window load. */
  isLoading: boolean;
  /** True when they failed to load, so that the report would be incomplete. */
  isIncomplete: boolean;
  retry: () => void;
}

export function useReportRecords(
  dogId: string,
  period: Period,
  sections: readonly ReportSection[],
): ReportRecordsResult {
  const range = { since: toDate(period.startDate), until: toDate(addDays(period.endDate, 1)) };
  const doses = useRecordRange('tasks', sections.includes('doses') ? [dogId] : [], range);
  const feedings = useRecordRange('feedings', sections.includes('feedings') ? [dogId] : [], range);
  const symptoms = useRecords('symptoms', dogId);
  const weights = useRecords('weights', dogId);
  const visits = useRecords('vet_visits', dogId);
  const vaccinations = useRecords('vaccinations', dogId);
  const lastSyncedAt = useLastSyncedAt();
  const records = useMemo(
    () =>
      selectReportRecords(
        { doses: doses.records, feedings: feedings.records, symptoms, weights, visits, vaccinations },
        period,
        new Date(lastSyncedAt ?? 0),
      ),
    [doses.records, feedings.records, lastSyncedAt, period, symptoms, vaccinations, visits, weights],
  );
  return {
    records,
    isLoading: doses.isLoading || feedings.isLoading,
    isIncomplete: Boolean(doses.error ?? feedings.error),
    retry() {
      doses.retry();
      feedings.retry();
    },
  };
}
