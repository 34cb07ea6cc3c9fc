import { LUNA } from '../../../../dev/fakes/api';
import { buildVaccination } from '../../../../dev/fakes/api/health-builders';

import { getBoosterDueDate, resolveVaccineName, selectLatestVaccinations } from './vaccinations';

test('only the latest vaccination of a name counts, in either language', () => {
  const latest = buildVaccination({ name: 'Rabies', given_on: '2026-03-12' });
  const older = buildVaccination({ name: 'tollwut', given_on: '2024-03-12' });

  expect(selectLatestVaccinations([older, latest])).toEqual([latest]);
});

test('each dog has its own latest vaccination', () => {
  expect(selectLatestVaccinations([buildVaccination(), buildVaccination({ dog_id: LUNA.id })])).toHaveLength(
    2,
  );
});

test('of two vaccinations on one day, the one with a due date counts', () => {
  const dated = buildVaccination({ due_on: '2029-03-12' });

  expect(selectLatestVaccinations([buildVaccination(), dated])).toEqual([dated]);
});

test.each([
  ['Tollwut', 'Rabies'],
  ['Staupe', 'Staupe'],
  ['Nobivac L4', 'Nobivac L4'],
])('"%s" is stored as "%s" for a dog with Rabies and a custom vaccine', (typedName, expectedName) => {
  const vaccinations = [buildVaccination({ name: 'Custom' }), buildVaccination({ name: 'Rabies' })];

  expect(resolveVaccineName(typedName, vaccinations)).toBe(expectedName);
});

test.each([
  ['2027-03-12', '2028-01-15'],
  ['2029-03-12', '2030-01-15'],
  ['2026-04-02', '2027-02-05'],
  [null, null],
])('a booster of a vaccination given 2026-03-12 and due %s is due %s', (dueOn, expectedDate) => {
  expect(getBoosterDueDate(buildVaccination({ due_on: dueOn }), '2027-01-15')).toBe(expectedDate);
});
