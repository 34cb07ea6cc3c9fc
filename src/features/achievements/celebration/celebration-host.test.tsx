import { act, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { BRUNO, LUNA } from '../../../../dev/fakes/api';
import { buildBadge, buildChallenge } from '../../../../dev/fakes/api/activity-builders';
import { pressControl } from '../../../../test/interactions';
import { advanceTime, renderApp, renderElement } from '../../../../test/render';

import { CelebrationHost } from './celebration-host';

async function earnBadges(api, codes) {
  api.records.put({ badges: codes.map((code) => buildBadge({ code })) });
  await advanceTime(10);
}

test('badges that the dog had at sign-in are not celebrated', async () => {
  await renderElement(<CelebrationHost />, { records: { badges: [buildBadge()] } });

  expect(screen.queryByText('New badge for Bruno')).toBeNull();
});

test('new badges are celebrated one after another', async () => {
  const { api } = await renderElement(<CelebrationHost />);

  await earnBadges(api, ['first_walk', 'early_bird']);
  expect(screen.getByText('First walk')).toBeOnTheScreen();
  await advanceTime(5000);
  expect(screen.getByText('Early bird')).toBeOnTheScreen();
  await advanceTime(5000);

  expect(screen.queryByText('New badge for Bruno')).toBeNull();
});

test('a celebration that was interrupted is not repeated', async () => {
  const { api, Providers } = await renderElement(<CelebrationHost />);
  await earnBadges(api, ['first_walk']);
  expect(screen.getByText('First walk')).toBeOnTheScreen();
  screen.unmount();

  render(<CelebrationHost />, { wrapper: Providers });

  expect(screen.queryByText('First walk')).toBeNull();
});

test('a badge that this version does not know is not celebrated', async () => {
  const { api } = await renderElement(<CelebrationHost />);

  await earnBadges(api, ['distance_5000']);

  expect(screen.queryByText('New badge for Bruno')).toBeNull();
});

test('a badge that two dogs earn together is celebrated once', async () => {
  const { api } = await renderElement(<CelebrationHost />, { records: { dogs: [BRUNO, LUNA] } });

  // Each dog's walk is a write of its own, so the badges arrive in separate pulls.
  for (const dog of [BRUNO, LUNA]) {
    api.records.put({ badges: [buildBadge({ dog_id: dog.id })] });
    await advanceTime(500);
  }
  expect(screen.getByText('New badge for Bruno and Luna')).toBeOnTheScreen();
  await advanceTime(5000);

  expect(screen.queryByText(/New badge/)).toBeNull();
});

describe('a challenge', () => {
  const attempt = buildChallenge();
  const completedAttempt = { ...attempt, value: 300, completed_at: '2027-01-15T08:41:00Z' };

  test('is celebrated when it is completed, before the badge that it earns', async () => {
    const { api } = await renderElement(<CelebrationHost />, { records: { challenges: [attempt] } });

    api.records.put({ challenges: [completedAttempt], badges: [buildBadge({ code: 'first_challenge' })] });
    await advanceTime(10);
    expect(screen.getByText('Challenge completed with Bruno')).toBeOnTheScreen();
    await advanceTime(5000);

    expect(screen.getByText('Challenger')).toBeOnTheScreen();
  });

  test('that was completed before sign-in is not celebrated', async () => {
    await renderElement(<CelebrationHost />, { records: { challenges: [completedAttempt] } });

    expect(screen.queryByText('300 minutes')).toBeNull();
  });

  test('is celebrated again when a repeat completes it', async () => {
    const { api } = await renderElement(<CelebrationHost />, { records: { challenges: [completedAttempt] } });

    api.records.put({ challenges: [buildChallenge({ value: 300, completed_at: '2027-01-15T08:42:00Z' })] });
    await advanceTime(10);

    expect(screen.getByText('300 minutes')).toBeOnTheScreen();
  });
});

test('a celebration waits until the Clinic Pass is closed', async () => {
  const { api } = await renderApp(`/dogs/${BRUNO.id}/pass`);
  await earnBadges(api, ['first_walk']);
  expect(screen.queryByText('New badge for Bruno')).toBeNull();

  await act(async () => router.replace('/'));

  expect(screen.getByText('New badge for Bruno')).toBeOnTheScreen();
});

test("tapping a celebration opens the dog's badges", async () => {
  const { api } = await renderApp();
  await earnBadges(api, ['first_walk']);

  await pressControl(/New badge for Bruno/);

  expect(screen.getByRole('button', { name: 'First walk, earned' })).toBeOnTheScreen();
});
