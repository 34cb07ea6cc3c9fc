import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/** JSON values under one key prefix. The keys that it takes and returns omit the prefix. */
export interface ScopedStorage {
  listKeys: (keyPrefix: string) => Promise<string[]>;
  /** A missing or malformed value is absent from the result. */
  readValues: <Value>(keys: string[], schema: z.ZodType<Value>) => Promise<Map<string, Value>>;
  writeValues: (entries: [key: string, value: unknown][]) => Promise<void>;
  removeKeys: (keys: string[]) => Promise<void>;
}

/** After `signal` aborts, `writeValues` rejects, so that a late write cannot restore removed data. */
export function createScopedStorage(
  storage: KeyValueStorage,
  prefix: string,
  signal?: AbortSignal,
): ScopedStorage {
  return {
    async listKeys(keyPrefix) {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix + keyPrefix)).map((key) => key.slice(prefix.length));
    },

    async readValues<Value>(keys: string[], schema: z.ZodType<Value>) {
      const values = new Map<string, Value>();
      const entries = keys.length > 0 ? await storage.multiGet(keys.map((key) => prefix + key)) : [];
      for (const [key, json] of entries) {
        const result = schema.safeParse(parseJson(json));
        if (json !== null && result.success) {
          values.set(key.slice(prefix.length), result.data);
        }
      }
      return values;
    },

    async writeValues(entries) {
      if (signal?.aborted) {
        throw new Error('writeValues was called on a closed storage');
      }
      if (entries.length > 0) {
        await storage.multiSet(entries.map(([key, value]) => [prefix + key, JSON.stringify(value)]));
      }
    },

    async removeKeys(keys) {
      if (keys.length > 0) {
        await storage.multiRemove(keys.map((key) => prefix + key));
      }
    },
  };
}

function parseJson(json: string | null): unknown {
  try {
    return JSON.parse(json ?? '');
  } catch {
    return undefined;
  }
}
