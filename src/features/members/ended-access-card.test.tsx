import { screen } from '@testing-library/react-native';

import { BEN, BRUNO, LUNA } from '../../../dev/fakes/api';
import { pressControl } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/render';

const TITLE = 'Your access to a dog has ended';

async function renderAndLoseDog(options) {
  const { api } = await renderApp('/', options);
  api.records.remove('dogs', BRUNO.id);
  await advanceTime(1000);
}

test('a caregiver is told why a dog has gone', async () => {
  await renderAndLoseDog({ user: BEN });

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

test('dismissing hides the card', async () => {
  await renderAndLoseDog({ user: BEN });

  await pressControl('Got it');

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('an owner whose dog is deleted gets no card', async () => {
  await renderAndLoseDog({});

  expect(screen.getByText('Add your first dog')).toBeOnTheScreen();
  expect(screen.queryByText(TITLE)).toBeNull();
});

test('a caregiver who leaves gets no card', async () => {
  await renderApp('/', { user: BEN });
  await pressControl('Open Bruno');
  await pressControl('Pack');

  await pressControl('Leave the pack');
  await pressControl('Leave');

  expect(screen.getByText('Add your first dog')).toBeOnTheScreen();
  expect(screen.queryByText(TITLE)).toBeNull();
});

test('a caregiver who became the owner gets no card when the dog is deleted', async () => {
  const { api } = await renderApp('/', { user: BEN });
  api.records.update('dogs', BRUNO.id, { owner_id: BEN.id });
  await advanceTime(1000);

  api.records.remove('dogs', BRUNO.id);
  await advanceTime(1000);

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('a caregiver who leaves gets no card when another dog changes before this one has gone', async () => {
  const { api } = await renderApp('/', { user: BEN });
  await pressControl('Open Bruno');
  await pressControl('Pack');
  api.addRoute('delete', '/dogs/{dog_id}/members/{id}', () => ({ status: 204 }));
  await pressControl('Leave the pack');
  await pressControl('Leave');

  api.records.put({ dogs: [LUNA] });
  await advanceTime(1000);
  api.records.remove('dogs', BRUNO.id);
  await advanceTime(1000);

  expect(screen.queryByText(TITLE)).toBeNull();
});
