import { serializeCalendar } from '@waxwing/core/calendar/ics/serializeCalendar';
import { eventFieldsSchema, type EventFields } from '@waxwing/core/calendar/schema';
import { encodeUtf8 } from '@waxwing/core/encoding';
import {
  buildCalendarText,
  buildEvent,
  buildSeries,
  formatLocalTime,
  listLocalStarts,
  parseLocalTime,
} from '@waxwing/dev/testing/calendar';
import { assert, describe, expect, it } from 'vitest';
import { readCalendarContents } from './calendarFiles';

const DEVICE_ZONE = 'Asia/Kolkata';
const NOW = Date.parse('2027-01-10T00:00:00Z');

async function readEvent(text: string): Promise<EventFields> {
  const { events, skipped } = await readCalendarContents(encodeUtf8(text), DEVICE_ZONE);
  assert(events[0], `No event was read: ${JSON.stringify(skipped)}`);
  return events[0];
}

const readLines = (...lines: string[]): Promise<EventFields> =>
  readEvent(buildCalendarText('PUBLISH', lines));

describe('time zones', () => {
  it.each([
    ['Pacific Standard Time', '2030-07-01T16:00'],
    ['W. Europe Standard Time', '2030-07-01T07:00'],
    ['New Zealand Standard Time', '2030-06-30T21:00'],
    ['/mozilla.org/20050126_1/America/New_York', '2030-07-01T13:00'],
    ['"(UTC+01:00) Amsterdam, Berlin, Bern, Rome"', '2030-07-01T07:00'],
  ])('resolves %s without a VTIMEZONE', async (tzid, expectedUtcStart) => {
    const { startAt } = await readLines(`DTSTART;TZID=${tzid}:20300701T090000`);
    expect(formatLocalTime(startAt)).toBe(expectedUtcStart);
  });

  it("reads a time without a zone in the device's", async () => {
    expect(formatLocalTime((await readLines('DTSTART:20300701T090000')).startAt)).toBe('2030-07-01T03:30');
  });

  it.each(['America/Los_Angeles', 'Europe/Berlin', 'Asia/Kolkata', 'Pacific/Auckland'])(
    'follows an exported VTIMEZONE for %s under an unknown name',
    async (timeZone) => {
      const series = buildSeries('FREQ=WEEKLY', {
        startAt: parseLocalTime('2030-01-07T09:00', timeZone),
        timeZone,
      });
      const event = await readEvent(
        serializeCalendar(series, 'PUBLISH', NOW).replaceAll(timeZone, 'Customized Time Zone'),
      );
      expect(listLocalStarts(event, '2030-01-01', '2030-12-31')).toEqual(
        listLocalStarts(series, '2030-01-01', '2030-12-31'),
      );
    },
  );
});

describe('a damaged event', () => {
  it.each([
    ['DTSTART;TZID=Head office:20300701T090000', 'event-time-zone-unknown'],
    ['DTSTART:20300231T090000Z', 'event-unreadable'],
    ['DTSTART:20300701T090000Z\r\nDTEND:20300701T080000Z', 'event-unreadable'],
    ['DTSTART:20300701T090000Z\r\nRRULE:FREQ=SECONDLY;COUNT=999999999', 'event-repeat-unsupported'],
    ['DTSTART:20300701T090000Z\r\nRRULE:FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO', 'event-repeat-unsupported'],
    ['LOCATION:No start', 'event-unreadable'],
  ])('with %j is skipped as %s, and the others are read', async (line, reason) => {
    const text = buildCalendarText(
      'PUBLISH',
      ['UID:1', 'SUMMARY:Damaged', line],
      ['UID:2', 'DTSTART:20300701T090000Z'],
    );
    expect(await readCalendarContents(encodeUtf8(text), DEVICE_ZONE)).toMatchObject({
      events: [{ uid: '2' }],
      skipped: [{ title: 'Damaged', reason }],
    });
  });
});

