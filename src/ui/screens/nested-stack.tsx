import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** The layout of a route directory, which lets the root layout guard all of its routes by one name. */
export function NestedStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
