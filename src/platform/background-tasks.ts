import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTasks, CrashReporter } from '@/core/services';

const TASK_NAME = 'periodic-sync';
// The shortest interval that Android allows. iOS treats it as a lower bound.
const MINIMUM_INTERVAL_MIN = 15;

export function createBackgroundTasks(crashReporter: CrashReporter): BackgroundTasks {
  return {
    registerPeriodicTask(task) {
      defineTask(TASK_NAME, async () => {
        try {
          await task();
          return BackgroundTaskResult.Success;
        } catch {
          return BackgroundTaskResult.Failed;
        }
      });
      registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }).catch(
        crashReporter.recordError,
      );
    },
  };
}
