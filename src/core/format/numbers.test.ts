import fc from 'fast-check';

import { setLocale } from '../../../test/locale';

import { formatDistance, formatNumber, formatWeight, parseDecimal } from './numbers';

describe.each(['de-DE', 'en-US', 'fr-FR'])('with the locale %s', (languageTag) => {
  beforeEach(() => setLocale(languageTag));

  test.each(['8,4', '8.4', ' 8,40 '])('parseDecimal reads "%s" as 8.4', (text) => {
    expect(parseDecimal(text)).toBe(8.4);
  });

  test.each(['8,4,1', '8 4', '', ',', '-3', '1e3', '8 kg', '1.000.5'])(
    'parseDecimal rejects "%s"',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );

  test('parseDecimal reads what formatNumber wrote', () => {
    const property = fc.property(
      fc.nat(1e9),
      (cents) => parseDecimal(formatNumber(cents / 100)) === cents / 100,
    );

    fc.assert(property, { seed: 1 });
  });
});

test.each([
  ['de-DE', '1.000', 1000],
  ['en-US', '1,000', 1000],
  ['de-DE', '1,000', 1],
  ['de-DE', '0.125', 0.125],
  ['de-DE', '1.250,5', 1250.5],
])('parseDecimal with %s reads "%s" as %d', (languageTag, text, expected) => {
  setLocale(languageTag);

  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  ['en-DE', '8,4 kg', '2,4\u00a0km'],
  ['en-US', '18.5 lb', '1.5\u00a0mi'],
])('units and separators follow the region of %s', (languageTag, expectedWeight, expectedDistance) => {
  setLocale(languageTag);

  expect([formatWeight(8.4), formatDistance(2.4)]).toEqual([expectedWeight, expectedDistance]);
});
