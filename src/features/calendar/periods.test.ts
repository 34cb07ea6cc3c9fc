import { listWeeks, shiftDate } from './periods';

test.each([
  ['2027-01-15', '2026-12-28', 5],
  ['2027-02-10', '2027-02-01', 4],
  ['2027-05-31', '2027-04-26', 6],
])('the month of %s starts on Monday %s and has %i weeks', (date, expectedStart, expectedCount) => {
  const weeks = listWeeks('month', date);

  expect([weeks[0]?.[0], weeks.length]).toEqual([expectedStart, expectedCount]);
});

test('the week of a clock change has seven different dates', () => {
  expect(listWeeks('day', '2027-10-31')).toEqual([
    ['2027-10-25', '2027-10-26', '2027-10-27', '2027-10-28', '2027-10-29', '2027-10-30', '2027-10-31'],
  ]);
});

test.each([
  ['month', '2027-01-31', 1, '2027-02-01'],
  ['month', '2027-02-20', -1, '2027-01-15'],
  ['day', '2027-01-02', -1, '2026-12-26'],
] as const)('the %s view pages from %s by %i to %s', (view, date, step, expectedDate) => {
  expect(shiftDate(view, date, step, '2027-01-15')).toBe(expectedDate);
});
