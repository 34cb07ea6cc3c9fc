import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, darkTones, lightColors, lightTones } from './colors';
import type { Colors, Tone, ToneColors } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  tones: Record<Tone, ToneColors>;
}

export const lightTheme: Theme = { scheme: 'light', colors: lightColors, tones: lightTones };
export const darkTheme: Theme = { scheme: 'dark', colors: darkColors, tones: darkTones };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet for each scheme and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(lightTheme)),
    dark: StyleSheet.create(buildStyles(darkTheme)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
