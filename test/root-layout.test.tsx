import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { BRUNO } from '../dev/fakes/api';

import { pressControl, typeText } from './interactions';
import { renderApp } from './render';

test.each(['/', `/dogs/${BRUNO.id}/edit`, '/join', '/settings/devices', '/unsaved-changes'])(
  'signed out, %s leads to Welcome',
  async (url) => {
    await renderApp(url, { user: null });

    expect(screen).toHavePathname('/welcome');
  },
);

test('Back leads from a deep link to the Dog List', async () => {
  await renderApp(`/dogs/${BRUNO.id}`);

  await pressControl('Back');

  expect(screen).toHavePathname('/');
});

describe('when a screen throws', () => {
  function FailingDatePicker() {
    throw new Error('Render failed');
  }

  async function renderFailingScreen() {
    const environment = await renderApp('/dogs/new', { services: { DatePicker: FailingDatePicker } });
    await pressControl(/^Date of birth/);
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

    await pressControl('Back to your dogs');

    expect(screen.getByRole('button', { name: 'Open Bruno' })).toBeOnTheScreen();
  });
});

describe('when a notification opens another screen', () => {
  const PASS_URL = `/dogs/${BRUNO.id}/pass`;

  async function openMealSheetAndLeave() {
    await renderApp(`/dogs/${BRUNO.id}`);
    await pressControl('Meal');
    await typeText('Food', 'Salmon');
    await act(async () => router.push(PASS_URL));
  }

  test('an open sheet does not cover it', async () => {
    await openMealSheetAndLeave();

    expect(screen.queryByLabelText('Food', { includeHiddenElements: true })).toBeNull();
  });

  test('Back returns to the sheet with what was typed', async () => {
    await openMealSheetAndLeave();

    await pressControl('Back');

    expect(screen.getByLabelText('Food')).toHaveDisplayValue('Salmon');
  });

  test('an open dialog is cancelled', async () => {
    await renderApp(`/dogs/${BRUNO.id}/edit`);
    await pressControl('Delete Bruno');

    await act(async () => router.push(PASS_URL));

    expect(screen.queryByText('Delete Bruno?')).toBeNull();
  });
});
