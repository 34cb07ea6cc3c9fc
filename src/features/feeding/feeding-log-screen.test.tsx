import { fireEvent, screen } from '@testing-library/react-native';

import { BEN, BRUNO, buildFeeding } from '../../../dev/fakes/api';
import { advanceTime, renderApp } from '../../../test/render';

const MEAL = buildFeeding({ at: '2027-01-15T08:00:00+01:00' });

function renderLog(feedings) {
  return renderApp(`/dogs/${BRUNO.id}/feeding`, { records: { feedings } });
}

async function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime();
}

test('an empty log says what to do', async () => {
  await renderLog([]);

  expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();
});

test('an edit sends only the changed field and shows in the list', async () => {
  const { api } = await renderLog([MEAL]);
  await pressButton(/Meal 08:00/);

  fireEvent.changeText(screen.getByLabelText('Amount'), '200');
  await pressButton('Save');

  expect(api.requests.find(({ method }) => method === 'patch').body).toEqual({ amount: 200 });
  expect(screen.getByText('Anna · 200 g Kibble')).toBeOnTheScreen();
});

test('Undo brings back a deleted entry', async () => {
  await renderLog([MEAL]);
  await pressButton(/Meal 08:00/);
  await pressButton('Delete');
  expect(screen.queryByText('Meal 08:00')).toBeNull();

  await pressButton('Undo');

  expect(screen.getByText('Meal 08:00')).toBeOnTheScreen();
});

test("deleting another member's entry asks first", async () => {
  await renderLog([{ ...MEAL, user_id: BEN.id }]);
  await pressButton(/Meal 08:00/);

  await pressButton('Delete');

  expect(screen.getByText('Ben logged this entry.')).toBeOnTheScreen();
});
