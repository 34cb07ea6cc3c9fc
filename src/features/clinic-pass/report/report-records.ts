import { toPlainDate, type PlainDate } from '@/core/format';
import type { RecordOf } from '@/core/sync';
import { selectLatestVaccinations, sortNewestFirst, sortVaccinations, sortWeights } from '@/features/health';
import { getTaskDate, getTaskStatus } from '@/features/tasks';

export const REPORT_SECTIONS = [
  'doses',
  'symptoms',
  'weights',
  'feedings',
  'visits',
  'vaccinations',
] as const;

export type ReportSection = (typeof REPORT_SECTIONS)[number];

/** Both dates are included. */
export interface Period {
  startDate: PlainDate;
  endDate: PlainDate;
}

export interface ReportRecords {
  /** Tasks. */
  doses: readonly RecordOf<'tasks'>[];
  symptoms: readonly RecordOf<'symptoms'>[];
  weights: readonly RecordOf<'weights'>[];
  feedings: readonly RecordOf<'feedings'>[];
  visits: readonly RecordOf<'vet_visits'>[];
  vaccinations: readonly RecordOf<'vaccinations'>[];
}

/**
 * The records of `period`, newest first. An open dose counts only if its day was over at `lastSyncedAt`, since
 * another member may have given a later one. The latest vaccination of each name is included whatever its date.
 */
export function selectReportRecords(
  records: ReportRecords,
  period: Period,
  lastSyncedAt: Date,
): ReportRecords {
  function selectInPeriod<Item>(items: readonly Item[], getTime: (item: Item) => string): Item[] {
    const itemsInPeriod = items.filter((item) => {
      const date = toPlainDate(getTime(item));
      return date >= period.startDate && date <= period.endDate;
    });
    return sortNewestFirst(itemsInPeriod, getTime);
  }

  const settledDoses = records.doses.filter(
    (task) =>
      task.category === 'medication' &&
      (task.state !== 'open' || getTaskStatus(task, lastSyncedAt) === 'missed'),
  );
  const vaccinations = new Set([
    ...selectLatestVaccinations(records.vaccinations),
    ...selectInPeriod(records.vaccinations, ({ given_on }) => given_on),
  ]);
  return {
    doses: selectInPeriod(settledDoses, getTaskDate),
    symptoms: selectInPeriod(records.symptoms, ({ at }) => at),
    weights: sortWeights(selectInPeriod(records.weights, ({ on }) => on)),
    feedings: selectInPeriod(records.feedings, ({ at }) => at),
    visits: selectInPeriod(records.visits, ({ at }) => at),
    vaccinations: sortVaccinations([...vaccinations]),
  };
}
