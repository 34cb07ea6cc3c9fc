import type { KeyValueStorage } from '@/core/storage';

/** An AsyncStorage over `values`. `beforeWrite` runs before each single key changes, and may throw or stall. */
export function createMemoryStorage(
  values: Map<string, string>,
  beforeWrite: (key: string, operation: 'set' | 'remove') => void | Promise<void> = () => {},
): KeyValueStorage {
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async multiSet(entries) {
      for (const [key, value] of entries) {
        await beforeWrite(key, 'set');
        values.set(key, value);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        await beforeWrite(key, 'remove');
        values.delete(key);
      }
    },
  };
}
