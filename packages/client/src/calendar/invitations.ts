import { getCoveredDays } from '@waxwing/core/calendar/days';
import { deriveEventId, getMemberResponse, isAttending } from '@waxwing/core/calendar/event';
import { createInvitedEvent } from '@waxwing/core/calendar/imip';
import type { Occurrence } from '@waxwing/core/calendar/occurrences';
import { calendarOperations } from '@waxwing/core/calendar/operations';
import type { CalendarEvent, EventFields, ReminderMinutes } from '@waxwing/core/calendar/schema';
import { AppError } from '@waxwing/core/errors';
import type { SessionContext } from '../sessionContext';
import { toActionOptions } from '../sync/actionOptions';
import type { Collection } from '../sync/collection';
import { createGroupIndex, type GroupIndex } from '../sync/groupIndex';
import { getActionEditTime } from '../sync/mutation';
import type { EventIndex } from './eventIndex';

export const UNANSWERED_KEY = 'unanswered';

export interface Invitations {
  /** Has one group, `UNANSWERED_KEY`. */
  unansweredIndex: GroupIndex<CalendarEvent>;
  respond(eventId: string, response: 'accepted' | 'declined'): Promise<void>;
  /** Adds a mailed event that the server did not add. With `invitedAddress` it can then be answered. */
  addMailedEvent(event: EventFields, invitedAddress: string | null): Promise<string>;
  /** The member's own reminder, on an invitation or an event of their own. */
  setReminder(eventId: string, reminderMin: ReminderMinutes): Promise<void>;
  /** Removes an invitation from the calendar. The organizer sees it as declined, unless it came by mail and was never accepted. */
  removeInvitation(eventId: string): Promise<void>;
  /** The timed events that the member attends during `occurrence`. */
  findConflicts(occurrence: Occurrence<EventFields>): Occurrence[];
}

export function createInvitations(
  { services, identity, sync, api }: SessionContext,
  events: Collection<CalendarEvent>,
  index: EventIndex,
): Invitations {
  const { memberId } = identity;
  const enqueueResponse = sync.defineAction(
    'calendar.respond',
    calendarOperations.respondToEvent.input.omit({ editedAt: true }),
    (input, changes) =>
      api.callOperation('respondToEvent', { ...input, editedAt: getActionEditTime(changes) }),
  );
  const enqueueReminder = sync.defineAction(
    'calendar.setReminder',
    calendarOperations.setInviteeReminder.input.omit({ editedAt: true }),
    (input, changes) =>
      api.callOperation('setInviteeReminder', { ...input, editedAt: getActionEditTime(changes) }),
  );
  const enqueueLeave = sync.defineAction('calendar.leave', calendarOperations.leaveEvent.input, (input) =>
    api.callOperation('leaveEvent', input),
  );

  function requireInvitation(eventId: string): { event: CalendarEvent; email: string } {
    const event = events.get(eventId);
    const invitee = event?.invitees[memberId];
    if (!event || !invitee) throw new AppError('not-found', `eventId ${eventId} does not invite this member`);
    return { event, email: invitee.email };
  }

  async function respond(eventId: string, response: 'accepted' | 'declined'): Promise<void> {
    const { event, email } = requireInvitation(eventId);
    const change = events.buildUpdate(eventId, { responses: { ...event.responses, [email]: response } });
    await enqueueResponse(
      { eventId, response, requestId: services.crypto.createId() },
      toActionOptions(change),
    );
  }

  return {
    unansweredIndex: createGroupIndex(events, {
      getKeys: (event) =>
        !event.isCancelled && getMemberResponse(event, memberId) === 'pending' ? [UNANSWERED_KEY] : [],
      compare: (first, second) => first.startAt - second.startAt,
    }),
    respond,
    async addMailedEvent(event, invitedAddress) {
      const fields =
        invitedAddress === null ? event : createInvitedEvent(event, { memberId, email: invitedAddress });
      return events.create(fields, { id: await deriveEventId(services.crypto, memberId, event.uid) });
    },
    async setReminder(eventId, reminderMin) {
      if (!events.get(eventId)?.invitees[memberId]) return events.update(eventId, { reminderMin });
      const { event, email } = requireInvitation(eventId);
      const change = events.buildUpdate(eventId, {
        invitees: { ...event.invitees, [memberId]: { email, reminderMin } },
      });
      await enqueueReminder({ eventId, reminderMin }, toActionOptions(change));
    },
    async removeInvitation(eventId) {
      const { event } = requireInvitation(eventId);
      if (event.ownerId !== memberId) {
        await enqueueLeave({ eventId }, toActionOptions(events.buildDelete(eventId)));
        return;
      }
      // A reply to an unanswered invitation would confirm the address to whoever sent it.
      if (!event.isCancelled && getMemberResponse(event, memberId) === 'accepted')
        await respond(eventId, 'declined');
      await events.remove(eventId);
    },
    findConflicts(occurrence) {
      if (occurrence.allDay) return [];
      return index
        .getOccurrences(getCoveredDays(occurrence, 'UTC'), 'UTC')
        .filter(
          ({ event, allDay, startAt, endAt }) =>
            event.uid !== occurrence.event.uid &&
            !allDay &&
            isAttending(event, memberId) &&
            startAt < occurrence.endAt &&
            endAt > occurrence.startAt,
        );
    },
  };
}
