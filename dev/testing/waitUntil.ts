import { setTimeout as delay } from 'node:timers/promises';

const DEFAULT_TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 15;

type Falsy = false | 0 | '' | null | undefined;

/** Polls `getValue` and resolves to its first truthy result. */
export async function waitUntil<Value>(
  getValue: () => Value | Falsy | Promise<Value | Falsy>,
  { timeoutMs = DEFAULT_TIMEOUT_MS }: { timeoutMs?: number } = {},
): Promise<Value> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition was not met within timeoutMs ${timeoutMs}: ${getValue.toString()}`);
}
