import { DarkTheme, DefaultTheme, ThemeProvider, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { OverlayProvider } from './overlays';
import { resolveConfirmation } from './overlays/overlay-store';
import { useTheme } from './theme';

/** Everything that the design system's components need above them. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  // A dialog belongs to the screen that opened it, which a notification or a sign-out can replace.
  const pathname = usePathname();
  useEffect(() => () => resolveConfirmation(false), [pathname]);

  // The window's background shows during screen transitions and behind the keyboard.
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <StatusBar style="auto" />
          <OverlayProvider>{children}</OverlayProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
