import { act, fireEvent, screen } from '@testing-library/react-native';

import { BRUNO } from '../dev/fakes/api';

import { advanceTime, renderApp } from './render';

test.each(['/', `/dogs/${BRUNO.id}/edit`, '/join', '/settings/devices', '/unsaved-changes'])(
  'signed out, %s leads to Welcome',
  async (url) => {
    await renderApp(url, { user: null });

    expect(screen).toHavePathname('/welcome');
  },
);

test('Back leads from a deep link to the Dog List', async () => {
  await renderApp(`/dogs/${BRUNO.id}`);

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen).toHavePathname('/');
});

describe('when a screen throws', () => {
  function FailingDatePicker() {
    throw new Error('Render failed');
  }

  async function renderFailingScreen() {
    const environment = await renderApp('/dogs/new', { services: { DatePicker: FailingDatePicker } });
    fireEvent.press(screen.getByRole('button', { name: /^Date of birth/ }));
    await advanceTime();
    return environment;
  }

  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
  afterEach(() => jest.mocked(console.error).mockRestore());

  test('the error is reported', async () => {
    const { device } = await renderFailingScreen();

    expect(device.state.crashReports).toEqual(['Render failed']);
  });

  test('the way back leads to the Dog List', async () => {
    await renderFailingScreen();

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Back to your dogs' })));
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Open Bruno' })).toBeOnTheScreen();
  });
});
