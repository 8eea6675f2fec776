import { findFirstIndexAfter } from '@waxwing/core/chat/message';
import { useCallback, useMemo, useState } from 'react';
import { useGroup } from '../../../hooks/useRecords';
import { useSession } from '../../../hooks/useSession';
import { buildTimeline, getUnreadRange, getWindowStart, type TimelineRow } from './timeline.model';
import { useNotices } from './useNotices';

export interface Timeline {
  rows: TimelineRow[];
  showEarlierMessages(): void;
  /** Extends `rows` back to a message. */
  includeMessage(messageId: string): void;
}

/** Builds rows for the latest messages only, so that a long history costs nothing until it is scrolled to. */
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

  const getStartFor = useCallback(
    (messageId: string | undefined): number =>
      getWindowStart(
        chat.messagesByConversation.getGroup(conversationId),
        chat.messages.get(messageId ?? '')?.sentAt ?? openedAt,
      ),
    [chat, conversationId, openedAt],
  );
  const [windowStart, setWindowStart] = useState(() =>
    getStartFor(initialMessageId ?? getUnreadRange(incoming, readUntil, openedAt)?.firstMessageId),
  );

  const rows = useMemo(
    () =>
      buildTimeline(
        messages.slice(findFirstIndexAfter(messages, windowStart)),
        notices.filter(({ time }) => time > windowStart),
        getUnreadRange(incoming, readUntil, openedAt),
      ),
    [messages, incoming, notices, windowStart, readUntil, openedAt],
  );

  return {
    rows,
    showEarlierMessages: () => setWindowStart((start) => getWindowStart(messages, start)),
    includeMessage: useCallback(
      (messageId) => setWindowStart((start) => Math.min(start, getStartFor(messageId))),
      [getStartFor],
    ),
  };
}
