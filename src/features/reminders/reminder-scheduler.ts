import { AppState } from 'react-native';

import type { Runtime } from '@/core/runtime';
import type { Services } from '@/core/services';
import { selectDogs, selectPreference, selectRecords, type SyncState } from '@/core/sync';

import { isObsoleteReminder, planReminders, type DogRecords } from './reminder-plan';
import { REMINDER_SETTINGS } from './reminder-settings';

export interface ReminderScheduler {
  /** Resolves once the system holds the reminders of the current state. Never rejects. */
  updateReminders: () => Promise<void>;
}

function selectDogRecords(state: SyncState): DogRecords[] {
  return selectDogs(state).map((dog) => ({
    dog,
    tasks: selectRecords(state, 'tasks', dog.id),
    vetVisits: selectRecords(state, 'vet_visits', dog.id),
  }));
}

/** Keeps the system's pending notifications equal to the plan for the record store, pending writes included. */
export function startReminderScheduler(
  { ready, sync }: Runtime,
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
      const dogs = selectDogRecords(state);
      const plan = isGranted
        ? planReminders(dogs, selectPreference(state, REMINDER_SETTINGS), new Date())
        : [];
      const planJson = JSON.stringify(plan);
      if (planJson !== appliedPlanJson) {
        appliedPlanJson = planJson;
        await notifications.replaceScheduledNotifications(plan);
      }
      await notifications.dismissNotifications((id) => isObsoleteReminder(id, dogs));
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
