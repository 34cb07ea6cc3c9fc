import { screen } from '@testing-library/react-native';

import { BEN, BRUNO } from '../../../dev/fakes/api';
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
