import { encodeUtf8 } from '@waxwing/core/encoding';
import { AppError } from '@waxwing/core/errors';
import { limits } from '@waxwing/core/limits';
import { getTotalBytes, summarizeBody } from '@waxwing/core/mail/body';
import { toHeaderText } from '@waxwing/core/mail/headerText';
import { escapeHtml } from '@waxwing/core/mail/mailHtml';
import type { MailtoFields } from '@waxwing/core/mail/mailtoUrl';
import {
  getMessagePath,
  MAIL_FIELD_DEFAULTS,
  MAX_DRAFT_BYTES,
  type DraftContent,
  type MailAttachment,
  type MailMessage,
} from '@waxwing/core/mail/schema';
import { assertAttachmentBytes } from '@waxwing/core/mail/sendLimits';
import { getForwardSubject, getReplySubject, trimReferences } from '@waxwing/core/mail/threading';
import type { RecordFields } from '@waxwing/core/sync/document';
import type { LocalFile } from '../services';
import type { Collection } from '../sync/collection';
import type { BodyStore } from './bodyStore';
import type { MailContext } from './mailContext';
import { convertEditorHtml } from './outgoingBody';
import type { Recipients } from './recipients';
import { getQuoteHeading, getReplyAddress, getReplyRecipients, type ReplyKind } from './replyFields';

/** What Compose edits. A recipient is kept as typed, and is validated only when sending. */
export interface Draft
  extends DraftContent, Pick<MailMessage, 'id' | 'threadId' | 'to' | 'cc' | 'bcc' | 'subject'> {}

export interface Drafts {
  /** A new draft with the signature. Nothing is stored until `save`. */
  create(fields?: Partial<MailtoFields>): Promise<Draft>;
  /** `dateText` is the original's date as the quote's heading shows it. A forward copies the attachments. */
  createReply(messageId: string, kind: ReplyKind, dateText: string): Promise<Draft>;
  /** Throws `not-found` unless the message is a draft. */
  open(messageId: string): Promise<Draft>;
  /** Resolves once the draft is durable on this device. */
  save(draft: Draft): Promise<void>;
  /** Starts the uploads. Throws `mail-attachments-too-large` before reading any file. */
  uploadAttachments(draft: Pick<Draft, 'attachments'>, files: LocalFile[]): Promise<MailAttachment[]>;
  /** Frees the storage of attachments that the draft no longer lists. Save the draft first. */
  releaseAttachments(draftId: string, attachments: readonly MailAttachment[]): Promise<void>;
}

function convertTextToParagraphs(text: string): string {
  return text
    .split(/\r?\n/)
    .map((line) => `<p>${escapeHtml(line)}</p>`)
    .join('');
}

export function createDrafts(
  { services, identity, connection, sync, keyring, settings, blobs }: MailContext,
  messages: Collection<MailMessage>,
  bodies: BodyStore,
  recipients: Recipients,
): Drafts {
  async function create({ bodyText = '', ...fields }: Partial<MailtoFields> = {}): Promise<Draft> {
    await settings.waitUntilLoaded();
    const { signature } = settings.store.getState();
    const text = signature === '' ? bodyText : `${bodyText}\n\n${signature}`;
    const threadId = services.crypto.createId();
    return {
      id: `${identity.memberId}_${threadId}`,
      threadId,
      fromAddr: '',
      to: fields.to ?? [],
      cc: fields.cc ?? [],
      bcc: fields.bcc ?? [],
      subject: fields.subject ?? '',
      bodyHtml: text === '' ? '' : convertTextToParagraphs(text),
      attachments: [],
      references: [],
      quote: null,
    };
  }

  async function requireMessage(messageId: string): Promise<MailMessage> {
    const message = await messages.waitForRecord(messageId);
    if (!message) throw new AppError('not-found', `messageId ${messageId} is not on this device`);
    return message;
  }

  async function createReply(messageId: string, kind: ReplyKind, dateText: string): Promise<Draft> {
    const original = await requireMessage(messageId);
    const body = await bodies.read(messageId);
    await recipients.waitUntilLoaded();
    const isForward = kind === 'forward';
    const subject = isForward ? getForwardSubject(original.subject) : getReplySubject(original.subject);
    const copies = (isForward ? body.attachments : []).map(async (attachment) => ({
      ...attachment,
      blob: await blobs.reencrypt(attachment.blob),
    }));
    return {
      ...(await create({ subject, ...getReplyRecipients(original, body, kind, recipients.canSendAs) })),
      fromAddr: getReplyAddress(original, recipients.canSendAs),
      threadId: original.threadId,
      attachments: await Promise.all(copies),
      references: trimReferences([...body.references, original.providerMessageId].filter(Boolean)),
      quote: {
        messageId,
        kind: isForward ? 'forward' : 'reply',
        heading: getQuoteHeading(original, kind, dateText),
      },
    };
  }

  async function save({ id, threadId, to, cc, bcc, subject, ...draft }: Draft): Promise<void> {
    if (encodeUtf8(JSON.stringify(draft)).length > MAX_DRAFT_BYTES) {
      throw new AppError('mail-draft-too-long', `messageId ${id} exceeds ${MAX_DRAFT_BYTES} bytes`);
    }
    if ([to, cc, bcc].some(({ length }) => length > limits.recipientsPerMessage)) {
      throw new AppError('mail-too-many-recipients', `messageId ${id} exceeds the recipient limit`);
    }
    const fields = {
      ...summarizeBody({ bodyHtml: convertEditorHtml(draft.bodyHtml), attachments: draft.attachments }),
      to,
      cc,
      bcc,
      subject: toHeaderText(subject),
      receivedAt: connection.getServerTime(),
      draft,
    };
    const defaults: RecordFields<MailMessage> = {
      ...MAIL_FIELD_DEFAULTS,
      ...fields,
      threadId,
      folder: 'drafts',
      status: 'draft',
      read: true,
      starred: false,
      authorId: identity.memberId,
      authorKeyId: keyring.ownKey.keyId,
    };
    // `upsert` would wait until the whole mailbox has loaded.
    await sync.commit([messages.buildUpsert(id, defaults, fields)]);
  }

  return {
    create,
    createReply,
    save,

    async open(messageId) {
      const { id, threadId, to, cc, bcc, subject, draft, status } = await requireMessage(messageId);
      if (draft === null || status !== 'draft')
        throw new AppError('not-found', `messageId ${messageId} is not a draft`);
      return { id, threadId, to, cc, bcc, subject, ...draft };
    },

    async uploadAttachments({ attachments }, files) {
      const sizes = await Promise.all(files.map(({ uri }) => services.fileSystem.getSize(uri)));
      assertAttachmentBytes(
        sizes.reduce<number>((totalBytes, size) => totalBytes + (size ?? 0), getTotalBytes(attachments)),
      );
      const uploaded: MailAttachment[] = [];
      try {
        for (const file of files) uploaded.push({ ...(await blobs.uploadFile(file)), contentId: null });
        return uploaded;
      } catch (error) {
        for (const { blob } of uploaded) await blobs.cancelUpload(blob.blobId);
        throw error;
      }
    },

    async releaseAttachments(draftId, attachments) {
      const blobIds = attachments.map(({ blob }) => blob.blobId);
      for (const blobId of blobIds) await blobs.cancelUpload(blobId);
      if (blobIds.length > 0 && messages.get(draftId))
        await blobs.releaseBlobs(getMessagePath(draftId), blobIds);
    },
  };
}
