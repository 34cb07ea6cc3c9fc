import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './app-environment';

/** Presses the control and waits for the writes and renders that follow. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}
