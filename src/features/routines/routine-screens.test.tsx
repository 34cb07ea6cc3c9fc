import { fireEvent, screen } from '@testing-library/react-native';

import { selectRecords } from '@/core/sync';

import { BRUNO, buildTask } from '../../../dev/fakes/api';
import { buildRoutine } from '../../../dev/fakes/api/schedule-builders';
import { pressControl, typeText } from '../../../test/interactions';
import { renderApp } from '../../../test/render';

const DINNER = buildRoutine({ next_due_on: '2027-01-15' });

function listBodies(api, method) {
  return api.requests
    .filter((request) => request.method === method && request.path.includes('/routines'))
    .map(({ body }) => body);
}

describe('Routines', () => {
  const renderList = (records = {}) => renderApp(`/dogs/${BRUNO.id}/routines`, { records });

  test('a routine shows its rule in words and its next date', async () => {
    await renderList({
      routines: [buildRoutine({ rrule: 'FREQ=MONTHLY;INTERVAL=3', next_due_on: '2027-04-01' })],
    });

    expect(screen.getByText('Every 3 months at 18:00')).toBeOnTheScreen();
    expect(screen.getByText(/^Next: Thu,? 1 Apr$/)).toBeOnTheScreen();
  });

  test('a routine saved offline shows as pending', async () => {
    const { setOnline } = await renderList();
    await setOnline(false);
    await pressControl('Add routine');

    await typeText('Name', 'Brushing');
    fireEvent.press(screen.getByRole('radio', { name: 'Weekly' }));
    await pressControl('Save');

    expect(screen.getByText('Every Friday at 08:00')).toBeOnTheScreen();
    expect(screen.getByText('Takes effect after the next sync')).toBeOnTheScreen();
  });

  test('an edit sends only the changed field', async () => {
    const { api } = await renderList({ routines: [DINNER] });
    await pressControl(/Dinner/);

    await typeText('Name', 'Supper');
    await pressControl('Save');

    expect(listBodies(api, 'patch')).toEqual([{ title: 'Supper' }]);
  });

  test('pausing offline withdraws the future tasks at once', async () => {
    const tasks = [buildTask({ routine_id: DINNER.id })];
    const { runtime, setOnline } = await renderList({ routines: [DINNER], tasks });
    await setOnline(false);
    await pressControl(/Dinner/);

    fireEvent.press(screen.getByRole('switch', { name: /Paused/ }));
    await pressControl('Save');

    expect(selectRecords(runtime.sync.store.getState(), 'tasks', BRUNO.id)).toEqual([]);
  });

  test('deleting asks first and leaves the empty state', async () => {
    await renderList({ routines: [DINNER] });
    await pressControl(/Dinner/);
    await pressControl('Delete');
    expect(screen.getByText('Delete Dinner?')).toBeOnTheScreen();

    await pressControl('Delete');

    expect(screen.getByText('No routines yet')).toBeOnTheScreen();
  });
});

describe('Templates', () => {
  const renderTemplates = (records = {}) => renderApp(`/dogs/${BRUNO.id}/routine-templates`, { records });

  test('repeated taps add the selected templates once', async () => {
    const { api } = await renderTemplates();
    fireEvent.press(screen.getByRole('checkbox', { name: 'Deworming' }));

    fireEvent.press(screen.getByRole('button', { name: 'Add 3 routines' }));
    await pressControl('Add 3 routines');

    expect(listBodies(api, 'post').map(({ title, starts_on }) => [title, starts_on])).toEqual([
      ['Breakfast', '2027-01-15'],
      ['Dinner', '2027-01-15'],
      ['Deworming', '2027-01-16'],
    ]);
  });

  test('a template that a member added in the other language is not offered', async () => {
    await renderTemplates({ routines: [buildRoutine({ title: 'Frühstück' })] });

    expect(screen.queryByText('Breakfast')).toBeNull();
  });
});
