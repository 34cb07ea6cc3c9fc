import { ANNA, BEN, buildDoneTask, buildFeeding, buildTask } from '../../../../dev/fakes/api';
import { buildSymptom, buildVaccination } from '../../../../dev/fakes/api/health-builders';

import { selectReportRecords, type ReportRecords } from './report-records';
import { summarizeDoses, summarizeFeedings } from './summaries';

const PERIOD = { startDate: '2027-01-01', endDate: '2027-01-15' };
const NO_RECORDS = { doses: [], symptoms: [], weights: [], feedings: [], visits: [], vaccinations: [] };
const DOSE = { category: 'medication', title: 'Prednisolone', dose: '10 mg' } as const;

function selectRecords(records: Partial<ReportRecords>, lastSyncedAt = new Date()) {
  return selectReportRecords({ ...NO_RECORDS, ...records }, PERIOD, lastSyncedAt);
}

test('the period includes its first and last local day', () => {
  const times = [
    '2027-01-15T23:00:00Z',
    '2027-01-15T22:59:00Z',
    '2026-12-31T23:00:00Z',
    '2026-12-31T22:59:00Z',
  ];

  const { symptoms } = selectRecords({ symptoms: times.map((at) => buildSymptom({ at })) });

  expect(symptoms.map(({ at }) => at)).toEqual(['2027-01-15T22:59:00Z', '2026-12-31T23:00:00Z']);
});

test('an open dose of today is not counted as missed', () => {
  const doses = ['2027-01-14T08:00:00Z', '2027-01-15T08:00:00Z'].map((due_at) =>
    buildTask({ ...DOSE, due_at }),
  );

  expect(selectRecords({ doses }).doses).toEqual([doses[0]]);
});

test('an open dose after the last sync is not counted as missed', () => {
  const doses = [buildTask({ ...DOSE, due_at: '2027-01-14T08:00:00Z' })];

  expect(selectRecords({ doses }, new Date('2027-01-13T12:00:00Z')).doses).toEqual([]);
});

test('the latest vaccination is included although it was given before the period', () => {
  const vaccinations = ['2026-03-12', '2023-03-12'].map((given_on) => buildVaccination({ given_on }));

  expect(selectRecords({ vaccinations }).vaccinations).toEqual([vaccinations[0]]);
});

test('doses are counted for each dose of a medication', () => {
  const tasks = [
    buildDoneTask(ANNA, '2027-01-14T08:00:00Z', { ...DOSE, dose: '5 mg' }),
    buildTask({ ...DOSE, due_at: '2027-01-13T08:00:00Z', state: 'skipped' }),
    buildTask({ ...DOSE, due_at: '2027-01-12T08:00:00Z' }),
    buildDoneTask(ANNA, '2027-01-11T08:00:00Z', DOSE),
  ];

  expect(summarizeDoses(tasks)).toMatchObject([
    { dose: '5 mg', givenCount: 1, missedDates: [], skippedDates: [] },
    { dose: '10 mg', givenCount: 1, missedDates: ['2027-01-12'], skippedDates: ['2027-01-13'] },
  ]);
});

test('a dose that two members marked as given is reported', () => {
  const task = buildDoneTask(ANNA, '2027-01-15T08:00:00Z', DOSE);
  const completions = [...task.completions, ...buildDoneTask(BEN, '2027-01-15T08:20:00Z').completions];

  expect(summarizeDoses([{ ...task, completions }])).toMatchObject([{ repeatedDates: ['2027-01-15'] }]);
});

test('the daily amount of a food leaves out entries without an amount', () => {
  const feedings = [
    buildFeeding({ at: '2027-01-14T07:00:00Z', amount: 180 }),
    buildFeeding({ at: '2027-01-14T17:00:00Z', amount: 180 }),
    buildFeeding({ at: '2027-01-13T07:00:00Z', amount: 200, label: 'kibble' }),
    buildFeeding({ at: '2027-01-12T07:00:00Z', amount: null }),
  ];

  expect(summarizeFeedings(feedings)).toMatchObject([
    { entryCount: 3, dailyAmount: 280 },
    { entryCount: 1, dailyAmount: null },
  ]);
});

test('refused meals are counted apart, and do not lower the daily amount', () => {
  const feedings = [180, 0, 0].map((amount, index) =>
    buildFeeding({ at: `2027-01-1${index}T07:00:00Z`, amount }),
  );

  expect(summarizeFeedings(feedings)).toMatchObject([
    { entryCount: 2, dailyAmount: 0 },
    { entryCount: 1, dailyAmount: 180 },
  ]);
});
