import type { LocalFile } from '@waxwing/client/services';
import type { MessageSource } from '@waxwing/core/messageSource';
import { CalendarImportScreen } from '../../components/calendar/CalendarImportScreen';
import { EventDetailScreen } from '../../components/calendar/EventDetailScreen';
import { EventEditorScreen } from '../../components/calendar/EventEditorScreen';
import { InvitationsScreen } from '../../components/calendar/InvitationsScreen';
import { useReminderEffects } from '../../components/calendar/useReminderEffects';
import type { FeatureRoutes } from '../types';

export type CalendarParamList = {
  /** `originalStartAt` picks an occurrence of a series. The default is the next one. */
  EventDetail: { eventId: string; originalStartAt?: number };
  EventEditor:
    | {
        eventId?: string;
        originalStartAt?: number;
        /** The start of a new event. The default is the next half hour. */
        startAt?: number;
        prefill?: { title: string; source?: MessageSource };
      }
    | undefined;
  Invitations: undefined;
  CalendarImport: { file: LocalFile };
};

export const calendarRoutes: FeatureRoutes<keyof CalendarParamList> = {
  screens: {
    EventDetail: { component: EventDetailScreen, path: 'calendar/:eventId' },
    EventEditor: { component: EventEditorScreen, isModal: true },
    Invitations: { component: InvitationsScreen },
    CalendarImport: { component: CalendarImportScreen, isModal: true },
  },
  useSessionEffects: useReminderEffects,
  getRouteForNotification({ eventId, originalStartAt }) {
    if (!eventId) return undefined;
    return {
      name: 'EventDetail',
      params: { eventId, originalStartAt: Number(originalStartAt) || undefined },
    };
  },
};
