import { DAY_MS } from '@waxwing/core/limits';
import type { FailedRecipient } from '@waxwing/core/mail/schema';
import type { DocumentReference, DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import type { EncryptedMail } from '../encryptMail';

/** An ended entry stays this long, so that a late repetition of its request sends nothing. */
const ENDED_LIFETIME_MS = 30 * DAY_MS;

export interface OutgoingHeaders {
  fromAddr: string;
  fromName: string;
  to: string[];
  cc: string[];
  subject: string;
  providerMessageId: string;
  references: string[];
}

/** `mailOutbox/{memberId}_{sendId}`, from queueing until the last attempt. No client can read or write it. */
export interface OutboxEntry {
  state: 'active';
  ownerId: string;
  workspaceId: string;
  /** The sender's own copy. Null for mail that the server wrote, such as an invitation. */
  messageId: string | null;
  /** Of the next attempt. While one runs, it is when that attempt counts as crashed. */
  dueAt: number;
  attemptCount: number;
  /** Identifies the job that claimed the latest attempt. */
  claimId?: string;
  headers: OutgoingHeaders;
  isAutoReply: boolean;
  mail: EncryptedMail;
  /** Base64. Null when no recipient is outside the workspace. */
  bodyKey: string | null;
  blobIds: string[];
  /** Both lists hold only those who are still to receive the message. */
  memberRecipients: { address: string; memberId: string }[];
  outsideRecipients: string[];
  failedRecipients: FailedRecipient[];
}

export function getOutboxReference(firestore: Firestore, outboxId: string): DocumentReference {
  return firestore.collection('mailOutbox').doc(outboxId);
}

export function parseActiveEntry(snapshot: DocumentSnapshot): OutboxEntry | null {
  return snapshot.get('state') === 'active' ? (snapshot.data() as OutboxEntry) : null;
}

/** Drops the content and its key. */
export function endEntry(transaction: Transaction, snapshot: DocumentSnapshot, now: number): void {
  const ownerId = snapshot.get('ownerId') as string;
  transaction.set(snapshot.ref, { state: 'ended', ownerId, expiresAt: now + ENDED_LIFETIME_MS });
}
