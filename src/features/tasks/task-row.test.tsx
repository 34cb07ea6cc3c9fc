import { fireEvent, screen } from '@testing-library/react-native';

import { useRecords } from '@/core/sync';

import { BEN, BRUNO, buildDoneTask, buildTask } from '../../../dev/fakes/api';
import { pressControl } from '../../../test/interactions';
import { advanceTime, renderElement } from '../../../test/render';

import { TaskRow } from './task-row';
import { useTodayTasks } from './use-today-tasks';

const DONE_AT = '2027-01-15T07:02:00+01:00';

function AllTasks() {
  return useRecords('tasks', BRUNO.id).map((task) => <TaskRow key={task.id} task={task} />);
}

function TodayTasks() {
  return useTodayTasks(BRUNO.id).map((task) => <TaskRow key={task.id} task={task} />);
}

function renderTask(task) {
  return renderElement(<AllTasks />, { records: { tasks: [task] } });
}

test('a completion shows who and when before any response', async () => {
  const { api } = await renderTask(buildTask());
  api.addRoute('post', '/dogs/{dog_id}/tasks/{id}/complete', () => new Promise(() => {}));

  await pressControl(/Dinner/, 'checkbox');

  expect(screen.getByRole('checkbox')).toBeChecked();
  expect(screen.getByText('Done by Anna · 09:41')).toBeOnTheScreen();
});

test('three taps before the first is stored make one completion', async () => {
  const { api } = await renderTask(buildTask());

  [1, 2, 3].forEach(() => fireEvent.press(screen.getByRole('checkbox')));
  await advanceTime();

  expect(api.records.list('tasks')[0].completions).toHaveLength(1);
});

test('a completion carries the dose that the member saw', async () => {
  const { api } = await renderTask(buildTask({ dose: '10 mg' }));

  await pressControl(/Dinner/, 'checkbox');

  expect(api.requests.find(({ path }) => path.endsWith('/complete')).body.dose).toBe('10 mg');
});

test('the later member is told who was first', async () => {
  const task = buildTask();
  const { api, setOnline } = await renderTask(task);
  await setOnline(false);
  await pressControl(/Dinner/, 'checkbox');
  api.records.put({ tasks: [buildDoneTask(BEN, DONE_AT, { id: task.id })] });

  await setOnline(true);

  expect(screen.getByText('Dinner: Already done by Ben')).toBeOnTheScreen();
  expect(screen.getByText('Done by Ben · 07:02')).toBeOnTheScreen();
});

test('Undo keeps a completion that another member added meanwhile', async () => {
  const task = buildTask();
  const { api, setOnline } = await renderTask(task);
  await setOnline(false);
  await pressControl(/Dinner/, 'checkbox');
  await pressControl('Undo');
  api.records.put({ tasks: [buildDoneTask(BEN, '2027-01-15T09:45:00+01:00', { id: task.id })] });

  await setOnline(true);

  expect(screen.getByText('Done by Ben · 09:45')).toBeOnTheScreen();
});

test("removing another member's completion asks first", async () => {
  await renderTask(buildDoneTask(BEN, DONE_AT));

  await pressControl(/Dinner/, 'checkbox');
  expect(screen.getByText('Remove Ben’s entry?')).toBeOnTheScreen();
  await pressControl('Remove');

  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('a task of a later day stays open unless its completion is confirmed', async () => {
  await renderTask(buildTask({ due_at: '2027-01-16T18:00:00+01:00' }));

  await pressControl(/Dinner/, 'checkbox');
  await pressControl('Cancel');

  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test("today's tasks move to the new day at midnight", async () => {
  jest.setSystemTime(new Date('2027-01-15T23:59:30+01:00'));
  const tasks = [buildTask(), buildTask({ title: 'Breakfast', due_at: '2027-01-16T07:00:00+01:00' })];
  await renderElement(<TodayTasks />, { records: { tasks } });

  await advanceTime(30_000);

  expect(screen.getByText('Breakfast 07:00')).toBeOnTheScreen();
  expect(screen.queryByText('Dinner 18:00')).toBeNull();
});
