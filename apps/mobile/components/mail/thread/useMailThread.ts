import { useIsFocused } from '@react-navigation/native';
import { getShownMessages } from '@waxwing/client/mail/threadIndex';
import type { MailFolder, MailMessage } from '@waxwing/core/mail/schema';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useGroup } from '../../../hooks/useRecords';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';
import { getInitialLayout } from './thread.model';

export interface OpenThread {
  /** Oldest first, without the folded ones. */
  visibleMessages: readonly MailMessage[];
  foldedCount: number;
  isExpanded(messageId: string): boolean;
  toggleMessage(messageId: string): void;
  showFolded(): void;
}

/** A deleted thread keeps its messages during its screen's exit transition. */
export function useShownMessages(threadId: string, folder: MailFolder): MailMessage[] {
  const messages = useGroup(useSession().mail.messagesByThread, threadId);
  const shownMessages = useMemo(() => getShownMessages(messages, folder), [messages, folder]);
  const [lastMessages, setLastMessages] = useState(shownMessages);
  const isFocused = useIsFocused();
  if (shownMessages.length > 0 && shownMessages !== lastMessages) setLastMessages(shownMessages);
  return shownMessages.length > 0 || isFocused ? shownMessages : lastMessages;
}

/** Marks the thread as read when it opens, and when a message arrives while it is in view. */
function useMarkAsRead(threadId: string, folder: MailFolder, messageCount: number): void {
  const { mail } = useSession();
  const runAction = useRunAction();
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (isVisible && messageCount > 0)
      runAction(() => mail.setThreadsRead({ folder, threadIds: [threadId] }, true));
  }, [mail, runAction, threadId, folder, messageCount, isVisible]);
}

/** `messages` is not empty. */
export function useMailThread(
  threadId: string,
  folder: MailFolder,
  messages: readonly MailMessage[],
  messageId: string | undefined,
): OpenThread {
  const [initial] = useState(() => ({
    ...getInitialLayout(messages, messageId),
    newestTime: messages.filter(({ status }) => status !== 'draft').at(-1)?.receivedAt ?? 0,
  }));
  const [foldedCount, setFoldedCount] = useState(initial.foldedCount);
  const [toggledIds, setToggledIds] = useState<readonly string[]>([]);
  useMarkAsRead(threadId, folder, messages.length);

  // A message that joins the open thread, such as the user's own reply, is expanded too.
  const openIds = useMemo(
    () =>
      new Set([
        ...initial.expandedIds,
        ...messages
          .filter(({ receivedAt }) => receivedAt > initial.newestTime)
          .slice(-1)
          .map(({ id }) => id),
      ]),
    [initial, messages],
  );

  return {
    visibleMessages: useMemo(
      () => messages.slice(Math.min(foldedCount, messages.length - 1)),
      [messages, foldedCount],
    ),
    foldedCount,
    isExpanded: useCallback((id) => openIds.has(id) !== toggledIds.includes(id), [openIds, toggledIds]),
    toggleMessage: useCallback(
      (id) => setToggledIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id])),
      [],
    ),
    showFolded: () => setFoldedCount(0),
  };
}
