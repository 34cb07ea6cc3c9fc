import { screen } from '@testing-library/react-native';

import { ANNA, BEN, BRUNO, buildMember, LUNA } from '../../../dev/fakes/api';
import { pressControl } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/render';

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

test('the Pack of a dog that has not synced yet lists its owner', async () => {
  await renderApp(PACK_URL, { records: { members: [] } });

  expect(screen.getByText('Anna (you)')).toBeOnTheScreen();
  expect(screen.getByText('1 of 10')).toBeOnTheScreen();
});

describe('with two dogs', () => {
  const records = {
    dogs: [BRUNO, LUNA],
    members: [BRUNO, LUNA].flatMap((dog) => [
      buildMember(dog, ANNA),
      buildMember(dog, BEN, { ends_on: '2027-01-24' }),
    ]),
  };
  const listBensMemberships = (api) =>
    api.records.list('members').filter(({ user_id }) => user_id === BEN.id);

  test('an invite is for this dog only unless the owner adds the other', async () => {
    const { device } = await renderApp(PACK_URL, { records });
    await pressControl('Invite someone');

    await pressControl('Create invite');
    await pressControl('Share invite link');

    expect(device.state.sharedItems).toMatchObject([{ text: expect.stringContaining('after Bruno in') }]);
  });

  test('an invite includes the dog that the owner switches on', async () => {
    await renderApp(PACK_URL, { records });
    await pressControl('Invite someone');

    await pressControl('Also for Luna', 'switch');
    await pressControl('Create invite');

    expect(screen.getByText('Bruno and Luna')).toBeOnTheScreen();
  });

  test.each([
    [/Remove from the pack/, [true, false]],
    [/Remove from these packs/, [true, true]],
  ])('%s removes the member from the named dogs', async (rowName, expectedFlags) => {
    const { api } = await renderApp(PACK_URL, { records });
    await pressControl(/Ben/);

    await pressControl(rowName);
    await pressControl('Remove');

    expect(listBensMemberships(api).map(({ is_former }) => is_former)).toEqual(expectedFlags);
  });

  test('a removal from all packs that fails for the other dog can be repeated', async () => {
    const { api } = await renderApp(PACK_URL, { records });
    api.addRoute('delete', `/dogs/${LUNA.id}/members/{id}`, () => ({ status: 503 }));
    await pressControl(/Ben/);

    await pressControl(/Remove from these packs/);
    await pressControl('Remove');
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: /Remove from these packs/ })).toBeOnTheScreen();
  });

  test('a changed last day applies to the other dog with the same last day', async () => {
    const { api } = await renderApp(PACK_URL, { records });
    await pressControl(/Ben/);
    await pressControl(/Last day/);

    await pressControl(/^Clear/);
    await pressControl('Save');

    expect(listBensMemberships(api).map(({ ends_on }) => ends_on)).toEqual([null, null]);
  });

  test('a caregiver leaves both packs at once', async () => {
    await renderApp(PACK_URL, { records, user: BEN });

    await pressControl(/Leave these packs/);
    await pressControl('Leave');

    expect(screen.getByText('Add your first dog')).toBeOnTheScreen();
  });
});
