import { z } from 'zod';
import { emailAddressSchema } from '../emailAddress';
import { DAY_MS, SECOND_MS } from '../limits';
import { getDay, getDayStart } from './days';
import { countOccurrencesBefore } from './recurrence';
import type { Occurrence } from './occurrences';
import { getRepeatOption, REPEAT_OPTIONS } from './repeatOptions';
import { eventLimits, personSchema, reminderSchema, type EventFields, type EventTimes } from './schema';

const MAX_REPEAT_COUNT = 999;

/** What the editor holds. All-day dates are UTC midnights, as in the record. */
export const eventFormSchema = z
  .object({
    title: z
      .string()
      .trim()
      .min(1, 'Enter a title')
      .max(eventLimits.titleLength, 'Use at most 500 characters'),
    location: z.string().trim().max(eventLimits.locationLength, 'Use at most 1,000 characters'),
    description: z.string().trim().max(eventLimits.descriptionLength, 'Use at most 20,000 characters'),
    allDay: z.boolean(),
    startAt: z.number(),
    endAt: z.number(),
    /** The zone in which the form shows its times. */
    timeZone: z.string(),
    repeat: z.enum(REPEAT_OPTIONS),
    repeatEnd: z.enum(['never', 'date', 'count']),
    repeatUntilDay: z.number(),
    repeatCount: z.string().trim(),
    attendees: z
      .array(personSchema.extend({ email: emailAddressSchema }))
      .max(eventLimits.attendeeCount, 'Invite at most 100 people'),
    reminderMin: reminderSchema,
  })
  .superRefine((form, context) => {
    const addIssue = (name: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [name], message });
    if (form.allDay ? form.endAt < form.startAt : form.endAt <= form.startAt) {
      addIssue('endAt', 'End must be after start');
    }
    if (form.repeat === 'none') return;
    if (form.repeatEnd === 'date' && form.repeatUntilDay < getStartDay(form, form.timeZone)) {
      addIssue('repeatUntilDay', 'Choose a date on or after the start');
    }
    const count = /^\d+$/.test(form.repeatCount) ? Number(form.repeatCount) : 0;
    if (form.repeatEnd === 'count' && (count < 1 || count > MAX_REPEAT_COUNT)) {
      addIssue('repeatCount', 'Enter a number from 1 to 999');
    }
  });

export type EventForm = z.infer<typeof eventFormSchema>;

const DEFAULT_REPEAT_DAYS = 30;
const DEFAULT_REPEAT_COUNT = 10;

export function getStartDay({ startAt, allDay }: EventTimes, timeZone: string): number {
  return getDay(startAt, allDay ? 'UTC' : timeZone);
}

/** The last instant of `day`, or its only one for an all-day series. */
export function getUntilAt(day: number, allDay: boolean, timeZone: string): number {
  return allDay ? day * DAY_MS : getDayStart(day + 1, timeZone) - SECOND_MS;
}

/** How many occurrences of a series come before this one, excluded ones included, as COUNT includes them. */
export function countEarlierOccurrences({ event, originalStartAt }: Occurrence<EventFields>): number {
  if (event.recurrence === null || originalStartAt <= event.startAt) return 0;
  return countOccurrencesBefore(event.recurrence.rule, event, originalStartAt);
}

export function createEventForm(occurrence: Occurrence<EventFields>, timeZone: string): EventForm {
  const { event, title, location, description, allDay, startAt, endAt } = occurrence;
  const { count = null, untilAt = null } = event.recurrence ?? {};
  const startDay = getStartDay(occurrence, timeZone);
  const untilDay =
    untilAt === null ? startDay + DEFAULT_REPEAT_DAYS : getDay(untilAt, event.allDay ? 'UTC' : timeZone);
  return {
    title,
    location,
    description,
    allDay,
    startAt,
    endAt,
    timeZone,
    repeat: getRepeatOption(event),
    repeatEnd: count !== null ? 'count' : untilAt !== null ? 'date' : 'never',
    repeatUntilDay: Math.max(untilDay, startDay),
    repeatCount: String(count ?? DEFAULT_REPEAT_COUNT),
    attendees: event.attendees,
    reminderMin: event.reminderMin,
  };
}

export function hasRepeatChanged(initial: EventForm, form: EventForm): boolean {
  return (
    initial.repeat !== form.repeat ||
    initial.repeatEnd !== form.repeatEnd ||
    (form.repeatEnd === 'date' && initial.repeatUntilDay !== form.repeatUntilDay) ||
    (form.repeatEnd === 'count' && initial.repeatCount !== form.repeatCount)
  );
}
