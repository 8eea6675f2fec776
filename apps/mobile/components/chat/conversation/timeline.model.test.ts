import type { ChatMessage } from '@waxwing/core/chat/schema';
import { DAY_MS, MINUTE_MS } from '@waxwing/core/limits';
import { describe, expect, it } from 'vitest';
import {
  buildTimeline,
  getUnreadRange,
  getWindowEnd,
  getWindowStart,
  type Notice,
  type TimelineRow,
} from './timeline.model';

const NOON = new Date(2027, 0, 14, 12).getTime();

function buildMessage(id: string, senderId: string, offsetMs: number): ChatMessage {
  const sentAt = NOON + offsetMs;
  return {
    id,
    senderId,
    sentAt,
    ownerId: senderId,
    readerIds: [],
    updatedAt: sentAt,
    conversationId: 'c',
    clientId: id,
    content: null,
    authorKeyId: null,
  };
}

/** Brackets mark the start and the end of a run. */
function describeRows(rows: TimelineRow[]): string {
  return rows
    .map((row) =>
      row.kind === 'message' ? `${row.isRunStart ? '[' : ''}${row.key}${row.isRunEnd ? ']' : ''}` : row.kind,
    )
    .join(' ');
}

describe('buildTimeline', () => {
  const [a, b] = [buildMessage('a', 'dana', 0), buildMessage('b', 'dana', MINUTE_MS)];

  it("joins one sender's consecutive messages into a run", () => {
    expect(describeRows(buildTimeline([a, b, buildMessage('c', 'maya', 2 * MINUTE_MS)], [], undefined))).toBe(
      'day [a b] [c]',
    );
  });

  it('starts a run after a pause of more than five minutes', () => {
    expect(describeRows(buildTimeline([a, buildMessage('c', 'dana', 6 * MINUTE_MS)], [], undefined))).toBe(
      'day [a] [c]',
    );
  });

  it('divides days', () => {
    expect(describeRows(buildTimeline([a, buildMessage('c', 'dana', DAY_MS)], [], undefined))).toBe(
      'day [a] day [c]',
    );
  });

  it('puts the unread divider before the first unread message', () => {
    expect(describeRows(buildTimeline([a, b], [], { firstMessageId: 'b', count: 1 }))).toBe(
      'day [a] unread [b]',
    );
  });

  it('places a notice by its time', () => {
    const notice: Notice = { kind: 'notice', key: 'n', time: NOON + 1, topic: 'keyChanged', text: '' };

    expect(describeRows(buildTimeline([a, b], [notice], undefined))).toBe('day [a] notice [b]');
  });

  it('keeps an unsent message from yesterday under the latest day', () => {
    const unsent = { ...buildMessage('c', 'maya', -DAY_MS), sentAt: null };

    expect(describeRows(buildTimeline([a, unsent], [], undefined))).toBe('day [a] [c]');
  });
});

describe('a long history', () => {
  const messages = Array.from({ length: 50_000 }, (_, index) => buildMessage(`m${index}`, 'dana', index));

  it('opens with the latest 60 messages', () => {
    expect(getWindowStart(messages, Infinity)).toBe(NOON + 49_939);
  });

  it('extends to the first message', () => {
    expect(getWindowStart(messages, NOON + 30)).toBe(0);
  });

  it('ends a page after an old message', () => {
    expect(getWindowEnd(messages, NOON + 30)).toBe(NOON + 91);
  });

  it('has no upper bound once it includes the latest message', () => {
    expect(getWindowEnd(messages, NOON + 49_990)).toBe(Infinity);
  });

  it('counts as unread only what arrived before the conversation opened', () => {
    expect(getUnreadRange(messages, NOON + 9, NOON + 12)).toEqual({ firstMessageId: 'm10', count: 3 });
  });
});
