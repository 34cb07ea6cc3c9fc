import { z } from 'zod';

import type { EngineContext } from './engine-context';
import type { SyncState } from './sync-store';
import { STORAGE_ERROR } from './write';

const KEY_PREFIX = 'preferences/';

/** A JSON value that a feature keeps on this phone for the signed-in user. */
export interface Preference<Value> {
  key: string;
  /** A stored value that does not match is read as `defaultValue`. */
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export function parsePreference<Value>(preference: Preference<Value>, storedValue: unknown): Value {
  const result = preference.schema.safeParse(storedValue);
  return result.success ? result.data : preference.defaultValue;
}

export function selectPreference<Value>(state: SyncState, preference: Preference<Value>): Value {
  return parsePreference(preference, state.preferences[preference.key]);
}

export async function loadPreferences({ storage }: EngineContext): Promise<SyncState['preferences']> {
  const values = await storage.readValues(await storage.listKeys(KEY_PREFIX), z.unknown());
  return Object.fromEntries([...values].map(([key, value]) => [key.slice(KEY_PREFIX.length), value]));
}

/** Returns false, restores the previous value and adds a notice when the storage fails. */
export async function savePreference(context: EngineContext, key: string, value: unknown): Promise<boolean> {
  const { createId, signal, storage, store } = context;
  const previousValue = store.getState().preferences[key];
  store.setState(({ preferences }) => ({ preferences: { ...preferences, [key]: value } }));
  try {
    await storage.writeValues([[KEY_PREFIX + key, value]]);
    return true;
  } catch {
    if (!signal.aborted) {
      store.setState(({ notices, preferences }) => ({
        preferences: { ...preferences, [key]: previousValue },
        notices: [...notices, { id: createId(), error: STORAGE_ERROR }],
      }));
    }
    return false;
  }
}
