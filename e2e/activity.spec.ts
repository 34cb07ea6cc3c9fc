import type { Page } from '@playwright/test';

import type { Schemas } from './support/api-client';
import { expect, test } from './support/fixtures';

const WORKOUT = {
  id: 'sample-1',
  kind: 'walking',
  startAt: '2027-01-14T15:00:00+01:00',
  endAt: '2027-01-14T15:38:00+01:00',
  distanceKm: 3.1,
} as const;

async function connectHealthStore(page: Page) {
  await page.getByRole('button', { name: 'Import workouts' }).click();
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
}

test('acceptance 6: seven days of 45-minute walks show 100% and earn the 7-day streak once', async ({
  openSignedInPhone,
}) => {
  const { api, page } = await openSignedInPhone({ time: new Date('2027-01-10T19:00:00+01:00') });
  const dog = await api.createDog({ daily_activity_goal_min: 45 });
  await page.goto(`/dogs/${dog.id}/activity`);

  for (const day of ['04', '05', '06', '07', '08', '09', '10']) {
    await page.getByRole('button', { name: 'Log an activity' }).click();
    await page.getByRole('textbox', { name: 'Duration' }).fill('45');
    await page.getByRole('button', { name: 'Date, Today' }).click();
    await page.getByTestId('date-picker').fill(`2027-01-${day}`);
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await expect(page.getByRole('progressbar', { name: 'Weekly goal' })).toHaveText('100%');
  await page.getByRole('button', { name: '7 days in a row' }).click();
  await expect(page.getByRole('button', { name: '7-day streak, earned' })).toHaveCount(1);
  const badges = await api.list<Schemas['Badge']>(`/dogs/${dog.id}/badges`);
  expect(badges.filter(({ code }) => code === 'streak_7')).toHaveLength(1);
});

test('the walk timer survives a killed app', async ({ openSignedInPhone }) => {
  const { api, context, page } = await openSignedInPhone({ time: new Date('2027-01-14T16:55:00+01:00') });
  const dog = await api.createDog();
  await page.goto(`/dogs/${dog.id}`);
  await page.getByRole('button', { name: 'Walk', exact: true }).click();
  await context.clock.setFixedTime(new Date('2027-01-14T17:00:00+01:00'));
  await page.getByRole('button', { name: 'Start a walk now' }).click();
  await expect(page.getByRole('timer')).toHaveText('00:00');

  await page.goto('about:blank');
  await context.clock.setSystemTime(new Date('2027-01-14T17:42:00+01:00'));
  await page.goto('/');
  await expect(page.getByRole('timer')).toContainText('42:');
  await page.getByRole('button', { name: 'Finish walk' }).click();

  await expect
    .poll(() => api.list(`/dogs/${dog.id}/activities`))
    .toMatchObject([{ start_at: '2027-01-14T16:00:00Z', duration_min: 42, source: 'timer' }]);
});

test('a planned walk is done while its entry exists', async ({ openSignedInPhone }) => {
  const { api, page } = await openSignedInPhone();
  const dog = await api.createDog();
  const task = { title: 'Morning round', category: 'activity', due_at: '2027-01-15T09:00:00+01:00' };
  await api.create(`/dogs/${dog.id}/tasks`, task);
  const listTasks = () => api.list(`/dogs/${dog.id}/tasks`);
  await page.goto(`/dogs/${dog.id}/activity`);

  await page.getByRole('button', { name: 'Log an activity' }).click();
  await expect(page.getByRole('switch', { name: 'Mark as done: Morning round 09:00' })).toBeChecked();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(listTasks).toMatchObject([{ state: 'done' }]);

  await page.getByRole('button', { name: 'Walk · 30 min' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect.poll(listTasks).toMatchObject([{ state: 'open' }]);
});

test("editing an entry's duration moves its completion", async ({ openSignedInPhone }) => {
  const { api, page } = await openSignedInPhone();
  const dog = await api.createDog();
  const task = { title: 'Morning round', category: 'activity', due_at: '2027-01-15T09:00:00+01:00' };
  await api.create(`/dogs/${dog.id}/tasks`, task);
  await page.goto(`/dogs/${dog.id}/activity`);
  await page.getByRole('button', { name: 'Log an activity' }).click();
  await page.getByRole('switch', { name: 'Mark as done: Morning round 09:00' }).waitFor();
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Walk · 30 min' }).click();
  await page.getByRole('textbox', { name: 'Duration' }).fill('10');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(async () => {
    const [activity] = await api.list<{ start_at: string }>(`/dogs/${dog.id}/activities`);
    const [doneTask] = await api.list<{ done_at: string }>(`/dogs/${dog.id}/tasks`);
    expect(Date.parse(doneTask!.done_at) - Date.parse(activity!.start_at)).toBe(10 * 60_000);
  }).toPass({ timeout: 10_000 });
});

test('two dogs that earn a badge on one walk share its celebration', async ({ openSignedInPhone }) => {
  const { api, page } = await openSignedInPhone();
  const dog = await api.createDog();
  await api.createDog({ name: 'Luna' });
  await page.goto(`/dogs/${dog.id}/activity`);

  await page.getByRole('checkbox', { name: 'Luna' }).click();
  await page.getByRole('button', { name: 'Start walk' }).click();
  await page.getByRole('button', { name: 'Finish walk' }).click();

  await expect(page.getByRole('status', { name: /Bruno and Luna|Luna and Bruno/ })).toContainText(
    'First walk',
  );
});

test('an assigned workout is not offered again after a reinstall', async ({ openSignedInPhone }) => {
  const device = { workouts: [WORKOUT] };
  const { api, email, page } = await openSignedInPhone({ device });
  const dog = await api.createDog();
  await page.goto(`/dogs/${dog.id}/activity`);
  await connectHealthStore(page);
  await page.getByRole('checkbox', { name: 'Walking · 38 min' }).click();
  await page.getByRole('button', { name: 'Assign 1 workout' }).click();
  await expect
    .poll(() => api.list(`/dogs/${dog.id}/activities`))
    .toMatchObject([{ duration_min: 38, distance_km: 3.1, note: '[health:sample-1]' }]);

  const reinstalled = await openSignedInPhone({ email, device });
  await reinstalled.page.goto(`/dogs/${dog.id}/activity`);
  await connectHealthStore(reinstalled.page);

  await expect(reinstalled.page.getByText('Every workout of the last 30 days is assigned.')).toBeVisible();
});

test("one member's walk advances the challenge and is celebrated on the other's phone", async ({
  openSignedInPhone,
  server,
}) => {
  const { api, page } = await openSignedInPhone();
  const caregiver = await server.createUser('Ben');
  const dog = await api.createDog();
  await api.shareDog(dog.id, caregiver);
  await page.goto(`/dogs/${dog.id}/achievements`);
  await page.getByRole('button', { name: 'Start a challenge' }).click();
  await page.getByRole('button', { name: 'Start 300 minutes' }).click();

  const walk = { kind: 'walk', start_at: '2027-01-15T08:00:00+01:00', duration_min: 40 };
  await caregiver.create(`/dogs/${dog.id}/activities`, walk);

  await expect(page.getByRole('status', { name: 'New badge for Bruno' })).toContainText('First walk');
  await expect(page.getByRole('button', { name: '300 minutes, 40 / 300 · 7 days left' })).toBeVisible();
});
