import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { TabBar, type TabItem } from '@waxwing/ui';
import Calendar from 'lucide-react-native/icons/calendar';
import Folder from 'lucide-react-native/icons/folder';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactElement } from 'react';
import { useChatBadgeCount } from '../chat/useChatBadgeCount';
import { useMailBadgeCount } from '../mail/useMailBadgeCount';

interface HomeTabBarProps extends Pick<BottomTabBarProps, 'navigation'> {
  activeName: string;
}

// The navigator renders several times for one navigation.
export const HomeTabBar = memo(function HomeTabBar({
  activeName,
  navigation,
}: HomeTabBarProps): ReactElement {
  const tabs: TabItem[] = [
    { key: 'Mail', label: 'Mail', icon: Mail, badgeCount: useMailBadgeCount() },
    { key: 'Chat', label: 'Chat', icon: MessageCircle, badgeCount: useChatBadgeCount() },
    { key: 'Calendar', label: 'Calendar', icon: Calendar },
    { key: 'Files', label: 'Files', icon: Folder },
    { key: 'More', label: 'More', icon: LayoutGrid },
  ];

  function selectTab(name: string): void {
    const target = navigation.getState().routes.find((route) => route.name === name)?.key;
    // `useScrollToTop` listens for this event.
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return <TabBar tabs={tabs} activeKey={activeName} onSelect={selectTab} />;
});
