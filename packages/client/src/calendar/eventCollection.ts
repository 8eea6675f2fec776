import { createRecurrence } from '@waxwing/core/calendar/recurrence';
import { eventSchema, SCHEDULE_FIELDS, type CalendarEvent } from '@waxwing/core/calendar/schema';
import { isKnownTimeZone } from '@waxwing/core/calendar/timeZones';
import type { CollectionDefinition } from '../sync/collectionDefinition';

export const eventDefinition: CollectionDefinition<CalendarEvent> = {
  name: 'events',
  backfillField: 'startAt',
  fieldGroups: [SCHEDULE_FIELDS],
  repeatedFields: ['timeZone'],
  decode(document) {
    const record = eventSchema.parse(document);
    // An older phone may lack a renamed zone. UTC can be an hour off, but the event still shows.
    const event = isKnownTimeZone(record.timeZone) ? record : { ...record, timeZone: 'UTC' };
    // Another member wrote this rule, and the security rules cannot parse it. This throws if it is invalid.
    if (event.recurrence) createRecurrence({ ...event.recurrence, count: null }, event);
    return event;
  },
  describe: ({ title }) => `Event "${title}"`,
};
