import { DAY_MS } from '../limits';
import { getCoveredDays, getDay, getDayStart, type DayRange } from './days';
import { expandRecurrence } from './recurrence';
import type { CalendarEvent, EventFields, EventTimes, Override } from './schema';

/** One appearance of an event. `originalStartAt` identifies it within its series, even after it moved. */
export interface Occurrence<Event extends EventFields = CalendarEvent> extends EventTimes {
  event: Event;
  originalStartAt: number;
  title: string;
  location: string;
  description: string;
}

/** An occurrence that lasts longer is not shown on its later days, which bounds the expansion. */
const MAX_LOOK_BACK_MS = 366 * DAY_MS;
/** The days of each step of the search for the next occurrence. They add up to over eight years. */
const SEARCH_DAY_COUNTS = [8, 32, 366, 8 * 366];

function createOccurrence<Event extends EventFields>(event: Event, startAt: number): Occurrence<Event> {
  const { title, location, description, allDay } = event;
  const endAt = startAt + event.endAt - event.startAt;
  return { event, originalStartAt: startAt, title, location, description, allDay, startAt, endAt };
}

function createOverriddenOccurrence<Event extends EventFields>(
  event: Event,
  override: Override,
): Occurrence<Event> {
  return {
    event,
    originalStartAt: override.originalStartAt,
    title: override.title ?? event.title,
    location: override.location ?? event.location,
    description: override.description ?? event.description,
    allDay: override.allDay,
    startAt: override.startAt,
    endAt: override.endAt,
  };
}

/** Does not check that the rule produces `originalStartAt`; `findOccurrence` does. */
export function getOccurrence<Event extends EventFields>(
  event: Event,
  originalStartAt: number,
): Occurrence<Event> {
  const override = event.overrides.find((candidate) => candidate.originalStartAt === originalStartAt);
  return override ? createOverriddenOccurrence(event, override) : createOccurrence(event, originalStartAt);
}

function listRuleStarts(event: EventFields, range: DayRange, timeZone: string): number[] {
  if (event.recurrence === null) return [];
  const viewerZone = event.allDay ? 'UTC' : timeZone;
  const lookBackMs = Math.min(event.endAt - event.startAt, MAX_LOOK_BACK_MS);
  return expandRecurrence(event.recurrence, event, {
    firstDay: getDay(getDayStart(range.firstDay, viewerZone) - lookBackMs, event.timeZone),
    lastDay: getDay(getDayStart(range.lastDay + 1, viewerZone) - 1, event.timeZone),
  });
}

/** The occurrences that touch `range` for a viewer in `timeZone`, in no particular order. */
export function expandEvent<Event extends EventFields>(
  event: Event,
  range: DayRange,
  timeZone: string,
): Occurrence<Event>[] {
  const startAts = new Set(
    event.isPartial
      ? []
      : [event.startAt, ...event.additionalStartAts, ...listRuleStarts(event, range, timeZone)],
  );
  for (const { originalStartAt } of event.overrides) startAts.delete(originalStartAt);
  return [
    ...[...startAts].map((startAt) => createOccurrence(event, startAt)),
    ...event.overrides.map((override) => createOverriddenOccurrence(event, override)),
  ].filter((occurrence) => {
    // The first test skips the time zone conversion of overrides that are far from the range.
    const isNear =
      occurrence.endAt / DAY_MS > range.firstDay - 2 && occurrence.startAt / DAY_MS < range.lastDay + 2;
    if (!isNear || event.excludedStartAts.includes(occurrence.originalStartAt)) return false;
    const { firstDay, lastDay } = getCoveredDays(occurrence, timeZone);
    return firstDay <= range.lastDay && lastDay >= range.firstDay;
  });
}

/** Returns null when the series has no such occurrence, for example after it was deleted. */
export function findOccurrence<Event extends EventFields>(
  event: Event,
  originalStartAt: number,
): Occurrence<Event> | null {
  const day = getDay(getOccurrence(event, originalStartAt).startAt, 'UTC');
  const occurrences = expandEvent(event, { firstDay: day, lastDay: day }, 'UTC');
  return occurrences.find((occurrence) => occurrence.originalStartAt === originalStartAt) ?? null;
}

/** All-day occurrences first, then by start, then the longer one. */
export function compareOccurrences(first: Occurrence<EventFields>, second: Occurrence<EventFields>): number {
  return (
    Number(second.allDay) - Number(first.allDay) ||
    first.startAt - second.startAt ||
    second.endAt - first.endAt ||
    Number(first.event.uid > second.event.uid) - Number(first.event.uid < second.event.uid)
  );
}

/** The occurrence that represents a whole event: the next from `day` on, or else the first. */
export function getRelevantOccurrence<Event extends EventFields>(
  event: Event,
  day: number,
  timeZone: string,
): Occurrence<Event> {
  let firstDay = Math.max(day, getDay(getEventBounds(event).startAt, 'UTC') - 1);
  for (const dayCount of SEARCH_DAY_COUNTS) {
    const occurrences = expandEvent(event, { firstDay, lastDay: firstDay + dayCount - 1 }, timeZone);
    const [next] = occurrences.sort((first, second) => first.startAt - second.startAt);
    if (next) return next;
    firstDay += dayCount;
  }
  return getOccurrence(
    event,
    event.isPartial ? (event.overrides[0]?.originalStartAt ?? event.startAt) : event.startAt,
  );
}

/** No occurrence lies outside these times. `endAt` is Infinity for an endless series. */
export function getEventBounds(event: EventFields): { startAt: number; endAt: number } {
  const lastRuleStartAt = event.recurrence ? (event.recurrence.untilAt ?? Infinity) : event.startAt;
  const lastStartAt = Math.max(event.startAt, lastRuleStartAt, ...event.additionalStartAts);
  return {
    startAt: Math.min(
      event.startAt,
      ...event.additionalStartAts,
      ...event.overrides.map(({ startAt }) => startAt),
    ),
    endAt: Math.max(lastStartAt + event.endAt - event.startAt, ...event.overrides.map(({ endAt }) => endAt)),
  };
}
