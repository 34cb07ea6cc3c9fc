import { setLocale } from '../../../../test/locale';

import { filterSuggestions, listNames, translateName } from './common-names';

test.each([
  [' tollwut ', 'en', 'Rabies'],
  ['RABIES', 'de', 'Tollwut'],
  ['Nobivac L4', 'de', 'Nobivac L4'],
] as const)('translateName gives "%s" in %s as "%s"', (name, language, expectedName) => {
  expect(translateName('vaccineNames', name, language)).toBe(expectedName);
});

test('suggestions start with the names that the dog already has, in the app language', () => {
  setLocale('de-DE');

  const suggestions = filterSuggestions(listNames('symptomNames', ['Limping', 'Schluckauf']), '');

  expect(suggestions.slice(0, 5)).toEqual(['Humpeln', 'Schluckauf', 'Erbrechen', 'Durchfall', 'Juckreiz']);
});

test('suggestions narrow to the typed text and leave out an exact match', () => {
  expect(filterSuggestions(['Cough', 'Kennel cough', 'Fever'], 'cough ')).toEqual(['Kennel cough']);
});
