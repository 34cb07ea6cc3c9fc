import type { Schemas } from '../support/api-client';
import { configureDevice, returnToForeground } from '../support/fake-device';

import { expect, test } from './fixtures';

test('activity', async ({ openSignedInPhone, household, capture, localize, server }) => {
  const { api, context, page } = await openSignedInPhone({ email: household.ownerEmail });
  const dog = (await api.list<Schemas['Dog']>('/dogs')).find(({ name }) => name === 'Bruno')!;
  const getButton = (english: string, german: string) =>
    page.getByRole('button', { name: localize(english, german) });
  await page.goto(`/dogs/${dog.id}/activity`);
  await getButton('Start walk', 'Spaziergang starten').waitFor();
  await capture(page, 'activity-idle');

  await getButton('Log an activity', 'Aktivität eintragen').click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Luna' }).click();
  await page.getByRole('textbox', { name: localize('Distance for Luna', 'Strecke für Luna') }).fill('80');
  await getButton('Save', 'Speichern').click();
  await capture(page, 'activity-entry-error');

  await page.goto(`/dogs/${dog.id}`);
  await page.getByRole('button', { name: localize('Walk', 'Gassi'), exact: true }).click();
  await capture(page, 'activity-quick-entry');

  await page.goto(`/dogs/${dog.id}/activity`);
  await getButton('Start walk', 'Spaziergang starten').click();
  await context.clock.setSystemTime(server.getTime().getTime() + 18 * 60_000);
  await expect(page.getByRole('timer')).toContainText('18:');
  await capture(page, 'activity-timer');

  await page
    .getByRole('heading', { name: localize('Yesterday', 'Gestern') })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await capture(page, 'activity-log');

  await page.goto(`/dogs/${dog.id}`);
  await getButton('All challenges and badges', 'Alle Challenges und Abzeichen').evaluate((link) =>
    link.scrollIntoView({ block: 'center' }),
  );
  await capture(page, 'activity-dashboard');

  await page.goto('/');
  await page.getByRole('timer').waitFor();
  await capture(page, 'activity-timer-banner');

  await context.clock.setSystemTime(server.getTime().getTime() + 7 * 3_600_000);
  await getButton('Finish walk', 'Spaziergang beenden').click();
  await page.getByRole('dialog').waitFor();
  await capture(page, 'activity-end-time');
});

test('an earlier week that loads or fails, and a long name', async ({
  openSignedInPhone,
  capture,
  localize,
}) => {
  const { api, context, page } = await openSignedInPhone();
  const dog = await api.createDog({ name: 'Sir Maximilian vom Tannenhof' });
  const previousWeek = page.getByRole('button', { name: localize('Previous week', 'Vorherige Woche') });
  await page.route('**/activities?*', () => {});
  await page.goto(`/dogs/${dog.id}/activity`);
  for (let weekCount = 0; weekCount < 8; weekCount++) {
    await previousWeek.click();
  }
  await capture(page, 'activity-week-loading');

  await page.unroute('**/activities?*');
  await context.setOffline(true);
  await previousWeek.click();
  await page.getByRole('button', { name: localize('Try again', 'Erneut versuchen') }).waitFor();
  await capture(page, 'activity-week-offline');

  await context.setOffline(false);
  await page.goto(`/dogs/${dog.id}/achievements`);
  await page.getByRole('button', { name: localize('5 walks', '5 Spaziergänge') }).click();
  await page.getByRole('button', { name: localize('Give up', 'Aufgeben') }).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: localize('Give up', 'Aufgeben') })
    .click();
  await capture(page, 'achievements-empty');
});

