import { randomUUID } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@waxwing/core/limits';
import { mailDocumentSchema, type FailedRecipient } from '@waxwing/core/mail/schema';
import { idSchema } from '@waxwing/core/ids';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { releaseBlobHolder } from '../../blobs/holders';
import { defineJob, type SchedulableJob } from '../../jobs/job';
import type { ServerServices } from '../../services/serverServices';
import { buildUpdate, iterateDocuments, parseRecord } from '../../sync/documents';
import { buildBodyDocument, buildSummaryFields, getBodyReference, getMessageReference } from '../mailbox';
import { deliverToMembers, relayToOutside } from './deliverToRecipients';
import { endEntry, getOutboxReference, parseActiveEntry, type OutboxEntry } from './outbox';

const RETRY_DELAYS_MS = [10 * SECOND_MS, 60 * SECOND_MS, 5 * MINUTE_MS];
/** Longer than the timeout of `runJob`. */
const ATTEMPT_LEASE_MS = 10 * MINUTE_MS;

/** Returns null when the entry has no sender's copy, or the sender deleted it. */
async function loadSenderCopy(
  { firestore }: ServerServices,
  transaction: Transaction,
  { messageId }: OutboxEntry,
): Promise<DocumentSnapshot | null> {
  if (messageId === null) return null;
  const snapshot = await transaction.get(getMessageReference(firestore, messageId));
  return parseRecord(snapshot, mailDocumentSchema) && snapshot;
}

/** A removal takes effect here at once, although its cleanup job may run much later. */
async function isSenderRemoved(
  { firestore }: ServerServices,
  transaction: Transaction,
  { ownerId }: OutboxEntry,
): Promise<boolean> {
  return (await transaction.get(firestore.doc(`members/${ownerId}`))).get('status') === 'removed';
}

/** From here on the message cannot be cancelled, so the sent content replaces its draft. */
function replaceDraft(
  { firestore, clock }: ServerServices,
  transaction: Transaction,
  senderCopy: DocumentSnapshot,
  { mail, ownerId, workspaceId }: OutboxEntry,
): void {
  const now = clock.now();
  transaction.update(
    senderCopy.ref,
    buildUpdate({ ...buildSummaryFields(mail, ownerId), receivedAt: now, sendAt: null }, now),
  );
  transaction.set(
    getBodyReference(firestore, senderCopy.id),
    buildBodyDocument(mail, { memberId: ownerId, workspaceId }, now),
  );
}

/** Only one job gets each attempt. Any other gets the time at which to look again, or null after the end. */
function claimAttempt(services: ServerServices, outboxId: string): Promise<OutboxEntry | number | null> {
  const { firestore, clock } = services;
  const claimId = randomUUID();
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getOutboxReference(firestore, outboxId));
    const entry = parseActiveEntry(snapshot);
    if (entry === null) return null;
    // The SDK runs this again when a commit's response is lost. The message would then wait out its own lease.
    if (entry.claimId === claimId) return entry;
    if (entry.dueAt > clock.now()) return entry.dueAt;

    if (entry.attemptCount === 0 && entry.messageId !== null) {
      const senderCopy = await loadSenderCopy(services, transaction, entry);
      // Deleting a message before its first attempt cancels it, and so does removing its sender.
      if (senderCopy === null || (await isSenderRemoved(services, transaction, entry))) {
        endEntry(transaction, snapshot, clock.now());
        return null;
      }
      replaceDraft(services, transaction, senderCopy, entry);
    }
    const claim = { claimId, attemptCount: entry.attemptCount + 1, dueAt: clock.now() + ATTEMPT_LEASE_MS };
    transaction.update(snapshot.ref, claim);
    return { ...entry, ...claim };
  });
}

async function endDelivery(
  services: ServerServices,
  outboxId: string,
  entry: OutboxEntry,
  failedRecipients: FailedRecipient[],
): Promise<void> {
  const { firestore, clock } = services;
  const reference = getOutboxReference(firestore, outboxId);
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const senderCopy = await loadSenderCopy(services, transaction, entry);
    const status = failedRecipients.length > 0 ? 'failed' : 'sent';
    if (senderCopy)
      transaction.update(senderCopy.ref, buildUpdate({ status, failedRecipients }, clock.now()));
    if (snapshot.exists) endEntry(transaction, snapshot, clock.now());
  });
  if (entry.blobIds.length > 0) await releaseBlobHolder(services, reference.path);
}

/** Returns the time of the next attempt, or null when there is none. */
async function attemptDelivery(
  services: ServerServices,
  outboxId: string,
  entry: OutboxEntry,
): Promise<number | null> {
  const failures = [...(await deliverToMembers(services, entry)), ...(await relayToOutside(services, entry))];
  const deferred = new Set(failures.filter(({ isPermanent }) => !isPermanent).map(({ address }) => address));
  const retryDelayMs = RETRY_DELAYS_MS[entry.attemptCount - 1];
  if (deferred.size === 0 || retryDelayMs === undefined) {
    await endDelivery(services, outboxId, entry, [...entry.failedRecipients, ...failures]);
    return null;
  }
  const dueAt = services.clock.now() + retryDelayMs;
  await getOutboxReference(services.firestore, outboxId).update({
    dueAt,
    memberRecipients: entry.memberRecipients.filter(({ address }) => deferred.has(address)),
    outsideRecipients: entry.outsideRecipients.filter((address) => deferred.has(address)),
    failedRecipients: [...entry.failedRecipients, ...failures.filter(({ isPermanent }) => isPermanent)],
  });
  return dueAt;
}

export const deliverOutgoingMailJob: SchedulableJob<{ outboxId: string }> = defineJob(
  'deliverOutgoingMail',
  z.object({ outboxId: idSchema }),
  async (services, { outboxId }) => {
    const claim = await claimAttempt(services, outboxId);
    const dueAt =
      claim === null || typeof claim === 'number' ? claim : await attemptDelivery(services, outboxId, claim);
    if (dueAt !== null) await deliverOutgoingMailJob.schedule(services, { outboxId }, dueAt);
  },
);

/** Covers a crash between queueing a message and scheduling its job, and a job that ran out of retries. */
export async function resumeOverdueDeliveries(services: ServerServices): Promise<void> {
  const overdue = services.firestore.collection('mailOutbox').where('dueAt', '<', services.clock.now());
  for await (const { id } of iterateDocuments(overdue)) {
    await deliverOutgoingMailJob.schedule(services, { outboxId: id });
  }
}
