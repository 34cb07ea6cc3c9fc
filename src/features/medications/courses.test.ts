import { buildMedication } from '../../../dev/fakes/api/schedule-builders';

import { groupCourses, selectCurrentMedications } from './courses';

const TAPER = [
  ['10 mg', '2027-02-01', '2027-02-05'],
  ['5 mg', '2027-02-06', '2027-02-10'],
  ['2.5 mg', '2027-02-12', '2027-02-16'],
].map(([dose, start_date, end_date]) => buildMedication({ course_id: 'taper', dose, start_date, end_date }));

test('a taper has one current dose', () => {
  expect(selectCurrentMedications(TAPER, '2027-02-07').map(({ dose }) => dose)).toEqual(['5 mg']);
});

test('a stopped medication is not current', () => {
  const medication = buildMedication({ stopped_at: '2027-02-07T08:00:00Z' });

  expect(selectCurrentMedications([medication], '2027-02-07')).toEqual([]);
});

test.each([
  ['2027-01-31', 'planned', '10 mg'],
  ['2027-02-05', 'current', '10 mg'],
  ['2027-02-11', 'planned', '2.5 mg'],
  ['2027-02-17', 'finished', '2.5 mg'],
])('on %s the taper is %s and shows %s', (today, status, dose) => {
  expect(groupCourses(TAPER, today)).toMatchObject([{ status, step: { dose } }]);
});

test('a stopped taper shows the step that it reached', () => {
  const steps = TAPER.map((step, index) =>
    index > 0 ? { ...step, stopped_at: '2027-02-07T08:00:00Z' } : step,
  );

  expect(groupCourses(steps, '2027-03-01')).toMatchObject([{ status: 'finished', step: { dose: '5 mg' } }]);
});

test('the most recently finished course comes first', () => {
  const medications = [
    buildMedication({ name: 'Amoxicillin', end_date: '2027-01-05' }),
    buildMedication({ name: 'Ear drops', end_date: '2027-01-09' }),
  ];

  expect(groupCourses(medications, '2027-02-01').map(({ step }) => step.name)).toEqual([
    'Ear drops',
    'Amoxicillin',
  ]);
});
