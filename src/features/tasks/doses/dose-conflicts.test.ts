import { BEN, buildDoneTask, buildTask } from '../../../../dev/fakes/api';
import { buildMedication, getDoseFields } from '../../../../dev/fakes/api/schedule-builders';
import { selectSiblingTasks } from '../sibling-tasks';

import { findConflictingDose } from './dose-conflicts';

const INSULIN = buildMedication();
const NEXT_STEP = buildMedication({ course_id: INSULIN.course_id, dose: '6 IU' });
const OTHER_MEDICATION = buildMedication({ name: 'Ear drops' });

const toInstant = (time) => `2027-01-15T${time}:00+01:00`;

function buildGivenDose(dueTime, givenTime, fields = {}) {
  const doseFields = { ...getDoseFields(INSULIN, toInstant(dueTime)), origin: 'routine', ...fields };
  return buildDoneTask(BEN, toInstant(givenTime), doseFields);
}

function hasConflict(givenDose, dueTime, time) {
  const task = buildTask({ ...getDoseFields(INSULIN, toInstant(dueTime)), origin: 'routine' });
  const tasks = selectSiblingTasks(task, [givenDose, task], [INSULIN, NEXT_STEP, OTHER_MEDICATION]);
  return findConflictingDose(tasks, task, new Date(toInstant(time))) !== undefined;
}

test('the morning dose does not conflict with the evening dose', () => {
  expect(hasConflict(buildGivenDose('07:00', '07:02'), '19:00', '19:00')).toBe(false);
});

test('a morning dose that was given late conflicts with the evening dose', () => {
  expect(hasConflict(buildGivenDose('07:00', '16:00'), '19:00', '19:00')).toBe(true);
});

test('doses that are scheduled 3 hours apart do not conflict', () => {
  expect(hasConflict(buildGivenDose('07:00', '07:10'), '10:00', '10:00')).toBe(false);
});

test('an extra dose conflicts with an earlier open task for the rest of the day', () => {
  expect(hasConflict(buildGivenDose('11:30', '11:30', { origin: 'extra_dose' }), '07:00', '17:00')).toBe(
    true,
  );
});

test('a dose of another step of the taper conflicts', () => {
  const givenDose = buildGivenDose('19:00', '18:40', { medication_id: NEXT_STEP.id });

  expect(hasConflict(givenDose, '19:00', '19:00')).toBe(true);
});

test('a dose of another medication does not conflict', () => {
  const givenDose = buildGivenDose('19:00', '18:40', { medication_id: OTHER_MEDICATION.id });

  expect(hasConflict(givenDose, '19:00', '19:00')).toBe(false);
});
