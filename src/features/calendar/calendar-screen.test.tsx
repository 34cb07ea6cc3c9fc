import { screen } from '@testing-library/react-native';

import { CheckCircle } from '@/ui';

import { BRUNO, buildFeeding, buildTask, LUNA } from '../../../dev/fakes/api';
import { pressControl, typeText } from '../../../test/interactions';
import { renderElement } from '../../../test/render';

import { CalendarScreen } from './calendar-screen';

const DINNER = buildTask({ title: 'Dinner', category: 'feeding', due_at: '2027-01-15T18:00:00+01:00' });
const TABLET = buildTask({ title: 'Tablet', category: 'medication', dog_id: LUNA.id, due_at: DINNER.due_at });
const OLD_TASK = buildTask({ title: 'Grooming', due_at: '2026-11-01T10:00:00+01:00' });

function renderScreen(records = {}) {
  return renderElement(<CalendarScreen />, {
    records: { dogs: [BRUNO, LUNA], tasks: [DINNER, TABLET], ...records },
  });
}

test('a day names the categories behind its dots', async () => {
  await renderScreen();

  expect(screen.getByRole('radio', { name: /^Today, .*15 January, Feeding, Medication$/ })).toBeChecked();
});

test('a refused meal has no check mark', async () => {
  await renderScreen({ tasks: [], feedings: [buildFeeding({ at: '2027-01-15T08:00:00+01:00', amount: 0 })] });

  expect(screen.UNSAFE_getByType(CheckCircle).props.state).toBe('skipped');
});

test('a category filter hides its entries', async () => {
  await renderScreen();

  await pressControl('Feeding', 'checkbox');

  expect(screen.queryByText('Dinner 18:00')).toBeNull();
  expect(screen.getByText('Tablet 18:00')).toBeOnTheScreen();
});

test('a day that the filter empties offers to show everything', async () => {
  await renderScreen({ tasks: [DINNER] });
  await pressControl('Feeding', 'checkbox');

  await pressControl('Show everything');

  expect(screen.getByText('Dinner 18:00')).toBeOnTheScreen();
});

test('a day without entries does not blame the filter', async () => {
  await renderScreen({ tasks: [] });

  await pressControl('Feeding', 'checkbox');

  expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
});

test('the dog filter hides the entries of a dog', async () => {
  await renderScreen();

  await pressControl('Dog filter: All dogs');
  await pressControl('Luna', 'checkbox');

  expect(screen.queryByText('Tablet 18:00')).toBeNull();
  expect(screen.getByText('Dinner 18:00')).toBeOnTheScreen();
});

test('an archived dog is left out', async () => {
  await renderScreen({ dogs: [BRUNO, { ...LUNA, archived_at: '2027-01-10T10:00:00Z' }] });

  expect(screen.queryByText('Tablet 18:00')).toBeNull();
});

test('a new task is shown although its category was hidden', async () => {
  await renderScreen();
  await pressControl('Appointments', 'checkbox');

  await pressControl('Add a task');
  await typeText('Title', 'Check-up');
  await pressControl('Save');

  expect(screen.getByText('Check-up 10:00')).toBeOnTheScreen();
});

test('an older month that failed to load can be retried', async () => {
  const { api } = await renderScreen({ tasks: [OLD_TASK] });
  api.isReachable = false;
  await pressControl('Previous month');
  await pressControl('Previous month');
  api.isReachable = true;

  await pressControl('Retry');

  expect(screen.getByText('Grooming 10:00')).toBeOnTheScreen();
});

test('a failed first sync can be retried', async () => {
  const { api } = await renderElement(<CalendarScreen />, {
    records: { tasks: [DINNER] },
    configureApi: (fakeApi) => (fakeApi.isReachable = false),
  });
  api.isReachable = true;

  await pressControl('Retry');

  expect(screen.getByText('Dinner 18:00')).toBeOnTheScreen();
});

test('without a dog it offers to add one', async () => {
  await renderScreen({ dogs: [], tasks: [] });

  expect(screen.getByRole('button', { name: 'Add a dog' })).toBeOnTheScreen();
});
