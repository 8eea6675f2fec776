import { removeDuplicates } from '@waxwing/core/arrays';
import type { DayRange } from '@waxwing/core/calendar/days';
import {
  compareOccurrences,
  expandEvent,
  getEventBounds,
  type Occurrence,
} from '@waxwing/core/calendar/occurrences';
import type { CalendarEvent } from '@waxwing/core/calendar/schema';
import { DAY_MS } from '@waxwing/core/limits';
import { createGroupIndex, type GroupIndex } from '../sync/groupIndex';
import type { RecordSource } from '../sync/recordMap';

const BUCKET_MS = 32 * DAY_MS;
/** An event that spans more buckets, such as an endless series, is in one group that every query checks. */
const MAX_BUCKETS_PER_EVENT = 64;
const LONG_RUNNING_KEY = 'long-running';
/** Covers the offset of any time zone, and the last date of an all-day event. */
const MARGIN_MS = 2 * DAY_MS;

export interface EventIndex {
  store: GroupIndex<CalendarEvent>['store'];
  /** The groups that can hold an event in `range`. A group's identity changes when its events do. */
  getGroups(range: DayRange): (readonly CalendarEvent[])[];
  /** Sorted. An unchanged occurrence keeps its `event`, so that its row need not render again. */
  getOccurrences(range: DayRange, timeZone: string): Occurrence[];
}

function listBucketKeys(startAt: number, endAt: number): string[] {
  const firstBucket = Math.floor(startAt / BUCKET_MS);
  const bucketCount = Math.floor(endAt / BUCKET_MS) - firstBucket + 1;
  return Array.from({ length: bucketCount }, (_, index) => String(firstBucket + index));
}

function getKeys(event: CalendarEvent): string[] {
  const { startAt, endAt } = getEventBounds(event);
  return endAt - startAt > MAX_BUCKETS_PER_EVENT * BUCKET_MS
    ? [LONG_RUNNING_KEY]
    : listBucketKeys(startAt, endAt);
}

function getTimeWindow({ firstDay, lastDay }: DayRange): [startAt: number, endAt: number] {
  return [firstDay * DAY_MS - MARGIN_MS, lastDay * DAY_MS + MARGIN_MS];
}

export function expandGroups(
  groups: readonly (readonly CalendarEvent[])[],
  range: DayRange,
  timeZone: string,
): Occurrence[] {
  const [windowStartAt, windowEndAt] = getTimeWindow(range);
  return removeDuplicates(groups.flat())
    .filter((event) => {
      const { startAt, endAt } = getEventBounds(event);
      return startAt <= windowEndAt && endAt >= windowStartAt;
    })
    .flatMap((event) => expandEvent(event, range, timeZone))
    .sort(compareOccurrences);
}

/** Finds the events of a date range in time that depends on that range, not on the size of the calendar. */
export function createEventIndex(events: RecordSource<CalendarEvent>): EventIndex {
  const { store, getGroup } = createGroupIndex(events, {
    getKeys,
    compare: (first, second) => first.startAt - second.startAt,
  });
  const getGroups: EventIndex['getGroups'] = (range) =>
    [...listBucketKeys(...getTimeWindow(range)), LONG_RUNNING_KEY].map(getGroup);
  return {
    store,
    getGroups,
    getOccurrences: (range, timeZone) => expandGroups(getGroups(range), range, timeZone),
  };
}
