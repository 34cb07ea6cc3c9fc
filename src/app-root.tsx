import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

// A module of its own, so that Fast Refresh stops here instead of reloading the entry point.
export function AppRoot(): ReactElement {
  return <ExpoRoot context={require.context('./app', true, /\.tsx$/)} />;
}
