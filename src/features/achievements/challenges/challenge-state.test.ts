import { buildChallenge } from '../../../../dev/fakes/api/activity-builders';

import { selectChallengeStates } from './challenge-state';
import { describeChallengeState } from './challenge-text';

function describeAttempts(attempts, streakDays = 0) {
  return selectChallengeStates(attempts, { now: new Date(), streakDays }).map(describeChallengeState);
}

test.each([
  [{ started_at: '2027-01-10T12:00:00+01:00', value: 258 }, '258 / 300 · 2 days left'],
  [{ started_at: '2027-01-09T12:00:00+01:00', value: 258 }, '258 / 300 · Last day'],
  [{ started_at: '2027-01-08T12:00:00+01:00', value: 258 }, '258 / 300 · Time ran out'],
  [{ value: 300, completed_at: '2027-01-15T08:00:00Z' }, 'Completed'],
  [{ period_start_at: '2027-01-15T23:00:00Z' }, 'Starts tomorrow'],
])('the attempt %j reads "%s"', (fields, expectedText) => {
  expect(describeAttempts([buildChallenge(fields)])).toEqual([expectedText]);
});

test.each([
  [3, '3 / 7 · 9 days left'],
  [0, '0 / 7 · 9 days left'],
])('with a running streak of %i days a streak challenge reads "%s"', (streakDays, expectedText) => {
  const attempt = buildChallenge({ code: 'streak_7', started_at: '2027-01-10T12:00:00+01:00', value: 3 });

  expect(describeAttempts([attempt], streakDays)).toEqual([expectedText]);
});

test('a repeat replaces the earlier attempt', () => {
  const attempts = [
    buildChallenge({ value: 10 }),
    buildChallenge({ started_at: '2027-01-01T12:00:00+01:00' }),
  ];

  expect(describeAttempts(attempts)).toEqual(['10 / 300 · 7 days left']);
});
