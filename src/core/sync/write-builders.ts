import { replaceEqualDeep } from '@tanstack/react-query';

import type { LocalFile } from '@/core/services';

import type { Effect } from './effects';
import { getCollectionPath, type CollectionName, type RecordOf } from './records';
import type { WriteInput } from './write';

interface RecordWriteOptions<Collection extends CollectionName> {
  collection: Collection;
  record: RecordOf<Collection>;
  label: string;
  /** What the write changes in other records. */
  effects?: Effect[];
}

interface CreateWriteOptions<Collection extends CollectionName> extends RecordWriteOptions<Collection> {
  /** Defaults to `record`; the server ignores its read-only fields. */
  body?: object;
  file?: LocalFile;
}

interface UpdateWriteOptions<Collection extends CollectionName> extends RecordWriteOptions<Collection> {
  changes: Partial<RecordOf<Collection>>;
}

export function buildCreateWrite<Collection extends CollectionName>(
  options: CreateWriteOptions<Collection>,
): WriteInput {
  const { collection, record, label, body = record, file, effects = [] } = options;
  return {
    dogId: record.dog_id,
    label,
    method: 'post',
    path: getCollectionPath(record.dog_id, collection),
    body,
    file,
    effects: [{ type: 'insert', collection, record } as Effect, ...effects],
  };
}

/**
 * Sends only the `changes` that differ from `record`, so that it keeps other members' edits of other fields.
 * Returns null when none differs.
 */
export function buildUpdateWrite<Collection extends CollectionName>(
  options: UpdateWriteOptions<Collection>,
): WriteInput | null {
  const { collection, record, label, effects = [] } = options;
  const changes = pickChangedFields(record, options.changes);
  if (Object.keys(changes).length === 0) {
    return null;
  }
  return {
    dogId: record.dog_id,
    label,
    method: 'patch',
    path: `${getCollectionPath(record.dog_id, collection)}/${record.id}`,
    body: changes,
    effects: [{ type: 'patch', collection, id: record.id, changes } as Effect, ...effects],
  };
}

export function buildDeleteWrite<Collection extends CollectionName>(
  options: RecordWriteOptions<Collection>,
): WriteInput {
  const { collection, record, label, effects = [] } = options;
  return {
    dogId: record.dog_id,
    label,
    method: 'delete',
    path: `${getCollectionPath(record.dog_id, collection)}/${record.id}`,
    effects: [{ type: 'remove', collection, id: record.id } as Effect, ...effects],
  };
}

export function pickChangedFields<Item extends object>(record: Item, changes: Partial<Item>): Partial<Item> {
  const changedEntries = Object.entries(changes).filter(([field, value]) => {
    const previousValue = record[field as keyof Item];
    return value !== undefined && !isSameValue(previousValue, value);
  });
  return Object.fromEntries(changedEntries) as Partial<Item>;
}

const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;

function isSameValue(first: unknown, second: unknown): boolean {
  const areInstants = [first, second].every(
    (value) => typeof value === 'string' && INSTANT_PATTERN.test(value),
  );
  return areInstants
    ? Date.parse(first as string) === Date.parse(second as string)
    : replaceEqualDeep(first, second) === first;
}
