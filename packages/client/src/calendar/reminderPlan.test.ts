import type { CalendarEvent } from '@waxwing/core/calendar/schema';
import { buildEvent, buildSeries, formatLocalTime, parseLocalTime } from '@waxwing/dev/testing/calendar';
import { describe, expect, it } from 'vitest';
import { createRecordMap } from '../sync/recordMap';
import { createEventIndex } from './eventIndex';
import { planReminders } from './reminderPlan';

const EMAIL = 'maya@alder.example';

function listFireTimes(events: CalendarEvent[], timeZone = 'UTC', maxCount = 64): string[] {
  const records = createRecordMap<CalendarEvent>();
  records.setRecords(events.map((event) => [event.id, event]));
  const options = { memberId: 'owner', now: parseLocalTime('2030-01-01T12:00'), timeZone, maxCount };
  return planReminders(createEventIndex(records), options).map(({ fireAt }) =>
    formatLocalTime(fireAt, timeZone),
  );
}

describe('planReminders', () => {
  it('keeps the nearest reminders of an endless series', () => {
    const series = buildSeries('FREQ=DAILY', {
      startAt: parseLocalTime('2020-01-01T09:00'),
      reminderMin: 15,
    });
    expect(listFireTimes([series], 'UTC', 2)).toEqual(['2030-01-02T08:45', '2030-01-03T08:45']);
  });

  it('orders by reminder time, not by start', () => {
    const events = [
      buildEvent({ id: 'earlier', startAt: parseLocalTime('2030-01-08T20:00'), reminderMin: 0 }),
      buildEvent({ id: 'later', startAt: parseLocalTime('2030-01-09T09:00'), reminderMin: 1440 }),
    ];
    expect(listFireTimes(events, 'UTC', 1)).toEqual(['2030-01-08T09:00']);
  });

  it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'counts back from 9:00 in %s for an all-day event',
    (timeZone) => {
      const date = Date.parse('2030-01-07');
      expect(
        listFireTimes(
          [buildEvent({ allDay: true, startAt: date, endAt: date, reminderMin: 1440 })],
          timeZone,
        ),
      ).toEqual(['2030-01-06T09:00']);
    },
  );

  it.each([
    ['accepted', ['2030-01-07T08:30']],
    ['declined', []],
    ['pending', []],
  ] as const)('for a mailed invitation that is %s', (response, expectedTimes) => {
    const organizer = { email: 'noor@harbor.example', name: '' };
    const event = buildEvent({
      organizer,
      invitees: { owner: { email: EMAIL, reminderMin: 30 } },
      responses: { [EMAIL]: response },
    });
    expect(listFireTimes([event])).toEqual(expectedTimes);
  });
});
