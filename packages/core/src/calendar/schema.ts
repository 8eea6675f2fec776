import { z } from 'zod';
import { messageSourceSchema } from '../messageSource';
import { recordSchema, type RecordFields } from '../sync/document';

export const REMINDER_MINUTES = [0, 5, 15, 30, 60, 1440] as const;

/** firestore.rules repeats the limits that it can check. */
export const eventLimits = {
  titleLength: 500,
  locationLength: 1000,
  descriptionLength: 20_000,
  uidLength: 1000,
  ruleLength: 500,
  attendeeCount: 100,
  overrideCount: 1000,
  dateCount: 5000,
  /** Keeps a document under Firestore's 1 MiB even at 3 bytes per character. */
  jsonLength: 250_000,
} as const;

/** From the year 1000 to the year 9999. */
const timestampSchema = z
  .number()
  .min(Date.UTC(1000, 0))
  .max(Date.UTC(9999, 11, 31));
const titleSchema = z.string().max(eventLimits.titleLength);
const locationSchema = z.string().max(eventLimits.locationLength);
const descriptionSchema = z.string().max(eventLimits.descriptionLength);

export const reminderSchema = z.literal(REMINDER_MINUTES).nullable();
export const attendeeResponseSchema = z.enum(['pending', 'accepted', 'declined']);
export const personSchema = z.object({ email: z.string().max(254), name: z.string().max(200) });

/** For an all-day event, `startAt` and `endAt` are UTC midnight of its first and last date. */
const eventTimesSchema = z.object({ startAt: timestampSchema, endAt: timestampSchema, allDay: z.boolean() });

const recurrenceSchema = z.object({
  /** An RRULE value without COUNT and UNTIL. */
  rule: z.string().max(eventLimits.ruleLength),
  count: z.number().nullable(),
  /** No occurrence starts later. It is derived when `count` is set, so that expansion can start anywhere. */
  untilAt: z.number().nullable(),
});

/** One changed occurrence. A null text follows the series. */
const overrideSchema = eventTimesSchema.extend({
  originalStartAt: timestampSchema,
  title: titleSchema.nullable(),
  location: locationSchema.nullable(),
  description: descriptionSchema.nullable(),
  sequence: z.number(),
});

/** `events/{memberId}_{digest of uid}`: a single event or a whole series. */
export const eventSchema = recordSchema.extend({
  uid: z.string().min(1).max(eventLimits.uidLength),
  title: titleSchema,
  location: locationSchema,
  description: descriptionSchema,
  ...eventTimesSchema.shape,
  /** The IANA zone in which a series keeps its local time; UTC for an all-day event. */
  timeZone: z.string().max(100),
  recurrence: recurrenceSchema.nullable(),
  additionalStartAts: z.array(timestampSchema).max(eventLimits.dateCount),
  excludedStartAts: z.array(timestampSchema).max(eventLimits.dateCount),
  overrides: z.array(overrideSchema).max(eventLimits.overrideCount),
  /** Only `overrides` occur: the member was invited to single occurrences of a series. */
  isPartial: z.boolean(),
  reminderMin: reminderSchema,
  source: messageSourceSchema.nullable(),
  attendees: z.array(personSchema).max(eventLimits.attendeeCount),
  /** Null when the owner organizes the event. */
  organizer: personSchema.nullable(),
  // Once the document exists, only the server changes the fields below.
  /** By attendee address. An attendee without an entry has not answered. */
  responses: z.record(z.string(), attendeeResponseSchema),
  /** By member id: the address at which each member was invited, and that member's own reminder. */
  invitees: z.record(z.string(), z.object({ email: z.string(), reminderMin: reminderSchema })),
  /** iCalendar's SEQUENCE and DTSTAMP, which order the organizer's messages. */
  sequence: z.number(),
  stampedAt: z.number(),
  isCancelled: z.boolean(),
});

export type CalendarEvent = z.infer<typeof eventSchema>;
export type EventFields = RecordFields<CalendarEvent>;
export type EventTimes = z.infer<typeof eventTimesSchema>;
export type Recurrence = z.infer<typeof recurrenceSchema>;
export type Override = z.infer<typeof overrideSchema>;
export type Person = z.infer<typeof personSchema>;
export type AttendeeResponse = z.infer<typeof attendeeResponseSchema>;
export type ReminderMinutes = z.infer<typeof reminderSchema>;

export const eventFieldsSchema = eventSchema.omit({
  id: true,
  ownerId: true,
  readerIds: true,
  updatedAt: true,
});

/** Valid only together, so they sync as one. */
export const SCHEDULE_FIELDS = [
  'startAt',
  'endAt',
  'allDay',
  'timeZone',
  'recurrence',
  'additionalStartAts',
  'excludedStartAts',
  'overrides',
  'isPartial',
] satisfies (keyof EventFields)[];
