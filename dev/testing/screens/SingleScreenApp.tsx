import { NavigationContainer } from '@react-navigation/native';
import type { Client } from '@waxwing/client/auth/client';
import type { Session } from '@waxwing/client/session';
import { CurrentSessionContext } from '@waxwing/mobile/hooks/useSession';
import { AppProviders } from '@waxwing/mobile/root/AppProviders';
import { QueryProvider } from '@waxwing/mobile/root/QueryProvider';
import type { AppServices } from '@waxwing/mobile/services';
import type { ComponentType, ReactElement } from 'react';

interface SingleScreenAppProps {
  services: AppServices;
  client: Client;
  session: Session;
  component: ComponentType;
}

export function SingleScreenApp({
  services,
  client,
  session,
  component: Component,
}: SingleScreenAppProps): ReactElement {
  return (
    <AppProviders services={services} client={client}>
      <CurrentSessionContext value={session}>
        <QueryProvider>
          <NavigationContainer>
            <Component />
          </NavigationContainer>
        </QueryProvider>
      </CurrentSessionContext>
    </AppProviders>
  );
}
