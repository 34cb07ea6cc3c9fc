import { renderHook } from '@testing-library/react-native';
import { Slot } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ComponentType, ReactElement } from 'react';

import { WriteNoticeHost } from '@/features/sync-status';
import { OverlayProvider } from '@/ui';
import { resetOverlays } from '@/ui/overlays/overlay-store';

import { advanceTime, createAppEnvironment, type EnvironmentOptions } from './app-environment';

export { advanceTime };

async function renderRoutes(
  routes: Parameters<typeof renderRouter>[0],
  url: string,
  options?: EnvironmentOptions,
) {
  const environment = await createAppEnvironment(options);
  resetOverlays();
  renderRouter(routes, { initialUrl: url, wrapper: environment.Providers });
  await advanceTime();
  return environment;
}

function OverlayLayout() {
  return (
    <OverlayProvider>
      <Slot />
      <WriteNoticeHost />
    </OverlayProvider>
  );
}

/** Mounts the real routes of src/app at `url`. */
export function renderApp(url = '/', options?: EnvironmentOptions) {
  return renderRoutes('src/app', url, options);
}

/** Mounts one element with toasts and dialogs. Faster than `renderApp`, because it loads no other feature. */
export function renderElement(element: ReactElement, options?: EnvironmentOptions) {
  const routes: Record<string, ComponentType> = {
    _layout: OverlayLayout,
    index: () => element,
    '[...unmatched]': () => null,
  };
  return renderRoutes(routes, '/', options);
}

export async function renderAppHook<Result>(useHook: () => Result, options?: EnvironmentOptions) {
  const environment = await createAppEnvironment(options);
  const { result } = renderHook(useHook, { wrapper: environment.Providers });
  await advanceTime();
  return { ...environment, result };
}
