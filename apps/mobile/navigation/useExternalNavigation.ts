import type { NavigationAction } from '@react-navigation/native';
import { closeOpenSheets } from '@waxwing/ui';
import { useEffect } from 'react';
import { useIsCovered } from '../hooks/useIsScreenVisible';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../hooks/useServices';
import { getActionForNotification, getActionForUrl } from './links';
import { navigationRef } from './navigationRef';
import type { PendingLink } from './usePendingLink';

function openScreen(action: NavigationAction | undefined): void {
  if (!action) return;
  // A sheet draws above the navigator, so it would cover the new screen.
  closeOpenSheets();
  navigationRef.dispatch(action);
}

/**
 * Opens the screen of a link or of a tapped notification. Both wait for the app lock to open, because the
 * screen's keyboard or dialog would appear above the lock.
 */
export function useExternalNavigation(pendingLink: PendingLink, isNavigatorReady: boolean): void {
  const { notifications } = useServices();
  const runAction = useRunAction();
  const canNavigate = !useIsCovered() && isNavigatorReady;

  useEffect(() => {
    if (!canNavigate) return undefined;
    return notifications.subscribeToTaps((data) => openScreen(getActionForNotification(data)));
  }, [canNavigate, notifications]);

  useEffect(() => {
    const { url, clear } = pendingLink;
    if (!canNavigate || url === null) return;
    clear();
    runAction(async () => openScreen(getActionForUrl(url)));
  }, [canNavigate, pendingLink, runAction]);
}
