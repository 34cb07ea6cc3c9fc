import type { Schemas } from './support/api-client';
import { readDevice } from './support/fake-device';
import { expect, test } from './support/fixtures';
import type { Account, SignedInPhone } from './support/phone';

async function shareDogWithTask(openSignedInPhone: (account?: Account) => Promise<SignedInPhone>) {
  const [anna, ben] = await Promise.all([openSignedInPhone(), openSignedInPhone({ name: 'Ben' })]);
  const dog = await anna.api.createDog();
  await anna.api.shareDog(dog.id, ben.api);
  await anna.api.createTask(dog.id, {
    title: 'Brush',
    category: 'other',
    due_at: '2027-01-15T18:00:00+01:00',
  });
  return { anna, ben, dog };
}

test('writes made with the server stopped survive a restart and reach the other phone once', async ({
  openSignedInPhone,
  server,
}) => {
  const { anna, ben, dog } = await shareDogWithTask(openSignedInPhone);
  for (const { page } of [anna, ben]) {
    await page.goto(`/dogs/${dog.id}`);
    await page.getByRole('checkbox', { name: /Brush/ }).waitFor();
  }
  await server.stop();

  await ben.page.reload();
  await ben.page.getByRole('checkbox', { name: /Brush/ }).click();
  await ben.page.getByRole('button', { name: 'Meal', exact: true }).click();
  await ben.page.getByRole('button', { name: 'Save meal' }).click();
  await ben.page.getByText('Meal logged').waitFor();
  await ben.page.reload();
  await expect(ben.page.getByRole('status').filter({ hasText: 'Offline · 2 changes waiting' })).toBeVisible();
  await server.start();

  await expect(anna.page.getByRole('button', { name: /Meal \d\d:\d\d.*Ben/ })).toHaveCount(1, {
    timeout: 30_000,
  });
  await expect(anna.page.getByRole('button', { name: /Brush 18:00.*Done by Ben/ })).toBeVisible();
  await expect(ben.page.getByText(/^Offline/)).toHaveCount(0);
  const [task] = await anna.api.list<Schemas['Task']>(`/dogs/${dog.id}/tasks`);
  expect(task.completions).toHaveLength(1);
});

test('a write whose response is lost gives one completion and one push', async ({ openSignedInPhone }) => {
  const { anna, ben, dog } = await shareDogWithTask(openSignedInPhone);
  await ben.page.route('**/complete', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const replayResponse = ben.page.waitForResponse('**/complete');

  await ben.page.getByRole('checkbox', { name: /Brush/ }).click();

  expect((await replayResponse).status()).toBe(200);
  const [task] = await anna.api.list<Schemas['Task']>(`/dogs/${dog.id}/tasks`);
  expect(task.completions).toHaveLength(1);
  const readPushes = async () =>
    (await readDevice(anna.page, 'presentedNotifications')).filter((push) =>
      JSON.stringify(push).includes('Brush'),
    );
  await expect.poll(readPushes).toHaveLength(1);
});

test('a cold start shows the Dog List while no request is answered', async ({ openSignedInPhone }) => {
  const { api, page } = await openSignedInPhone();
  await api.createDog({ name: 'Bruno' });
  await page.getByText('Bruno').waitFor();
  await page.route('**/api/**', () => {});

  await page.reload();

  await expect(page.getByText('Bruno')).toBeVisible();
});
