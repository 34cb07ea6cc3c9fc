import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { ApiContext } from '@/core/api/api-context';
import { createQueryClient } from '@/core/api/query-client';
import { SessionContext } from '@/core/auth/use-session';
import { clearRegionCache } from '@/core/format';
import { getDeviceLanguage, getLanguage, i18n } from '@/core/i18n';
import { ServicesContext, type Services } from '@/core/services';
import { SyncContext } from '@/core/sync/sync-context';

import type { Runtime } from './runtime';

interface RuntimeProviderProps {
  runtime: Runtime;
  services: Services;
  children: ReactNode;
}

export function RuntimeProvider({ runtime, services, children }: RuntimeProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => subscribeToAppState(runtime), [runtime]);

  useEffect(
    () =>
      services.connectivity.subscribe((isConnected) => {
        onlineManager.setOnline(isConnected);
        runtime.setConnected(isConnected);
      }),
    [runtime, services],
  );

  useEffect(
    () =>
      runtime.session.store.subscribe(({ status }) => {
        if (status === 'signedOut') {
          queryClient.clear();
        }
      }),
    [queryClient, runtime],
  );

  return (
    <ServicesContext value={services}>
      <ApiContext value={runtime.api}>
        <SessionContext value={runtime.session}>
          <SyncContext value={runtime.sync}>
            <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
          </SyncContext>
        </SessionContext>
      </ApiContext>
    </ServicesContext>
  );
}

function subscribeToAppState(runtime: Runtime): () => void {
  function handleAppState(status: AppStateStatus): void {
    // iOS is `inactive` under a permission prompt or the app switcher, which needs no reconnect.
    const isForeground = status !== 'background';
    focusManager.setFocused(isForeground);
    runtime.setForeground(isForeground);
    refreshLocale();
  }

  handleAppState(AppState.currentState);
  const subscription = AppState.addEventListener('change', handleAppState);
  return () => {
    subscription.remove();
    runtime.setForeground(false);
  };
}

/** Android keeps the app running when the user changes the language or the region. */
function refreshLocale(): void {
  clearRegionCache();
  if (getLanguage() !== getDeviceLanguage()) {
    void i18n.changeLanguage(getDeviceLanguage());
  }
}
