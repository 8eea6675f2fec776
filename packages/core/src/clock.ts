export interface Clock {
  /** Milliseconds since the Unix epoch, the unit of every time in a record. */
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };
