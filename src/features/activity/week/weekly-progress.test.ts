import { formatPercent } from '@/core/format';

import { ANNA, BEN } from '../../../../dev/fakes/api';
import { buildWalk } from '../../../../dev/fakes/api/activity-builders';

import { computeMemberShares, computeWeeklyProgress } from './weekly-progress';

const MONDAY = '2027-01-11';
const GOALS = { currentGoalMin: 45, pastGoals: [] };

function buildNoonWalk(day: number, duration_min: number, fields = {}) {
  return buildWalk({ start_at: `2027-01-${day}T12:00:00+01:00`, duration_min, ...fields });
}

test('the week runs from Monday to Sunday in the time zone of the device', () => {
  const walks = ['2027-01-10T22:59Z', '2027-01-10T23:00Z', '2027-01-17T22:59Z', '2027-01-17T23:00Z'].map(
    (start_at) => buildWalk({ start_at }),
  );

  const { days } = computeWeeklyProgress(walks, MONDAY, GOALS);

  expect(days.map((day) => day.minutes)).toEqual([30, 0, 0, 0, 0, 0, 30]);
});

test('an activity over midnight counts wholly for the day on which it starts', () => {
  const walk = buildWalk({ start_at: '2027-01-11T23:30:00+01:00', duration_min: 90 });

  expect(computeWeeklyProgress([walk], MONDAY, GOALS).days.map((day) => day.minutes)).toEqual([
    90, 0, 0, 0, 0, 0, 0,
  ]);
});

test.each([
  [0, '0%'],
  [258, '82%'],
  [314, '99%'],
  [315, '100%'],
  [900, '100%'],
])('%i of 315 minutes show as %s', (minutes, expectedText) => {
  const { ratio } = computeWeeklyProgress([buildNoonWalk(12, minutes)], MONDAY, GOALS);

  expect(formatPercent(ratio)).toBe(expectedText);
});

test('a goal raised from 30 to 60 on Sunday applies to the whole week, but not to the earlier days', () => {
  const walks = [...[11, 12, 13, 14, 15, 16].map((day) => buildNoonWalk(day, 30)), buildNoonWalk(17, 60)];
  const goals = { currentGoalMin: 60, pastGoals: [{ ends_on: '2027-01-16', goal_min: 30 }] };

  const { ratio, days } = computeWeeklyProgress(walks, MONDAY, goals);

  expect(formatPercent(ratio)).toBe('57%');
  expect(days.map((day) => day.goalMin)).toEqual([30, 30, 30, 30, 30, 30, 60]);
});

test('an earlier week keeps the goal that it had', () => {
  const goals = { currentGoalMin: 60, pastGoals: [{ ends_on: '2027-01-20', goal_min: 30 }] };

  expect(computeWeeklyProgress([], MONDAY, goals).goalMin).toBe(210);
});

test('shares sum the minutes of each member, the largest first', () => {
  const walks = [
    buildNoonWalk(11, 30),
    buildNoonWalk(12, 20, { user_id: BEN.id }),
    buildNoonWalk(13, 25, { user_id: BEN.id }),
  ];

  expect(computeMemberShares(computeWeeklyProgress(walks, MONDAY, GOALS))).toEqual([
    { userId: BEN.id, minutes: 45 },
    { userId: ANNA.id, minutes: 30 },
  ]);
});
