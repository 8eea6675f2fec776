import { setTimeout as delay } from 'node:timers/promises';

const DEFAULT_TIMEOUT_MS = 45_000;
const FIRST_INTERVAL_MS = 10;
const MAX_INTERVAL_MS = 100;

type Falsy = false | 0 | '' | null | undefined;

/** Polls `getValue` and resolves to its first truthy result. The interval grows, as a poll can be a request. */
export async function waitUntil<Value>(
  getValue: () => Value | Falsy | Promise<Value | Falsy>,
  { timeoutMs = DEFAULT_TIMEOUT_MS }: { timeoutMs?: number } = {},
): Promise<Value> {
  const deadline = performance.now() + timeoutMs;
  let intervalMs = FIRST_INTERVAL_MS;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await delay(intervalMs);
    intervalMs = Math.min(intervalMs * 1.5, MAX_INTERVAL_MS);
  }
  throw new Error(`Condition was not met within timeoutMs ${timeoutMs}: ${getValue.toString()}`);
}
