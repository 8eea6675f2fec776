import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

// The app lock is a sibling of the navigator, so no context of its own reaches the screens.
export const useIsCovered = create<boolean>(() => false);

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Reports that the caller draws over every screen while `isCovered` is true. */
export function useScreenCover(isCovered: boolean): void {
  useEffect(() => {
    useIsCovered.setState(isCovered);
    return () => useIsCovered.setState(false);
  }, [isCovered]);
}

/** Whether the screen has the focus, the app is in the foreground, and the app lock does not cover it. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isCovered = useIsCovered();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  return isFocused && isInForeground && !isCovered;
}
