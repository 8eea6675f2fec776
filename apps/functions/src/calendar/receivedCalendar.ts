import { deriveEventId } from '@waxwing/core/calendar/event';
import {
  applyOrganizerMessage,
  createInvitedEvent,
  getReplyResponse,
  isFromOrganizer,
  parseCalendarMessage,
  type CalendarMessage,
} from '@waxwing/core/calendar/imip';
import { eventFieldsSchema } from '@waxwing/core/calendar/schema';
import { hasErrorCode } from '@waxwing/core/errors';
import type { Transaction } from 'firebase-admin/firestore';
import { nodeCrypto } from '../services/nodeCrypto';
import type { ServerServices } from '../services/serverServices';
import { buildDocument, buildUpdate } from '../sync/documents';
import { getDeliveryReference, getEventReference, loadDelivery, loadEvent } from './eventDocuments';

export interface ReceivedCalendar {
  memberId: string;
  workspaceId: string;
  recipientAddress: string;
  fromAddr: string;
  calendarText: string;
  /** The mail's verdict is pass. */
  isAuthenticated: boolean;
  /** The mail failed authentication, looks like phishing or went to Spam. */
  isFlagged: boolean;
}

interface MessageContext {
  services: ServerServices;
  transaction: Transaction;
  received: ReceivedCalendar;
  message: CalendarMessage;
  eventId: string;
}

async function applyReply({
  services,
  transaction,
  received,
  message,
  eventId,
}: MessageContext): Promise<void> {
  const { firestore, clock } = services;
  const email = received.fromAddr.toLowerCase();
  const response = getReplyResponse(message, email);
  const { sequence, stampedAt, recurrenceId } = message.main;
  // Answers are kept per series, so one for a single occurrence shows only in its mail.
  if (response === null || recurrenceId !== null) return;

  const deliveryReference = getDeliveryReference(firestore, eventId);
  const delivery = await loadDelivery(transaction, deliveryReference);
  const { snapshot, event } = await loadEvent(transaction, getEventReference(firestore, eventId));
  if (event === null || !delivery?.outsideAddresses.includes(email)) return;
  if (sequence < delivery.minReplySequence || stampedAt < (delivery.replyStamps[email] ?? 0)) return;

  transaction.update(deliveryReference, { replyStamps: { ...delivery.replyStamps, [email]: stampedAt } });
  transaction.update(
    snapshot.ref,
    buildUpdate({ responses: { ...event.responses, [email]: response } }, clock.now()),
  );
}

async function applyRequestOrCancel({
  services,
  transaction,
  received,
  message,
  eventId,
}: MessageContext): Promise<void> {
  const { memberId, workspaceId } = received;
  const recipient = { memberId, email: received.recipientAddress.toLowerCase() };
  const now = services.clock.now();
  const { snapshot, event } = await loadEvent(transaction, getEventReference(services.firestore, eventId));
  if (!isFromOrganizer(message, event, received.fromAddr)) return;

  if (event !== null) {
    const updated = applyOrganizerMessage(event, message, recipient);
    if (updated) transaction.update(snapshot.ref, buildUpdate(eventFieldsSchema.parse(updated), now));
    return;
  }
  // An unverified sender's invitation enters the calendar only when the member answers its card.
  if (message.method !== 'REQUEST' || message.event === null || !received.isAuthenticated) return;
  const ownership = { workspaceId, ownerId: memberId, readerIds: [memberId] };
  transaction.set(snapshot.ref, {
    ...buildDocument(ownership, createInvitedEvent(message.event, recipient), now),
    // The document may be the tombstone of an invitation that the member removed.
    revision: ((snapshot.get('revision') as number | undefined) ?? 0) + 1,
  });
}

/** Applies the text/calendar part of a stored mail to its recipient's calendar. It is idempotent. */
export async function applyReceivedCalendar(
  services: ServerServices,
  received: ReceivedCalendar,
): Promise<void> {
  const message = received.isFlagged ? null : parseCalendarMessage(received.calendarText, 'UTC');
  if (message === null) return;
  const eventId = await deriveEventId(nodeCrypto, received.memberId, message.main.uid);
  const apply = message.method === 'REPLY' ? applyReply : applyRequestOrCancel;
  try {
    await services.firestore.runTransaction((transaction) =>
      apply({ services, transaction, received, message, eventId }),
    );
  } catch (error) {
    // A retry cannot help, and must not block the mail itself.
    if (!hasErrorCode(error, 'event-too-large', 'event-unreadable')) throw error;
    services.logger.logError(`A mailed update of eventId ${eventId} was not applied`, error);
  }
}
