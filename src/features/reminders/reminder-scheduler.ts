import { AppState } from 'react-native';

import type { Runtime } from '@/core/runtime';
import type { Services } from '@/core/services';
import { selectPreference } from '@/core/sync';

import { selectDogRecords } from './dog-records';
import { isObsoleteReminder, planReminders } from './reminder-plan';
import { REMINDER_SETTINGS } from './reminder-settings';

export interface ReminderScheduler {
  /** Resolves once the system holds the reminders of the current state. Never rejects. */
  updateReminders: () => Promise<void>;
}

/** Keeps the system's pending notifications equal to the plan for the record store, pending writes included. */
export function startReminderScheduler(
  { ready, session, sync }: Runtime,
  { crashReporter, notifications }: Pick<Services, 'crashReporter' | 'notifications'>,
): ReminderScheduler {
  let appliedPlanJson: string | null = null;
  // The store is empty until `ready`, and an empty plan would cancel every reminder.
  let lastUpdate: Promise<void> = ready;
  let isUpdateWaiting = false;

  async function applyPlan(): Promise<void> {
    isUpdateWaiting = false;
    try {
      const isGranted = (await notifications.getPermission()) === 'granted';
      const state = sync.store.getState();
      const { status, user } = session.store.getState();
      const dogs = selectDogRecords(state, user?.id);
      const settings = selectPreference(state, REMINDER_SETTINGS);
      const plan = isGranted ? planReminders(dogs, settings, new Date()) : [];
      const planJson = JSON.stringify(plan);
      if (planJson !== appliedPlanJson) {
        appliedPlanJson = planJson;
        await notifications.replaceScheduledNotifications(plan);
      }
      // After sign-out the pushes go too, since they name dogs and doses.
      await notifications.dismissNotifications(
        (id) => status === 'signedOut' || isObsoleteReminder(id, dogs, settings),
      );
    } catch {
      appliedPlanJson = null;
      crashReporter.recordError(new Error('Scheduling the reminders failed'));
    }
  }

  // One update runs at a time, and the calls during it share the next one.
  function updateReminders(): Promise<void> {
    if (!isUpdateWaiting) {
      isUpdateWaiting = true;
      lastUpdate = lastUpdate.then(applyPlan);
    }
    return lastUpdate;
  }

  sync.store.subscribe((state, previous) => {
    if (state.dogs !== previous.dogs || state.preferences !== previous.preferences) {
      void updateReminders();
    }
  });
  session.store.subscribe(({ status }, previous) => {
    if (status !== previous.status) {
      void updateReminders();
    }
  });
  AppState.addEventListener('change', (status) => {
    if (status === 'active') {
      // Android applies a change of the exact alarm switch only to alarms that are set again.
      appliedPlanJson = null;
      void updateReminders();
    }
  });
  void updateReminders();

  return { updateReminders };
}
