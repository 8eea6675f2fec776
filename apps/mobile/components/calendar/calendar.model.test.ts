import {
  buildEventForm,
  buildSeries,
  formatLocalTime,
  parseDay,
  parseLocalTime,
} from '@waxwing/dev/testing/calendar';
import { describe, expect, it } from 'vitest';
import { createFormatters } from '../shared/formatters';
import { getDayOnPage, getDefaultStart, getPageIndex } from './CalendarTab.model';
import { moveStart, switchAllDay } from './EventEditor.model';
import { describeRepeat } from './eventText.model';

describe('paging', () => {
  it.each([
    ['day', '2030-02-01'],
    ['week', '2030-02-07'],
    ['month', '2030-02-28'],
  ] as const)('the %s view from 31 January selects %s', (view, expectedDate) => {
    const day = parseDay('2030-01-31');
    expect(getDayOnPage(view, getPageIndex(view, day, 1) + 1, day, 1)).toBe(parseDay(expectedDate));
  });
});

describe('a new event', () => {
  it('starts at the next local half hour', () => {
    const timeZone = 'Asia/Kathmandu';
    const startAt = getDefaultStart(
      parseDay('2030-01-07'),
      parseLocalTime('2030-01-07T14:10', timeZone),
      timeZone,
    );
    expect(formatLocalTime(startAt, timeZone)).toBe('2030-01-07T14:30');
  });
});

describe('the editor', () => {
  it('keeps the duration when the start moves', () => {
    expect(moveStart(buildEventForm(), parseLocalTime('2030-01-09T15:00')).endAt).toBe(
      parseLocalTime('2030-01-09T16:00'),
    );
  });

  it.each([
    ['America/Los_Angeles', '2030-01-07T22:00'],
    ['Pacific/Auckland', '2030-01-07T06:00'],
  ])('keeps the local date when an event in %s becomes all-day', (timeZone, start) => {
    const form = buildEventForm({ startAt: parseLocalTime(start, timeZone), timeZone });
    const date = Date.parse('2030-01-07');
    expect(switchAllDay(form, true, null)).toEqual({ allDay: true, startAt: date, endAt: date });
  });

  it('restores the times when all-day is turned off again', () => {
    const form = buildEventForm({ startAt: parseLocalTime('2030-01-07T15:30') });
    const allDayForm = { ...form, ...switchAllDay(form, true, null) };
    expect(switchAllDay(allDayForm, false, form)).toEqual({
      allDay: false,
      startAt: form.startAt,
      endAt: form.endAt,
    });
  });
});

describe('describeRepeat', () => {
  const formatters = createFormatters(
    { languageTag: 'en-GB', timeZone: 'UTC', firstWeekday: 1, uses24HourClock: true },
    { now: () => 0 },
  );

  it.each([
    ['FREQ=WEEKLY;INTERVAL=3;BYDAY=MO,WE', 'Every 3 weeks on Mon, Wed'],
    ['FREQ=MONTHLY;BYDAY=1MO', 'Every month on the first Monday'],
    ['FREQ=MONTHLY;BYDAY=FR;BYSETPOS=-1', 'Every month on the last Friday'],
  ])('describes %s as "%s"', (rule, expectedText) => {
    expect(describeRepeat(buildSeries(rule), formatters)).toBe(expectedText);
  });
});
