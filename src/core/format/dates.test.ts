import { addDays, addMonths, countDaysBetween, getWeekStart } from './dates';

test('addDays counts the 25-hour day as one day', () => {
  expect(addDays('2027-10-31', 1)).toBe('2027-11-01');
});

test('countDaysBetween counts the 23-hour day as one day', () => {
  expect(countDaysBetween('2027-03-28', '2027-03-29')).toBe(1);
});

test('addMonths clamps to the end of a shorter month', () => {
  expect(addMonths('2027-08-31', 3)).toBe('2027-11-30');
});

test.each(['2027-01-11', '2027-01-17'])('the week of %s starts on Monday', (plainDate) => {
  expect(getWeekStart(plainDate)).toBe('2027-01-11');
});
