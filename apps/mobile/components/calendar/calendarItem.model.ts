import { getCoveredDays, type DayRange } from '@waxwing/core/calendar/days';
import { getMemberResponse, isSeries } from '@waxwing/core/calendar/event';
import { groupByDay } from '@waxwing/core/calendar/layout';
import type { Occurrence } from '@waxwing/core/calendar/occurrences';
import type { EventFields, EventTimes } from '@waxwing/core/calendar/schema';
import type { Task } from '@waxwing/core/tasks/schema';
import type { Formatters } from '../shared/formatters';
import { formatCount, joinAsSentence } from '../shared/text';
import { describeRepeat, describeTimes, formatLongDay, getEventTitle } from './eventText.model';

export type ItemStatus = 'confirmed' | 'unanswered' | 'declined' | 'cancelled' | 'task';

/** What the views draw. It holds only primitives, so that an unchanged item compares equal and skips its render. */
export interface CalendarItem extends EventTimes {
  id: string;
  recordId: string;
  originalStartAt: number;
  title: string;
  location: string;
  /** The second line of an agenda row. */
  summary: string;
  status: ItemStatus;
}

const STATUS_NOTES: Record<ItemStatus, string> = {
  confirmed: '',
  unanswered: 'not answered yet',
  declined: 'declined',
  cancelled: 'cancelled',
  task: 'task due',
};

function getItemStatus(event: EventFields, memberId: string): ItemStatus {
  if (event.isCancelled) return 'cancelled';
  const response = getMemberResponse(event, memberId);
  if (response === 'pending') return 'unanswered';
  return response === 'declined' ? 'declined' : 'confirmed';
}

export function isInactive({ status }: CalendarItem): boolean {
  return status === 'declined' || status === 'cancelled';
}

function countPeople({ attendees, organizer }: EventFields): number {
  return attendees.length + (attendees.some(({ email }) => email === organizer?.email) ? 0 : 1);
}

export function createEventItem(
  occurrence: Occurrence,
  memberId: string,
  formatters: Formatters,
): CalendarItem {
  const { event, originalStartAt, startAt, endAt, allDay, location } = occurrence;
  const status = getItemStatus(event, memberId);
  const people = event.attendees.length > 0 ? formatCount(countPeople(event), 'person', 'people') : '';
  const getRepeatText = (): string => {
    const repeat = isSeries(event) ? describeRepeat(event, formatters) : null;
    return repeat === null ? '' : `Repeats ${repeat.charAt(0).toLowerCase()}${repeat.slice(1)}`;
  };
  return {
    id: `${event.id}:${originalStartAt}`,
    recordId: event.id,
    originalStartAt,
    startAt,
    endAt,
    allDay,
    title: getEventTitle(occurrence),
    location,
    summary: joinAsSentence([STATUS_NOTES[status], location, people]) || getRepeatText(),
    status,
  };
}

/** Omits a task that is assigned to another member. */
export function createTaskItems(tasks: readonly Task[], memberId: string): CalendarItem[] {
  return tasks.flatMap(({ id, title, dueAt, hasDueTime, assigneeId }): CalendarItem[] => {
    if (dueAt === null || (assigneeId ?? memberId) !== memberId) return [];
    const times = { originalStartAt: dueAt, startAt: dueAt, endAt: dueAt, allDay: !hasDueTime };
    return [
      {
        id,
        recordId: id,
        ...times,
        title,
        location: '',
        summary: joinAsSentence([STATUS_NOTES.task]),
        status: 'task',
      },
    ];
  });
}

/** Keeps the order of each list among items that start together. */
export function mergeItems(eventItems: CalendarItem[], taskItems: CalendarItem[]): CalendarItem[] {
  return [...eventItems, ...taskItems].sort(
    (first, second) => Number(second.allDay) - Number(first.allDay) || first.startAt - second.startAt,
  );
}

/** The line under the title of a block in the time grid. */
export function getBlockDetail(item: CalendarItem, { formatTime }: Formatters): string {
  const note = STATUS_NOTES[item.status] || item.location;
  if (item.allDay) return joinAsSentence([note]) || 'All day';
  if (note) return `${formatTime(item.startAt)}, ${note}`;
  return item.endAt > item.startAt
    ? `${formatTime(item.startAt)} to ${formatTime(item.endAt)}`
    : formatTime(item.startAt);
}

/** The two lines of an agenda row's time column, for the part of the item that falls on `day`. */
export function getAgendaTimes(item: CalendarItem, day: number, formatters: Formatters): [string, string] {
  const { firstDay, lastDay } = getCoveredDays(item, formatters.locale.timeZone);
  if (item.allDay || (day > firstDay && day < lastDay)) return ['All day', ''];
  if (day > firstDay) return ['Until', formatters.formatTime(item.endAt)];
  const showsEnd = day === lastDay && item.endAt > item.startAt;
  return [formatters.formatTime(item.startAt), showsEnd ? formatters.formatTime(item.endAt) : ''];
}

export function getItemLabel(item: CalendarItem, formatters: Formatters): string {
  return [item.title, ...describeTimes(item, formatters), item.summary].filter(Boolean).join(', ');
}

export function getDayLabel(
  day: number,
  isToday: boolean,
  itemCount: number,
  formatters: Formatters,
): string {
  return joinAsSentence([
    formatLongDay(formatters, day),
    isToday && 'today',
    itemCount > 0 && formatCount(itemCount, 'item'),
  ]);
}

/** Without `item` it is the title of its day. */
interface AgendaEntry {
  day: number;
  item?: CalendarItem;
}

export function buildAgendaEntries(items: CalendarItem[], range: DayRange, timeZone: string): AgendaEntry[] {
  return groupByDay(items, range, timeZone).flatMap((dayItems, index) => {
    const day = range.firstDay + index;
    return dayItems.length === 0 ? [] : [{ day }, ...dayItems.map((item) => ({ day, item }))];
  });
}
