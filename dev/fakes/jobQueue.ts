import type { Clock } from '@waxwing/core/clock';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@waxwing/core/limits';
import type { Logger } from '@waxwing/core/logger';
import type { JobRequest, JobScheduler } from '@waxwing/functions/services/serverServices';

// Cloud Tasks' scheduling limit, and the retryConfig of runJob.
const MAX_DELAY_MS = 30 * DAY_MS;
const MAX_ATTEMPT_COUNT = 30;
const MIN_BACKOFF_MS = 10 * SECOND_MS;
const MAX_BACKOFF_MS = HOUR_MS;
const POLL_INTERVAL_MS = 25;

export interface PendingJob extends JobRequest {
  runAt: number;
  attemptCount: number;
}

export interface JobQueue extends JobScheduler {
  /** Includes running jobs. Earliest first. */
  getPendingJobs(): PendingJob[];
  /** Resolves when no job is running or due, including jobs that those jobs schedule. */
  runDueJobs(): Promise<void>;
  /** Starts running jobs as they become due. */
  resume(): void;
  /** Leaves due jobs pending until `runDueJobs` or `resume`. Resolves when none is running. */
  pause(): Promise<void>;
}

interface JobQueueOptions {
  clock: Clock;
  logger: Logger;
  dispatchJob(request: JobRequest): Promise<void>;
  initialJobs?: PendingJob[];
}

/** Stands in for Cloud Tasks. A new queue is paused. */
export function createJobQueue(options: JobQueueOptions): JobQueue {
  const { clock, logger } = options;
  const pendingJobs = new Set(options.initialJobs);
  const attempts = new Map<PendingJob, Promise<void>>();
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  function getPendingJobs(): PendingJob[] {
    return [...pendingJobs].sort((left, right) => left.runAt - right.runAt);
  }

  async function attemptJob(job: PendingJob): Promise<void> {
    job.attemptCount++;
    try {
      await options.dispatchJob({ name: job.name, payload: job.payload });
      pendingJobs.delete(job);
    } catch (error) {
      logger.logError(`Attempt ${job.attemptCount} of job ${job.name} failed`, error);
      const backoffMs = Math.min(MIN_BACKOFF_MS * 2 ** (job.attemptCount - 1), MAX_BACKOFF_MS);
      job.runAt = clock.now() + backoffMs;
      if (job.attemptCount >= MAX_ATTEMPT_COUNT) pendingJobs.delete(job);
    }
  }

  function startDueJobs(): void {
    for (const job of getPendingJobs()) {
      if (job.runAt > clock.now() || attempts.has(job)) continue;
      attempts.set(
        job,
        attemptJob(job).finally(() => attempts.delete(job)),
      );
    }
  }

  return {
    getPendingJobs,
    async scheduleJob(request, runAt) {
      if (runAt - clock.now() > MAX_DELAY_MS) {
        throw new RangeError(`runAt ${runAt} of job ${request.name} is more than 30 days ahead`);
      }
      // Cloud Tasks carries JSON, so a payload that JSON changes must change here too.
      const serializedRequest = JSON.parse(JSON.stringify(request)) as JobRequest;
      pendingJobs.add({ ...serializedRequest, runAt, attemptCount: 0 });
    },
    async runDueJobs() {
      for (startDueJobs(); attempts.size > 0; startDueJobs()) await Promise.all(attempts.values());
    },
    resume() {
      pollTimer ??= setInterval(startDueJobs, POLL_INTERVAL_MS);
    },
    async pause() {
      clearInterval(pollTimer);
      pollTimer = undefined;
      await Promise.all(attempts.values());
    },
  };
}
