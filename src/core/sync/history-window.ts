import type { AnyRecord } from './records';

/** The collections that a snapshot cuts at `window_start`, each with the instant that decides. */
export const WINDOW_TIME_FIELDS = { activities: 'start_at', feedings: 'at', tasks: 'due_at' } as const;

export type WindowedCollection = keyof typeof WINDOW_TIME_FIELDS;

export function getRecordTimeMs(collection: WindowedCollection, record: object): number {
  return Date.parse(String((record as AnyRecord)[WINDOW_TIME_FIELDS[collection]]));
}

/** Keeps the records that a snapshot would hold. */
export function pruneRecords(collection: string, records: AnyRecord[], windowStart: string): AnyRecord[] {
  if (!(collection in WINDOW_TIME_FIELDS)) {
    return records;
  }
  const windowStartMs = Date.parse(windowStart);
  return records.filter(
    (record) =>
      getRecordTimeMs(collection as WindowedCollection, record) >= windowStartMs ||
      (record.state === 'open' && (record.category === 'prevention' || record.category === 'appointment')),
  );
}
