import {
  buildEvent,
  buildSeries,
  formatLocalTime,
  listLocalStarts,
  listOccurrences,
  parseDay,
  parseLocalTime,
} from '@waxwing/dev/testing/calendar';
import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../limits';
import { getCoveredDays } from './days';
import { getRelevantOccurrence } from './occurrences';
import { createRecurrence, MAX_OCCURRENCES_PER_DAY } from './recurrence';

const ZONES = ['America/Los_Angeles', 'Europe/Berlin', 'Asia/Kolkata', 'Pacific/Auckland'];

// 9:00 on the Saturday before and on the Sunday of each 2027 change. Kolkata has none, and takes Berlin's dates.
const CHANGES = [
  ['America/Los_Angeles', '2027-03-13', '2027-03-14', ['2027-03-13T17:00', '2027-03-14T16:00']],
  ['America/Los_Angeles', '2027-11-06', '2027-11-07', ['2027-11-06T16:00', '2027-11-07T17:00']],
  ['Europe/Berlin', '2027-03-27', '2027-03-28', ['2027-03-27T08:00', '2027-03-28T07:00']],
  ['Europe/Berlin', '2027-10-30', '2027-10-31', ['2027-10-30T07:00', '2027-10-31T08:00']],
  ['Asia/Kolkata', '2027-03-27', '2027-03-28', ['2027-03-27T03:30', '2027-03-28T03:30']],
  ['Asia/Kolkata', '2027-10-30', '2027-10-31', ['2027-10-30T03:30', '2027-10-31T03:30']],
  ['Pacific/Auckland', '2027-04-03', '2027-04-04', ['2027-04-02T20:00', '2027-04-03T21:00']],
  ['Pacific/Auckland', '2027-09-25', '2027-09-26', ['2027-09-24T21:00', '2027-09-25T20:00']],
] as const;

describe.each(CHANGES)(
  'a daily series in %s from %s to %s',
  (timeZone, saturday, sunday, expectedUtcStarts) => {
    it('keeps its local time', () => {
      const series = buildSeries('FREQ=DAILY', {
        startAt: parseLocalTime('2026-01-01T09:00', timeZone),
        timeZone,
      });
      const occurrences = listOccurrences(series, saturday, sunday, timeZone);
      expect(occurrences.map(({ startAt }) => formatLocalTime(startAt))).toEqual(expectedUtcStarts);
    });

    it('keeps the duration of an occurrence that spans the change', () => {
      const startAt = parseLocalTime('2026-01-01T00:30', timeZone);
      const series = buildSeries('FREQ=DAILY', { startAt, endAt: startAt + 4 * HOUR_MS, timeZone });
      const occurrences = listOccurrences(series, saturday, sunday, timeZone);
      expect(occurrences.map((occurrence) => (occurrence.endAt - occurrence.startAt) / HOUR_MS)).toEqual([
        4, 4,
      ]);
    });

    it('keeps an all-day occurrence on its date', () => {
      const startAt = Date.parse('2026-01-04');
      const series = buildSeries('FREQ=WEEKLY', { allDay: true, startAt, endAt: startAt });
      const occurrences = listOccurrences(series, saturday, sunday, timeZone);
      const day = parseDay(sunday);
      expect(occurrences.map((occurrence) => getCoveredDays(occurrence, timeZone))).toEqual([
        { firstDay: day, lastDay: day },
      ]);
    });
  },
);

describe('a local time that a change affects', () => {
  const timeZone = 'Europe/Berlin';
  const series = buildSeries('FREQ=DAILY', {
    startAt: parseLocalTime('2027-01-01T02:30', timeZone),
    timeZone,
  });

  it('moves forward when it is skipped', () => {
    expect(listLocalStarts(series, '2027-03-28', '2027-03-29', timeZone)).toEqual([
      '2027-03-28T03:30',
      '2027-03-29T02:30',
    ]);
  });

  it('occurs once, at its first instance, when it repeats', () => {
    expect(listLocalStarts(series, '2027-10-31', '2027-10-31')).toEqual(['2027-10-31T00:30']);
  });
});

