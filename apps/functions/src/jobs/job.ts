import type { z } from 'zod';
import type { ServerServices } from '../services/serverServices';

export interface Job {
  name: string;
  run(services: ServerServices, payload: unknown): Promise<void>;
}

export interface SchedulableJob<Payload> extends Job {
  /** `runAt` defaults to now. */
  schedule(services: ServerServices, payload: Payload, runAt?: number): Promise<void>;
}

/** A job runs at least once, so `run` is idempotent. Its payload holds ids, never content or keys. */
export function defineJob<Payload>(
  name: string,
  payloadSchema: z.ZodType<Payload>,
  run: (services: ServerServices, payload: Payload) => Promise<void>,
): SchedulableJob<Payload> {
  return {
    name,
    run: (services, payload) => run(services, payloadSchema.parse(payload)),
    schedule: (services, payload, runAt = services.clock.now()) =>
      services.jobScheduler.scheduleJob({ name, payload }, runAt),
  };
}
