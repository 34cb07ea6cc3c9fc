import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCreateWrite } from '@/core/sync';

import { buildFeeding, createErrorResponse } from '../../../dev/fakes/api';
import { advanceTime, renderElement } from '../../../test/render';

import { FailedWritesScreen } from './failed-writes-screen';
import { HistoryFooter } from './history-footer';
import { SyncBanner } from './sync-banner';

const FEEDINGS_ROUTE = '/dogs/{dog_id}/feedings';

async function logMeal(runtime) {
  const write = buildCreateWrite({ collection: 'feedings', record: buildFeeding(), label: 'Meal 08:00' });
  await act(() => runtime.sync.getEngine().submitWrites(write));
  await advanceTime();
}

test('the banner counts the changes that wait while offline', async () => {
  const { runtime, setOnline } = await renderElement(<SyncBanner />);
  await setOnline(false);

  await logMeal(runtime);

  expect(screen.getByText('Offline · 1 change waiting')).toBeOnTheScreen();
});

test('Retry sends the waiting changes and hides the banner', async () => {
  const { api, runtime } = await renderElement(<SyncBanner />);
  api.isReachable = false;
  await logMeal(runtime);
  api.isReachable = true;

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime();

  expect(api.records.list('feedings')).toHaveLength(1);
  expect(screen.queryByText(/Offline/)).toBeNull();
});

test('the banner asks to sign in again when the token has expired', async () => {
  const { api, runtime } = await renderElement(<SyncBanner />);
  api.addRoute('post', FEEDINGS_ROUTE, () => createErrorResponse(401, 'token_expired'));

  await logMeal(runtime);

  expect(screen.getByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
});

test('a toast names a rejected change and the reason', async () => {
  const { api, runtime } = await renderElement(<SyncBanner />);
  api.addRoute('post', FEEDINGS_ROUTE, () => createErrorResponse(403, 'owner_only'));

  await logMeal(runtime);

  expect(screen.getByText('“Meal 08:00” wasn’t saved. Only the owner can do this.')).toBeOnTheScreen();
});

test('a failed change can be retried from its list', async () => {
  const { api, runtime } = await renderElement(<FailedWritesScreen />);
  const removeRoute = api.addRoute('post', FEEDINGS_ROUTE, () => createErrorResponse(400, 'invalid'));
  await logMeal(runtime);
  removeRoute();

  fireEvent.press(screen.getByRole('button', { name: 'Retry Meal 08:00' }));
  await advanceTime();

  expect(api.records.list('feedings')).toHaveLength(1);
  expect(screen.getByText('Everything is saved')).toBeOnTheScreen();
});

test('a change that is retried offline is shown as waiting, not as saved', async () => {
  const { api, runtime, setOnline } = await renderElement(<FailedWritesScreen />);
  api.addRoute('post', FEEDINGS_ROUTE, () => createErrorResponse(400, 'invalid'));
  await logMeal(runtime);
  await setOnline(false);

  fireEvent.press(screen.getByRole('button', { name: 'Retry Meal 08:00' }));
  await advanceTime();

  expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
});

test('the history footer is busy while the first page loads', async () => {
  const history = { records: [], hasMore: false, isLoading: true, error: null, loadMore: jest.fn() };

  await renderElement(<HistoryFooter history={history} />);

  expect(screen.getByRole('button')).toBeBusy();
});
