import { removeDuplicates } from '@waxwing/core/arrays';
import { blobReferenceSchema } from '@waxwing/core/crypto/blob';
import { encodeBase64 } from '@waxwing/core/encoding';
import { AppError } from '@waxwing/core/errors';
import { getTotalBytes, summarizeBody } from '@waxwing/core/mail/body';
import { mailEnvelopeSchema, type MailEnvelope } from '@waxwing/core/mail/operations';
import { getRetryAddresses } from '@waxwing/core/mail/retryAddresses';
import {
  BODY_KIND,
  getMessagePath,
  mailSummarySchema,
  storedBodySchema,
  SUMMARY_KIND,
  UNDO_SEND_MS,
  type MailMessage,
} from '@waxwing/core/mail/schema';
import { toStoredBody } from '@waxwing/core/mail/storedBody';
import {
  assertAttachmentBytes,
  assertRecipientCount,
  assertSchedulable,
} from '@waxwing/core/mail/sendLimits';
import { z } from 'zod';
import type { Collection } from '../sync/collection';
import type { Mutation } from '../sync/mutation';
import type { MutationFailure } from '../sync/replayer';
import type { BodyStore } from './bodyStore';
import type { Draft, Drafts } from './drafts';
import type { MailContext } from './mailContext';
import { describeMessage } from './messageCollection';
import type { Recipients } from './recipients';

const SEND_ACTION = 'sendMail';

/** Plaintext, encrypted at replay. The readers are fixed here, so the protection that Compose named holds. */
const sendRequestSchema = z.object({
  messageId: z.string(),
  sendId: z.string(),
  sendAt: z.number(),
  envelope: mailEnvelopeSchema,
  summary: mailSummarySchema,
  body: storedBodySchema,
  attachmentBlobs: z.array(blobReferenceSchema),
  memberIds: z.array(z.string()),
  hasOutsideRecipients: z.boolean(),
});

type SendRequest = z.infer<typeof sendRequestSchema>;

export interface Outbox {
  /**
   * Saves the draft and queues it, also offline. The server holds it until `sendAt`, by default the end of
   * the undo period, so it is sent even if the app is closed.
   */
  send(draft: Draft, options?: { sendAt?: number }): Promise<void>;
  /** Turns a queued message back into a draft. Throws `mail-already-sent`. */
  cancel(messageId: string): Promise<void>;
  /** Sends a failed message to those who did not receive it. `corrections` maps a refused address to its replacement. */
  retry(messageId: string, corrections?: ReadonlyMap<string, string>): Promise<void>;
  /** Why a queued message has not reached the server. Follow it through `sync.replayer.store`. */
  getFailure(messageId: string): MutationFailure | undefined;
}

interface OutboxDependencies {
  messages: Collection<MailMessage>;
  bodies: BodyStore;
  drafts: Drafts;
  recipients: Recipients;
}

function parseEnvelope(fields: MailEnvelope): MailEnvelope {
  assertRecipientCount(new Set([...fields.to, ...fields.cc, ...fields.bcc]).size);
  const result = mailEnvelopeSchema.safeParse(fields);
  if (!result.success)
    throw new AppError('invalid-input', 'The envelope has an invalid address or reference');
  return result.data;
}

