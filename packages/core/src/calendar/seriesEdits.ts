import { DAY_MS, SECOND_MS } from '../limits';
import { createEventFields, isSeries, validateEventFields } from './event';
import {
  countEarlierOccurrences,
  createEventForm,
  getUntilAt,
  hasRepeatChanged,
  type EventForm,
} from './eventForm';
import { getDay, getModulo } from './days';
import { moveRule } from './moveRule';
import { findOccurrence, type Occurrence } from './occurrences';
import { createRecurrence } from './recurrence';
import { REPEAT_RULES } from './repeatOptions';
import type { EventFields, EventTimes, Override, Recurrence } from './schema';
import { toLocalTime, toTimestamp } from './timeZones';

export type EditScope = 'this' | 'following' | 'all';

type AnyOccurrence = Occurrence<EventFields>;

/** The event after an edit, and the new series when the edit split it. */
export interface EditResult {
  updated: EventFields;
  created: EventFields | null;
}

function buildRecurrence(form: EventForm, rule: string | null, start: EventFields): Recurrence | null {
  if (rule === null) return null;
  const count = form.repeatEnd === 'count' ? Number(form.repeatCount) : null;
  const untilAt =
    form.repeatEnd === 'date' ? getUntilAt(form.repeatUntilDay, form.allDay, form.timeZone) : null;
  return createRecurrence({ rule, count, untilAt }, start);
}

function getRule({ repeat }: EventForm, customRule: string | null): string | null {
  if (repeat === 'custom') return customRule;
  return repeat === 'none' ? null : REPEAT_RULES[repeat];
}

export function createEventFromForm(
  form: EventForm,
  fields: Pick<EventFields, 'uid' | 'source'>,
): EventFields {
  const { title, location, description, allDay, startAt, endAt, attendees, reminderMin } = form;
  const timeZone = allDay ? 'UTC' : form.timeZone;
  const details = { title, location, description, attendees, reminderMin };
  const event = createEventFields({ ...fields, ...details, allDay, startAt, endAt, timeZone });
  return validateEventFields({ ...event, recurrence: buildRecurrence(form, getRule(form, null), event) });
}

/** Attendees, the reminder and the rule belong to a series, so changing one of them rules out `this`. */
export function getEditScopes(occurrence: AnyOccurrence, form: EventForm): EditScope[] {
  if (occurrence.event.isPartial) return ['this'];
  if (!isSeries(occurrence.event)) return ['all'];
  const initial = createEventForm(occurrence, form.timeZone);
  const changesSeries =
    hasRepeatChanged(initial, form) ||
    initial.reminderMin !== form.reminderMin ||
    JSON.stringify(initial.attendees) !== JSON.stringify(form.attendees);
  return getDeleteScopes(occurrence).filter((scope) => scope !== 'this' || !changesSeries);
}

export function getDeleteScopes({ event, originalStartAt }: AnyOccurrence): EditScope[] {
  if (!isSeries(event)) return ['all'];
  return event.isPartial || originalStartAt <= event.startAt ? ['this', 'all'] : ['this', 'following', 'all'];
}

function filterExceptions(event: EventFields, isKept: (originalStartAt: number) => boolean): EventFields {
  return {
    ...event,
    additionalStartAts: event.additionalStartAts.filter(isKept),
    excludedStartAts: event.excludedStartAts.filter(isKept),
    overrides: event.overrides.filter(({ originalStartAt }) => isKept(originalStartAt)),
  };
}

function endSeriesBefore({ event, originalStartAt }: AnyOccurrence): EventFields {
  const lastAt = originalStartAt - (event.allDay ? DAY_MS : SECOND_MS);
  const recurrence = event.recurrence && {
    rule: event.recurrence.rule,
    count: null,
    untilAt: Math.min(lastAt, event.recurrence.untilAt ?? Infinity),
  };
  return { ...filterExceptions(event, (startAt) => startAt < originalStartAt), recurrence };
}

function startSeriesAt({ event, originalStartAt }: AnyOccurrence, uid: string): EventFields {
  return {
    ...filterExceptions(event, (startAt) => startAt >= originalStartAt),
    uid,
    startAt: originalStartAt,
    endAt: originalStartAt + event.endAt - event.startAt,
    responses: {},
    invitees: {},
    sequence: 0,
    stampedAt: 0,
  };
}

/** Replaces one occurrence's times and texts. A text that equals the series' keeps following the series. */
export function setOverride(
  event: EventFields,
  originalStartAt: number,
  fields: EventTimes & Pick<EventFields, 'title' | 'location' | 'description' | 'sequence'>,
): EventFields {
  const getChangedText = (name: 'title' | 'location' | 'description'): string | null =>
    fields[name] === event[name] ? null : fields[name];
  const override: Override = {
    originalStartAt,
    startAt: fields.startAt,
    endAt: fields.endAt,
    allDay: fields.allDay,
    title: getChangedText('title'),
    location: getChangedText('location'),
    description: getChangedText('description'),
    sequence: fields.sequence,
  };
  const otherOverrides = event.overrides.filter((other) => other.originalStartAt !== originalStartAt);
  return { ...event, overrides: [...otherOverrides, override] };
}

function overrideOccurrence({ event, originalStartAt }: AnyOccurrence, form: EventForm): EventFields {
  const { attendees, reminderMin } = form;
  return {
    ...setOverride(event, originalStartAt, { ...form, sequence: event.sequence }),
    attendees,
    reminderMin,
  };
}

