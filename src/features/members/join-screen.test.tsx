import { screen } from '@testing-library/react-native';

import { ANNA, BEN, BRUNO, createErrorResponse, LUNA } from '../../../dev/fakes/api';
import { pressControl, typeText } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/render';

const OFFER = {
  owner_id: ANNA.id,
  owner_name: 'Anna',
  ends_on: '2027-01-18',
  dogs: [BRUNO, LUNA],
  new_dogs: [BRUNO, LUNA],
};

// TanStack Query passes a result to React in a timer.
const waitForPreview = () => advanceTime(10);

async function renderJoin(url, previewResponse) {
  const environment = await renderApp(url, {
    user: BEN,
    configureApi(api) {
      api.addRoute('post', '/invites/preview', () => previewResponse);
      api.addRoute('post', '/invites/accept', () => ({ status: 200, data: {} }));
    },
  });
  await waitForPreview();
  return environment;
}

test('a link names the dogs, their owner and the last day before joining', async () => {
  await renderJoin('/invite/k7m4qx', { status: 200, data: OFFER });

  expect(screen.getByText('Bruno and Luna')).toBeOnTheScreen();
  expect(screen.getByText('Invited by Anna')).toBeOnTheScreen();
  expect(screen.getByText('Caregiver until 18 January')).toBeOnTheScreen();
});

test('an incomplete code sends no request', async () => {
  const { api } = await renderJoin('/join', { status: 200, data: OFFER });

  await typeText('Invite code', 'k7m4q');
  await pressControl('Join the pack');

  expect(screen.getByText('An invite code has 6 characters.')).toBeOnTheScreen();
  expect(api.requests.filter(({ path }) => path.startsWith('/invites'))).toEqual([]);
});

test('joining several dogs leads to the Dog List', async () => {
  await renderJoin('/join', { status: 200, data: OFFER });

  await typeText('Invite code', 'k7m 4qx');
  await waitForPreview();
  await pressControl('Join the pack');

  expect(screen).toHavePathname('/');
});

test('a member who opens the link again is led to the dog', async () => {
  await renderJoin('/invite/k7m4qx', { status: 200, data: { ...OFFER, dogs: [BRUNO], new_dogs: [] } });

  await pressControl('Open');

  expect(screen).toHavePathname(`/dogs/${BRUNO.id}`);
});

test('an owner who opens their own link is told so', async () => {
  await renderJoin('/invite/k7m4qx', { status: 200, data: { ...OFFER, owner_id: BEN.id, new_dogs: [] } });

  expect(screen.getByRole('heading', { name: 'Your own invite' })).toBeOnTheScreen();
});

test('an expired invite shows its reason and keeps the code', async () => {
  await renderJoin('/invite/k7m4qx', createErrorResponse(409, 'invite_expired'));

  expect(screen.getByText('This invite has expired. Ask the owner for a new one.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7M4QX');
});

test('a rejected code cannot be sent again', async () => {
  await renderJoin('/invite/k7m4qx', createErrorResponse(404, 'invite_not_found'));

  expect(screen.getByRole('button', { name: 'Join the pack' })).toBeDisabled();
});

test('a preview that failed can be retried', async () => {
  const { api } = await renderJoin('/invite/k7m4qx', createErrorResponse(503, 'unavailable'));
  api.addRoute('post', '/invites/preview', () => ({ status: 200, data: OFFER }));

  await pressControl('Try again');
  await waitForPreview();

  expect(screen.getByText('Bruno and Luna')).toBeOnTheScreen();
});

test('a full pack is named when joining fails', async () => {
  const { api } = await renderJoin('/invite/k7m4qx', { status: 200, data: OFFER });
  api.addRoute('post', '/invites/accept', () =>
    createErrorResponse(409, 'member_limit_reached', { limit: 10, dog_name: 'Luna' }),
  );

  await pressControl('Join the pack');

  expect(screen.getByText('Luna’s pack is full: it has 10 members.')).toBeOnTheScreen();
});
