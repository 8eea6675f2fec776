import type { Session } from '@waxwing/client/session';
import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export const CurrentSessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(CurrentSessionContext, 'CurrentSessionContext');
}
