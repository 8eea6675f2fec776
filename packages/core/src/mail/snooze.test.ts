import { describe, expect, it } from 'vitest';
import { getSnoozeEndings } from './snooze';

describe('getSnoozeEndings', () => {
  it('leaves a message that is not due', () => {
    expect(getSnoozeEndings([{ id: 'a', threadId: 't', receivedAt: 1, snoozedUntil: 11 }], 10)).toEqual([]);
  });

  it('marks only the newest message of a thread as unread', () => {
    const messages = [2, 1].map((receivedAt) => ({
      id: `m${receivedAt}`,
      threadId: 't',
      receivedAt,
      snoozedUntil: 10,
    }));

    const unreadIds = getSnoozeEndings(messages, 10)
      .filter(({ fields }) => fields.read === false)
      .map(({ id }) => id);

    expect(unreadIds).toEqual(['m2']);
  });
});
