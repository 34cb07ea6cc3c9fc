import { setLocale } from '../../../../test/locale';

import { createActivitySchema, editAmount, selectDogs } from './activity-form';

function parseAmount(duration: string, distance = '') {
  const amounts = [{ dogId: 'bruno', duration, distance }];
  return createActivitySchema().safeParse({ kind: 'walk', amounts, startAt: new Date(), note: '' });
}

test.each([
  ['0', '', 'duration', 'Enter a value from 1 to 1,440.'],
  ['1441', '', 'duration', 'Enter a value from 1 to 1,440.'],
  ['30', '20.1', 'distance', 'That’s too far for this duration.'],
  ['1440', '201', 'distance', 'Enter a value from 0.01 to 200.'],
])('duration "%s" with distance "%s" is an error at the %s', (duration, distance, field, message) => {
  expect(parseAmount(duration, distance).error?.issues).toMatchObject([
    { path: ['amounts', 0, field], message },
  ]);
});

test('a distance may have a decimal comma', () => {
  expect(parseAmount('30', ' 2,4 ').data?.amounts[0]?.distance_km).toBe(2.4);
});

test('a distance is typed in miles in the US', () => {
  setLocale('en-US');

  expect(parseAmount('30', '2').data?.amounts[0]?.distance_km).toBe(3.22);
});

const BRUNO_AMOUNT = { dogId: 'bruno', duration: '30', distance: '2' };

test('an added dog starts with the amounts of the first', () => {
  expect(selectDogs([BRUNO_AMOUNT], ['bruno', 'luna'])[1]).toEqual({
    dogId: 'luna',
    duration: '30',
    distance: '2',
  });
});

test.each([
  ['follows the first dog while they are equal', 'bruno', '30', ['45', '45']],
  ['stays once it differs from the first dog', 'bruno', '20', ['45', '20']],
  ['changes without the first dog', 'luna', '30', ['30', '45']],
])("the second dog's duration %s", (_, dogId, lunaDuration, expectedDurations) => {
  const amounts = [BRUNO_AMOUNT, { dogId: 'luna', duration: lunaDuration, distance: '' }];

  const editedAmounts = editAmount(amounts, { dogId, field: 'duration', text: '45' });

  expect(editedAmounts.map((amount) => amount.duration)).toEqual(expectedDurations);
});
