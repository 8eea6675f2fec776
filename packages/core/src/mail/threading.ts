import { removeDuplicates } from '../arrays';

export const MAX_REFERENCE_COUNT = 30;
export const MAX_MESSAGE_ID_LENGTH = 250;

/** Returns the ids in a Message-ID, In-Reply-To or References header, without angle brackets. */
export function parseMessageIds(header: string): string[] {
  const bracketedIds = Array.from(header.matchAll(/<([^<>\s]+)>/g), ([, id = '']) => id);
  const isWithinLimit = (id: string): boolean => id.length <= MAX_MESSAGE_ID_LENGTH;
  if (bracketedIds.length > 0) return bracketedIds.filter(isWithinLimit);
  // The length comes first, because the pattern takes quadratic time.
  return header.split(/\s+/).filter((id) => isWithinLimit(id) && /^[^<>]+@[^<>]+$/.test(id));
}

/** Oldest first. A long chain keeps its root, which names the thread, and its newest ids. */
export function trimReferences(messageIds: readonly string[]): string[] {
  const ids = removeDuplicates(messageIds);
  return ids.length <= MAX_REFERENCE_COUNT
    ? ids
    : [...ids.slice(0, 1), ...ids.slice(1 - MAX_REFERENCE_COUNT)];
}

export function isForwardSubject(subject: string): boolean {
  return /^\s*(fwd?|wg|tr|rv)\s*:/i.test(subject);
}

export function getReplySubject(subject: string): string {
  return /^\s*re\s*:/i.test(subject) ? subject : `Re: ${subject}`.trim();
}

export function getForwardSubject(subject: string): string {
  return isForwardSubject(subject) ? subject : `Fwd: ${subject}`.trim();
}
