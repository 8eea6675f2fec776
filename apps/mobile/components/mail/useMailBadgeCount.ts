import { useStore } from 'zustand';
import { useSession } from '../../hooks/useSession';

/** The count on the tab. */
export function useMailBadgeCount(): number {
  return useStore(useSession().mail.counts, ({ inbox }) => inbox);
}
