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

  await server.stop();
  await page.reload();
  await pressButton('Previous month', 'Vorheriger Monat');
  await pressButton('Previous month', 'Vorheriger Monat');
  await page.getByText(localize('Older entries', 'Ältere Einträge')).waitFor();
  await capture(page, 'calendar-offline');
});

test('calendar without dogs', async ({ openSignedInPhone, capture, localize }) => {
  const { page } = await openSignedInPhone();
  await page.goto('/calendar');
  await page.getByText(localize('No dog, no dates', 'Ohne Hund keine Termine')).waitFor();
  await capture(page, 'calendar-no-dogs');
});
