import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'refresh';

/** Call it as the bundle loads: the system may start the app for this task alone. */
export function defineBackgroundWork(work: () => Promise<void>): void {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

/** Fifteen minutes is a floor. The system decides when the task really runs. */
export function scheduleBackgroundWork(): Promise<void> {
  return registerTaskAsync(TASK, { minimumInterval: 15 });
}
