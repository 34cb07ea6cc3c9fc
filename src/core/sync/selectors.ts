import { compareInstants } from '@/core/format/dates';

import { getTargetId } from './effects';
import type { CollectionName, Dog, RecordOf } from './records';
import type { SyncState } from './sync-store';
import type { Write } from './write';

const NO_RECORDS: readonly never[] = [];

/** In no particular order. The array keeps its reference until one of its records changes. */
export function selectRecords<Collection extends CollectionName>(
  state: SyncState,
  collection: Collection,
  dogId: string,
): readonly RecordOf<Collection>[] {
  return (state.dogs[dogId]?.[collection] ?? NO_RECORDS) as unknown as RecordOf<Collection>[];
}

export function selectRecord<Collection extends CollectionName>(
  state: SyncState,
  collection: Collection,
  dogId: string,
  recordId: string | null | undefined,
): RecordOf<Collection> | undefined {
  return recordId ? selectRecords(state, collection, dogId).find(({ id }) => id === recordId) : undefined;
}

/** Oldest first, archived dogs included. */
export function selectAllDogs(state: SyncState): Dog[] {
  return Object.keys(state.dogs)
    .flatMap((dogId) => selectRecords(state, 'dogs', dogId))
    .sort((first, second) => compareInstants(first.created_at, second.created_at));
}

/** Oldest first, without archived dogs. */
export function selectDogs(state: SyncState): Dog[] {
  return selectAllDogs(state).filter((dog) => dog.archived_at === null);
}

export function selectWrites(state: SyncState, status: Write['status']): Write[] {
  return state.writes.filter((write) => write.status === status);
}

export function selectIsQueued(state: SyncState, recordId: string): boolean {
  return selectWrites(state, 'queued').some(({ effects }) =>
    effects.some((effect) => getTargetId(effect) === recordId),
  );
}
