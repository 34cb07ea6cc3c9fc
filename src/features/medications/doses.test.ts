import { BEN, buildDoneTask, buildTask } from '../../../dev/fakes/api';
import { buildMedication, getDoseFields } from '../../../dev/fakes/api/schedule-builders';

import { groupCourses } from './courses';
import { planDose, selectGivableCourses, suggestCourse } from './doses';

const TODAY = '2027-02-10';
const INSULIN = buildMedication();
const [COURSE] = groupCourses([INSULIN], TODAY);
const LAST_EVENING = buildTask(getDoseFields(INSULIN, '2027-02-09T19:00:00+01:00'));
const MORNING = buildTask(getDoseFields(INSULIN, '2027-02-10T07:00:00+01:00'));
const EVENING = buildTask(getDoseFields(INSULIN, '2027-02-10T19:00:00+01:00'));
const DONE_MORNING = buildDoneTask(BEN, '2027-02-10T07:02:00+01:00', getDoseFields(INSULIN, MORNING.due_at));

test('the entered time selects the task, not the current time', () => {
  const plan = planDose(COURSE, [LAST_EVENING, MORNING], new Date('2027-02-09T19:10:00+01:00'));

  expect([plan.task, plan.conflictingDose]).toEqual([LAST_EVENING, undefined]);
});

test('a done task is selected again, with a warning, instead of the next open one', () => {
  const plan = planDose(COURSE, [DONE_MORNING, EVENING], new Date('2027-02-10T07:20:00+01:00'));

  expect([plan.task, plan.conflictingDose?.user_id]).toEqual([DONE_MORNING, BEN.id]);
});

test('beyond four hours the dose is extra and the last one is known', () => {
  const plan = planDose(COURSE, [DONE_MORNING, EVENING], new Date('2027-02-10T13:00:00+01:00'));

  expect([plan.task, plan.conflictingDose, plan.lastDose?.user_id]).toEqual([undefined, undefined, BEN.id]);
});

test('a recent extra dose warns before a scheduled one', () => {
  const givenAt = '2027-02-10T14:30:00+01:00';
  const extraDose = buildDoneTask(BEN, givenAt, { ...getDoseFields(INSULIN, givenAt), origin: 'extra_dose' });

  const plan = planDose(COURSE, [extraDose, EVENING], new Date('2027-02-10T16:00:00+01:00'));

  expect([plan.task, plan.conflictingDose?.done_at]).toEqual([EVENING, givenAt]);
});

test("a late entry takes the dose of that day's step", () => {
  const firstStep = buildMedication({ dose: '10 mg', end_date: '2027-02-09' });
  const secondStep = buildMedication({ course_id: firstStep.course_id, dose: '5 mg', start_date: TODAY });
  const [taper] = groupCourses([firstStep, secondStep], TODAY);

  expect(planDose(taper, [], new Date('2027-02-09T19:00:00+01:00')).step.dose).toBe('10 mg');
});

test('a course can be given until the day after its end', () => {
  const courses = groupCourses(
    ['2027-02-08', '2027-02-09'].map((end_date) => buildMedication({ end_date })),
    TODAY,
  );

  expect(selectGivableCourses(courses, TODAY).map(({ step }) => step.end_date)).toEqual(['2027-02-09']);
});

test('the medication that is due is suggested', () => {
  const courses = groupCourses([buildMedication({ name: 'Ear drops' }), INSULIN], TODAY);

  expect(suggestCourse(courses, [MORNING], new Date('2027-02-10T07:30:00+01:00'))?.id).toBe(INSULIN.id);
});

test('with no open dose, the medication that was just given is suggested', () => {
  const courses = groupCourses([buildMedication({ name: 'Ear drops' }), INSULIN], TODAY);

  expect(suggestCourse(courses, [DONE_MORNING], new Date('2027-02-10T07:30:00+01:00'))?.id).toBe(INSULIN.id);
});
