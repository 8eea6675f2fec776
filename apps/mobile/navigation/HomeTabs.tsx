import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabScene } from '@waxwing/ui';
import type { ReactElement } from 'react';
import { CalendarTab } from '../components/calendar/CalendarTab';
import { ChatTab } from '../components/chat/ChatTab';
import { FilesTab } from '../components/files/FilesTab';
import { HomeTabBar } from '../components/home/HomeTabBar';
import { MoreTab } from '../components/home/MoreTab';
import { MailTab } from '../components/mail/MailTab';
import { ErrorBoundary } from '../components/shared/ErrorBoundary';
import { useServices } from '../hooks/useServices';
import type { HomeTabParamList } from './types';

const Tabs = createBottomTabNavigator<HomeTabParamList>();

export function HomeTabs(): ReactElement {
  const { logger } = useServices();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <HomeTabBar activeName={state.routeNames[state.index] ?? 'Mail'} navigation={navigation} />
      )}
      screenLayout={({ children }) => (
        <TabScene>
          <ErrorBoundary logger={logger}>{children}</ErrorBoundary>
        </TabScene>
      )}
    >
      <Tabs.Screen name="Mail" component={MailTab} />
      <Tabs.Screen name="Chat" component={ChatTab} />
      <Tabs.Screen name="Calendar" component={CalendarTab} />
      <Tabs.Screen name="Files" component={FilesTab} />
      <Tabs.Screen name="More" component={MoreTab} />
    </Tabs.Navigator>
  );
}
