import { useGroup } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';

/** The count on the tab. It omits muted conversations. */
export function useChatBadgeCount(): number {
  return useGroup(useSession().chat.summariesByFilter, 'unread')
    .filter(({ isMuted }) => !isMuted)
    .reduce((count, { unreadCount }) => count + unreadCount, 0);
}
