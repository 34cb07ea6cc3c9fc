import { act, fireEvent, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { AppState, type AppStateStatus } from 'react-native';
import { z } from 'zod';

import { getDeviceTimeZone } from '@/core/format';
import { FormSheet, FormTextField, useZodForm } from '@/ui';

import { pressControl } from '../../test/interactions';
import { renderElement } from '../../test/render';

import { reloadOnTimeZoneChange } from './time-zone';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('@/core/format/region', () => ({
  ...jest.requireActual('@/core/format/region'),
  getDeviceTimeZone: jest.fn(),
}));

let handleAppState: (status: AppStateStatus) => void;

function changeAppState(status: AppStateStatus, timeZone: string) {
  jest.mocked(getDeviceTimeZone).mockReturnValue(timeZone);
  handleAppState(status);
}

function NoteSheet({ onSubmit }) {
  const form = useZodForm(z.object({ note: z.string() }), { note: '' });
  return (
    <FormSheet title="Symptom" form={form} onSubmit={onSubmit} onClose={jest.fn()}>
      <FormTextField name="note" label="Note" />
    </FormSheet>
  );
}

const typeNote = () => act(async () => fireEvent.changeText(screen.getByLabelText('Note'), 'Limps'));

beforeEach(() => {
  jest.mocked(reloadAppAsync).mockClear();
  jest.mocked(getDeviceTimeZone).mockReturnValue('Europe/Berlin');
  reloadOnTimeZoneChange();
  handleAppState = jest.mocked(AppState.addEventListener).mock.lastCall![1];
});

test('reloads on a return to the foreground in another zone', () => {
  changeAppState('active', 'Europe/Lisbon');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('keeps running in the same zone', () => {
  changeAppState('active', 'Europe/Berlin');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('does not reload in the background', () => {
  changeAppState('background', 'Europe/Lisbon');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('does not reload while a form has edits', async () => {
  await renderElement(<NoteSheet onSubmit={jest.fn()} />);
  await typeNote();

  changeAppState('active', 'Europe/Lisbon');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('does not reload while a form is being saved', async () => {
  await renderElement(<NoteSheet onSubmit={() => new Promise(() => {})} />);
  await pressControl('Save');

  changeAppState('active', 'Europe/Lisbon');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('reloads on the next return once the form is saved', async () => {
  await renderElement(<NoteSheet onSubmit={jest.fn()} />);
  await typeNote();
  changeAppState('active', 'Europe/Lisbon');
  await pressControl('Save');

  changeAppState('active', 'Europe/Lisbon');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
