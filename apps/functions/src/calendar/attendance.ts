import type { CalendarEvent, EventFields, ReminderMinutes } from '@waxwing/core/calendar/schema';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { Caller } from '../feature';
import { sendMailAsMember } from '../mail/outbound/sendAsMember';
import type { ServerServices } from '../services/serverServices';
import { buildUpdate, updateReaders } from '../sync/documents';
import { buildCalendarMail } from './calendarMail';
import { getEventReference, loadEvent } from './eventDocuments';

interface Invitation {
  transaction: Transaction;
  snapshot: DocumentSnapshot;
  event: CalendarEvent;
  /** The address at which the member was invited. */
  email: string;
}

/**
 * Runs `update` if the member is invited, and resolves with its result. Otherwise it does nothing: a queued
 * answer can arrive after the event was deleted or the member was taken off it.
 */
function updateInvitation<Result>(
  { firestore }: ServerServices,
  memberId: string,
  eventId: string,
  update: (invitation: Invitation) => Result,
): Promise<Result | null> {
  return firestore.runTransaction(async (transaction) => {
    const { snapshot, event } = await loadEvent(transaction, getEventReference(firestore, eventId));
    const invitee = event?.invitees[memberId];
    return event && invitee ? update({ transaction, snapshot, event, email: invitee.email }) : null;
  });
}

export async function respondToEvent(
  services: ServerServices,
  { memberId, workspaceId, member }: Caller,
  { eventId, response, requestId }: { eventId: string; response: 'accepted' | 'declined'; requestId: string },
): Promise<void> {
  const now = services.clock.now();
  const reply = await updateInvitation(
    services,
    memberId,
    eventId,
    ({ transaction, snapshot, event, email }): EventFields => {
      const responses = { ...event.responses, [email]: response };
      transaction.update(snapshot.ref, buildUpdate({ responses }, now));
      return { ...event, responses, description: '', attendees: [{ email, name: member.displayName }] };
    },
  );
  if (!reply?.organizer || reply.isCancelled) return;
  const to = [reply.organizer.email];
  const id = `${memberId}-${requestId}`;
  const mail = buildCalendarMail({
    id,
    kind: response,
    senderName: member.displayName,
    to,
    event: reply,
    now,
  });
  await sendMailAsMember(services, { ...mail, workspaceId, member });
}

export async function setInviteeReminder(
  services: ServerServices,
  memberId: string,
  eventId: string,
  reminderMin: ReminderMinutes,
): Promise<void> {
  await updateInvitation(services, memberId, eventId, ({ transaction, snapshot, event, email }) => {
    const invitees = { ...event.invitees, [memberId]: { email, reminderMin } };
    transaction.update(snapshot.ref, buildUpdate({ invitees }, services.clock.now()));
  });
}

export async function leaveEvent(services: ServerServices, memberId: string, eventId: string): Promise<void> {
  await updateInvitation(services, memberId, eventId, ({ transaction, snapshot, event, email }) => {
    if (event.ownerId === memberId) return;
    const { [memberId]: _invitee, ...invitees } = event.invitees;
    const readerIds = event.readerIds.filter((readerId) => readerId !== memberId);
    const responses = { ...event.responses, [email]: 'declined' };
    updateReaders(transaction, snapshot, { readerIds, invitees, responses }, services.clock.now());
  });
}
