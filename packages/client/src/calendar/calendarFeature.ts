import type { CalendarEvent } from '@waxwing/core/calendar/schema';
import type { SessionContext } from '../sessionContext';
import type { SettingsFeature } from '../settings/settingsFeature';
import type { Collection } from '../sync/collection';
import { createGroupIndex, type GroupIndex } from '../sync/groupIndex';
import { eventDefinition } from './eventCollection';
import { createEventEditing, type EventEditing } from './eventEditing';
import { createEventIndex, type EventIndex } from './eventIndex';
import { createImportExport, type ImportExport } from './importExport';
import { createInvitations, type Invitations } from './invitations';
import { createReminders, type Reminders } from './reminders';

export interface CalendarFeature extends EventEditing, Invitations, ImportExport {
  events: Collection<CalendarEvent>;
  index: EventIndex;
  /** Groups events by their iCalendar UID. */
  uidIndex: GroupIndex<CalendarEvent>;
  reminders: Reminders;
}

export function createCalendarFeature(
  context: SessionContext & { settings: SettingsFeature },
): CalendarFeature {
  const events = context.sync.addCollection(eventDefinition);
  const index = createEventIndex(events);
  const uidIndex = createGroupIndex(events, { getKeys: ({ uid }) => [uid], compare: () => 0 });
  return {
    events,
    index,
    uidIndex,
    reminders: createReminders(context, events, index),
    ...createEventEditing(context, events),
    ...createInvitations(context, events, index),
    ...createImportExport(context, events, uidIndex),
  };
}
