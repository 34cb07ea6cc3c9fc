import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { OverlayProvider } from './overlay-provider';
import { requestConfirmation, resetOverlays, showToast } from './overlay-store';

beforeEach(() => {
  resetOverlays();
  render(<OverlayProvider>{null}</OverlayProvider>);
});

function openDialog() {
  let result;
  act(() => {
    result = requestConfirmation({ title: 'Delete Bruno?', confirmLabel: 'Delete' });
  });
  return result;
}

describe('toast', () => {
  test('is announced to screen readers', () => {
    act(() => showToast({ message: 'Water logged' }));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Water logged');
  });

  test('calls onUndo and disappears when Undo is pressed', () => {
    const onUndo = jest.fn();
    act(() => showToast({ message: 'Water logged', onUndo }));

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Water logged')).toBeNull();
  });

  test('disappears without calling onUndo when its message is pressed', () => {
    const onUndo = jest.fn();
    act(() => showToast({ message: 'Water logged', onUndo }));

    fireEvent.press(screen.getByText('Water logged'));

    expect(screen.queryByText('Water logged')).toBeNull();
    expect(onUndo).not.toHaveBeenCalled();
  });

  test('disappears after its timeout', () => {
    act(() => showToast({ message: 'Code copied' }));

    act(() => jest.advanceTimersByTime(3500));

    expect(screen.queryByText('Code copied')).toBeNull();
  });

  test('does not inherit the timeout of the toast that it replaces', () => {
    act(() => showToast({ message: 'Code copied' }));
    act(() => jest.advanceTimersByTime(3000));

    act(() => showToast({ message: 'Code copied' }));
    act(() => jest.advanceTimersByTime(3000));

    expect(screen.getByText('Code copied')).toBeOnTheScreen();
  });
});

describe('requestConfirmation', () => {
  test.each([
    ['Delete', true],
    ['Cancel', false],
  ])('pressing %s resolves to %s', async (name, expected) => {
    const result = openDialog();

    fireEvent.press(screen.getByRole('button', { name }));

    await expect(result).resolves.toBe(expected);
  });

  test('resolves an open dialog to false when another replaces it', async () => {
    const firstResult = openDialog();

    openDialog();

    await expect(firstResult).resolves.toBe(false);
  });
});
