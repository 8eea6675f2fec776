import type { ChatDraft } from '@waxwing/client/chat/drafts';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useAppStateListener } from '../../../hooks/useAppStateListener';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';

const SAVE_DELAY_MS = 400;

export const EMPTY_DRAFT: ChatDraft = { text: '', attachments: [], replyToId: null };

export type UpdateDraft = (getFields: (current: ChatDraft) => Partial<ChatDraft>) => void;

/** The conversation's draft, saved shortly after each change, when the screen closes and when the app leaves the foreground. */
export function useChatDraft(conversationId: string): [ChatDraft, UpdateDraft] {
  const { drafts } = useSession().chat;
  const runAction = useRunAction();
  const [draft, setDraft] = useState<ChatDraft>(() => drafts.get(conversationId) ?? EMPTY_DRAFT);
  const latestRef = useRef(draft);
  const saveTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const savePendingDraft = useCallback(() => {
    if (saveTimerRef.current === undefined) return;
    clearTimeout(saveTimerRef.current);
    saveTimerRef.current = undefined;
    runAction(() => drafts.saveDraft(conversationId, latestRef.current));
  }, [drafts, conversationId, runAction]);

  // Timers stop in the background, where the system can end the app at any time.
  useAppStateListener(savePendingDraft);
  useEffect(() => () => savePendingDraft(), [savePendingDraft]);

  const updateDraft = useCallback<UpdateDraft>(
    (getFields) => {
      latestRef.current = { ...latestRef.current, ...getFields(latestRef.current) };
      setDraft(latestRef.current);
      saveTimerRef.current ??= setTimeout(savePendingDraft, SAVE_DELAY_MS);
    },
    [savePendingDraft],
  );

  return [draft, updateDraft];
}
