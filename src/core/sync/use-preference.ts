import { useCallback, useMemo } from 'react';

import { parsePreference, selectPreference, type Preference } from './preferences';
import { useSyncClient, useSyncState } from './sync-context';

type PreferenceUpdate<Value> = Value | ((currentValue: Value) => Value);

/** Like `useState`. The setter resolves to false, after telling the user, when the phone's storage failed. */
export function usePreference<Value>(
  preference: Preference<Value>,
): [Value, (update: PreferenceUpdate<Value>) => Promise<boolean>] {
  const client = useSyncClient();
  const storedValue = useSyncState((state) => state.preferences[preference.key]);
  const value = useMemo(() => parsePreference(preference, storedValue), [preference, storedValue]);
  const setValue = useCallback(
    async (update: PreferenceUpdate<Value>) => {
      const newValue =
        update instanceof Function ? update(selectPreference(client.store.getState(), preference)) : update;
      return (await client.findEngine()?.savePreference(preference.key, newValue)) ?? false;
    },
    [client, preference],
  );
  return [value, setValue];
}
