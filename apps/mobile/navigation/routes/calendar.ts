import type { MessageSource } from '@waxwing/core/messageSource';
import type { FeatureRoutes } from '../types';

export type CalendarParamList = {
  EventDetail: { eventId: string };
  EventEditor:
    | { eventId?: string; prefill?: { title: string; description?: string; source?: MessageSource } }
    | undefined;
};

export const calendarRoutes: FeatureRoutes<keyof CalendarParamList> = {
  screens: {},
};
