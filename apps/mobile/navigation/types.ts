import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { NotificationData } from '@waxwing/client/services';
import type { ComponentType } from 'react';
import type { AdminParamList } from './routes/admin';
import type { CalendarParamList } from './routes/calendar';
import type { ChatParamList } from './routes/chat';
import type { ContactsParamList } from './routes/contacts';
import type { FilesParamList } from './routes/files';
import type { MailParamList } from './routes/mail';
import type { NotesParamList } from './routes/notes';
import type { SearchParamList } from './routes/search';
import type { SettingsParamList } from './routes/settings';
import type { TasksParamList } from './routes/tasks';
import type { TransferParamList } from './routes/transfer';

export type HomeTabParamList = {
  Mail: undefined;
  Chat: undefined;
  Calendar: undefined;
  Files: undefined;
  More: undefined;
};

export type RootParamList = { Home: NavigatorScreenParams<HomeTabParamList> | undefined } & AdminParamList &
  CalendarParamList &
  ChatParamList &
  ContactsParamList &
  FilesParamList &
  MailParamList &
  NotesParamList &
  SearchParamList &
  SettingsParamList &
  TasksParamList &
  TransferParamList;

export type RouteName = keyof RootParamList;
export type AppNavigation = StackNavigationProp<RootParamList>;
export type ScreenProps<Name extends RouteName> = StackScreenProps<RootParamList, Name>;
export type RouteTarget = { [Name in RouteName]: { name: Name; params: RootParamList[Name] } }[RouteName];

export interface ScreenDefinition<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>;
  /** The pattern after `waxwing://`, such as `chat/:conversationId`. */
  path?: string;
  /** Slides up from the bottom, as an editor with a close button does. */
  isModal?: boolean;
}

/** What a feature adds to the signed-in app. */
export interface FeatureRoutes<Name extends RouteName> {
  screens: { [ScreenName in Name]: ScreenDefinition<ScreenName> };
  /** A hook that runs for as long as the session does, and may navigate. */
  useSessionEffects?: () => void;
  /** Rendered above every screen. */
  Overlay?: ComponentType;
  /** Resolves a URL of another scheme, such as `mailto:`. */
  getRouteForUrl?: (url: string) => RouteTarget | undefined;
  /** Resolves the data of a tapped notification. */
  getRouteForNotification?: (data: NotificationData) => RouteTarget | undefined;
}
