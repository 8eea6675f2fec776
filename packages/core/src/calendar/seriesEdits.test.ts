import {
  buildEventForm,
  buildSeries,
  listLocalStarts,
  listOccurrences,
  parseDay,
  parseLocalTime,
} from '@waxwing/dev/testing/calendar';
import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../limits';
import { createEventForm, eventFormSchema, type EventForm } from './eventForm';
import { getOccurrence } from './occurrences';
import { getRepeatOption } from './repeatOptions';
import type { EventFields } from './schema';
import {
  createEventFromForm,
  deleteOccurrence,
  editOccurrence,
  getEditScopes,
  type EditResult,
  type EditScope,
} from './seriesEdits';

const THIRD_START = parseLocalTime('2030-01-21T09:00');

function createEvent(values: Partial<EventForm>): EventFields {
  return createEventFromForm(buildEventForm(values), { uid: 'first', source: null });
}

function applyEdit(
  event: EventFields,
  originalStartAt: number,
  scope: EditScope,
  values: Partial<EventForm>,
): EditResult {
  const occurrence = getOccurrence(event, originalStartAt);
  return editOccurrence(
    occurrence,
    { ...createEventForm(occurrence, event.timeZone), ...values },
    scope,
    'second',
  );
}

function getHourFrom(start: string, timeZone?: string): Partial<EventForm> {
  const startAt = parseLocalTime(start, timeZone);
  return { startAt, endAt: startAt + HOUR_MS };
}

/** The day and time of each occurrence in January and February 2030. */
function listStarts(event: EventFields | null): string[] {
  return event ? listLocalStarts(event, '2030-01-01', '2030-02-28').map((start) => start.slice(8)) : [];
}

const fourMondays = createEvent({ repeat: 'weekly', repeatEnd: 'count', repeatCount: '4' });

describe('eventFormSchema', () => {
  const getMessages = (values: Partial<EventForm>): string[] =>
    eventFormSchema.safeParse(buildEventForm(values)).error?.issues.map(({ message }) => message) ?? [];

  it.each(['2030-01-07T08:00', '2030-01-07T09:00'])('refuses an end at %s for a start at 9:00', (end) => {
    expect(getMessages({ endAt: parseLocalTime(end) })).toEqual(['End must be after start']);
  });

  it('accepts an all-day event that ends on its first day', () => {
    const date = Date.parse('2030-01-07');
    expect(getMessages({ allDay: true, startAt: date, endAt: date })).toEqual([]);
  });

  it('refuses a repeat that ends before the start', () => {
    expect(
      getMessages({ repeat: 'daily', repeatEnd: 'date', repeatUntilDay: parseDay('2030-01-06') }),
    ).toEqual(['Choose a date on or after the start']);
  });
});

describe('createEventFromForm', () => {
  it('includes the last date of the repeat', () => {
    const event = createEvent({ repeat: 'daily', repeatEnd: 'date', repeatUntilDay: parseDay('2030-01-08') });
    expect(listStarts(event)).toEqual(['07T09:00', '08T09:00']);
  });
});

describe('editing this event', () => {
  it('moves only that occurrence', () => {
    const { updated } = applyEdit(fourMondays, THIRD_START, 'this', getHourFrom('2030-01-23T15:00'));
    expect(listStarts(updated)).toEqual(['07T09:00', '14T09:00', '23T15:00', '28T09:00']);
  });

  it('is not offered when the attendees change', () => {
    const occurrence = getOccurrence(fourMondays, THIRD_START);
    const form = {
      ...createEventForm(occurrence, 'UTC'),
      attendees: [{ email: 'noor@harbor.example', name: '' }],
    };
    expect(getEditScopes(occurrence, form)).toEqual(['following', 'all']);
  });
});

describe('editing this and following events', () => {
  const { updated, created } = applyEdit(
    fourMondays,
    THIRD_START,
    'following',
    getHourFrom('2030-01-22T11:00'),
  );

  it('ends the first series before the occurrence', () => {
    expect(listStarts(updated)).toEqual(['07T09:00', '14T09:00']);
  });

  it('gives the second series the rest of the count', () => {
    expect(listStarts(created)).toEqual(['22T11:00', '29T11:00']);
  });
});

