import { signIn } from '../support/phone';

import { test } from './fixtures';

test('calendar', async ({ openSignedInPhone, household, capture, localize, server }) => {
  const { page } = await openSignedInPhone({ email: household.ownerEmail });
  const pressButton = (english: string, german: string) =>
    page
      .getByRole('button', { name: localize(english, german) })
      .first()
      .click();
  await page.goto('/calendar');
  await page.getByRole('checkbox', { name: /Bruno/ }).first().waitFor();
  await capture(page, 'calendar-month');

  await pressButton('Show day view', 'Tagesansicht zeigen');
  await capture(page, 'calendar-day');

  await pressButton('Add a task', 'Aufgabe hinzufügen');
  await capture(page, 'calendar-task-form');

  await page.reload();
  await pressButton('Next month', 'Nächster Monat');
  await pressButton('Next month', 'Nächster Monat');
  await capture(page, 'calendar-beyond-horizon');

  await page.route('**/tasks?*', () => {});
  await page.reload();
  await pressButton('Previous month', 'Vorheriger Monat');
  await pressButton('Previous month', 'Vorheriger Monat');
  await pressButton('Previous month', 'Vorheriger Monat');
  await page.getByRole('progressbar').waitFor();
  await capture(page, 'calendar-loading');

  await page.unroute('**/tasks?*');
  await server.stop();
  await page.reload();
  await pressButton('Previous month', 'Vorheriger Monat');
  await pressButton('Previous month', 'Vorheriger Monat');
  await page.getByText(localize('Older entries', 'Ältere Einträge')).waitFor();
  await capture(page, 'calendar-offline');
});

test('calendar with a long name and filters', async ({ openSignedInPhone, capture, localize }) => {
  const { api, page } = await openSignedInPhone();
  await api.createDog();
  const dog = await api.createDog({ name: 'Sir Maximilian vom Tannenhof' });
  const title = localize('Follow-up with the physiotherapist', 'Nachuntersuchung bei der Physiotherapie');
  await api.create(`/dogs/${dog.id}/tasks`, { title, category: 'feeding', due_on: '2027-01-15' });
  await api.create(`/dogs/${dog.id}/feedings`, {
    kind: 'meal',
    at: '2027-01-15T08:00:00+01:00',
    amount: 0,
    unit: 'g',
  });
  await page.goto('/calendar');
  await page.getByRole('button', { name: localize('Dog filter', 'Hundefilter') }).click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Bruno' }).click();
  await capture(page, 'calendar-dog-filter');

  await page.getByRole('button', { name: localize('Done', 'Fertig'), exact: true }).click();
  await page.getByRole('dialog', { includeHidden: true }).waitFor({ state: 'detached' });
  await page.getByRole('button', { name: localize('Show day view', 'Tagesansicht zeigen') }).click();
  await capture(page, 'calendar-long-name');

  await page.getByRole('checkbox', { name: localize('Feeding', 'Fütterung') }).click();
  await capture(page, 'calendar-filtered-empty');
});

test('calendar before the first sync', async ({ openPhone, server, capture, localize }) => {
  const phone = await openPhone();
  const { page } = phone;
  await page.route('**/api/v1/sync', () => {});
  await signIn(phone, server.mailbox, {});
  await page.getByRole('tab', { name: localize('Calendar', 'Kalender') }).click();
  await capture(page, 'calendar-first-sync');

  await page.route('**/api/v1/sync', (route) => route.abort());
  await page.reload();
  await page.getByText(localize('Your dogs will appear', 'Deine Hunde erscheinen')).waitFor();
  await capture(page, 'calendar-first-sync-failed');
});

test('calendar without dogs', async ({ openSignedInPhone, capture, localize }) => {
  const { page } = await openSignedInPhone();
  await page.goto('/calendar');
  await page.getByText(localize('No dog, no plans', 'Ohne Hund keine Termine')).waitFor();
  await capture(page, 'calendar-no-dogs');
});
