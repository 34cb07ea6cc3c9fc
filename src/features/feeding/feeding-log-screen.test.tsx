import { fireEvent, screen } from '@testing-library/react-native';

import { selectRecords } from '@/core/sync';

import { ANNA, BEN, BRUNO, buildDoneTask, buildFeeding } from '../../../dev/fakes/api';
import { pressControl, typeText } from '../../../test/interactions';
import { renderApp } from '../../../test/render';

const MEAL = buildFeeding({ at: '2027-01-15T08:00:00+01:00' });

function renderLog(feedings) {
  return renderApp(`/dogs/${BRUNO.id}/feeding`, { records: { feedings } });
}

test('an empty log says what to do', async () => {
  await renderLog([]);

  expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();
});

test('saving the first entry closes the sheet', async () => {
  await renderLog([]);
  await pressControl('Log a meal');

  await pressControl('Save meal');

  expect(screen.queryByRole('button', { name: 'Save meal' })).toBeNull();
});

test('a refused meal reads as not eaten', async () => {
  await renderLog([{ ...MEAL, amount: 0 }]);

  expect(screen.getByText('Anna · Not eaten · Kibble')).toBeOnTheScreen();
});

test('an edit sends only the changed field and shows in the list', async () => {
  const { api } = await renderLog([MEAL]);
  await pressControl(/Meal 08:00/);

  await typeText('Amount', '200');
  await pressControl('Save');

  expect(api.requests.find(({ method }) => method === 'patch').body).toEqual({ amount: 200 });
  expect(screen.getByText('Anna · 200 g Kibble')).toBeOnTheScreen();
});

test('Undo brings back a deleted entry', async () => {
  await renderLog([MEAL]);
  await pressControl(/Meal 08:00/);
  await pressControl('Delete');
  expect(screen.queryByText('Meal 08:00')).toBeNull();

  await pressControl('Undo');

  expect(screen.getByText('Meal 08:00')).toBeOnTheScreen();
});

test("deleting another member's entry asks first", async () => {
  await renderLog([{ ...MEAL, user_id: BEN.id }]);
  await pressControl(/Meal 08:00/);

  await pressControl('Delete');

  expect(screen.getByText('Ben logged this entry.')).toBeOnTheScreen();
});

describe('an offline edit of a meal that completed a task', () => {
  const task = buildDoneTask(ANNA, MEAL.at, { due_at: MEAL.at });
  const meal = { ...MEAL, id: task.completions[0].id, task_id: task.id };
  let getTaskState;

  beforeEach(async () => {
    const { runtime, setOnline } = await renderApp(`/dogs/${BRUNO.id}/feeding`, {
      records: { feedings: [meal], tasks: [task] },
    });
    await setOnline(false);
    await pressControl(/Meal 08:00/);
    getTaskState = () => selectRecords(runtime.sync.store.getState(), 'tasks', BRUNO.id)[0].state;
  });

  test('to refused skips the task', async () => {
    await typeText('Amount', '0');
    await pressControl('Save');

    expect(getTaskState()).toBe('skipped');
  });

  test('to refused and back completes the task again', async () => {
    await typeText('Amount', '0');
    await pressControl('Save');
    await pressControl(/Meal 08:00/);

    await typeText('Amount', '90');
    await pressControl('Save');

    expect(getTaskState()).toBe('done');
  });

  test('to another day reopens the task', async () => {
    await pressControl(/^Date, /);
    fireEvent.changeText(screen.getByTestId('date-picker'), '2027-01-14');
    await pressControl('Save');

    expect(getTaskState()).toBe('open');
  });
});
