import { formatDate, toPlainDate } from '@/core/format';
import type { ListSection } from '@/ui';

/** `getTime` returns an instant or a plain date. Records with equal times keep their order. */
export function sortNewestFirst<Item>(records: readonly Item[], getTime: (record: Item) => string): Item[] {
  return records
    .map((record) => ({ record, timeMs: Date.parse(getTime(record)) }))
    .sort((first, second) => second.timeMs - first.timeMs)
    .map(({ record }) => record);
}

/** Gives each month or year of `sortedRecords` a section, in the device's zone. */
export function groupByPeriod<Item>(
  sortedRecords: readonly Item[],
  period: 'month' | 'year',
  getTime: (record: Item) => string,
): ListSection<Item>[] {
  const keyLength = period === 'month' ? 'YYYY-MM'.length : 'YYYY'.length;
  const itemsByKey = new Map<string, Item[]>();
  for (const record of sortedRecords) {
    const key = toPlainDate(getTime(record)).slice(0, keyLength);
    const items = itemsByKey.get(key) ?? [];
    items.push(record);
    itemsByKey.set(key, items);
  }
  return [...itemsByKey].map(([key, items]) => ({
    key,
    items,
    title: period === 'month' ? formatDate(`${key}-01`, 'monthYear') : key,
  }));
}
