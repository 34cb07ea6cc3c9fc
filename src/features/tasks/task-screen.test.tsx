import { screen } from '@testing-library/react-native';

import { ANNA, BEN, BRUNO, buildDoneTask, buildFeeding, buildTask } from '../../../dev/fakes/api';
import { pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/render';

function renderTaskScreen(task, feedings = []) {
  return renderApp(`/dogs/${BRUNO.id}/tasks/${task.id}`, { records: { feedings, tasks: [task] } });
}

test('a dose that two members gave shows both completions with their doses, and a warning', async () => {
  const task = buildDoneTask(BEN, '2027-01-15T07:02:00+01:00', { category: 'medication', dose: '10 mg' });
  const { completions } = buildDoneTask(ANNA, '2027-01-15T07:10:00+01:00', { dose: '5 mg' });

  await renderTaskScreen({ ...task, completions: [...task.completions, ...completions] });

  expect(screen.getByText('Today, 07:02 · 10 mg')).toBeOnTheScreen();
  expect(screen.getByText('Today, 07:10 · 5 mg')).toBeOnTheScreen();
  expect(screen.getByText(/This dose was recorded 2 times/)).toBeOnTheScreen();
});

test('a skip shows who skipped the task', async () => {
  await renderTaskScreen(buildTask());

  await pressControl('Skip');

  expect(screen.getByText('Skipped by Anna')).toBeOnTheScreen();
});

test('an open feeding task shows the last portion', async () => {
  await renderTaskScreen(buildTask(), [buildFeeding({ at: '2027-01-14T18:00:00+01:00' })]);

  expect(screen.getByText('180 g Kibble')).toBeOnTheScreen();
});

test('a link to a deleted task offers a way back', async () => {
  await renderApp(`/dogs/${BRUNO.id}/tasks/deleted-task-id`);

  expect(screen.getByRole('button', { name: 'Show today’s tasks' })).toBeOnTheScreen();
});
