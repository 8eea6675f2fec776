import { findFirstIndexAfter, getMessageTime } from '@waxwing/core/chat/message';
import type { ChatMessage } from '@waxwing/core/chat/schema';
import { MINUTE_MS } from '@waxwing/core/limits';
import { isSameDay } from 'date-fns/isSameDay';

const MAX_RUN_GAP_MS = 5 * MINUTE_MS;
const PAGE_SIZE = 60;

export interface Notice {
  kind: 'notice';
  key: string;
  time: number;
  topic: 'group' | 'keyChanged' | 'keyVerified';
  text: string;
}

/** A run is consecutive messages by one sender, which share a name, an avatar and a time. */
export interface MessageRow {
  kind: 'message';
  key: string;
  message: ChatMessage;
  isRunStart: boolean;
  isRunEnd: boolean;
}

export type TimelineRow =
  | MessageRow
  | Notice
  | { kind: 'day'; key: string; time: number }
  | { kind: 'unread'; key: string; count: number };

export interface UnreadRange {
  firstMessageId: string;
  count: number;
}

export const UNREAD_ROW_KEY = 'unread';

function continuesRun(row: TimelineRow | undefined, message: ChatMessage): row is MessageRow {
  return (
    row?.kind === 'message' &&
    row.message.senderId === message.senderId &&
    getMessageTime(message) - getMessageTime(row.message) <= MAX_RUN_GAP_MS
  );
}

/** Merges sorted messages with notices, and inserts the day and unread dividers. */
export function buildTimeline(
  messages: readonly ChatMessage[],
  notices: readonly Notice[],
  unread: UnreadRange | undefined,
): TimelineRow[] {
  const rows: TimelineRow[] = [];
  const remainingNotices = [...notices].sort((first, second) => first.time - second.time);
  let latestTime = -Infinity;

  // An unsent message can be older than the one before it, and then stays under that one's day.
  function addDayDivider(time: number): void {
    if (time <= latestTime) return;
    if (rows.length === 0 || !isSameDay(time, latestTime))
      rows.push({ kind: 'day', key: `day-${time}`, time });
    latestTime = time;
  }

  function addNoticesUntil(time: number): void {
    for (let notice = remainingNotices[0]; notice && notice.time <= time; notice = remainingNotices[0]) {
      addDayDivider(notice.time);
      rows.push(notice);
      remainingNotices.shift();
    }
  }

  for (const message of messages) {
    addNoticesUntil(message.sentAt ?? Infinity);
    addDayDivider(getMessageTime(message));
    if (message.id === unread?.firstMessageId)
      rows.push({ kind: 'unread', key: UNREAD_ROW_KEY, count: unread.count });
    const previous = rows.at(-1);
    const isContinuation = continuesRun(previous, message);
    if (isContinuation) previous.isRunEnd = false;
    rows.push({ kind: 'message', key: message.id, message, isRunStart: !isContinuation, isRunEnd: true });
  }
  addNoticesUntil(Infinity);
  return rows;
}

/** Returns the time after which the timeline shows messages, so that it holds a page before `time`. */
export function getWindowStart(messages: readonly ChatMessage[], time: number): number {
  return messages[findFirstIndexAfter(messages, time) - PAGE_SIZE - 1]?.sentAt ?? 0;
}

/** Returns the time until which the timeline shows messages: a page after `time`, or Infinity for all. */
export function getWindowEnd(messages: readonly ChatMessage[], time: number): number {
  return messages[findFirstIndexAfter(messages, time) + PAGE_SIZE]?.sentAt ?? Infinity;
}

/** The messages that were unread when the conversation opened. Later ones do not move the divider. */
export function getUnreadRange(
  incoming: readonly ChatMessage[],
  readUntil: number,
  openedAt: number,
): UnreadRange | undefined {
  const startIndex = findFirstIndexAfter(incoming, readUntil);
  const count = findFirstIndexAfter(incoming, openedAt) - startIndex;
  const first = incoming[startIndex];
  return first && count > 0 ? { firstMessageId: first.id, count } : undefined;
}
