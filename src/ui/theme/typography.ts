import type { TextStyle } from 'react-native';

// Each weight is a family of its own: Android does not select a loaded font by `fontWeight`.
export const fonts = {
  display: 'Manrope_800ExtraBold',
  displayBold: 'Manrope_700Bold',
  body: 'DMSans_400Regular',
  bodyStrong: 'DMSans_600SemiBold',
} as const;

export const typography = {
  title: { fontFamily: fonts.display, fontSize: 32, lineHeight: 41, letterSpacing: -0.8 },
  figure: { fontFamily: fonts.display, fontSize: 30, lineHeight: 34, letterSpacing: -0.5 },
  subtitle: { fontFamily: fonts.display, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.display, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: fonts.displayBold, fontSize: 16, lineHeight: 21 },
  rowTitle: { fontFamily: fonts.bodyStrong, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.body, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.bodyStrong, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.body, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.bodyStrong, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.displayBold, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: fonts.displayBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
