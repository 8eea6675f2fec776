import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

export const HasTabBarContext = createContext(false);
export const HasTopBarContext = createContext(false);

/** Wraps each tab's content, so that its `Screen` leaves the bottom inset to the tab bar. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  return <HasTabBarContext value>{children}</HasTabBarContext>;
}

/** The safe area insets that neither the offline bar nor the tab bar already covers. */
export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  return {
    ...insets,
    top: use(HasTopBarContext) ? 0 : insets.top,
    bottom: use(HasTabBarContext) ? 0 : insets.bottom,
  };
}
