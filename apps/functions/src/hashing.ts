import { createHash, timingSafeEqual } from 'node:crypto';

const DERIVED_ID_LENGTH = 32;

/** SHA-256, in hex. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Compares in constant time. `expectedHash` is a result of `hashText`. */
export function matchesHash(text: string, expectedHash: string): boolean {
  return timingSafeEqual(Buffer.from(hashText(text)), Buffer.from(expectedHash));
}

/** An id that is the same for the same `text`. */
export function deriveId(text: string): string {
  return hashText(text).slice(0, DERIVED_ID_LENGTH);
}
