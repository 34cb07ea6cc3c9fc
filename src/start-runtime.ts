import AsyncStorage from '@react-native-async-storage/async-storage';

import { createId } from '@/core/id';
import { createRuntime, type Runtime } from '@/core/runtime';
import type { Services } from '@/core/services';
import { systemClock } from '@/core/sync/engine-context';

/** Starts everything that also runs when the system launches the background task with no React tree. */
export function startRuntime(services: Services): Runtime {
  const runtime = createRuntime({
    services,
    storage: AsyncStorage,
    clock: systemClock,
    createId,
    presentNotification: ({ id, dog_id, title, body }) =>
      services.notifications.presentNotification({
        id,
        channel: 'pack',
        title,
        body,
        path: `/dogs/${dog_id}`,
      }),
  });
  services.backgroundTasks.registerPeriodicTask(runtime.synchronize);
  return runtime;
}
