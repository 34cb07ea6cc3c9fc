import { screen } from '@testing-library/react-native';

import { BRUNO } from '../../../dev/fakes/api';
import { buildActivitySummary, buildBadge, buildChallenge } from '../../../dev/fakes/api/activity-builders';
import { pressControl } from '../../../test/interactions';
import { renderElement } from '../../../test/render';

import { DogAchievements } from './achievements-screen';

function renderScreen(records = {}) {
  const summary = buildActivitySummary({ milestones: [{ code: 'trainings_10', value: 7, target: 10 }] });
  return renderElement(<DogAchievements dog={BRUNO} />, {
    records: { activity_summaries: [summary], ...records },
  });
}

test('a challenge starts offline', async () => {
  const { setOnline } = await renderScreen();
  await setOnline(false);

  await pressControl('Start a challenge');
  await pressControl('Start 300 minutes');

  expect(screen.getByText('0 / 300 · 7 days left')).toBeOnTheScreen();
});

test('Undo withdraws a challenge that was just started', async () => {
  const { api } = await renderScreen();
  await pressControl('Start a challenge');
  await pressControl('Start 300 minutes');

  await pressControl('Undo');

  expect(api.records.list('challenges')).toEqual([]);
});

test('a running challenge is not offered again', async () => {
  await renderScreen({ challenges: [buildChallenge()] });

  await pressControl('Start a challenge');

  expect(screen.getByRole('button', { name: 'Start 5 walks' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start 300 minutes' })).toBeNull();
});

test('giving up removes the challenge after a confirmation', async () => {
  const { api } = await renderScreen({ challenges: [buildChallenge()] });
  await pressControl(/300 minutes/);
  await pressControl('Give up');
  expect(api.records.list('challenges')).toHaveLength(1);

  await pressControl('Give up');

  expect(api.records.list('challenges')).toEqual([]);
});

test('an expired challenge can be repeated', async () => {
  await renderScreen({
    challenges: [buildChallenge({ started_at: '2027-01-01T12:00:00+01:00', value: 200 })],
  });

  await pressControl(/300 minutes/);
  await pressControl('Do it again');

  expect(screen.getByText('0 / 300 · 7 days left')).toBeOnTheScreen();
});

test('a locked badge says how to earn it and how far it is', async () => {
  await renderScreen();

  await pressControl('10 trainings, locked');

  expect(screen.getByText('Log ten training sessions.')).toBeOnTheScreen();
  expect(screen.getByText('7 of 10')).toBeOnTheScreen();
});

test('an earned badge is counted and has its date', async () => {
  await renderScreen({ badges: [buildBadge({ earned_at: '2026-12-24T12:00:00Z' })] });
  expect(screen.getByText('1 of 15')).toBeOnTheScreen();

  await pressControl('First walk, earned');

  expect(screen.getByText('Earned on 24 December 2026')).toBeOnTheScreen();
});
