import { getCoveredDays, getDay } from '@waxwing/core/calendar/days';
import { createEventFields } from '@waxwing/core/calendar/event';
import { createEventForm, getStartDay, type EventForm } from '@waxwing/core/calendar/eventForm';
import { getMinuteOfDay } from '@waxwing/core/calendar/layout';
import { getOccurrence } from '@waxwing/core/calendar/occurrences';
import { eventLimits, type EventTimes, type Person } from '@waxwing/core/calendar/schema';
import { emailAddressSchema } from '@waxwing/core/emailAddress';
import { DAY_MS, HOUR_MS } from '@waxwing/core/limits';
import { getSlotStart } from './CalendarTab.model';

const DEFAULT_REMINDER_MIN = 15;
const NOON_MINUTE = 12 * 60;

export function createBlankForm(startAt: number, timeZone: string, prefill?: { title: string }): EventForm {
  const event = createEventFields({
    uid: '',
    title: prefill?.title.replace(/\s+/g, ' ').slice(0, eventLimits.titleLength) ?? '',

    startAt,
    endAt: startAt + HOUR_MS,
    timeZone,
    reminderMin: DEFAULT_REMINDER_MIN,
  });
  return createEventForm(getOccurrence(event, startAt), timeZone);
}

/** The picker works in the device's zone, where noon is on the intended date whatever the offset. */
export function getPickerTime(day: number, timeZone: string): number {
  return getSlotStart(day, NOON_MINUTE, timeZone);
}

export function toPickerValue(time: number, { allDay, timeZone }: EventForm): number {
  return allDay ? getPickerTime(time / DAY_MS, timeZone) : time;
}

export function fromPickerValue(value: number, { allDay, timeZone }: EventForm): number {
  return allDay ? getDay(value, timeZone) * DAY_MS : value;
}

/** Keeps the duration. The suggested end of the repeat moves along until the user has chosen one. */
export function moveStart(form: EventForm, startAt: number): Partial<EventForm> {
  const startDay = getStartDay({ ...form, startAt }, form.timeZone);
  const dayShift = startDay - getStartDay(form, form.timeZone);
  return {
    startAt,
    endAt: form.endAt < form.startAt ? form.endAt : startAt + form.endAt - form.startAt,
    repeatUntilDay: form.repeatUntilDay + (form.repeatEnd === 'date' ? 0 : dayShift),
  };
}

/** Keeps the dates. Turning all-day off restores the times of day of `timedTimes`, or 9:00 to 10:00. */
export function switchAllDay(form: EventForm, allDay: boolean, timedTimes: EventTimes | null): EventTimes {
  const { timeZone } = form;
  const { firstDay, lastDay } = getCoveredDays(form, timeZone);
  if (allDay) return { allDay, startAt: firstDay * DAY_MS, endAt: lastDay * DAY_MS };
  const timedDays = timedTimes && getCoveredDays(timedTimes, timeZone);
  const [startMinute, endMinute] =
    timedTimes && timedDays
      ? [
          getMinuteOfDay(timedTimes.startAt, timedDays.firstDay, timeZone),
          getMinuteOfDay(timedTimes.endAt, timedDays.lastDay, timeZone),
        ]
      : [9 * 60, 10 * 60];
  return {
    allDay,
    startAt: getSlotStart(firstDay, startMinute, timeZone),
    endAt: getSlotStart(lastDay, endMinute, timeZone),
  };
}

export function addPeople(attendees: readonly Person[], people: readonly Person[]): Person[] {
  return people.reduce(
    (all, person) => (all.some(({ email }) => email === person.email) ? all : [...all, person]),
    [...attendees],
  );
}

/** Reads typed or pasted addresses. Returns null if one is invalid. */
export function parseTypedPeople(text: string, getName: (email: string) => string): Person[] | null {
  const addresses = emailAddressSchema.array().safeParse(text.split(/[\s,;]+/).filter(Boolean)).data;
  return addresses?.map((email) => ({ email, name: getName(email) })) ?? null;
}
