import { darkTheme, lightTheme } from './theme';

function getLuminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hex.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio([foreground, background]: string[]) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([lightTheme, darkTheme])('every text pair of the $scheme theme has a contrast of 4.5', (theme) => {
  const { colors, tones } = theme;
  const textColors = [colors.text, colors.muted, ...Object.values(tones).map((tone) => tone.strong)];
  const pairs = [
    ...textColors.flatMap((color) => [
      [color, colors.background],
      [color, colors.surface],
    ]),
    ...Object.values(tones).map((tone) => [tone.strong, tone.soft]),
    [colors.onPrimary, colors.primary],
    [colors.onInverse, colors.inverseSurface],
    [colors.inverseAction, colors.inverseSurface],
  ];

  expect(pairs.filter((pair) => getContrastRatio(pair) < 4.5)).toEqual([]);
});
