import type { Session } from '@waxwing/client/session';
import { closeOpenSheets, OfflineFrame } from '@waxwing/ui';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { CurrentSessionContext } from '../hooks/useSession';
import { features } from '../navigation/features';
import { RootNavigator } from '../navigation/RootNavigator';
import type { PendingLink } from '../navigation/usePendingLink';
import { QueryProvider } from './QueryProvider';

interface SignedInAppProps {
  session: Session;
  pendingLink: PendingLink;
}

export function SignedInApp({ session, pendingLink }: SignedInAppProps): ReactElement {
  const isOffline = useStore(session.connection.store, ({ status }) => status === 'offline');
  // Dialogs are rendered above this component, and one can name the member's data after a revocation.
  useEffect(() => closeOpenSheets, []);
  return (
    <CurrentSessionContext value={session}>
      <QueryProvider>
        <OfflineFrame isOffline={isOffline}>
          <RootNavigator pendingLink={pendingLink} />
        </OfflineFrame>
        {Object.entries(features).map(([name, { Overlay }]) => Overlay && <Overlay key={name} />)}
      </QueryProvider>
    </CurrentSessionContext>
  );
}
