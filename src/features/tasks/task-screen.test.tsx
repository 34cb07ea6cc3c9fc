import { fireEvent, screen } from '@testing-library/react-native';

import { ANNA, BEN, BRUNO, buildDoneTask, buildTask } from '../../../dev/fakes/api';
import { advanceTime, renderApp } from '../../../test/render';

function renderTaskScreen(task) {
  return renderApp(`/dogs/${BRUNO.id}/tasks/${task.id}`, { records: { tasks: [task] } });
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

  fireEvent.press(screen.getByRole('button', { name: 'Skip' }));
  await advanceTime();

  expect(screen.getByText('Skipped by Anna')).toBeOnTheScreen();
});

test('a link to a deleted task offers a way back', async () => {
  await renderApp(`/dogs/${BRUNO.id}/tasks/deleted-task-id`);

  expect(screen.getByRole('button', { name: 'Show today’s tasks' })).toBeOnTheScreen();
});
