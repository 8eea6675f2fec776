import { useStore } from 'zustand';
import { useSession } from './useSession';

export function useIsOffline(): boolean {
  return useStore(useSession().connection.store, ({ status }) => status === 'offline');
}
