import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/core/services';

/** Opens the screen of a tapped notification. Mount it while a user is signed in. */
export function RemindersHost(): null {
  const { notifications } = useServices();
  useEffect(() => notifications.subscribeToTaps((path) => router.navigate(path)), [notifications]);
  return null;
}
