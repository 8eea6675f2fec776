import type { Client } from '@waxwing/client/auth/client';
import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export const ClientContext = createContext<Client | null>(null);

export function useClient(): Client {
  return useRequiredContext(ClientContext, 'ClientContext');
}
