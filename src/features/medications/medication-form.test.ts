import { buildMedication } from '../../../dev/fakes/api/schedule-builders';

import {
  createMedicationFormSchema,
  getMedicationFormValues,
  getNextStepFields,
  suggestNextTime,
} from './medication-form';

const STEP = buildMedication({ start_date: '2027-02-06', end_date: '2027-02-10' });

function parseForm(changes, otherSteps = []) {
  return createMedicationFormSchema(otherSteps).safeParse({ ...getMedicationFormValues(STEP), ...changes });
}

function listErrorPaths(result) {
  return result.error.issues.map(({ path }) => path.join('.'));
}

test('an unedited form gives back the medication', () => {
  expect(STEP).toMatchObject(parseForm({}).data);
});

test('"as needed" saves no times', () => {
  expect(parseForm({ isAsNeeded: true }).data.times).toEqual([]);
});

test('"as needed" ignores an invalid hidden rule', () => {
  const recurrence = { repeat: 'WEEKLY', interval: '2', unit: 'DAILY', weekdays: [] };

  expect(parseForm({ isAsNeeded: true, recurrence }).success).toBe(true);
});

test('the step after a long finished one starts today', () => {
  expect(getNextStepFields(STEP, '2027-06-01').start_date).toBe('2027-06-01');
});

test('a repeated time is an error at its second field', () => {
  const result = parseForm({ times: [{ time: '07:00' }, { time: '07:00' }] });

  expect(listErrorPaths(result)).toEqual(['times.1.time']);
});

test('the last day may not precede the first', () => {
  expect(listErrorPaths(parseForm({ endDate: '2027-02-05' }))).toEqual(['endDate']);
});

test.each([
  ['startDate', { start_date: '2027-02-01', end_date: '2027-02-06' }],
  ['endDate', { start_date: '2027-02-10', end_date: null }],
])('an overlap with another step is an error at %s', (field, period) => {
  expect(listErrorPaths(parseForm({}, [buildMedication(period)]))).toEqual([field]);
});

test('the next step follows for as many days and has no dose yet', () => {
  expect(getNextStepFields(STEP, '2027-02-07')).toMatchObject({
    dose: '',
    start_date: '2027-02-11',
    end_date: '2027-02-15',
  });
});

test.each([
  [['07:00'], '19:00'],
  [['19:30'], '07:30'],
  [['20:00', '08:00'], '14:00'],
  [['08:00', '10:00', '20:00'], '15:00'],
])('after %j the suggested time is %s', (times, expectedTime) => {
  expect(suggestNextTime(times)).toBe(expectedTime);
});
