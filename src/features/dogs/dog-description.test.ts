import { describeDog, formatChipNumber, formatDogAge } from './dog-description';

test.each([
  ['2027-01-08', '1\u00a0week'],
  ['2026-09-16', '17\u00a0weeks'],
  ['2026-09-15', '4\u00a0months'],
  ['2025-01-16', '23\u00a0months'],
  ['2025-01-15', '2\u00a0years'],
  ['2020-01-16', '6\u00a0years'],
])('a dog born on %s is %s old on 2027-01-15', (birthDate, expected) => {
  expect(formatDogAge(birthDate, '2027-01-15')).toBe(expected);
});

test('a dog born on 29 February has its birthday on 28 February', () => {
  expect(formatDogAge('2024-02-29', '2027-02-28')).toBe('3\u00a0years');
});

test('the description joins breed and age', () => {
  const dog = { breed: 'Beagle', birth_date: '2020-05-01', sex: 'female', neutered: false };

  expect(describeDog(dog, '2027-01-15')).toBe('Beagle · 6\u00a0years');
});

test('the description falls back to the sex', () => {
  const dog = { breed: null, birth_date: null, sex: 'female', neutered: true };

  expect(describeDog(dog, '2027-01-15', 'de')).toBe('Hündin, kastriert');
});

test('a chip number is shown in groups of three', () => {
  expect(formatChipNumber('276098100123456')).toBe('276 098 100 123 456');
});
