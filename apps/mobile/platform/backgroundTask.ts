import type { Logger } from '@waxwing/core/logger';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'replay-queued-changes';
/** The shortest that Android allows. */
const INTERVAL_MINUTES = 15;

export function registerBackgroundTask(task: () => Promise<void>, logger: Logger): Promise<void> {
  defineTask(TASK_NAME, async () => {
    try {
      await task();
      return BackgroundTaskResult.Success;
    } catch (error) {
      logger.logError('The background task failed', error);
      return BackgroundTaskResult.Failed;
    }
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
}
