import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../../../hooks/useSession';

/** Messages that arrive within this time share one read acknowledgement. */
const READ_BATCH_MS = 250;

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Marks messages as read only while the user can see the conversation. */
export function useMarkRead(conversationId: string, hasUnread: boolean): void {
  const { chat, runInBackground } = useSession();
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );

  useEffect(() => {
    if (!hasUnread || !isFocused || !isInForeground) return undefined;
    const timer = setInterval(
      () => runInBackground('Marking a chat as read', () => chat.markRead(conversationId)),
      READ_BATCH_MS,
    );
    return () => clearInterval(timer);
  }, [chat, runInBackground, conversationId, hasUnread, isFocused, isInForeground]);
}
