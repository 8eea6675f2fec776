import type { PendingState, SignedOutState } from '@waxwing/client/auth/client';
import { OfflineFrame } from '@waxwing/ui';
import { useEffect, useState, type ReactElement } from 'react';
import { useServices } from '../hooks/useServices';
import { AuthNavigator } from '../navigation/AuthNavigator';
import { QueryProvider } from './QueryProvider';

export function SignedOutApp({ state }: { state: SignedOutState | PendingState }): ReactElement {
  const { network } = useServices();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => network.subscribe(setIsConnected), [network]);
  return (
    <QueryProvider>
      <OfflineFrame isOffline={!isConnected}>
        <AuthNavigator state={state} />
      </OfflineFrame>
    </QueryProvider>
  );
}
