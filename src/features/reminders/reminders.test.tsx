import { act, fireEvent, screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

import { ANNA, BRUNO, buildMember, buildTask, LUNA } from '../../../dev/fakes/api';
import { pressControl } from '../../../test/interactions';
import { advanceTime, renderElement } from '../../../test/render';

import { NotificationSettingsScreen, ReminderPromptCard, RemindersHost } from '.';

const records = { tasks: [buildTask({ due_at: '2027-01-15T22:30:00+01:00' })] };
const UNDETERMINED = { permissions: { notifications: 'undetermined' } } as const;

describe('ReminderPromptCard', () => {
  test('granting the permission schedules the reminders', async () => {
    const { device } = await renderElement(<ReminderPromptCard />, { records, device: UNDETERMINED });

    await pressControl('Turn on reminders');

    expect(device.state.scheduledNotifications).toMatchObject([{ title: 'Bruno: Dinner' }]);
  });

  test('"Not now" hides the card', async () => {
    await renderElement(<ReminderPromptCard />, { records, device: UNDETERMINED });

    await pressControl('Not now');

    expect(screen.queryByText('Never miss a meal or a dose')).toBeNull();
  });

  test('leads to the exact alarm switch once notifications are allowed', async () => {
    const { device } = await renderElement(<ReminderPromptCard />, {
      records,
      device: { hasExactAlarmSwitch: true },
    });

    await pressControl('Allow');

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

    await pressControl(/Feeding/, 'switch');

    expect(device.state.scheduledNotifications).toEqual([]);
  });

  test("turning a dog off withdraws its reminders and keeps the other dogs'", async () => {
    const tasks = [...records.tasks, buildTask({ dog_id: LUNA.id, due_at: '2027-01-15T22:30:00+01:00' })];
    const { device } = await renderElement(<NotificationSettingsScreen />, {
      records: { dogs: [BRUNO, LUNA], tasks },
    });

    await pressControl('Bruno', 'switch');

    expect(device.state.scheduledNotifications).toMatchObject([{ title: 'Luna: Dinner' }]);
  });

  test("a muted dog is turned on again from its Dashboard's card", async () => {
    const { device } = await renderElement(
      <>
        <ReminderPromptCard dogId={BRUNO.id} />
        <NotificationSettingsScreen />
      </>,
      { records },
    );
    await pressControl('Bruno', 'switch');

    await pressControl('Turn on');

    expect(device.state.scheduledNotifications).toMatchObject([{ title: 'Bruno: Dinner' }]);
  });

  test('the chosen start of the quiet hours applies', async () => {
    const { device } = await renderElement(<NotificationSettingsScreen />, { records });
    await pressControl(/Pause reminders/, 'switch');

    await pressControl('From, 22:00');
    fireEvent.changeText(screen.getByTestId('date-picker'), '23:00');
    await advanceTime();

    expect(device.state.scheduledNotifications).toHaveLength(1);
  });

  test('a denied permission leads to the system settings', async () => {
    const { device } = await renderElement(<NotificationSettingsScreen />, {
      device: { permissions: { notifications: 'denied' } },
    });

    await pressControl(/settings/i);

    expect(device.state.openedSettings).toEqual(['app']);
  });
});

test('RemindersHost opens the path of a tapped notification', async () => {
  const { device } = await renderElement(<RemindersHost />);

  await act(async () => device.tapNotification({ path: '/dogs/bruno/tasks/1' }));

  expect(routerScreen).toHavePathname('/dogs/bruno/tasks/1');
});
