import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { RuntimeProvider } from '@/core/runtime';
import type { Services } from '@/core/services';

import { AppRoot } from './app-root';
import { startRuntime } from './start-runtime';

export function mountApp(services: Services): void {
  const runtime = startRuntime(services);

  function App(): ReactElement {
    return (
      <RuntimeProvider runtime={runtime} services={services}>
        <AppRoot />
      </RuntimeProvider>
    );
  }
  registerRootComponent(App);
}
