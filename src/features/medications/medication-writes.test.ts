import { ANNA, buildDoneTask, buildTask } from '../../../dev/fakes/api';
import { buildMedication, getDoseFields } from '../../../dev/fakes/api/schedule-builders';

import { groupCourses } from './courses';
import { buildNextStepWrites, buildStopWrites, buildUpdateMedicationWrite } from './medication-writes';

const TODAY = '2027-01-15';
const INSULIN = buildMedication();
const OVERDUE = buildTask(getDoseFields(INSULIN, '2027-01-15T07:00:00+01:00'));
const DONE = buildDoneTask(
  ANNA,
  '2027-01-15T09:00:00+01:00',
  getDoseFields(INSULIN, '2027-01-15T13:00:00+01:00'),
);
const TONIGHT = buildTask(getDoseFields(INSULIN, '2027-01-15T19:00:00+01:00'));
const TOMORROW = buildTask(getDoseFields(INSULIN, '2027-01-16T07:00:00+01:00'));
const TASKS = [OVERDUE, DONE, TONIGHT, TOMORROW];

function listTaskEffects(write) {
  return write.effects.filter(({ collection }) => collection === 'tasks').map(({ type, id }) => [type, id]);
}

test('a new dose shows on the future open tasks at once', () => {
  expect(listTaskEffects(buildUpdateMedicationWrite(INSULIN, { dose: '6 IU' }, TASKS))).toEqual([
    ['patch', TONIGHT.id],
    ['patch', TOMORROW.id],
  ]);
});

test('an earlier end withdraws the tasks after it', () => {
  const write = buildUpdateMedicationWrite(INSULIN, { end_date: TODAY }, TASKS);

  expect(listTaskEffects(write)).toEqual([['remove', TOMORROW.id]]);
});

test('stopping a taper stops its current and later steps', () => {
  const steps = [
    ['2027-01-01', '2027-01-10'],
    ['2027-01-11', '2027-01-20'],
    ['2027-01-21', '2027-01-30'],
  ].map(([start_date, end_date]) => buildMedication({ course_id: 'taper', start_date, end_date }));

  const writes = buildStopWrites(groupCourses(steps, TODAY)[0], [], TODAY);

  expect(writes.map((write) => write.effects[0].id)).toEqual([steps[1].id, steps[2].id]);
});

test('the next step ends an ongoing one on the day before', () => {
  const writes = buildNextStepWrites(INSULIN, { ...INSULIN, dose: '6 IU', start_date: '2027-01-20' }, []);

  expect(writes.map((write) => write.body)).toMatchObject([
    { end_date: '2027-01-19' },
    { course_id: INSULIN.course_id, dose: '6 IU' },
  ]);
});
