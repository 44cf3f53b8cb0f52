import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh-forecast';
const EVERY_MINUTES = 60;

/** Call this as the entry file loads: the system drops a task that is undefined when it fires. */
export function startBackgroundTask(refresh: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    refresh().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  registerTaskAsync(TASK_NAME, { minimumInterval: EVERY_MINUTES }).catch((error) =>
    console.warn('Background refresh not registered', error),
  );
}
