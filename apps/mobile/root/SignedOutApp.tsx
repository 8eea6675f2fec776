import { OfflineFrame } from '@waxwing/ui';
import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { useServices } from '../hooks/useServices';
import { AuthNavigator } from '../navigation/AuthNavigator';
import { QueryProvider } from './QueryProvider';

export function SignedOutApp(props: ComponentProps<typeof AuthNavigator>): ReactElement {
  const { network } = useServices();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => network.subscribe(setIsConnected), [network]);
  return (
    <QueryProvider>
      <OfflineFrame isOffline={!isConnected}>
        <AuthNavigator {...props} />
      </OfflineFrame>
    </QueryProvider>
  );
}
