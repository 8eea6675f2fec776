import { DAY_MS } from '@waxwing/core/limits';
import { initializeEmulatorAdminApp } from '@waxwing/dev/emulators/adminApp';
import { startHttpServer } from '@waxwing/dev/support/httpServer';
import express from 'express';
import { getFunctions } from 'firebase-admin/functions';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { runRequestedJob } from '../jobs/backgroundWork';
import { createCloudTasksScheduler } from './cloudTasksScheduler';
import type { JobRequest, ServerServices } from './serverServices';

const NOW = Date.parse('2027-03-01T00:00:00Z');
const JOB = { name: 'deliverOutgoingMail', payload: { outboxId: 'outbox-1' } };

interface Task {
  scheduleTime: string;
  dispatchDeadline: string;
  httpRequest: { body: string };
}

// Stands in for the Cloud Tasks API behind the real Admin SDK.
let tasks: Task[] = [];
const api = await startHttpServer(
  express().use(express.json(), (request, response) => {
    tasks.push((request.body as { task: Task }).task);
    response.json({});
  }),
);
vi.stubEnv('CLOUD_TASKS_EMULATOR_HOST', `127.0.0.1:${api.port}`);
const queue = getFunctions(initializeEmulatorAdminApp('demo-tasks')).taskQueue<JobRequest>('runJob');

function createServicesAt(now: number): ServerServices {
  const clock = { now: () => now };
  return { clock, jobScheduler: createCloudTasksScheduler(queue, clock) } as ServerServices;
}

function decodeRequest(task: Task | undefined): JobRequest {
  const body = Buffer.from(task?.httpRequest.body ?? '', 'base64').toString();
  return (JSON.parse(body) as { data: JobRequest }).data;
}

beforeEach(() => {
  tasks = [];
});
afterAll(() => {
  vi.unstubAllEnvs();
  return api.stop();
});

describe('the Cloud Tasks scheduler', () => {
  const { jobScheduler } = createServicesAt(NOW);

  it('enqueues the job for its time', async () => {
    await jobScheduler.scheduleJob(JOB, NOW + DAY_MS);

    expect(tasks).toMatchObject([{ scheduleTime: '2027-03-02T00:00:00.000Z' }]);
    expect(decodeRequest(tasks[0])).toEqual(JOB);
  });

  it('sets a dispatch deadline after the timeout of runJob', async () => {
    await jobScheduler.scheduleJob(JOB, NOW);

    expect(tasks).toMatchObject([{ dispatchDeadline: '570s' }]);
  });

  it('reaches a time 30 days ahead with two tasks', async () => {
    await jobScheduler.scheduleJob(JOB, NOW + 30 * DAY_MS);
    await runRequestedJob(createServicesAt(NOW + 28 * DAY_MS), decodeRequest(tasks[0]));

    expect(tasks).toMatchObject([
      { scheduleTime: '2027-03-29T00:00:00.000Z' },
      { scheduleTime: '2027-03-31T00:00:00.000Z' },
    ]);
    expect(decodeRequest(tasks[1])).toEqual(JOB);
  });
});
