import type { MailDocument } from './schema';

export type SnoozedMessage = Pick<MailDocument, 'id' | 'threadId' | 'receivedAt' | 'snoozedUntil'>;

interface SnoozeEnding {
  id: string;
  fields: Partial<Pick<MailDocument, 'folder' | 'snoozedUntil' | 'snoozeEndedAt' | 'read'>>;
}

/** What returning to the inbox changes in the messages that are due. A thread's newest becomes unread. */
export function getSnoozeEndings(messages: readonly SnoozedMessage[], now: number): SnoozeEnding[] {
  const dueMessages = messages
    .filter(({ snoozedUntil }) => (snoozedUntil ?? 0) <= now)
    .sort((first, second) => first.receivedAt - second.receivedAt);
  const newestIds = new Map(dueMessages.map(({ threadId, id }) => [threadId, id]));
  return dueMessages.map(({ id, threadId, snoozedUntil }) => ({
    id,
    fields: {
      folder: 'inbox',
      snoozedUntil: null,
      snoozeEndedAt: snoozedUntil ?? now,
      ...(newestIds.get(threadId) === id && { read: false }),
    },
  }));
}