describe('file forms', () => {
  const text = buildCalendarText('PUBLISH', ['SUMMARY:Café', 'DTSTART:20300701T090000Z']);

  it.each([
    ['a byte-order mark', `\uFEFF${text}`],
    ['LF line ends', text.replaceAll('\r\n', '\n')],
    ['blank lines', text.replaceAll('\r\n', '\r\n\r\n')],
    ['trailing spaces', text.replaceAll('\r\n', '  \r\n')],
  ])('reads a file with %s', async (_form, variant) => {
    expect(await readEvent(variant)).toMatchObject({
      title: 'Café',
      startAt: parseLocalTime('2030-07-01T09:00'),
    });
  });

  it('joins a character that a fold splits', async () => {
    const bytes = Buffer.from(
      Buffer.from(text).toString('latin1').replace('\xC3\xA9', '\xC3\r\n \xA9'),
      'latin1',
    );
    expect((await readCalendarContents(bytes, DEVICE_ZONE)).events).toMatchObject([{ title: 'Café' }]);
  });

  it.each([
    ['Windows-1252', Buffer.from(text, 'latin1')],
    ['UTF-16', Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ])('reads a file saved as %s', async (_encoding, bytes) => {
    expect((await readCalendarContents(bytes, DEVICE_ZONE)).events).toMatchObject([{ title: 'Café' }]);
  });

  it('refuses a file that is not a calendar', async () => {
    await expect(readEvent('Name,Date')).rejects.toMatchObject({ code: 'calendar-file-unreadable' });
  });

  it('reads a date without VALUE=DATE as all-day', async () => {
    const date = Date.parse('2030-07-01');
    expect(await readLines('DTSTART:20300701', 'DTEND:20300702')).toMatchObject({
      allDay: true,
      startAt: date,
      endAt: date,
    });
  });

  it('rounds an alarm to the nearest reminder', async () => {
    const event = await readLines('DTSTART:20300701T090000Z', 'BEGIN:VALARM', 'TRIGGER:-PT20M', 'END:VALARM');
    expect(event.reminderMin).toBe(15);
  });
});

describe('export', () => {
  it('reads back a series with its exceptions and attendees', async () => {
    const timeZone = 'Europe/Berlin';
    const getTime = (text: string): number => parseLocalTime(text, timeZone);
    const movedTimes = {
      startAt: getTime('2030-04-02T14:00'),
      endAt: getTime('2030-04-02T15:00'),
      allDay: false,
    };
    const series = buildEvent({
      startAt: getTime('2030-01-07T09:00'),
      timeZone,
      recurrence: { rule: 'FREQ=WEEKLY', count: null, untilAt: getTime('2030-06-30T23:59') },
      excludedStartAts: [getTime('2030-01-14T09:00')],
      overrides: [
        {
          originalStartAt: getTime('2030-04-01T09:00'),
          ...movedTimes,
          title: 'Moved',
          location: null,
          description: null,
          sequence: 0,
        },
      ],
      attendees: [{ email: 'noor@harbor.example', name: 'Haddad, Noor' }],
      responses: { 'noor@harbor.example': 'accepted' },
      reminderMin: 1440,
      stampedAt: NOW,
    });
    expect(await readEvent(serializeCalendar(series, 'PUBLISH', NOW))).toEqual(
      eventFieldsSchema.parse(series),
    );
  });

  it('writes the day after an all-day event as its end', () => {
    const event = buildEvent({
      allDay: true,
      startAt: Date.parse('2030-07-01'),
      endAt: Date.parse('2030-07-02'),
    });
    expect(serializeCalendar(event, 'PUBLISH', NOW)).toContain('DTEND;VALUE=DATE:20300703');
  });

  it('keeps text with line breaks from becoming a property', async () => {
    const event = buildEvent({ description: 'One;\rATTENDEE:mailto:other@elsewhere.example' });
    expect(await readEvent(serializeCalendar(event, 'PUBLISH', NOW))).toMatchObject({
      description: 'One;\nATTENDEE:mailto:other@elsewhere.example',
      attendees: [],
    });
  });
});
