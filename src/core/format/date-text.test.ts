import { setLocale } from '../../../test/locale';
import { NOW } from '../../../test/time';

import { formatDate, formatDay, formatPlainTime, formatTimeAgo } from './date-text';

test.each([
  ['de-DE', '08:00', '08:00'],
  ['en-US', '08:00', '08:00\u00a0AM'],
  ['en-US', '00:05', '12:05\u00a0AM'],
  ['en-US', '12:30:00', '12:30\u00a0PM'],
])('formatPlainTime with %s shows %s as %s', (languageTag, plainTime, expected) => {
  setLocale(languageTag);

  expect(formatPlainTime(plainTime)).toBe(expected);
});

test('formatDate shows an instant on its local date', () => {
  expect(formatDate('2027-01-14T23:30:00Z', 'long')).toBe('15 January 2027');
});

test('formatDate uses a given language instead of the device language', () => {
  expect(formatDate('2027-03-01', 'long', 'de')).toBe('1. März 2027');
});

test.each([
  ['2027-01-14', 'Yesterday'],
  ['2027-01-15', 'Today'],
  ['2027-01-16', 'Tomorrow'],
  ['2027-01-13', 'Wed 13 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('formatDay shows %s as %s', (plainDate, expected) => {
  expect(formatDay(plainDate, NOW).replace(',', '')).toBe(expected);
});

test.each([
  ['2027-01-15T09:50:00+01:00', 'just now'],
  ['2027-01-15T09:21:00+01:00', '20\u00a0min ago'],
  ['2027-01-15T08:00:00+01:00', '1\u00a0h 41\u00a0min ago'],
  ['2027-01-15T07:41:00+01:00', '2\u00a0h ago'],
  ['2027-01-12T08:00:00+01:00', '3 days ago'],
])('formatTimeAgo shows %s as "%s"', (instant, expected) => {
  expect(formatTimeAgo(instant, NOW)).toBe(expected);
});
