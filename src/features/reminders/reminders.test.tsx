import { act, fireEvent, screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

import { ANNA, BRUNO, buildMember, buildTask } from '../../../dev/fakes/api';
import { advanceTime, renderElement } from '../../../test/render';

import { NotificationSettingsScreen, ReminderPromptCard, RemindersHost } from '.';

const records = { tasks: [buildTask({ due_at: '2027-01-15T22:30:00+01:00' })] };
const UNDETERMINED = { permissions: { notifications: 'undetermined' } } as const;

async function press(role: 'button' | 'switch', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

describe('ReminderPromptCard', () => {
  test('granting the permission schedules the reminders', async () => {
    const { device } = await renderElement(<ReminderPromptCard />, { records, device: UNDETERMINED });

    await press('button', 'Turn on reminders');

    expect(device.state.scheduledNotifications).toMatchObject([{ title: 'Bruno: Dinner' }]);
  });

  test('"Not now" hides the card', async () => {
    await renderElement(<ReminderPromptCard />, { records, device: UNDETERMINED });

    await press('button', 'Not now');

    expect(screen.queryByText('Never miss a meal or a dose')).toBeNull();
  });

  test('leads to the exact alarm switch once notifications are allowed', async () => {
    const { device } = await renderElement(<ReminderPromptCard />, {
      records,
      device: { hasExactAlarmSwitch: true },
    });

    await press('button', 'Allow');

    expect(device.state.openedSettings).toEqual(['alarm']);
  });

  test('is hidden for a dog with no task and one member', async () => {
    const members = [buildMember(BRUNO, ANNA)];

    await renderElement(<ReminderPromptCard dogId={BRUNO.id} />, {
      records: { members },
      device: UNDETERMINED,
    });

    expect(screen.queryByText('Never miss a meal or a dose')).toBeNull();
  });
});

describe('NotificationSettingsScreen', () => {
  test('turning a category off withdraws its reminders', async () => {
    const { device } = await renderElement(<NotificationSettingsScreen />, { records });

    await press('switch', /Feeding/);

    expect(device.state.scheduledNotifications).toEqual([]);
  });

  test('the chosen start of the quiet hours applies', async () => {
    const { device } = await renderElement(<NotificationSettingsScreen />, { records });
    await press('switch', /Pause reminders/);

    await press('button', 'From, 22:00');
    fireEvent.changeText(screen.getByTestId('date-picker'), '23:00');
    await advanceTime();

    expect(device.state.scheduledNotifications).toHaveLength(1);
  });

  test('a denied permission leads to the system settings', async () => {
    const { device } = await renderElement(<NotificationSettingsScreen />, {
      device: { permissions: { notifications: 'denied' } },
    });

    await press('button', /settings/i);

    expect(device.state.openedSettings).toEqual(['app']);
  });
});

test('RemindersHost opens the path of a tapped notification', async () => {
  const { device } = await renderElement(<RemindersHost />);

  await act(async () => device.tapNotification({ path: '/dogs/bruno/tasks/1' }));

  expect(routerScreen).toHavePathname('/dogs/bruno/tasks/1');
});
