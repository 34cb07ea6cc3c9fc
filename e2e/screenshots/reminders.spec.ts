import { expect, test } from './fixtures';

test('notification settings', async ({ openSignedInPhone, capture, localize }) => {
  const { api, page } = await openSignedInPhone({ device: { hasExactAlarmSwitch: true } });
  await api.createDog();
  const mutedDog = await api.createDog({ name: 'Baroness Wilhelmine von Hohenlohe' });
  await page.goto('/settings/notifications');
  await page.getByRole('switch', { name: mutedDog.name }).click();
  const quietHoursSwitch = page.getByRole('switch', {
    name: localize('Pause reminders', 'Ruhezeit einhalten'),
  });
  await quietHoursSwitch.waitFor();
  await capture(page, 'reminders-settings');

  await quietHoursSwitch.click();
  await page.getByRole('switch').last().scrollIntoViewIfNeeded();
  await capture(page, 'reminders-quiet-hours');

  await page.goto(`/dogs/${mutedDog.id}`);
  await page.getByRole('button', { name: localize('Turn on', 'Einschalten') }).scrollIntoViewIfNeeded();
  await capture(page, 'reminders-muted-dog');
});

test('denied permission', async ({ openSignedInPhone, capture, localize }) => {
  const { page } = await openSignedInPhone({ device: { permissions: { notifications: 'denied' } } });
  await page.goto('/settings/notifications');
  await expect(page.getByText(localize('Notifications are off', 'Mitteilungen sind aus'))).toBeVisible();
  await capture(page, 'reminders-settings-denied');
});

test('permission prompt', async ({ openSignedInPhone, capture, localize }) => {
  const { api, page } = await openSignedInPhone({
    device: { permissions: { notifications: 'undetermined' } },
  });
  const dog = await api.createDog();
  const task = {
    title: localize('Dinner', 'Abendessen'),
    category: 'feeding',
    due_at: '2027-01-15T19:00:00+01:00',
  };
  await api.create(`/dogs/${dog.id}/tasks`, task);
  await page.goto(`/dogs/${dog.id}`);
  await page.getByRole('button', { name: localize('Not now', 'Jetzt nicht') }).scrollIntoViewIfNeeded();
  await capture(page, 'reminders-prompt');
});
