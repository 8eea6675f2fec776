import { findFirstIndexAfter } from '@waxwing/core/chat/message';
import { useCallback, useMemo, useState } from 'react';
import { useNextTaskValue } from '../../../hooks/useNextTaskValue';
import { useGroup } from '../../../hooks/useRecords';
import { useSession } from '../../../hooks/useSession';
import {
  buildTimeline,
  getUnreadRange,
  getWindowEnd,
  getWindowStart,
  type TimelineRow,
} from './timeline.model';
import { useNotices } from './useNotices';

export interface Timeline {
  rows: TimelineRow[];
  /** `rows` end before the latest message. */
  hasLaterMessages: boolean;
  /** Rows of messages sent until this time have just been prepended, and are above the visible ones. */
  prependedUntil: number;
  showEarlierMessages(): void;
  showLaterMessages(): void;
  /** Replaces `rows` with those around a message, or with the latest for undefined. */
  showMessage(messageId: string | undefined): void;
}

/** Builds rows for a window of messages only, so that a long history costs nothing until it is scrolled to. */
export function useTimeline(
  conversationId: string,
  isGroup: boolean,
  initialMessageId: string | undefined,
): Timeline {
  const { chat, connection } = useSession();
  const messages = useGroup(chat.messagesByConversation, conversationId);
  const incoming = useGroup(chat.incomingByConversation, conversationId);
  const notices = useNotices(conversationId, isGroup);
  const [{ readUntil, openedAt }] = useState(() => ({
    readUntil: chat.getState(conversationId).readUntil,
    openedAt: Math.max(connection.getServerTime(), incoming.at(-1)?.sentAt ?? 0),
  }));

  const getWindowAround = useCallback(
    (messageId: string | undefined): { start: number; end: number } => {
      const currentMessages = chat.messagesByConversation.getGroup(conversationId);
      const time = chat.messages.get(messageId ?? '')?.sentAt ?? Number.MAX_SAFE_INTEGER;
      return { start: getWindowStart(currentMessages, time), end: getWindowEnd(currentMessages, time) };
    },
    [chat, conversationId],
  );
  const [{ start, end }, setWindow] = useState(() =>
    getWindowAround(initialMessageId ?? getUnreadRange(incoming, readUntil, openedAt)?.firstMessageId),
  );

  const rows = useMemo(
    () =>
      buildTimeline(
        messages.slice(findFirstIndexAfter(messages, start), findFirstIndexAfter(messages, end)),
        notices.filter(({ time }) => time > start && time <= end),
        getUnreadRange(incoming, readUntil, openedAt),
      ),
    [messages, incoming, notices, start, end, readUntil, openedAt],
  );

  return {
    rows,
    hasLaterMessages: end < Infinity,
    prependedUntil: useNextTaskValue(start),
    showEarlierMessages: () =>
      setWindow((shown) => ({ ...shown, start: getWindowStart(messages, shown.start) })),
    showLaterMessages: () => setWindow((shown) => ({ ...shown, end: getWindowEnd(messages, shown.end) })),
    showMessage: useCallback((messageId) => setWindow(getWindowAround(messageId)), [getWindowAround]),
  };
}
