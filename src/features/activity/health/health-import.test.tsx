import { fireEvent, screen, within } from '@testing-library/react-native';

import { BRUNO, LUNA } from '../../../../dev/fakes/api';
import { buildWalk } from '../../../../dev/fakes/api/activity-builders';
import { pressControl } from '../../../../test/interactions';
import { advanceTime, renderElement } from '../../../../test/render';
import { DogActivity } from '../activity-screen';

import { HealthConnectionRow } from './health-connection-row';

const WORKOUT = {
  id: 'sample-1',
  kind: 'walking',
  startAt: '2027-01-14T15:00:00+01:00',
  endAt: '2027-01-14T15:38:00+01:00',
  distanceKm: 3.1,
} as const;

async function connectHealthStore() {
  await pressControl('Connect');
  // TanStack Query delivers each result in a timeout of its own.
  await advanceTime(10);
}

async function connectOnActivityScreen({ records = {}, device = {} } = {}) {
  const environment = await renderElement(<DogActivity dog={BRUNO} />, {
    records,
    device: { workouts: [WORKOUT], stepCounts: { '2027-01-14': 8920, '2027-01-15': 1200 }, ...device },
  });
  await pressControl(/Import workouts/);
  await connectHealthStore();
  return environment;
}

test('connecting sends nothing to the server', async () => {
  const { api } = await connectOnActivityScreen();

  expect(screen.getByText('Walking · 38 min')).toBeOnTheScreen();
  expect(api.requests.filter(({ path }) => path.startsWith('/dogs'))).toEqual([]);
});

test("steps show beside the week and add nothing to the dog's minutes", async () => {
  await connectOnActivityScreen();

  await pressControl('Close');

  expect(screen.getByText('Your steps: 10,120')).toBeOnTheScreen();
  expect(screen.getByText('0 of 315 min')).toBeOnTheScreen();
});

test('a workout that was left unassigned is no longer announced', async () => {
  await connectOnActivityScreen();

  await pressControl('Close');

  expect(screen.getByRole('button', { name: /Import workouts/ })).toBeOnTheScreen();
});

test('a workout that ends after the list was closed is announced', async () => {
  const { device } = await connectOnActivityScreen();
  await pressControl('Close');

  const laterWorkout = {
    ...WORKOUT,
    id: 'sample-2',
    startAt: '2027-01-15T09:00Z',
    endAt: '2027-01-15T09:30Z',
  };
  device.configure({ workouts: [WORKOUT, laterWorkout] });
  // The next day has its own query, so the store is read again.
  jest.setSystemTime(new Date('2027-01-16T09:00:00+01:00'));
  await advanceTime(60_000);
  await advanceTime(10);

  expect(screen.getByText('1 workout on your phone')).toBeOnTheScreen();
});

test('a workout is assigned to each selected dog', async () => {
  const { api } = await connectOnActivityScreen({ records: { dogs: [BRUNO, LUNA] } });

  fireEvent.press(within(screen.getByLabelText('Your workouts')).getByRole('checkbox', { name: 'Luna' }));
  await pressControl(/Walking/, 'checkbox');
  await pressControl('Assign 1 workout');

  expect(api.records.list('activities')).toMatchObject([
    { dog_id: BRUNO.id, note: '[health:sample-1]' },
    { dog_id: LUNA.id, note: '[health:sample-1]' },
  ]);
});

test('a workout that overlaps a logged walk has a warning', async () => {
  await connectOnActivityScreen({
    records: { activities: [buildWalk({ start_at: '2027-01-14T15:10:00+01:00' })] },
  });

  expect(screen.getByText('Overlaps the walk at 15:10')).toBeOnTheScreen();
});

test('a denied permission shows an explanation and a Settings button', async () => {
  const { device } = await connectOnActivityScreen({ device: { permissions: { health: 'denied' } } });

  await pressControl(/Settings/);

  expect(screen.getByText('No access to health data')).toBeOnTheScreen();
  expect(device.state.openedSettings).toEqual(['health']);
});

test('an empty store points to the permission, since iOS hides a denial', async () => {
  await connectOnActivityScreen({ device: { workouts: [] } });

  expect(screen.getByText(/check that Rudel may read workouts/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Settings/ })).toBeOnTheScreen();
});

test('Settings disconnects the health store', async () => {
  await renderElement(<HealthConnectionRow />);
  await pressControl(/Health data/);
  await connectHealthStore();

  await pressControl('Disconnect');

  expect(screen.getByRole('button', { name: 'Connect' })).toBeOnTheScreen();
});
