import { screen } from '@testing-library/react-native';

import { ANNA, BEN, BRUNO, buildMember, createErrorResponse, LUNA } from '../../../dev/fakes/api';
import { pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/render';

const PACK_URL = `/dogs/${BRUNO.id}/pack`;

test('the list shows roles and end dates, and no former member', async () => {
  const members = [
    buildMember(BRUNO, BEN, { ends_on: '2027-01-24' }),
    buildMember(BRUNO, ANNA),
    buildMember(BRUNO, { ...BEN, id: 'mia', display_name: 'Mia' }, { is_former: true }),
  ];
  await renderApp(PACK_URL, { records: { members } });

  expect(screen.getByText('2 of 10')).toBeOnTheScreen();
  expect(screen.getByText('Caregiver until 24 January')).toBeOnTheScreen();
  expect(screen.queryByText('Mia')).toBeNull();
});

test('the shared message holds the link and the code', async () => {
  const { device } = await renderApp(PACK_URL);

  await pressControl('Invite someone');
  await pressControl('Share invite link');

  expect(device.state.sharedItems).toEqual([
    {
      kind: 'text',
      text: 'Help me look after Bruno in Rudel: https://rudel.example/invite/K7M4QX\nOr enter this code in the app: K7M4QX',
    },
  ]);
});

test('a revoked invite is no longer shown', async () => {
  await renderApp(PACK_URL);
  await pressControl('Invite someone');

  await pressControl('Revoke this invite');
  await pressControl('Revoke');

  expect(screen.queryByRole('button', { name: 'Share invite link' })).toBeNull();
});

test('a removal without a connection says so and changes nothing', async () => {
  const { setOnline } = await renderApp(PACK_URL);
  await setOnline(false);

  await pressControl(/Ben/);
  await pressControl('Remove from the pack');
  await pressControl('Remove');

  expect(screen.getAllByText(/can’t be reached/).length).toBeGreaterThan(0);
  expect(screen.getByText('2 of 10')).toBeOnTheScreen();
});

test('after a transfer the former owner can leave but not invite', async () => {
  await renderApp(PACK_URL);

  await pressControl(/Ben/);
  await pressControl('Make owner');
  await pressControl('Make owner');

  expect(screen.getByRole('button', { name: 'Leave the pack' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Invite someone' })).toBeNull();
});

test('a caregiver who leaves returns to the Dog List without the dog', async () => {
  await renderApp(PACK_URL, { user: BEN });

  await pressControl('Leave the pack');
  await pressControl('Leave');

  expect(screen.getByText('Add your first dog')).toBeOnTheScreen();
});

test('the care sheet is shared without a connection', async () => {
  const { device, setOnline } = await renderApp(PACK_URL, { user: BEN });
  await setOnline(false);

  await pressControl('Share care sheet');

  expect(device.state.sharedItems).toMatchObject([{ kind: 'pdf', fileName: 'Care sheet Bruno.pdf' }]);
});

test('an expired invite shows its reason and keeps the code', async () => {
  const { api } = await renderApp('/invite/k7m4qx');
  api.addRoute('post', '/invites/accept', () => createErrorResponse(409, 'invite_expired'));

  await pressControl('Join the pack');

  expect(screen.getByText('This invite has expired. Ask the owner for a new one.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7M4QX');
});

test('the Pack of a dog that has not synced yet lists its owner', async () => {
  await renderApp(PACK_URL, { records: { members: [] } });

  expect(screen.getByText('Anna (you)')).toBeOnTheScreen();
  expect(screen.getByText('1 of 10')).toBeOnTheScreen();
});

test('an invite leads on to the Pack of the owner’s other dog', async () => {
  await renderApp(PACK_URL, { records: { dogs: [BRUNO, LUNA] } });
  await pressControl('Invite someone');

  await pressControl(/Invite for Luna too/);

  expect(screen).toHavePathname(`/dogs/${LUNA.id}/pack`);
});
