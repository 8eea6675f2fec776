import { removeDuplicates } from '@waxwing/core/arrays';
import { getAddressDomain } from '@waxwing/core/emailAddress';
import { AppError } from '@waxwing/core/errors';
import type { SendMailInput } from '@waxwing/core/mail/operations';
import { getRetryAddresses } from '@waxwing/core/mail/retryAddresses';
import { getMessagePath, mailDocumentSchema, type MailDocument } from '@waxwing/core/mail/schema';
import {
  assertAttachmentBytes,
  assertRecipientCount,
  assertSchedulable,
} from '@waxwing/core/mail/sendLimits';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { getBlobDocumentReference, parseBlobDocument } from '../../blobs/blobDocuments';
import { addBlobHolders } from '../../blobs/holders';
import type { OperationContext } from '../../feature';
import { buildUpdate, parseRecord } from '../../sync/documents';
import { routeRecipient } from '../inbound/routeRecipient';
import { getMessageReference } from '../mailbox';
import { deliverOutgoingMailJob } from './deliveryJob';
import { getOutboxReference, parseActiveEntry, type OutboxEntry } from './outbox';
import { consumeOutsideLimit } from './outsideLimit';
import { resolveSender } from './resolveSender';

type Recipients = Pick<OutboxEntry, 'memberRecipients' | 'outsideRecipients'>;

function requireOwnMessage(snapshot: DocumentSnapshot, memberId: string): MailDocument {
  const message = parseRecord(snapshot, mailDocumentSchema);
  if (message?.ownerId !== memberId) {
    throw new AppError('not-found', `memberId ${memberId} has no messageId ${snapshot.id}`);
  }
  return message;
}

function isSendable({ status }: MailDocument): boolean {
  return status === 'draft' || status === 'failed';
}

function getAddresses(message: MailDocument, { envelope }: SendMailInput): string[] {
  const addresses = removeDuplicates([...envelope.to, ...envelope.cc, ...envelope.bcc]);
  assertRecipientCount(addresses.length);
  return message.status === 'failed' ? getRetryAddresses(message, envelope) : addresses;
}

/**
 * An address counts as a member's when the device encrypted to everyone behind it. Without `bodyKey` some
 * of them suffice: the others joined the group after the message was written.
 */
async function routeAddresses(
  { services, caller }: OperationContext,
  addresses: string[],
  input: SendMailInput,
): Promise<Recipients> {
  const recipients: Recipients = { memberRecipients: [], outsideRecipients: [] };
  const routes = await Promise.all(addresses.map((address) => routeRecipient(services.firestore, address)));
  for (const [addressIndex, address] of addresses.entries()) {
    const route = routes[addressIndex];
    const isEncryptedTo = (memberId: string): boolean =>
      memberId in input.body.wrappedKeys && memberId in input.summary.wrappedKeys;
    const members = route?.workspaceId === caller.workspaceId ? route.members : [];
    const readers = members.filter(({ id }) => isEncryptedTo(id));
    if (readers.length > 0 && (readers.length === members.length || input.bodyKey === null)) {
      recipients.memberRecipients.push(...readers.map(({ id }) => ({ address, memberId: id })));
    } else if (input.bodyKey !== null) {
      recipients.outsideRecipients.push(address);
    } else {
      throw new AppError(
        'mail-recipient-unavailable',
        `Recipient ${addressIndex} of messageId ${input.messageId} needs bodyKey`,
      );
    }
  }
  return recipients;
}

async function assertBlobsFit(
  { services }: OperationContext,
  messageId: string,
  blobIds: string[],
): Promise<void> {
  let totalBytes = 0;
  for (const blobId of blobIds) {
    const blob = parseBlobDocument(await getBlobDocumentReference(services.firestore, blobId).get());
    if (!blob?.holders.includes(getMessagePath(messageId))) {
      throw new AppError('no-access', `messageId ${messageId} does not hold blobId ${blobId}`);
    }
    totalBytes += blob.sizeBytes;
  }
  assertAttachmentBytes(totalBytes);
}

async function buildEntry(
  context: OperationContext,
  message: MailDocument,
  input: SendMailInput,
): Promise<OutboxEntry> {
  const { services, caller } = context;
  const { messageId, sendId, sendAt, summary, body, attachmentBlobIds, bodyBlobId } = input;
  const { to, cc, subject, references } = input.envelope;
  assertSchedulable(sendAt, services.clock.now());
  const bodyBlobIds = bodyBlobId === null ? [] : [bodyBlobId];
  await assertBlobsFit(context, messageId, attachmentBlobIds);
  await assertBlobsFit(context, messageId, bodyBlobIds);
  const recipients = await routeAddresses(context, getAddresses(message, input), input);

  const { fromAddr, fromName } = await resolveSender(context, input.envelope.fromAddr);
  // A retry keeps the Message-ID, so that a recipient's server can recognize a duplicate.
  const providerMessageId = message.providerMessageId || `${sendId}@${getAddressDomain(fromAddr)}`;
  return {
    state: 'active',
    ownerId: caller.memberId,
    workspaceId: caller.workspaceId,
    messageId,
    dueAt: Math.max(sendAt, services.clock.now()),
    attemptCount: 0,
    headers: { fromAddr, fromName, to, cc, subject, providerMessageId, references },
    isAutoReply: false,
    mail: { itemId: sendId, authorId: caller.memberId, summary, body },
    bodyKey: recipients.outsideRecipients.length > 0 ? input.bodyKey : null,
    blobIds: removeDuplicates([...attachmentBlobIds, ...bodyBlobIds]),
    ...recipients,
    failedRecipients: [],
  };
}

async function queueMessage(
  context: OperationContext,
  outboxId: string,
  input: SendMailInput,
): Promise<void> {
  const { services, caller } = context;
  const { firestore, clock } = services;
  const messageReference = getMessageReference(firestore, input.messageId);
  const outboxReference = getOutboxReference(firestore, outboxId);
  const message = requireOwnMessage(await messageReference.get(), caller.memberId);
  // A double tap, or another device, has sent it already.
  if (!isSendable(message)) return;

  const entry = await buildEntry(context, message, input);
  await consumeOutsideLimit(services, caller.memberId, entry.outsideRecipients.length);
  // The sender may delete their copy while a retry still needs the attachments.
  await addBlobHolders(services, entry.blobIds, [outboxReference.path]);

  await firestore.runTransaction(async (transaction) => {
    const current = requireOwnMessage(await transaction.get(messageReference), caller.memberId);
    if ((await transaction.get(outboxReference)).exists || current.status !== message.status) return;
    const { references: _references, ...headers } = entry.headers;
    const isRetry = current.status === 'failed';
    const fields = {
      ...headers,
      bcc: input.envelope.bcc,
      status: 'queued',
      folder: 'sent',
      outboxId,
      sendAt: isRetry ? null : entry.dueAt,
      failedRecipients: [],
    };
    transaction.create(outboxReference, entry);
    transaction.update(messageReference, buildUpdate(fields, clock.now()));
  });
}

export async function sendMail(context: OperationContext, input: SendMailInput): Promise<void> {
  const { services, caller } = context;
  const reference = getOutboxReference(services.firestore, `${caller.memberId}_${input.sendId}`);
  if (!(await reference.get()).exists) await queueMessage(context, reference.id, input);
  // Also for a repeated request, since the first may have failed before it scheduled the job.
  const entry = parseActiveEntry(await reference.get());
  if (entry) await deliverOutgoingMailJob.schedule(services, { outboxId: reference.id }, entry.dueAt);
}