describe('editing all events', () => {
  it('moves every occurrence by the same distance', () => {
    expect(
      listStarts(applyEdit(fourMondays, THIRD_START, 'all', getHourFrom('2030-01-22T11:00')).updated),
    ).toEqual(['08T11:00', '15T11:00', '22T11:00', '29T11:00']);
  });

  it('keeps a deleted occurrence deleted', () => {
    const series = { ...fourMondays, excludedStartAts: [parseLocalTime('2030-01-14T09:00')] };
    expect(
      listStarts(applyEdit(series, THIRD_START, 'all', getHourFrom('2030-01-21T10:00')).updated),
    ).toEqual(['07T10:00', '21T10:00', '28T10:00']);
  });

  it('renames an occurrence that only had its time changed', () => {
    const series = applyEdit(fourMondays, THIRD_START, 'this', getHourFrom('2030-01-21T15:00')).updated;
    const { updated } = applyEdit(series, series.startAt, 'all', { title: 'Review' });
    expect(listOccurrences(updated, '2030-01-21', '2030-01-21')).toMatchObject([{ title: 'Review' }]);
  });

  it('moves the named weekdays of an imported rule', () => {
    const series = buildSeries('FREQ=WEEKLY;BYDAY=MO,WE');
    const { updated } = applyEdit(series, series.startAt, 'all', getHourFrom('2030-01-08T09:00'));
    expect(updated.recurrence?.rule).toBe('FREQ=WEEKLY;BYDAY=TU,TH');
  });

  it('moves a monthly rule to the weekday position of its new date', () => {
    const series = buildSeries('FREQ=MONTHLY;BYDAY=1MO');
    const { updated } = applyEdit(
      series,
      parseLocalTime('2030-02-04T09:00'),
      'all',
      getHourFrom('2030-02-14T09:00'),
    );
    expect(listLocalStarts(updated, '2030-02-01', '2030-03-31')).toEqual([
      '2030-02-14T09:00',
      '2030-03-14T09:00',
    ]);
  });

  it('moves a monthly series to the new date in every month', () => {
    const series = buildSeries('FREQ=MONTHLY', { startAt: parseLocalTime('2030-01-28T09:00') });
    const { updated } = applyEdit(
      series,
      parseLocalTime('2030-02-28T09:00'),
      'all',
      getHourFrom('2030-03-02T09:00'),
    );
    expect(listStarts(updated)).toEqual(['02T09:00']);
  });

  it('applies a summer edit to winter occurrences in local time', () => {
    const timeZone = 'Europe/Berlin';
    const series = createEvent({ ...getHourFrom('2030-01-07T09:00', timeZone), timeZone, repeat: 'weekly' });
    const { updated } = applyEdit(
      series,
      parseLocalTime('2030-07-01T09:00', timeZone),
      'all',
      getHourFrom('2030-07-01T10:00', timeZone),
    );
    expect(listLocalStarts(updated, '2030-01-07', '2030-01-07', timeZone)).toEqual(['2030-01-07T10:00']);
  });

  it('leaves the edited occurrence when the repeat is turned off', () => {
    expect(listStarts(applyEdit(fourMondays, THIRD_START, 'all', { repeat: 'none' }).updated)).toEqual([
      '21T09:00',
    ]);
  });
});

describe('deleteOccurrence', () => {
  it.each([
    ['this', ['07T09:00', '14T09:00', '28T09:00']],
    ['following', ['07T09:00', '14T09:00']],
    ['all', []],
  ] as const)('with scope %s', (scope, expectedStarts) => {
    expect(listStarts(deleteOccurrence(getOccurrence(fourMondays, THIRD_START), scope))).toEqual(
      expectedStarts,
    );
  });
});

describe('getRepeatOption', () => {
  it.each([
    ['FREQ=WEEKLY;BYDAY=MO;WKST=SU', 'weekly'],
    ['FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR', 'weekdays'],
    ['FREQ=YEARLY;BYMONTH=1;BYMONTHDAY=7', 'yearly'],
    ['FREQ=MONTHLY;BYDAY=1MO', 'custom'],
  ])('reads %s as %s', (rule, expectedOption) => {
    expect(getRepeatOption(buildSeries(rule))).toBe(expectedOption);
  });
});
