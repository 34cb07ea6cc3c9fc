import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyEffect, getTargetId, type StoredEffect } from './effects';
import { indexById, reuseIfShallowEqual } from './merge-changes';
import type { DogRecords, ServerDog } from './records';
import { isApplied, type Write, type WriteNotice } from './write';

export interface SyncState {
  /** What screens show: `serverDogs` with the applied `writes` on top, by dog id. */
  dogs: Record<string, DogRecords>;
  serverDogs: Record<string, ServerDog>;
  /** Ordered by `sequence`. */
  writes: Write[];
  notices: WriteNotice[];
  /** From 0 to 1, by write id. */
  uploadProgress: Record<string, number>;
  /** True when the last request did not get through. */
  isOffline: boolean;
  /** Null until the first pull. */
  lastPull: { at: string; windowStart: string } | null;
  /** A snapshot replaces the older records that history queries have loaded, so they load again. */
  snapshotCount: number;
  preferences: Record<string, unknown>;
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(): SyncStore {
  return createStore<SyncState>(() => ({
    dogs: {},
    serverDogs: {},
    writes: [],
    notices: [],
    uploadProgress: {},
    isOffline: false,
    lastPull: null,
    snapshotCount: 0,
    preferences: {},
  }));
}

/** The only way to change `serverDogs` or `writes`: it derives `dogs` in the same update. */
export function updateRecords(store: SyncStore, changes: Partial<Omit<SyncState, 'dogs'>>): void {
  const previous = store.getState();
  const { serverDogs, writes } = { ...previous, ...changes };
  const appliedWrites = writes.filter(isApplied);
  const dogs: SyncState['dogs'] = {};
  for (const dogId of new Set([...Object.keys(serverDogs), ...appliedWrites.map((write) => write.dogId)])) {
    const effects = appliedWrites.filter((write) => write.dogId === dogId).flatMap((write) => write.effects);
    const records = applyEffects(serverDogs[dogId]?.records ?? {}, effects, previous.dogs[dogId]);
    if (records.dogs?.length) {
      dogs[dogId] = records;
    }
  }
  store.setState({ ...changes, dogs: reuseIfShallowEqual(previous.dogs, dogs) });
}

function applyEffects(serverRecords: DogRecords, effects: StoredEffect[], previous?: DogRecords): DogRecords {
  const records = { ...serverRecords };
  for (const collection of new Set(effects.map((effect) => effect.collection))) {
    const recordsById = indexById(serverRecords[collection]);
    const previousById = indexById(previous?.[collection]);
    const collectionEffects = effects.filter((effect) => effect.collection === collection);
    collectionEffects.forEach((effect) => applyEffect(recordsById, effect));
    const targetIds = new Set(collectionEffects.map(getTargetId));
    records[collection] = reuseIfShallowEqual(
      previous?.[collection],
      [...recordsById].map(([id, record]) =>
        targetIds.has(id) ? replaceEqualDeep(previousById.get(id), record) : record,
      ),
    );
  }
  return reuseIfShallowEqual(previous, records);
}
