import { exportPdfHtml, printPdf } from '../support/documents';

import { test } from './fixtures';

test('the owner’s Pack', async ({ openSignedInPhone, server, capture, localize }) => {
  const { page, api } = await openSignedInPhone();
  const dog = await api.createDog();
  await api.createDog({ name: 'Luna' });
  await api.shareDog(dog.id, await server.createUser('Ben'));
  const { code } = await api.create<{ code: string }>(`/dogs/${dog.id}/invites`, { ends_on: '2027-01-24' });
  await (await server.createUser('Mia')).request('POST', '/invites/accept', { code });
  await page.goto(`/dogs/${dog.id}/pack`);
  const inviteButton = page.getByRole('button', { name: localize('Invite someone', 'Jemanden einladen') });
  await inviteButton.waitFor();
  await capture(page, 'members-pack');

  await inviteButton.click();
  await page.getByRole('img', { name: /code/ }).waitFor();
  await capture(page, 'members-pack-invite');

  await page.getByRole('button', { name: /^Mia/ }).click();
  await capture(page, 'members-member-sheet');

  await page.getByRole('button', { name: localize('Last day', 'Letzter Tag') }).click();
  await capture(page, 'members-end-date');

  await server.stop();
  await page.reload();
  await page.getByText(localize('Invites couldn’t be loaded', 'Einladungen nicht geladen')).waitFor();
  await capture(page, 'members-pack-offline');
});

test('joining', async ({ openSignedInPhone, server, capture }) => {
  const { page, api } = await openSignedInPhone({ name: 'Ben' });
  await page.goto('/join');
  await page.getByRole('textbox').fill('K7M4QX');
  await page.keyboard.press('Enter');
  await page.getByRole('alert').waitFor();
  await capture(page, 'members-join-error');

  const owner = await server.createUser('Anna');
  const dog = await owner.createDog();
  await owner.shareDog(dog.id, api);
  await page.goto(`/dogs/${dog.id}/pack`);
  await page.getByText(/^Ben/).waitFor();
  await capture(page, 'members-pack-caregiver');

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