export function createOutbox(
  context: MailContext,
  { messages, bodies, drafts, recipients }: OutboxDependencies,
): Outbox {
  const { services, identity, api, sync, connection, keyring, members, blobs } = context;
  const sendingIds = new Set<string>();

  async function replaySend(request: SendRequest): Promise<void> {
    const { messageId, sendId, sendAt, envelope, attachmentBlobs } = request;
    const bodyBlobs = 'bodyBlob' in request.body ? [request.body.bodyBlob] : [];
    await blobs.holdBlobs(getMessagePath(messageId), [...attachmentBlobs, ...bodyBlobs]);
    const readerIds = removeDuplicates([identity.memberId, ...request.memberIds]);
    const summary = await keyring.encrypt({ kind: SUMMARY_KIND, itemId: sendId }, request.summary, readerIds);
    const body = await keyring.encrypt({ kind: BODY_KIND, itemId: sendId }, request.body, readerIds);
    await api.callOperation('sendMail', {
      messageId,
      sendId,
      sendAt,
      envelope,
      summary: summary.item,
      body: body.item,
      bodyKey: request.hasOutsideRecipients ? encodeBase64(body.itemKey) : null,
      attachmentBlobIds: attachmentBlobs.map(({ blobId }) => blobId),
      bodyBlobId: bodyBlobs[0]?.blobId ?? null,
    });
  }

  const enqueueSend = sync.defineAction(SEND_ACTION, sendRequestSchema, replaySend);
  const enqueueCancel = sync.defineAction('cancelMail', z.string(), (messageId) =>
    api.callOperation('cancelMail', { messageId }),
  );

  function findSendMutation(messageId: string): Mutation | undefined {
    return sync.queue.store
      .getState()
      .mutations.find(({ action, changes }) => action?.name === SEND_ACTION && changes[0]?.id === messageId);
  }

  async function queueMessage(
    messageId: string,
    envelope: MailEnvelope,
    addresses: string[],
    sendAt: number | null,
  ): Promise<void> {
    const body = await bodies.read(messageId);
    await recipients.waitUntilLoaded();
    const resolved = addresses.map(recipients.resolve);
    const message = messages.get(messageId);
    // A retry to members alone does not make private what outside recipients have already received.
    const isEndToEndEncrypted =
      resolved.every(({ memberId }) => memberId !== null) &&
      (message?.status !== 'failed' || message.isEndToEndEncrypted);
    const request: SendRequest = {
      messageId,
      sendId: services.crypto.createId(),
      sendAt: sendAt ?? connection.getServerTime(),
      envelope,
      summary: { ...summarizeBody(body), isEndToEndEncrypted },
      body: await toStoredBody(body, blobs.uploadBytes),
      attachmentBlobs: body.attachments.map(({ blob }) => blob),
      memberIds: resolved.flatMap(({ readerIds }) => readerIds),
      hasOutsideRecipients: resolved.some(({ readerIds }) => readerIds.length === 0),
    };
    const fromAddr = envelope.fromAddr || (members.get(identity.memberId)?.email ?? '');
    const change = messages.buildUpdate(messageId, {
      status: 'queued',
      folder: 'sent',
      to: envelope.to,
      cc: envelope.cc,
      bcc: envelope.bcc,
      fromAddr,
      fromName: recipients.getSenderName(fromAddr),
      sendAt,
      failedRecipients: [],
    });
    await enqueueSend(request, { description: describeMessage(envelope), changes: [change] });
  }

  /** A double tap arrives before the first tap has changed the status. */
  async function runOnce(
    messageId: string,
    status: MailMessage['status'],
    task: () => Promise<void>,
  ): Promise<void> {
    if (sendingIds.has(messageId) || (messages.get(messageId)?.status ?? status) !== status) return;
    sendingIds.add(messageId);
    await task().finally(() => sendingIds.delete(messageId));
  }

  async function cancel(messageId: string): Promise<void> {
    const mutation = findSendMutation(messageId);
    if (mutation === undefined) {
      const { isDraft } = await api.callOperation('cancelMail', { messageId });
      await messages.fetch(messageId);
      if (!isDraft) throw new AppError('mail-already-sent', `messageId ${messageId} is already sent`);
    } else if (await sync.queue.discard(mutation.id)) {
      // The request may have arrived although its response did not.
      await enqueueCancel(messageId, {
        description: mutation.description,
        dependencyKeys: mutation.dependencyKeys,
      });
    } else {
      await sync.replayer.waitUntilIdle();
      await cancel(messageId);
    }
  }

  return {
    cancel,

    send: (draft, { sendAt = connection.getServerTime() + UNDO_SEND_MS } = {}) =>
      runOnce(draft.id, 'draft', async () => {
        const envelope = parseEnvelope(draft);
        await recipients.waitUntilLoaded();
        if (envelope.fromAddr !== '' && !recipients.canSendAs(envelope.fromAddr))
          throw new AppError(
            'mail-sender-not-allowed',
            `fromAddr of messageId ${draft.id} is not the member's`,
          );
        assertAttachmentBytes(getTotalBytes(draft.attachments));
        assertSchedulable(sendAt, connection.getServerTime());
        await drafts.save(draft);
        await queueMessage(draft.id, envelope, [...envelope.to, ...envelope.cc, ...envelope.bcc], sendAt);
      }),

    retry: (messageId, corrections) =>
      runOnce(messageId, 'failed', async () => {
        const message = messages.get(messageId);
        if (!message) throw new AppError('not-found', `messageId ${messageId} is not on this device`);
        const correctAddresses = (addresses: readonly string[]): string[] =>
          removeDuplicates(addresses.map((address) => corrections?.get(address) ?? address));
        const envelope = parseEnvelope({
          ...message,
          to: correctAddresses(message.to),
          cc: correctAddresses(message.cc),
          bcc: correctAddresses(message.bcc),
          references: (await bodies.read(messageId)).references,
        });
        await queueMessage(messageId, envelope, getRetryAddresses(message, envelope), null);
      }),

    getFailure(messageId) {
      const { failures } = sync.replayer.store.getState();
      const { mutations } = sync.queue.store.getState();
      // The draft's own save comes first, and can be what waits for an upload.
      const mutation = mutations.find(
        ({ id, changes }) => failures[id] && changes.some((change) => change.id === messageId),
      );
      return mutation && failures[mutation.id];
    },
  };
}
