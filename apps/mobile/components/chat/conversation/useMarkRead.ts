import { useEffect } from 'react';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useSession } from '../../../hooks/useSession';

/** Messages that arrive within this time share one read acknowledgement. */
const READ_BATCH_MS = 250;

/** Marks messages as read only while the user can see the conversation. */
export function useMarkRead(conversationId: string, hasUnread: boolean): void {
  const { chat, runInBackground } = useSession();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!hasUnread || !isVisible) return undefined;
    const timer = setInterval(
      () => runInBackground('Marking a chat as read', () => chat.markRead(conversationId)),
      READ_BATCH_MS,
    );
    return () => clearInterval(timer);
  }, [chat, runInBackground, conversationId, hasUnread, isVisible]);
}
