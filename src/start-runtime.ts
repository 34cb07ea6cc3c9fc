import AsyncStorage from '@react-native-async-storage/async-storage';

import { createId } from '@/core/id';
import { createRuntime, type Runtime } from '@/core/runtime';
import type { Services } from '@/core/services';
import { systemClock } from '@/core/sync/engine-context';
import { presentPush, startPushTokenRegistration, startReminderScheduler } from '@/features/reminders';

/** Starts everything that also runs when the system launches the background task with no React tree. */
export function startRuntime(services: Services): Runtime {
  const runtime: Runtime = createRuntime({
    services,
    storage: AsyncStorage,
    clock: systemClock,
    createId,
    presentNotification: (notification) =>
      presentPush(notification, runtime.sync.store.getState(), services.notifications),
  });
  const { updateReminders } = startReminderScheduler(runtime, services);
  startPushTokenRegistration(runtime, services.notifications);

  runtime.session.store.subscribe(({ status }, previous) => {
    if (previous.status === 'signedIn' && status === 'signedOut') {
      services.files.removeTemporaryFiles().catch(services.crashReporter.recordError);
    }
  });

  services.backgroundTasks.registerPeriodicTask(async () => {
    await runtime.synchronize();
    // The system may suspend the process as soon as this task resolves.
    await updateReminders();
  });
  return runtime;
}
