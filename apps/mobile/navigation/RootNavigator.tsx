import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from '../components/shared/ErrorBoundary';
import { useServices } from '../hooks/useServices';
import { features, featureScreens } from './features';
import { HomeTabs } from './HomeTabs';
import { navigationRef } from './navigationRef';
import { useNavigationTheme, useStackOptions } from './navigatorOptions';
import type { RootParamList } from './types';
import { useExternalNavigation } from './useExternalNavigation';
import type { PendingLink } from './usePendingLink';

const RootStack = createStackNavigator<RootParamList>();

function SessionEffects({ useEffects }: { useEffects: () => void }): null {
  useEffects();
  return null;
}

/** Home stays at the bottom of the stack, so effects mounted here last the session and can navigate. */
function HomeScreen(): ReactElement {
  return (
    <>
      <HomeTabs />
      {Object.entries(features).map(
        ([name, { useSessionEffects }]) =>
          useSessionEffects && <SessionEffects key={name} useEffects={useSessionEffects} />,
      )}
    </>
  );
}

export function RootNavigator({ pendingLink }: { pendingLink: PendingLink }): ReactElement {
  const { logger } = useServices();
  const stackOptions = useStackOptions();
  const [isReady, setIsReady] = useState(false);
  useExternalNavigation(pendingLink, isReady);

  return (
    <NavigationContainer ref={navigationRef} theme={useNavigationTheme()} onReady={() => setIsReady(true)}>
      <RootStack.Navigator
        screenOptions={stackOptions.card}
        screenLayout={({ children, navigation, route }) => (
          <ErrorBoundary logger={logger} onBack={route.name === 'Home' ? undefined : navigation.goBack}>
            {children}
          </ErrorBoundary>
        )}
      >
        <RootStack.Screen name="Home" component={HomeScreen} />
        {featureScreens.map(([name, { component, isModal }]) => (
          <RootStack.Screen
            key={name}
            name={name}
            component={component}
            options={isModal ? stackOptions.modal : undefined}
          />
        ))}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
