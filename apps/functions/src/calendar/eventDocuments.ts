import { eventSchema, type CalendarEvent, type EventFields } from '@waxwing/core/calendar/schema';
import type { DocumentReference, DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import { parseRecord } from '../sync/documents';

export interface CalendarMail {
  /** The idempotency key of the send. */
  id: string;
  to: string[];
  subject: string;
  text: string;
  icalEvent: { method: string; content: string };
}

/** `eventDeliveries/{eventId}`. Server only. A tombstone has no attendees, so the cancellation needs this copy. */
export interface EventDelivery {
  ownerId: string;
  /** What the attendees were last told. Null once they were told of its deletion. */
  publishedEvent: EventFields | null;
  /** The attendees who are told by mail. */
  outsideAddresses: string[];
  /** A reply to an earlier SEQUENCE answers a time that has since changed. */
  minReplySequence: number;
  /** The DTSTAMP of the last reply from each address. */
  replyStamps: Record<string, number>;
  /** Written with the change and emptied after sending, so a crash in between loses no mail. */
  unsentMails: CalendarMail[];
}

export function getEventReference(firestore: Firestore, eventId: string): DocumentReference {
  return firestore.doc(`events/${eventId}`);
}

export function getDeliveryReference(firestore: Firestore, eventId: string): DocumentReference {
  return firestore.doc(`eventDeliveries/${eventId}`);
}

export async function loadEvent(
  transaction: Transaction,
  reference: DocumentReference,
): Promise<{ snapshot: DocumentSnapshot; event: CalendarEvent | null }> {
  const snapshot = await transaction.get(reference);
  return { snapshot, event: parseRecord(snapshot, eventSchema) };
}

export async function loadDelivery(
  transaction: Transaction,
  reference: DocumentReference,
): Promise<EventDelivery | null> {
  return ((await transaction.get(reference)).data() as EventDelivery | undefined) ?? null;
}
