import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { useSession } from '@/core/auth';
import { CelebrationHost } from '@/features/achievements';
import { AccountHost, useIsSignedIn } from '@/features/auth';
import { RemindersHost } from '@/features/reminders';
import { WriteNoticeHost } from '@/features/sync-status';
import { UiProvider, useAppFonts } from '@/ui';

export { CrashScreen as ErrorBoundary } from '@/ui';

// Puts the tabs under a screen that a deep link opens.
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const areFontsReady = useAppFonts();
  const { status } = useSession();
  const isReady = areFontsReady && status !== 'loading';
  const isSignedIn = useIsSignedIn();

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <UiProvider>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="dogs" />
          <Stack.Screen name="join" />
          <Stack.Screen name="settings" />
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="unsaved-changes" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
      {isSignedIn && (
        <>
          <AccountHost />
          <CelebrationHost />
          <RemindersHost />
          <WriteNoticeHost />
        </>
      )}
    </UiProvider>
  );
}
