import type { Clock } from '@waxwing/core/clock';

/** Runs at the speed of the system clock, `offsetMs` ahead of it. */
export interface AdjustableClock extends Clock {
  offsetMs: number;
}

export function createAdjustableClock(): AdjustableClock {
  const clock: AdjustableClock = { offsetMs: 0, now: () => Date.now() + clock.offsetMs };
  return clock;
}