describe.each(ZONES)('a viewer in %s', (timeZone) => {
  it('does not see an event that ends at midnight on the next day', () => {
    const event = buildEvent({ startAt: parseLocalTime('2027-06-01T23:00', timeZone) });
    expect(listOccurrences(event, '2027-06-02', '2027-06-02', timeZone)).toEqual([]);
  });

  it('sees each occurrence of a series from another zone exactly once', () => {
    const series = buildSeries('FREQ=DAILY', {
      startAt: parseLocalTime('2026-01-01T05:15', 'Asia/Tokyo'),
      timeZone: 'Asia/Tokyo',
    });
    expect(listOccurrences(series, '2027-01-01', '2027-12-31', timeZone)).toHaveLength(365);
  });
});

describe('expandEvent', () => {
  it.each([
    [
      'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR',
      '2020-01-06',
      '2027-01-01',
      '2027-01-05',
      ['2027-01-01', '2027-01-04', '2027-01-05'],
    ],
    ['FREQ=WEEKLY;INTERVAL=2', '2020-01-06', '2027-01-01', '2027-01-31', ['2027-01-11', '2027-01-25']],
    ['FREQ=MONTHLY', '2020-01-31', '2027-02-01', '2027-05-31', ['2027-03-31', '2027-05-31']],
    ['FREQ=MONTHLY;BYDAY=2TU', '2020-01-14', '2027-01-01', '2027-02-28', ['2027-01-12', '2027-02-09']],
    [
      'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1',
      '2020-01-31',
      '2027-01-01',
      '2027-02-28',
      ['2027-01-29', '2027-02-26'],
    ],
    [
      'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1',
      '2020-01-30',
      '2027-02-01',
      '2027-03-31',
      ['2027-02-28', '2027-03-30'],
    ],
    [
      'FREQ=MONTHLY;BYMONTH=3,9;BYMONTHDAY=5',
      '2020-09-05',
      '2027-02-07',
      '2027-09-30',
      ['2027-03-05', '2027-09-05'],
    ],
    ['FREQ=YEARLY', '2020-02-29', '2027-01-01', '2028-12-31', ['2028-02-29']],
  ])('expands %s from %s years later', (rule, startDate, firstDate, lastDate, expectedDates) => {
    const series = buildSeries(rule, { startAt: parseLocalTime(`${startDate}T09:00`) });
    expect(listLocalStarts(series, firstDate, lastDate)).toEqual(
      expectedDates.map((date) => `${date}T09:00`),
    );
  });

  it('includes an occurrence that began before the range', () => {
    const series = buildSeries('FREQ=WEEKLY', { endAt: parseLocalTime('2030-01-10T09:00') });
    expect(listLocalStarts(series, '2030-01-16', '2030-01-16')).toEqual(['2030-01-14T09:00']);
  });

  it('ends after the count', () => {
    const event = buildEvent();
    const recurrence = createRecurrence({ rule: 'FREQ=WEEKLY', count: 2, untilAt: null }, event);
    expect(listLocalStarts({ ...event, recurrence }, '2030-01-01', '2030-12-31')).toEqual([
      '2030-01-07T09:00',
      '2030-01-14T09:00',
    ]);
  });

  it('caps a per-second rule on each day of the range', () => {
    const startAt = parseLocalTime('1990-01-01T00:00');
    const series = buildSeries('FREQ=SECONDLY', { startAt, endAt: startAt });
    expect(listOccurrences(series, '2030-01-01', '2030-01-31')).toHaveLength(31 * MAX_OCCURRENCES_PER_DAY);
  });

  it('terminates for a rule that matches no date', () => {
    expect(
      listOccurrences(buildSeries('FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'), '2031-01-01', '2031-12-31'),
    ).toEqual([]);
  });
});

describe('getRelevantOccurrence', () => {
  it('is the next occurrence of a running series', () => {
    const { startAt } = getRelevantOccurrence(buildSeries('FREQ=YEARLY'), parseDay('2033-02-01'), 'UTC');
    expect(formatLocalTime(startAt)).toBe('2034-01-07T09:00');
  });

  it('is the event itself once it is over', () => {
    const { startAt } = getRelevantOccurrence(buildEvent(), parseDay('2033-02-01'), 'UTC');
    expect(formatLocalTime(startAt)).toBe('2030-01-07T09:00');
  });
});
