import { buildCalendarText, listLocalStarts } from '@waxwing/dev/testing/calendar';
import { assert, describe, expect, it } from 'vitest';
import {
  applyOrganizerMessage,
  createInvitedEvent,
  getReplyResponse,
  isFromOrganizer,
  parseCalendarMessage,
  type CalendarMessage,
} from './imip';
import type { EventFields } from './schema';

const RECIPIENT = { memberId: 'maya', email: 'maya@alder.example' };
const SERIES = ['DTSTART:20300107T090000Z', 'RRULE:FREQ=DAILY;COUNT=3'];

function parseMessage(method: string, ...lines: string[]): CalendarMessage {
  const message = parseCalendarMessage(
    buildCalendarText(method, ['UID:1', ...lines, 'ORGANIZER:mailto:noor@harbor.example']),
    'UTC',
  );
  assert(message);
  return message;
}

function createAcceptedEvent(...lines: string[]): EventFields {
  const { event } = parseMessage('REQUEST', 'SEQUENCE:1', 'DTSTAMP:20291201T120000Z', ...lines);
  assert(event);
  return { ...createInvitedEvent(event, RECIPIENT), responses: { [RECIPIENT.email]: 'accepted' } };
}

const accepted = createAcceptedEvent(...SERIES);
const applyMessage = (message: CalendarMessage, current = accepted): EventFields | null =>
  applyOrganizerMessage(current, message, RECIPIENT);
const listStarts = (event: EventFields | null): string[] =>
  event ? listLocalStarts(event, '2030-01-01', '2030-01-31').map((start) => start.slice(8)) : [];

describe('applyOrganizerMessage', () => {
  it('ignores a lower SEQUENCE', () => {
    expect(
      applyMessage(parseMessage('REQUEST', 'SEQUENCE:0', 'DTSTAMP:20291202T120000Z', ...SERIES)),
    ).toBeNull();
  });

  it('ignores an earlier DTSTAMP of the same SEQUENCE', () => {
    expect(
      applyMessage(parseMessage('REQUEST', 'SEQUENCE:1', 'DTSTAMP:20291130T120000Z', ...SERIES)),
    ).toBeNull();
  });

  it('keeps the response when the time is the same', () => {
    expect(applyMessage(parseMessage('REQUEST', 'SEQUENCE:2', 'LOCATION:Room 2', ...SERIES))).toMatchObject({
      location: 'Room 2',
      responses: { [RECIPIENT.email]: 'accepted' },
    });
  });

  it('resets the response when the time changes', () => {
    expect(
      applyMessage(parseMessage('REQUEST', 'SEQUENCE:2', 'DTSTART:20300107T140000Z'))?.responses,
    ).toEqual({
      [RECIPIENT.email]: 'pending',
    });
  });

  it('moves one occurrence', () => {
    const message = parseMessage(
      'REQUEST',
      'SEQUENCE:2',
      'RECURRENCE-ID:20300108T090000Z',
      'DTSTART:20300108T150000Z',
    );
    expect(listStarts(applyMessage(message))).toEqual(['07T09:00', '08T15:00', '09T09:00']);
  });

  it('cancels one occurrence', () => {
    expect(
      listStarts(applyMessage(parseMessage('CANCEL', 'SEQUENCE:2', 'RECURRENCE-ID:20300108T090000Z'))),
    ).toEqual(['07T09:00', '09T09:00']);
  });

  it('cancels this and future occurrences', () => {
    const message = parseMessage(
      'CANCEL',
      'SEQUENCE:2',
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20300108T090000Z',
    );
    expect(listStarts(applyMessage(message))).toEqual(['07T09:00']);
  });

  it('keeps a cancellation when the invitation is delivered again', () => {
    const cancelled = applyMessage(parseMessage('CANCEL', 'SEQUENCE:2'));
    assert(cancelled);
    expect(applyMessage(parseMessage('REQUEST', 'SEQUENCE:1', ...SERIES), cancelled)).toBeNull();
  });

  it('adds a second occurrence to an invitation for a single one', () => {
    const partial = createAcceptedEvent('RECURRENCE-ID:20300108T090000Z', 'DTSTART:20300108T100000Z');
    const message = parseMessage('REQUEST', 'RECURRENCE-ID:20300115T090000Z', 'DTSTART:20300115T090000Z');
    expect(listStarts(applyMessage(message, partial))).toEqual(['08T10:00', '15T09:00']);
  });
});

describe('createInvitedEvent', () => {
  it('does not let the organizer accept for the recipient', () => {
    const { event } = parseMessage(
      'REQUEST',
      ...SERIES,
      `ATTENDEE;PARTSTAT=ACCEPTED:mailto:${RECIPIENT.email}`,
    );
    assert(event);
    expect(createInvitedEvent(event, RECIPIENT).responses).toEqual({ [RECIPIENT.email]: 'pending' });
  });
});

describe('isFromOrganizer', () => {
  it('refuses a sender who names themself as the organizer of a known event', () => {
    const message = parseMessage('CANCEL', 'ORGANIZER:mailto:other@elsewhere.example');
    expect(isFromOrganizer(message, accepted, 'other@elsewhere.example')).toBe(false);
  });
});

describe('getReplyResponse', () => {
  const reply = parseMessage('REPLY', 'ATTENDEE;PARTSTAT=DECLINED:MAILTO:Sam@Harbor.example');

  it("reads the sender's answer", () => {
    expect(getReplyResponse(reply, 'sam@harbor.example')).toBe('declined');
  });

  it('ignores an answer given for someone else', () => {
    expect(getReplyResponse(reply, 'other@harbor.example')).toBeNull();
  });
});
