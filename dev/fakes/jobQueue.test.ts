import { DAY_MS } from '@waxwing/core/limits';
import { describe, expect, it, vi } from 'vitest';

import { createJobQueue, type JobQueue } from './jobQueue';
import { createRecordingLogger } from './recordingLogger';

const request = { name: 'sendMail', payload: { messageId: 'm1' } };

function createQueueAt(time: number, dispatchJob = vi.fn(async () => {})): JobQueue {
  const clock = { now: () => time };
  return createJobQueue({ clock, logger: createRecordingLogger(), dispatchJob });
}

describe('createJobQueue', () => {
  it('dispatches a due job once', async () => {
    const dispatchJob = vi.fn(async () => {});
    const queue = createQueueAt(1_000, dispatchJob);
    await queue.scheduleJob(request, 1_000);

    await Promise.all([queue.runDueJobs(), queue.runDueJobs()]);

    expect(dispatchJob.mock.calls).toEqual([[request]]);
  });

  it('keeps a job pending until runAt', async () => {
    const queue = createQueueAt(1_000);
    await queue.scheduleJob(request, 1_001);

    await queue.runDueJobs();

    expect(queue.getPendingJobs()).toEqual([{ ...request, runAt: 1_001, attemptCount: 0 }]);
  });

  it('retries a failed job after 10 s', async () => {
    const queue = createQueueAt(1_000, vi.fn().mockRejectedValue(new Error('Relay is down')));
    await queue.scheduleJob(request, 1_000);

    await queue.runDueJobs();

    expect(queue.getPendingJobs()).toEqual([{ ...request, runAt: 11_000, attemptCount: 1 }]);
  });

  it('refuses a job more than 30 days ahead', async () => {
    const queue = createQueueAt(0);

    await expect(queue.scheduleJob(request, 30 * DAY_MS + 1)).rejects.toThrow('30 days');
  });
});
