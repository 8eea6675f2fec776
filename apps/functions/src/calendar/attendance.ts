import type { CalendarEvent, EventFields } from '@waxwing/core/calendar/schema';
import type { OperationInput } from '@waxwing/core/operations';
import { resolveEditTime } from '@waxwing/core/sync/mergeFields';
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

/**
 * Writes an invitee's edit unless they have made a later one, and returns whether it did. Invitees share the
 * event's fields, so `fieldTimes` cannot order the edits of one of them.
 */
function applyInviteeEdit(
  { transaction, snapshot }: Invitation,
  memberId: string,
  edit: { name: 'response' | 'reminder'; fields: object; editedAt: number },
  now: number,
): boolean {
  const timePath = `inviteeEditTimes.${memberId}.${edit.name}`;
  const editedAt = resolveEditTime(edit.editedAt, now);
  if (editedAt < (snapshot.get(timePath) ?? 0)) return false;
  transaction.update(
    snapshot.ref,
    buildUpdate({ ...edit.fields, [timePath]: editedAt }, Math.max(now, editedAt)),
  );
  return true;
}

export async function respondToEvent(
  services: ServerServices,
  { memberId, workspaceId, member }: Caller,
  { eventId, response, requestId, editedAt }: OperationInput<'respondToEvent'>,
): Promise<void> {
  const now = services.clock.now();
  const reply = await updateInvitation(services, memberId, eventId, (invitation): EventFields | null => {
    const { event, email } = invitation;
    const responses = { ...event.responses, [email]: response };
    const edit = { name: 'response', fields: { responses }, editedAt } as const;
    if (!applyInviteeEdit(invitation, memberId, edit, now)) return null;
    return { ...event, responses, description: '', attendees: [{ email, name: member.displayName }] };
  });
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
  { eventId, reminderMin, editedAt }: OperationInput<'setInviteeReminder'>,
): Promise<void> {
  await updateInvitation(services, memberId, eventId, (invitation) => {
    const invitees = { ...invitation.event.invitees, [memberId]: { email: invitation.email, reminderMin } };
    applyInviteeEdit(
      invitation,
      memberId,
      { name: 'reminder', fields: { invitees }, editedAt },
      services.clock.now(),
    );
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
