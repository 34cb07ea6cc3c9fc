import { replaceEqualDeep } from '@tanstack/react-query';
import { shallow } from 'zustand/vanilla/shallow';

import type { AnyRecord, DogChanges, DogRecords, ServerDog } from './records';

/** Applies a snapshot or a delta. Whatever did not change keeps its reference, so it is not rendered again. */
export function mergeChanges(previous: ServerDog | undefined, changes: DogChanges): ServerDog {
  const previousRecords = previous?.records ?? {};
  const changedRecords = changes.records as unknown as DogRecords;
  const deletedIds = changes.deleted_ids as Record<string, string[]>;
  const records: DogRecords = changes.is_snapshot ? {} : { ...previousRecords };

  for (const collection of new Set([...Object.keys(changedRecords), ...Object.keys(deletedIds)])) {
    const previousById = indexById(previousRecords[collection]);
    const recordsById = indexById(records[collection]);
    for (const record of changedRecords[collection] ?? []) {
      recordsById.set(record.id, replaceEqualDeep(previousById.get(record.id), record));
    }
    deletedIds[collection]?.forEach((id) => recordsById.delete(id));
    records[collection] = reuseIfShallowEqual(previousRecords[collection], [...recordsById.values()]);
  }
  return reuseIfShallowEqual(previous, {
    cursor: changes.cursor,
    records: reuseIfShallowEqual(previous?.records, records),
  });
}

export function indexById(records: AnyRecord[] = []): Map<string, AnyRecord> {
  return new Map(records.map((record) => [record.id, record]));
}

export function reuseIfShallowEqual<Value extends object>(previous: Value | undefined, next: Value): Value {
  return previous && shallow(previous, next) ? previous : next;
}
