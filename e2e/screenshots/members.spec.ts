import type { ApiClient, Schemas } from '../support/api-client';
import { exportPdfHtml, printPdf } from '../support/documents';

import { test } from './fixtures';

const LONG_DOG_NAME = 'Sir Maximilian Wuschel vom Tannenhof';
const LONG_USER_NAME = 'Maria-Magdalena Schmidt-Hohenlohe';

function createSitterInvite(owner: ApiClient, dogId: string, otherDogId: string) {
  return owner.create<{ code: string }>(`/dogs/${dogId}/invites`, {
    ends_on: '2027-01-24',
    other_dog_ids: [otherDogId],
  });
}

test('the owner’s Pack', async ({ openSignedInPhone, server, capture, localize }) => {
  const { page, api } = await openSignedInPhone();
  const dog = await api.createDog();
  const otherDog = await api.createDog({ name: 'Luna', sex: 'female' });
  await api.shareDog(dog.id, await server.createUser('Ben'));
  const { code } = await createSitterInvite(api, dog.id, otherDog.id);
  await (await server.createUser('Mia')).request('POST', '/invites/accept', { code });
  const findButton = (english: string, german: string) =>
    page.getByRole('button', { name: localize(english, german) });
  await page.goto(`/dogs/${dog.id}/pack`);
  await findButton('Invite a sitter', 'Hundesitter einladen').waitFor();
  await capture(page, 'members-pack');

  await findButton('Invite a sitter', 'Hundesitter einladen').click();
  await page.getByRole('switch').click();
  await capture(page, 'members-invite-sheet');

  await findButton('Create invite', 'Einladung erstellen').click();
  await page.getByRole('img', { name: /code/ }).scrollIntoViewIfNeeded();
  await capture(page, 'members-pack-invite');

  await page.getByRole('button', { name: /^Mia/ }).click();
  await capture(page, 'members-member-sheet');

  await findButton('Last day', 'Letzter Tag').click();
  await capture(page, 'members-end-date');

  await page.route('**/invites', () => undefined);
  await page.reload();
  await page.getByText(/^Mia/).waitFor();
  await capture(page, 'members-pack-loading');

  await page.unroute('**/invites');
  await server.stop();
  await page.reload();
  await page.getByText(localize('Invites couldn’t be loaded', 'Einladungen nicht geladen')).waitFor();
  await capture(page, 'members-pack-offline');
});

test('a full Pack with long names', async ({ openSignedInPhone, server, capture, localize }) => {
  const { page, api } = await openSignedInPhone();
  const dog = await api.createDog({ name: LONG_DOG_NAME });
  const otherDog = await api.createDog({ name: 'Luna', sex: 'female' });
  await createSitterInvite(api, dog.id, otherDog.id);
  await createSitterInvite(api, dog.id, otherDog.id);
  for (const name of [LONG_USER_NAME, 'Ben', 'Carl', 'Dana', 'Emil', 'Finn', 'Gerd', 'Hana', 'Ida']) {
    await api.shareDog(dog.id, await server.createUser(name));
  }
  await page.goto(`/dogs/${dog.id}`);
  await page.getByRole('button', { name: /Ida$/ }).waitFor();
  await capture(page, 'members-full-dashboard');

  await page.getByRole('button', { name: /Ida$/ }).click();
  await capture(page, 'members-pack-long-names');

  await page.getByRole('button', { name: localize('Revoke this', 'zurückziehen') }).scrollIntoViewIfNeeded();
  await capture(page, 'members-pack-full');

  await page.getByRole('button', { name: new RegExp(`^${LONG_USER_NAME}`) }).click();
  await page.getByRole('button', { name: localize('Make owner', 'Hund übertragen') }).click();
  await capture(page, 'members-transfer');
});

test('a sitter from joining to removal', async ({ openSignedInPhone, server, capture, localize }) => {
  const { page, userId } = await openSignedInPhone({ name: 'Mia' });
  await page.goto('/join');
  await page.getByRole('textbox').waitFor();
  await capture(page, 'members-join');

  await page.getByRole('textbox').fill('K7M4QX');
  await page.getByRole('alert').waitFor();
  await capture(page, 'members-join-error');

  const owner = await server.createUser('Anna');
  const dog = await owner.createDog({ allergies: ['Penicillin'], emergency_contact: 'Anna, 0171 2345678' });
  const otherDog = await owner.createDog({ name: 'Luna', sex: 'female' });
  const { code } = await createSitterInvite(owner, dog.id, otherDog.id);
  await page.getByRole('textbox').fill(code);
  await page.getByText(/Luna/).waitFor();
  await capture(page, 'members-join-code');

  await page.goto(`/invite/${code}`);
  await page.getByText(/Luna/).waitFor();
  await capture(page, 'members-join-link');

  await page.getByRole('button', { name: localize('Join the pack', 'Dem Rudel beitreten') }).click();
  await page.getByRole('group', { name: 'Luna' }).waitFor();
  await page.goto(`/invite/${code}`);
  await page.getByRole('heading', { name: localize('already in', 'schon dabei') }).waitFor();
  await capture(page, 'members-join-member');

  await page.goto(`/dogs/${dog.id}`);
  await page.getByText(localize('Your last day', 'Dein letzter Tag')).scrollIntoViewIfNeeded();
  await capture(page, 'members-sitter-dashboard');

  await page.goto(`/dogs/${dog.id}/pack`);
  await page.getByText(/^Mia/).waitFor();
  await capture(page, 'members-pack-caregiver');

  const members = await owner.list<Schemas['Member']>(`/dogs/${dog.id}/members`);
  await owner.request(
    'DELETE',
    `/dogs/${dog.id}/members/${members.find(({ user_id }) => user_id === userId)?.id}`,
  );
  await page.goto('/');
  await page.getByRole('button', { name: localize('Got it', 'Alles klar') }).waitFor();
  await capture(page, 'members-ended-access');
});

test('an invite link without a connection or the app', async ({ openSignedInPhone, server, capture }) => {
  const { page } = await openSignedInPhone();
  await page.route('**/invites/preview', () => undefined);
  await page.goto('/invite/K7M4QX');
  await page.getByRole('textbox').waitFor();
  await capture(page, 'members-join-loading');

  await page.route('**/invites/preview', (route) => route.abort());
  await page.reload();
  await page.getByRole('alert').waitFor();
  await capture(page, 'members-join-offline');

  await page.goto(`${server.apiUrl}/invite/K7M4QX`);
  await capture(page, 'members-invite-page');
});

test('care sheet', async ({ openSignedInPhone, household, localize }, { project }) => {
  const { page, api } = await openSignedInPhone({ email: household.ownerEmail });
  const dogs = await api.list<{ id: string; name: string }>('/dogs');
  await page.goto(`/dogs/${dogs.find(({ name }) => name === 'Bruno')?.id}/pack`);

  const html = await exportPdfHtml(page, localize('Share care sheet', 'Betreuungsplan teilen'));
  await printPdf(page, html, `build/screenshots/members-care-sheet.${project.name}.pdf`);
});
