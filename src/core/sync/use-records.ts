import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { CollectionName, Dog, RecordOf } from './records';
import { selectAllDogs, selectDogs, selectRecord, selectRecords } from './selectors';
import { useSyncState } from './sync-context';

/** Oldest first, without archived dogs. */
export function useDogs(): Dog[] {
  return useSyncState(useShallow(selectDogs));
}

/** Oldest first, archived dogs included. */
export function useAllDogs(): Dog[] {
  return useSyncState(useShallow(selectAllDogs));
}

export function useDog(dogId: string): Dog | undefined {
  return useRecord('dogs', dogId, dogId);
}

/** In no particular order. The array keeps its reference until one of its records changes. */
export function useRecords<Collection extends CollectionName>(
  collection: Collection,
  dogId: string,
): readonly RecordOf<Collection>[] {
  return useSyncState((state) => selectRecords(state, collection, dogId));
}

export function useRecordsOfDogs<Collection extends CollectionName>(
  collection: Collection,
  dogIds: readonly string[],
): readonly RecordOf<Collection>[] {
  const recordsByDog = useSyncState(
    useShallow((state) => dogIds.map((dogId) => selectRecords(state, collection, dogId))),
  );
  return useMemo(() => recordsByDog.flatMap((records) => records), [recordsByDog]);
}

export function useRecord<Collection extends CollectionName>(
  collection: Collection,
  dogId: string,
  recordId: string | null | undefined,
): RecordOf<Collection> | undefined {
  return useSyncState((state) => selectRecord(state, collection, dogId, recordId));
}
