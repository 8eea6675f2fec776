import type { Client } from '@waxwing/client/auth/client';
import { fonts, Screen, useTheme } from '@waxwing/ui';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ErrorBoundary } from '../components/shared/ErrorBoundary';
import { useClient } from '../hooks/useClient';
import { useServices } from '../hooks/useServices';
import { usePendingLink } from '../navigation/usePendingLink';
import type { AppServices } from '../services';
import { AppProviders } from './AppProviders';
import { SignedInApp } from './SignedInApp';
import { SignedOutApp } from './SignedOutApp';
import { StartFailureScreen } from './StartFailureScreen';

function AccountRouter(): ReactElement {
  const client = useClient();
  const state = useStore(client.store);
  const { hideSplashScreen } = useServices();
  const pendingLink = usePendingLink();
  const isStarting = state.status === 'starting';

  useEffect(() => {
    if (!isStarting) hideSplashScreen();
  }, [isStarting, hideSplashScreen]);

  switch (state.status) {
    case 'starting':
      return <Screen />;
    case 'failed':
      return <StartFailureScreen errorCode={state.errorCode} />;
    case 'signedIn':
      return (
        <SignedInApp
          key={state.session.identity.deviceId}
          session={state.session}
          pendingLink={pendingLink}
        />
      );
    default:
      return <SignedOutApp state={state} pendingLink={pendingLink} />;
  }
}

function ThemedStatusBar(): ReactElement {
  return <StatusBar style={useTheme().scheme === 'dark' ? 'light' : 'dark'} />;
}

export function App({ services, client }: { services: AppServices; client: Client }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fonts);
  // After a failure the system font is the fallback, so the app still starts.
  if (!areFontsLoaded && fontError === null) return null;
  return (
    <AppProviders services={services} client={client}>
      <ThemedStatusBar />
      <ErrorBoundary logger={services.logger}>
        <AccountRouter />
      </ErrorBoundary>
    </AppProviders>
  );
}
