import { buildChallenge, buildStreak } from '../../../../dev/fakes/api/activity-builders';

import { selectChallengeStates } from './challenge-state';
import { describeChallengeState } from './challenge-text';

function describeAttempts(attempts, streak?) {
  return selectChallengeStates(attempts, { now: new Date(), streak }).map(describeChallengeState);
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

describe('a streak challenge', () => {
  // The stored value is that of the latest streak, which may have expired or begin tomorrow.
  const attempt = buildChallenge({ code: 'streak_7', started_at: '2027-01-10T12:00:00+01:00', value: 1 });

  test('shows the running streak', () => {
    expect(describeAttempts([attempt], buildStreak(3, '2027-01-14'))).toEqual(['3 / 7 · 9 days left']);
  });

  test('omits the days before its start', () => {
    expect(describeAttempts([attempt], buildStreak(20, '2027-01-14'))).toEqual(['5 / 7 · 9 days left']);
  });

  test('shows 0 without a running streak', () => {
    expect(describeAttempts([attempt])).toEqual(['0 / 7 · 9 days left']);
  });
});

test('a repeat replaces the earlier attempt', () => {
  const attempts = [
    buildChallenge({ value: 10 }),
    buildChallenge({ started_at: '2027-01-01T12:00:00+01:00' }),
  ];

  expect(describeAttempts(attempts)).toEqual(['10 / 300 · 7 days left']);
});
