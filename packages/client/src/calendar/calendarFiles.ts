import { getMemberReminder } from '@waxwing/core/calendar/event';
import {
  assembleEvent,
  decodeCalendarFile,
  groupByUid,
  isSkippedEvent,
  openCalendarFile,
  readEventText,
  type SkippedEvent,
} from '@waxwing/core/calendar/ics/parseCalendar';
import type { EventComponent } from '@waxwing/core/calendar/ics/readEvent';
import { serializeEvent, wrapCalendar } from '@waxwing/core/calendar/ics/serializeCalendar';
import type { CalendarEvent, EventFields, Person } from '@waxwing/core/calendar/schema';
import { AppError } from '@waxwing/core/errors';
import { limits } from '@waxwing/core/limits';
import { mapInSlices, type ProgressOptions } from '../async';

export interface CalendarContents {
  events: EventFields[];
  skipped: SkippedEvent[];
}

export async function readCalendarContents(
  bytes: Uint8Array,
  defaultZone: string,
  options?: ProgressOptions,
): Promise<CalendarContents> {
  const { eventTexts, context } = openCalendarFile(decodeCalendarFile(bytes), defaultZone);
  if (eventTexts.length > limits.importRecordCount) {
    throw new AppError('calendar-file-too-large', `${eventTexts.length} events exceed importRecordCount`);
  }
  const components = await mapInSlices(
    eventTexts,
    (slice) => slice.map((text) => readEventText(text, context)),
    options,
  );
  const groups = groupByUid(components.filter((result): result is EventComponent => !isSkippedEvent(result)));
  const events = await mapInSlices(groups, (slice) => slice.map(assembleEvent), { signal: options?.signal });
  return {
    events: events.filter((result): result is EventFields => !isSkippedEvent(result)),
    skipped: [...components, ...events].filter(isSkippedEvent),
  };
}

export async function writeCalendarText(
  events: readonly CalendarEvent[],
  options: { memberId: string; now: number; getOwner(event: CalendarEvent): Person | null },
): Promise<string> {
  const { memberId, now, getOwner } = options;
  const eventTexts = await mapInSlices(events, (slice) =>
    slice.map((event) => {
      const organizer = event.organizer ?? (event.attendees.length > 0 ? getOwner(event) : null);
      return serializeEvent(
        { ...event, organizer, reminderMin: getMemberReminder(event, memberId) },
        'PUBLISH',
        now,
      );
    }),
  );
  return wrapCalendar(events, eventTexts, 'PUBLISH', now);
}