test('health import', async ({ openSignedInPhone, capture, localize }) => {
  const { api, page } = await openSignedInPhone({ device: { permissions: { health: 'denied' } } });
  const dog = await api.createDog();
  const getButton = (english: string, german: string) =>
    page.getByRole('button', { name: localize(english, german) });
  await page.goto(`/dogs/${dog.id}/activity`);
  await getButton('Import workouts', 'Workouts importieren').waitFor();
  await capture(page, 'activity-empty');

  const walk = { kind: 'walk', start_at: '2027-01-14T15:10:00+01:00', duration_min: 30 };
  await api.create(`/dogs/${dog.id}/activities`, walk);
  await getButton('Import workouts', 'Workouts importieren').click();
  await capture(page, 'activity-health-connect');

  await getButton('Connect', 'Verbinden').click();
  await page.getByText(localize('No access to health data', 'Kein Zugriff auf Gesundheitsdaten')).waitFor();
  await capture(page, 'activity-health-denied');

  await configureDevice(page, { permissions: { health: 'granted' } });
  await returnToForeground(page);
  await page.getByRole('checkbox').last().click();
  await capture(page, 'activity-health-workouts');

  await getButton('Assign 1 workout', '1 Workout zuordnen').click();
  await capture(page, 'activity-health-steps');
});

test('a planned walk, an overlap, and a completed challenge', async ({
  openSignedInPhone,
  capture,
  localize,
}) => {
  const { api, page } = await openSignedInPhone();
  const dog = await api.createDog({ name: 'Sir Maximilian vom Tannenhof', time_zone: 'Europe/Vienna' });
  const path = `/dogs/${dog.id}`;
  const title = localize('Morning walk', 'Morgenrunde');
  await api.create(`${path}/tasks`, { title, category: 'activity', due_at: '2027-01-15T09:00:00+01:00' });
  await api.create(`${path}/challenges`, { code: 'minutes_120' });
  await api.create(`${path}/activities`, {
    kind: 'walk',
    start_at: '2027-01-15T08:00:00+01:00',
    duration_min: 90,
  });
  await page.goto(`${path}/activity`);
  await page
    .getByRole('button', { name: localize('Change the daily goal', 'Tagesziel ändern') })
    .scrollIntoViewIfNeeded();
  await capture(page, 'activity-other-zone');

  await page.getByRole('button', { name: localize('Log an activity', 'Aktivität eintragen') }).click();
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await capture(page, 'activity-entry-planned');

  await page.getByRole('button', { name: localize('Save', 'Speichern') }).click();
  await page.getByRole('status', { name: 'Challenge' }).waitFor();
  await capture(page, 'achievements-challenge-celebration');
});

test('achievements', async ({ openSignedInPhone, household, capture, localize }) => {
  const { api, page } = await openSignedInPhone({ email: household.ownerEmail });
  const dog = (await api.list<Schemas['Dog']>('/dogs')).find(({ name }) => name === 'Bruno')!;
  const getButton = (english: string, german: string) =>
    page.getByRole('button', { name: localize(english, german) });
  async function closeSheet() {
    await getButton('Close', 'Schließen').click();
    await page.getByRole('dialog', { includeHidden: true }).waitFor({ state: 'detached' });
  }
  await page.goto(`/dogs/${dog.id}/achievements`);
  await getButton('300 minutes', '300 Minuten').waitFor();
  await capture(page, 'achievements');

  await getButton('300 minutes', '300 Minuten').click();
  await capture(page, 'achievements-challenge');
  await closeSheet();

  await getButton('Start a challenge', 'Challenge starten').click();
  await capture(page, 'achievements-picker');
  await closeSheet();

  await getButton('5 walks', '5 Spaziergänge').scrollIntoViewIfNeeded();
  await capture(page, 'achievements-locked');
  await getButton('500 km', '500 km').click();
  await capture(page, 'achievements-badge');
  await closeSheet();

  const walk = { kind: 'walk', start_at: '2027-01-15T06:00:00+01:00', duration_min: 20 };
  await api.create(`/dogs/${dog.id}/activities`, walk);
  await page.getByRole('status', { name: 'Bruno' }).waitFor();
  await capture(page, 'achievements-celebration');
});