/** Applies the texts that the form changed. The edited occurrence takes them even if it had its own. */
function applyDetails({ event, originalStartAt, ...shown }: AnyOccurrence, form: EventForm): EventFields {
  const changedNames = (['title', 'location', 'description'] as const).filter(
    (name) => form[name] !== shown[name],
  );
  const inheritedTexts = Object.fromEntries(changedNames.map((name) => [name, null]));
  return {
    ...event,
    ...Object.fromEntries(changedNames.map((name) => [name, form[name]])),
    attendees: form.attendees,
    reminderMin: form.reminderMin,
    overrides: event.overrides.map((override) =>
      override.originalStartAt === originalStartAt ? { ...override, ...inheritedTexts } : override,
    ),
  };
}

function hasSameTimes(first: EventTimes, second: EventTimes): boolean {
  return first.startAt === second.startAt && first.endAt === second.endAt && first.allDay === second.allDay;
}

/** Moves the series and its exceptions the way that the edited occurrence moved, in wall-clock time. */
function moveSeries(event: EventFields, occurrence: AnyOccurrence, form: EventForm): EventFields {
  const timeZone = form.allDay ? 'UTC' : event.allDay ? form.timeZone : event.timeZone;
  const timeOfDay = getModulo(toLocalTime(form.startAt, timeZone), DAY_MS);
  const fromDay = getDay(occurrence.originalStartAt, event.timeZone);
  // Working days stay working days, so only the time of day moves.
  const toDay = form.repeat === 'weekdays' ? fromDay : getDay(form.startAt, timeZone);
  const { rule, moveDay } = moveRule(event.recurrence?.rule ?? REPEAT_RULES.daily, fromDay, toDay);
  const shiftStart = (startAt: number): number =>
    toTimestamp(moveDay(getDay(startAt, event.timeZone)) * DAY_MS + timeOfDay, timeZone);
  const getTimes = (startAt: number): EventTimes => ({
    startAt,
    endAt: startAt + form.endAt - form.startAt,
    allDay: form.allDay,
  });

  return {
    ...event,
    ...getTimes(shiftStart(event.startAt)),
    timeZone,
    recurrence: event.recurrence && { ...event.recurrence, rule },
    additionalStartAts: event.additionalStartAts.map(shiftStart),
    excludedStartAts: event.excludedStartAts.map(shiftStart),
    overrides: event.overrides.map((override) => {
      const originalStartAt = shiftStart(override.originalStartAt);
      const keepsOwnTime =
        override.originalStartAt !== occurrence.originalStartAt &&
        override.startAt !== override.originalStartAt;
      return { ...override, ...(keepsOwnTime ? {} : getTimes(originalStartAt)), originalStartAt };
    }),
  };
}

/** Drops the exceptions to occurrences that the series no longer has. */
function pruneExceptions(event: EventFields): EventFields {
  const seriesWithoutExceptions = { ...event, excludedStartAts: [], overrides: [] };
  return filterExceptions(event, (startAt) => findOccurrence(seriesWithoutExceptions, startAt) !== null);
}

function editSeries(occurrence: AnyOccurrence, form: EventForm): EventFields {
  const initial = createEventForm(occurrence, form.timeZone);
  const detailed = applyDetails(occurrence, form);
  const isMoved = !hasSameTimes(occurrence, form);
  if (!isMoved && !hasRepeatChanged(initial, form)) return detailed;

  if (form.repeat === 'none' || !isSeries(detailed)) {
    const single = createEventFromForm(form, { uid: detailed.uid, source: detailed.source });
    const { organizer, responses, invitees, sequence, stampedAt, isCancelled } = detailed;
    return { ...single, organizer, responses, invitees, sequence, stampedAt, isCancelled };
  }
  const moved = isMoved ? moveSeries(detailed, occurrence, form) : detailed;
  const rule = getRule(form, moved.recurrence?.rule ?? null);
  return pruneExceptions({ ...moved, recurrence: buildRecurrence(form, rule, moved) });
}

/** `newUid` names the second series if the edit splits this one. */
export function editOccurrence(
  occurrence: AnyOccurrence,
  form: EventForm,
  scope: EditScope,
  newUid: string,
): EditResult {
  if (scope !== 'following') {
    const updated = scope === 'this' ? overrideOccurrence(occurrence, form) : editSeries(occurrence, form);
    return { updated: validateEventFields(updated), created: null };
  }
  const laterSeries = startSeriesAt(occurrence, newUid);
  const { recurrence } = laterSeries;
  let laterForm = form;
  if (recurrence?.count) {
    // An unchanged count still means the whole series, so the second one gets the remainder.
    const count = Math.max(1, recurrence.count - countEarlierOccurrences(occurrence));
    laterSeries.recurrence = { ...recurrence, count };
    if (Number(form.repeatCount) === recurrence.count) laterForm = { ...form, repeatCount: String(count) };
  }
  return {
    updated: validateEventFields(endSeriesBefore(occurrence)),
    created: validateEventFields(editSeries({ ...occurrence, event: laterSeries }, laterForm)),
  };
}

export function excludeOccurrence(event: EventFields, originalStartAt: number): EventFields {
  const others = filterExceptions(event, (startAt) => startAt !== originalStartAt);
  return { ...others, excludedStartAts: [...others.excludedStartAts, originalStartAt] };
}

/** Returns what remains of the event, or null when all of it is deleted. */
export function deleteOccurrence(occurrence: AnyOccurrence, scope: EditScope): EventFields | null {
  if (scope === 'all') return null;
  return validateEventFields(
    scope === 'this'
      ? excludeOccurrence(occurrence.event, occurrence.originalStartAt)
      : endSeriesBefore(occurrence),
  );
}
