import assert from 'node:assert/strict';
import { getDay } from '@waxwing/core/calendar/days';
import { decodeCalendarFile, openCalendarFile } from '@waxwing/core/calendar/ics/parseCalendar';
import { parseCalendarMessage } from '@waxwing/core/calendar/imip';
import { compareOccurrences, expandEvent } from '@waxwing/core/calendar/occurrences';
import type { EventTimes } from '@waxwing/core/calendar/schema';
import { z } from 'zod';
import type { Sample } from './sample';

const DEFAULT_ZONE = 'UTC';
const EXPANDED_DAY_COUNT = 60;
const COMPARED_OCCURRENCE_COUNT = 3;

function formatTimestamp(timestamp: number): string {
  return new Date(timestamp).toISOString().replace('.000Z', 'Z');
}

function formatStart({ startAt, allDay }: EventTimes): string {
  return allDay ? formatTimestamp(startAt).slice(0, 10) : formatTimestamp(startAt);
}

export function checkCalendarSample({ bytes, expected }: Sample): void {
  const text = decodeCalendarFile(bytes);
  const { method, eventTexts } = openCalendarFile(text, DEFAULT_ZONE);
  const message = parseCalendarMessage(text, DEFAULT_ZONE);
  assert.ok(message, 'The file has no readable event');
  const { main, event } = message;
  const firstDay = getDay(event?.startAt ?? 0, DEFAULT_ZONE);
  const range = { firstDay, lastDay: firstDay + EXPANDED_DAY_COUNT };
  const occurrences = event ? expandEvent(event, range, DEFAULT_ZONE).sort(compareOccurrences) : [];
  const attendeeAddress = main.attendees[0]?.email;

  const actual: Record<string, unknown> = {
    method,
    event_count: eventTexts.length,
    uid: main.uid,
    summary: main.title || null,
    first_start: event && formatStart(event),
    all_day: event?.allDay ?? null,
    first_occurrences: occurrences.slice(0, COMPARED_OCCURRENCE_COUNT).map(formatStart),
    recurrence_id: main.recurrenceId && formatTimestamp(main.recurrenceId.timestamp),
    attendee_address: attendeeAddress,
    participation_status: main.responses[attendeeAddress ?? '']?.toUpperCase(),
  };
  const { note: _note, ...expectedValues } = z.record(z.string(), z.unknown()).parse(expected);
  const actualValues = Object.fromEntries(Object.keys(expectedValues).map((name) => [name, actual[name]]));
  assert.deepEqual(actualValues, expectedValues);
}
