import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { BRUNO, buildTask, LUNA } from '../../../../dev/fakes/api';
import { pressControl } from '../../../../test/interactions';
import { advanceTime, renderElement } from '../../../../test/render';

import { formatElapsedTime } from './elapsed-time';
import { createEndTimeSchema } from './end-time-sheet';
import { WalkTimerCard } from './walk-timer-card';

async function startWalk(startAt = '2027-01-15T17:00:00+01:00') {
  const environment = await renderElement(<WalkTimerCard dog={BRUNO} />, {
    records: { dogs: [BRUNO, LUNA] },
  });
  jest.setSystemTime(new Date(startAt));
  await pressControl('Start walk');
  return environment;
}

async function finishWalk(endAt = '2027-01-15T17:42:00+01:00') {
  jest.setSystemTime(new Date(endAt));
  await pressControl('Finish walk');
}

test.each([
  [0, '00:00'],
  [1_104_999, '18:24'],
  [3_600_000, '1:00:00'],
  [-5000, '00:00'],
])('%i ms show as %s', (elapsedMs, expectedText) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expectedText);
});

test('a walk over the end of summer time has its real duration', async () => {
  const { api } = await startWalk('2027-10-31T02:45:00+02:00');

  await finishWalk('2027-10-31T02:10:00+01:00');

  expect(api.records.list('activities')).toMatchObject([{ duration_min: 25, source: 'timer' }]);
});

test('a dog that is added during the walk gets its own activity', async () => {
  const { api } = await startWalk();
  await pressControl('Luna', 'checkbox');

  await finishWalk();

  expect(api.records.list('activities')).toMatchObject([
    { dog_id: BRUNO.id, duration_min: 42 },
    { dog_id: LUNA.id, duration_min: 42 },
  ]);
});

describe('with a planned walk', () => {
  const task = buildTask({
    title: 'Evening walk',
    category: 'activity',
    due_at: '2027-01-15T17:00:00+01:00',
  });

  let api;

  beforeEach(async () => {
    ({ api } = await startWalk());
    api.records.put({ tasks: [task] });
    await advanceTime(10);
    await finishWalk();
  });

  test('finishing completes it', () => {
    expect(api.records.list('tasks')).toMatchObject([{ state: 'done' }]);
  });

  test('the toast names it', () => {
    expect(screen.getByText('42 min saved, Evening walk done')).toBeOnTheScreen();
  });

  test('Undo reopens it', async () => {
    await pressControl('Undo');

    expect(api.records.list('tasks')).toMatchObject([{ state: 'open', completions: [] }]);
  });
});

test('three taps on Finish log one walk', async () => {
  const { api } = await startWalk();
  const finishButton = screen.getByRole('button', { name: 'Finish walk' });

  [1, 2, 3].forEach(() => fireEvent.press(finishButton));
  await advanceTime();

  expect(api.requests.filter(({ path }) => path.endsWith('/activities'))).toHaveLength(1);
});

test('Undo removes the walk and resumes the timer', async () => {
  const { api } = await startWalk();
  await finishWalk();

  await pressControl('Undo');

  expect(api.records.list('activities')).toEqual([]);
  expect(screen.getByText('42:00')).toBeOnTheScreen();
});

test('the timer keeps running when the storage is full', async () => {
  const { api } = await startWalk();
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await finishWalk();

  expect(api.records.list('activities')).toEqual([]);
  expect(screen.getByRole('button', { name: 'Finish walk' })).toBeOnTheScreen();
});

test('a discarded walk logs nothing', async () => {
  const { api } = await startWalk();

  await pressControl('Discard walk');
  await pressControl('Discard');

  expect(api.records.list('activities')).toEqual([]);
  expect(screen.getByRole('button', { name: 'Start walk' })).toBeOnTheScreen();
});

test('after 6 hours the timer asks for the end time', async () => {
  const { api } = await startWalk();
  await finishWalk('2027-01-15T23:01:00+01:00');

  await pressControl('Time, 18:00');
  fireEvent.changeText(screen.getByTestId('date-picker'), '17:50');
  await pressControl('Save walk');

  expect(api.records.list('activities')).toMatchObject([{ duration_min: 50 }]);
});

test.each([
  ['2027-01-14T08:00:00+01:00', 'Choose a time after the start.'],
  ['2027-01-15T08:01:00+01:00', 'A walk can last 24 hours at most.'],
  ['2027-01-15T09:42:00+01:00', 'Choose a time that has already passed.'],
])('the end %s is rejected', (endAt, message) => {
  const schema = createEndTimeSchema(new Date('2027-01-14T08:00:00+01:00'));

  expect(schema.safeParse({ endAt: new Date(endAt) }).error?.issues[0]?.message).toBe(message);
});
