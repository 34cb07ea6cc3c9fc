import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PermissionGate, PermissionStatus } from '@/core/services';

export interface Permission {
  /** Null until the first check has ended. */
  status: PermissionStatus | null;
  requestPermission: () => Promise<PermissionStatus>;
}

/** Checks again on each return to the foreground, since the user may have changed the system setting. */
export function usePermission(gate: PermissionGate): Permission {
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    void gate.getPermission().then(setStatus);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void gate.getPermission().then(setStatus);
      }
    });
    return () => subscription.remove();
  }, [gate]);

  const requestPermission = useCallback(async () => {
    const nextStatus = await gate.requestPermission();
    setStatus(nextStatus);
    return nextStatus;
  }, [gate]);

  return { status, requestPermission };
}
