import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { ServicesContext, type Services } from '@/core/services';

import { AppRoot } from './app-root';

export function mountApp(services: Services): void {
  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <AppRoot />
      </ServicesContext>
    );
  }
  registerRootComponent(App);
}
