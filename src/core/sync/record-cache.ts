import { z } from 'zod';

import type { EngineContext } from './engine-context';
import { pruneRecords } from './history-window';
import type { AnyRecord, ServerDog } from './records';
import type { SyncState } from './sync-store';

/** Raise this when a record type changes: a cache of another version is refetched. */
const CACHE_VERSION = 1;
const LAST_PULL_KEY = 'last-pull';
// Android's AsyncStorage cannot read a value above 2 MB, and the tasks of 100 daily routines take about 4 MB.
const TASK_PARTITION_COUNT = 4;

const cursorEntrySchema = z.object({
  version: z.literal(CACHE_VERSION),
  cursor: z.string().nullable(),
  collections: z.array(z.string()),
});
const recordsSchema = z.array(z.custom<AnyRecord>((record) => typeof (record as AnyRecord)?.id === 'string'));
const lastPullSchema = z.object({ at: z.string(), windowStart: z.string() });

type CachedState = Pick<SyncState, 'serverDogs' | 'lastPull'>;

export interface RecordCache {
  load: () => Promise<CachedState>;
  /** Stores what differs from the last successful call, and removes absent dogs with their files. */
  save: (serverDogs: SyncState['serverDogs'], lastPull: NonNullable<SyncState['lastPull']>) => Promise<void>;
}

export function getDogDirectory(fileDirectory: string, dogId: string): string {
  return `${fileDirectory}/dogs/${dogId}`;
}

function getKey(dogId: string, name: string): string {
  return `dogs/${dogId}/${name}`;
}

function getPartitionKeys(dogId: string, collection: string): string[] {
  const key = getKey(dogId, collection);
  return collection === 'tasks'
    ? Array.from({ length: TASK_PARTITION_COUNT }, (_, index) => `${key}/${index}`)
    : [key];
}

/** The id decides the partition, so a save that stops partway neither drops nor repeats an unchanged record. */
function partitionRecords(keys: string[], records: AnyRecord[]): [key: string, records: AnyRecord[]][] {
  return keys.map((key, index) => [
    key,
    records.filter(({ id }) => id.charCodeAt(id.length - 1) % keys.length === index),
  ]);
}

export function createRecordCache({
  storage,
  files,
  fileDirectory,
  reportError,
}: EngineContext): RecordCache {
  const storedDogs = new Map<string, ServerDog>();

  async function loadDog(dogId: string): Promise<ServerDog> {
    const dog: ServerDog = { cursor: null, records: {} };
    try {
      const [entry] = (await storage.readValues([getKey(dogId, 'cursor')], cursorEntrySchema)).values();
      const collections = entry?.collections ?? [];
      const keys = collections.flatMap((collection) => getPartitionKeys(dogId, collection));
      const recordsByKey = await storage.readValues(keys, recordsSchema);
      for (const collection of collections) {
        dog.records[collection] = getPartitionKeys(dogId, collection).flatMap(
          (key) => recordsByKey.get(key) ?? [],
        );
      }
      dog.cursor = entry && recordsByKey.size === keys.length ? entry.cursor : null;
    } catch {
      reportError('Reading the record cache failed');
    }
    return dog;
  }

  async function saveDog(dogId: string, dog: ServerDog, windowStart: string): Promise<void> {
    const storedDog = storedDogs.get(dogId);
    const storedRecords = storedDog?.cursor ? storedDog.records : {};
    // If a write below fails, the stored collections are unknown and the next call rewrites them all.
    storedDogs.set(dogId, { cursor: null, records: {} });
    await storage.writeValues(
      Object.entries(dog.records)
        .filter(([collection, records]) => records !== storedRecords[collection])
        .flatMap(([collection, records]) =>
          partitionRecords(
            getPartitionKeys(dogId, collection),
            pruneRecords(collection, records, windowStart),
          ),
        ),
    );
    // The cursor is written last: after a crash, the old cursor fetches the same changes again.
    const entry = { version: CACHE_VERSION, cursor: dog.cursor, collections: Object.keys(dog.records) };
    await storage.writeValues([[getKey(dogId, 'cursor'), entry]]);
    storedDogs.set(dogId, dog);
  }

  async function removeDog(dogId: string): Promise<void> {
    await files.removePath(getDogDirectory(fileDirectory, dogId));
    await storage.removeKeys(await storage.listKeys(getKey(dogId, '')));
    storedDogs.delete(dogId);
  }

  return {
    async load() {
      const dogIds = new Set((await storage.listKeys('dogs/')).map((key) => key.split('/')[1] ?? ''));
      const entries = await Promise.all(
        [...dogIds].map(async (dogId) => [dogId, await loadDog(dogId)] as const),
      );
      entries.forEach(([dogId, dog]) => storedDogs.set(dogId, dog));
      const [lastPull = null] = (await storage.readValues([LAST_PULL_KEY], lastPullSchema)).values();
      return { serverDogs: Object.fromEntries(entries), lastPull };
    },

    async save(serverDogs, lastPull) {
      for (const dogId of [...storedDogs.keys()].filter((storedId) => !serverDogs[storedId])) {
        await removeDog(dogId);
      }
      for (const [dogId, dog] of Object.entries(serverDogs)) {
        if (dog !== storedDogs.get(dogId)) {
          await saveDog(dogId, dog, lastPull.windowStart);
        }
      }
      await storage.writeValues([[LAST_PULL_KEY, lastPull]]);
    },
  };
}
