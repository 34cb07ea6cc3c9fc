import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createBackgroundTasks } from './background-tasks';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const crashReporter = { recordError: jest.fn() };

test('registers the task at the shortest interval', () => {
  createBackgroundTasks(crashReporter).registerPeriodicTask(async () => {});

  expect(registerTaskAsync).toHaveBeenCalledWith('periodic-sync', { minimumInterval: 15 });
});

test.each([
  ['resolves', () => Promise.resolve(), 1],
  ['rejects', () => Promise.reject(new Error('Network Error')), 2],
])('a task that %s reports its result to the system', async (_outcome, task, expected) => {
  createBackgroundTasks(crashReporter).registerPeriodicTask(task);

  expect(await jest.mocked(defineTask).mock.lastCall?.[1]({} as never)).toBe(expected);
});

test('a failed registration is reported', async () => {
  const error = new Error('Background modes are not configured');
  jest.mocked(registerTaskAsync).mockRejectedValueOnce(error);

  createBackgroundTasks(crashReporter).registerPeriodicTask(async () => {});
  await jest.runAllTimersAsync();

  expect(crashReporter.recordError).toHaveBeenCalledWith(error);
});
