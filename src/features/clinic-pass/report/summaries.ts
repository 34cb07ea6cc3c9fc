import { toPlainDate, type PlainDate } from '@/core/format';
import type { RecordOf } from '@/core/sync';
import type { Feeding } from '@/features/feeding';
import { getTaskDate, listGivenDoses } from '@/features/tasks';

const FEEDING_KIND_ORDER = ['meal', 'snack', 'water'];

export interface DoseSummary {
  title: string;
  dose: string | null;
  givenCount: number;
  missedDates: PlainDate[];
  skippedDates: PlainDate[];
  /** The dates of doses that more than one completion marks as given. */
  repeatedDates: PlainDate[];
}

export interface FeedingSummary extends Pick<Feeding, 'kind' | 'label' | 'unit'> {
  entryCount: number;
  /** Per day on which it was logged. Null for the entries without an amount. */
  dailyAmount: number | null;
}

/** One summary for each medication and dose among `tasks`, in which an open task is a missed dose. */
export function summarizeDoses(tasks: readonly RecordOf<'tasks'>[]): DoseSummary[] {
  return groupByKey(tasks, ({ title, dose }) => [title, dose])
    .map((group) => ({
      title: group[0].title,
      dose: group[0].dose,
      givenCount: group.filter(({ state }) => state === 'done').length,
      missedDates: group.filter(({ state }) => state === 'open').map(getTaskDate),
      skippedDates: group.filter(({ state }) => state === 'skipped').map(getTaskDate),
      repeatedDates: group.filter((task) => listGivenDoses([task]).length > 1).map(getTaskDate),
    }))
    .sort((first, second) => first.title.localeCompare(second.title));
}

/** One summary for each kind, food and unit. */
export function summarizeFeedings(feedings: readonly Feeding[]): FeedingSummary[] {
  return groupByKey(feedings, ({ kind, label, amount, unit }) => [kind, label?.toLowerCase(), amount && unit])
    .map((group) => {
      const { kind, label, unit, amount } = group[0];
      const totalAmount = group.reduce((total, feeding) => total + (feeding.amount ?? 0), 0);
      const dayCount = new Set(group.map(({ at }) => toPlainDate(at))).size;
      return { kind, label, unit, entryCount: group.length, dailyAmount: amount && totalAmount / dayCount };
    })
    .sort(
      (first, second) =>
        FEEDING_KIND_ORDER.indexOf(first.kind) - FEEDING_KIND_ORDER.indexOf(second.kind) ||
        second.entryCount - first.entryCount,
    );
}

function groupByKey<Item>(
  items: readonly Item[],
  getKeyParts: (item: Item) => unknown[],
): [Item, ...Item[]][] {
  const groupsByKey = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = JSON.stringify(getKeyParts(item));
    const group = groupsByKey.get(key);
    if (group) {
      group.push(item);
    } else {
      groupsByKey.set(key, [item]);
    }
  }
  return [...groupsByKey.values()];
}
