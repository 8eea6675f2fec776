import { adminRoutes } from './routes/admin';
import { calendarRoutes } from './routes/calendar';
import { chatRoutes } from './routes/chat';
import { contactsRoutes } from './routes/contacts';
import { filesRoutes } from './routes/files';
import { mailRoutes } from './routes/mail';
import { notesRoutes } from './routes/notes';
import { searchRoutes } from './routes/search';
import { settingsRoutes } from './routes/settings';
import { tasksRoutes } from './routes/tasks';
import { transferRoutes } from './routes/transfer';
import type { FeatureRoutes, RouteName, ScreenDefinition } from './types';

export const features: Record<string, FeatureRoutes<never>> = {
  mail: mailRoutes,
  chat: chatRoutes,
  calendar: calendarRoutes,
  files: filesRoutes,
  contacts: contactsRoutes,
  notes: notesRoutes,
  tasks: tasksRoutes,
  search: searchRoutes,
  settings: settingsRoutes,
  transfer: transferRoutes,
  admin: adminRoutes,
};

// `Object.entries` loses the link between a route's name and its props, which each routes file checks.
export const featureScreens = Object.values(features).flatMap(({ screens }) => Object.entries(screens)) as [
  RouteName,
  ScreenDefinition<RouteName>,
][];
