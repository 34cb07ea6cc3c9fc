import { fireEvent, screen } from '@testing-library/react-native';

import { selectRecords } from '@/core/sync';

import { BEN, BRUNO, buildFeeding, buildTask, LUNA } from '../../../dev/fakes/api';
import { pressControl, typeText } from '../../../test/interactions';
import { setLocale } from '../../../test/locale';
import { advanceTime, renderElement } from '../../../test/render';

import { FeedingSheet } from './feeding-sheet';

const YESTERDAY = '2027-01-14T18:00:00+01:00';
const BREAKFAST = buildTask({ title: 'Breakfast', due_at: '2027-01-15T08:00:00+01:00' });
const MEAL_BY_BEN = buildFeeding({ user_id: BEN.id, at: '2027-01-15T08:00:00+01:00' });

function renderSheet(records = {}) {
  return renderElement(<FeedingSheet dogId={BRUNO.id} kind="meal" onClose={() => {}} />, { records });
}

test("a meal repeats each dog's last amount", async () => {
  const feedings = [
    buildFeeding({ at: YESTERDAY }),
    buildFeeding({ at: '2027-01-14T17:00:00+01:00', dog_id: LUNA.id, amount: 90 }),
  ];
  const { api } = await renderSheet({ dogs: [BRUNO, LUNA], feedings });

  await pressControl('Luna', 'checkbox');
  await pressControl('Save meal');

  expect(api.records.list('feedings').slice(2)).toMatchObject([
    { dog_id: BRUNO.id, label: 'Kibble', amount: 180, unit: 'g' },
    { dog_id: LUNA.id, label: 'Kibble', amount: 90, unit: 'g' },
  ]);
});

test('dogs whose last meal was logged together are preselected', async () => {
  const feedings = [buildFeeding({ at: YESTERDAY }), buildFeeding({ at: YESTERDAY, dog_id: LUNA.id })];

  await renderSheet({ dogs: [BRUNO, LUNA], feedings });

  expect(screen.getByRole('checkbox', { name: 'Luna' })).toBeChecked();
});

test('an amount of 1.000 with a German region is saved as 1000', async () => {
  setLocale('de-DE');
  const { api } = await renderSheet();

  fireEvent.changeText(screen.getByLabelText('Menge'), '1.000');
  await pressControl('Mahlzeit speichern');

  expect(api.records.list('feedings')).toMatchObject([{ amount: 1000 }]);
});

test('an invalid amount gets a field error and stays in the field', async () => {
  await renderSheet();

  fireEvent.changeText(screen.getByLabelText('Amount'), '8,4,1');
  await pressControl('Save meal');

  expect(screen.getByText('Enter a number, such as 8.4.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('8,4,1');
});

test('tapping Save three times logs one meal', async () => {
  const { api } = await renderSheet();
  const saveButton = screen.getByRole('button', { name: 'Save meal' });

  [1, 2, 3].forEach(() => fireEvent.press(saveButton));
  await advanceTime();

  expect(api.records.list('feedings')).toHaveLength(1);
});

test('a recent meal gives a warning with who and when', async () => {
  await renderSheet({ feedings: [MEAL_BY_BEN] });

  expect(screen.getByText('Ben fed Bruno at 08:00, 1 h 41 min ago.')).toBeOnTheScreen();
});

test('a refused meal gives no warning', async () => {
  await renderSheet({ feedings: [{ ...MEAL_BY_BEN, amount: 0 }] });

  expect(screen.queryByRole('alert')).toBeNull();
});

test('the amount of a refused meal is not repeated', async () => {
  await renderSheet({ feedings: [buildFeeding({ at: YESTERDAY }), { ...MEAL_BY_BEN, amount: 0 }] });

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('180');
});

test('the warning does not block the meal', async () => {
  const { api } = await renderSheet({ feedings: [MEAL_BY_BEN] });

  await pressControl('Save meal');

  expect(api.records.list('feedings')).toHaveLength(2);
});

test('while offline the warning says when the phone last synced', async () => {
  const { setOnline } = await renderSheet({ feedings: [MEAL_BY_BEN] });

  await setOnline(false);
  await advanceTime(2 * 60_000);

  expect(screen.getByText(/Ben fed Bruno .* This phone last synced 2 min ago\./)).toBeOnTheScreen();
});

describe('with an open feeding task nearby', () => {
  let getTaskState;

  beforeEach(async () => {
    const { runtime, setOnline } = await renderSheet({ tasks: [BREAKFAST] });
    await setOnline(false);
    getTaskState = () => selectRecords(runtime.sync.store.getState(), 'tasks', BRUNO.id)[0].state;
  });

  test('the meal completes it', async () => {
    await pressControl('Save meal');

    expect(getTaskState()).toBe('done');
  });

  test('a refused meal skips it', async () => {
    await typeText('Amount', '0');
    await pressControl('Save meal');

    expect(getTaskState()).toBe('skipped');
  });

  test('the offer can be declined', async () => {
    await pressControl('Mark as done: Breakfast 08:00', 'switch');
    await pressControl('Save meal');

    expect(getTaskState()).toBe('open');
  });

  test('undoing the meal reopens it', async () => {
    await pressControl('Save meal');
    await pressControl('Undo');

    expect(getTaskState()).toBe('open');
  });
});

test('the offer names the one of two dogs whose task a refusal skips', async () => {
  const tasks = [BREAKFAST, buildTask({ title: 'Breakfast', due_at: BREAKFAST.due_at, dog_id: LUNA.id })];
  await renderSheet({ dogs: [BRUNO, LUNA], tasks });

  await pressControl('Luna', 'checkbox');
  await typeText('Amount for Luna', '0');

  expect(screen.getByText('Skipped for Luna')).toBeOnTheScreen();
});
