import {
  CommonActions,
  getStateFromPath,
  StackActions,
  type NavigationAction,
} from '@react-navigation/native';
import type { NotificationData } from '@waxwing/client/services';
import { features, featureScreens } from './features';
import type { HomeTabParamList } from './types';

/** The query is dropped: another app must not set a screen's params beyond those in its path. */
const APP_URL_PATTERN = /^waxwing:\/\/\/?([^?#]*)/i;
const TAB_NAMES: (keyof HomeTabParamList)[] = ['Mail', 'Chat', 'Calendar', 'Files', 'More'];

function getActionForPath(path: string): NavigationAction | undefined {
  const tabName = TAB_NAMES.find((name) => name.toLowerCase() === path);
  if (tabName) return StackActions.popTo('Home', { screen: tabName });
  const screens = Object.fromEntries(
    featureScreens.flatMap(([name, screen]) => (screen.path ? [[name, screen.path]] : [])),
  );
  const route = getStateFromPath(path, { screens })?.routes[0];
  return route && StackActions.push(route.name, route.params);
}

/** Returns undefined for a URL that names no screen. */
export function getActionForUrl(url: string): NavigationAction | undefined {
  const path = APP_URL_PATTERN.exec(url)?.[1];
  if (path !== undefined) return getActionForPath(path.replace(/\/$/, ''));
  const [route] = Object.values(features).flatMap(({ getRouteForUrl }) => getRouteForUrl?.(url) ?? []);
  return route && StackActions.push(route.name, route.params);
}

/** A mail push names nothing to open, and leads to the Mail tab. */
export function getActionForNotification(data: NotificationData): NavigationAction {
  const [route] = Object.values(features).flatMap(
    ({ getRouteForNotification }) => getRouteForNotification?.(data) ?? [],
  );
  return route
    ? CommonActions.navigate(route.name, route.params)
    : StackActions.popTo('Home', { screen: 'Mail' });
}
