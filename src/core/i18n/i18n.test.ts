import { setLocale } from '../../../test/locale';

import { translateErrorCode } from './error-codes';
import { getLanguage } from './i18n';
import { de } from './locales/de';
import { en } from './locales/en';

function listPlaceholders(resource, path = '') {
  if (typeof resource === 'string') {
    return [...new Set(resource.match(/{{.+?}}/g))].map((placeholder) => `${path} ${placeholder}`);
  }
  return Object.entries(resource).flatMap(([key, value]) => listPlaceholders(value, `${path}/${key}`));
}

test.each([
  ['de-DE', 'de'],
  ['en-DE', 'en'],
  ['fr-FR', 'en'],
])('the device locale %s selects the language %s', (languageTag, expected) => {
  setLocale(languageTag);

  expect(getLanguage()).toBe(expected);
});

test('German and English texts have the same placeholders', () => {
  const listRequired = (resource) => listPlaceholders(resource).filter((entry) => !entry.includes('_one '));

  expect(listRequired(de).sort()).toEqual(listRequired(en).sort());
});

test('each error code is translated in one namespace', () => {
  const codes = Object.values(en).flatMap((namespace) => Object.keys(namespace.errors ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

test('translateErrorCode finds a code outside the default namespace', () => {
  expect(translateErrorCode('not_found')).toBe('This no longer exists.');
});

test('translateErrorCode gives a general message for an unknown code', () => {
  expect(translateErrorCode('code_of_a_newer_server')).toBe('Something went wrong. Please try again.');
});
