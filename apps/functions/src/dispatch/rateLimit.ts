import { AppError, type ErrorCode } from '@waxwing/core/errors';
import { hashText } from '../hashing';
import type { ServerServices } from '../services/serverServices';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
  /** Tells the user which limit they reached. The default is `rate-limited`. */
  errorCode?: ErrorCode;
}

/**
 * Counts `count` uses by `subject` in a sliding window, or throws `errorCode` and counts none.
 * The transaction makes the limit hold under parallel requests.
 */
export async function consumeRateLimit(
  { firestore, clock }: ServerServices,
  { name, maxCount, windowMs, errorCode = 'rate-limited' }: RateLimit,
  subject: string,
  count = 1,
): Promise<void> {
  const reference = firestore.doc(`rateLimits/${name}-${hashText(subject)}`);
  await firestore.runTransaction(async (transaction) => {
    const now = clock.now();
    const storedTimes = ((await transaction.get(reference)).get('usedAt') ?? []) as number[];
    const usedAt = storedTimes.filter((time) => time > now - windowMs);
    if (usedAt.length + count > maxCount) {
      throw new AppError(errorCode, `Rate limit ${name} exceeds maxCount ${maxCount}`, { limit: name });
    }
    transaction.set(reference, {
      usedAt: [...usedAt, ...Array<number>(count).fill(now)],
      expiresAt: now + windowMs,
    });
  });
}
