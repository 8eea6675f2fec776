import type { Clock } from '@waxwing/core/clock';
import { DAY_MS } from '@waxwing/core/limits';
import type { TaskQueue } from 'firebase-admin/functions';
import type { JobRequest, JobScheduler } from './serverServices';

export const JOB_TIMEOUT_SECONDS = 540;

/** After the function's own timeout, so that a retry does not start beside a running attempt. */
const DISPATCH_DEADLINE_SECONDS = JOB_TIMEOUT_SECONDS + 30;

/** Cloud Tasks refuses a time over 30 days ahead, and deletes a task after 31. This leaves room for retries. */
const MAX_DELAY_MS = 28 * DAY_MS;

export function createCloudTasksScheduler(
  queue: Pick<TaskQueue<JobRequest>, 'enqueue'>,
  clock: Clock,
): JobScheduler {
  return {
    scheduleJob(request, runAt) {
      const latestRunAt = clock.now() + MAX_DELAY_MS;
      return queue.enqueue(runAt > latestRunAt ? { ...request, deferredUntil: runAt } : request, {
        scheduleTime: new Date(Math.min(runAt, latestRunAt)),
        dispatchDeadlineSeconds: DISPATCH_DEADLINE_SECONDS,
      });
    },
  };
}
