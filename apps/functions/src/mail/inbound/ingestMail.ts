import type { BlobReference } from '@waxwing/core/crypto/blob';
import type { PublicKey } from '@waxwing/core/crypto/keyPair';
import { summarizeBody } from '@waxwing/core/mail/body';
import { MAIL_FIELD_DEFAULTS, type DraftContent, type MailAttachment } from '@waxwing/core/mail/schema';
import { toStoredBody } from '@waxwing/core/mail/storedBody';
import { collectBlob } from '../../blobs/holders';
import { storeBlob } from '../../blobs/serverBlobs';
import type { MemberReference } from '../../feature';
import type { ServerServices } from '../../services/serverServices';
import { encryptMail } from '../encryptMail';
import { getMessageId, getMessageReference, storeMessage, type MessageFields } from '../mailbox';
import { notifyNewMail } from '../notifyNewMail';
import type { MimeMessage } from './parseMimeMessage';

export interface Mailbox extends MemberReference {
  publicKey: PublicKey;
}

export interface IngestOptions {
  /** Replace the defaults: unread in the inbox, received now, and not authenticated. */
  fields?: Partial<MessageFields>;
  /** For a message whose thread is already known. */
  threadId?: string;
  /** Makes the message an editable draft, with the message's attachments. */
  draft?: Omit<DraftContent, 'attachments'>;
  /** Live mail sends a push if it is unread in the inbox, and may take the workspace 10% over its quota. */
  isLive: boolean;
}

type StoreBytes = (content: Uint8Array) => Promise<BlobReference>;

function getDefaultName(mime: string): string {
  if (mime === 'message/rfc822') return 'Attached message.eml';
  if (/^(message|text)\//.test(mime)) return 'Details.txt';
  return `Attachment.${/\/(\w{2,4})$/.exec(mime)?.[1] ?? 'bin'}`;
}

async function storeAttachments(
  { attachments }: MimeMessage,
  storeBytes: StoreBytes,
): Promise<MailAttachment[]> {
  const stored: MailAttachment[] = [];
  for (const { name, mime, contentId, content } of attachments) {
    stored.push({ name: name ?? getDefaultName(mime), mime, contentId, blob: await storeBytes(content) });
  }
  return stored;
}

function getDefaultFields(
  { fromAddr, fromName, to, cc, subject, providerMessageId }: MimeMessage,
  now: number,
): MessageFields {
  return {
    ...MAIL_FIELD_DEFAULTS,
    fromAddr,
    fromName,
    to,
    cc,
    subject,
    providerMessageId,
    bcc: [],
    folder: 'inbox',
    status: 'received',
    receivedAt: now,
    read: false,
    starred: false,
  };
}

/**
 * Encrypts the result of `parseMimeMessage` to one member and stores it. `isNew` is false for a message that the
 * mailbox already had. Throws `storage-full`.
 */
export async function ingestMail(
  services: ServerServices,
  mailbox: Mailbox,
  parsed: MimeMessage,
  options: IngestOptions,
): Promise<{ messageId: string; isNew: boolean }> {
  const { memberId, publicKey } = mailbox;
  const { fingerprint } = parsed;
  const messageId = getMessageId(memberId, fingerprint);
  const reference = getMessageReference(services.firestore, messageId);
  // `storeMessage` detects a duplicate too, so this read only spares storing the attachments again.
  if (parsed.attachments.length > 0 && (await reference.get()).exists) return { messageId, isNew: false };

  const fields = { ...getDefaultFields(parsed, services.clock.now()), ...options.fields };
  const blobIds: string[] = [];
  const storeBytes: StoreBytes = async (content) => {
    const blob = await storeBlob(services, mailbox, content, { isInbound: options.isLive });
    blobIds.push(blob.blobId);
    return blob;
  };

  let isNew: boolean;
  try {
    const body = { ...parsed.body, attachments: await storeAttachments(parsed, storeBytes) };
    const draft = options.draft ? { ...options.draft, attachments: body.attachments } : null;
    const content = {
      summary: { ...summarizeBody(body), draft },
      body: await toStoredBody(body, storeBytes),
    };
    const { mail } = await encryptMail(messageId, content, { [memberId]: publicKey });
    isNew = await storeMessage(services, mailbox, {
      fingerprint,
      fields,
      references: body.references,
      threadId: options.threadId,
      mail,
      blobIds,
    });
  } catch (error) {
    // Each retry stores new blobs. One that has its holder stays, since the commit may have succeeded.
    for (const blobId of blobIds) await collectBlob(services, blobId, []);
    throw error;
  }

  // A parallel delivery of the same message won.
  if (!isNew) for (const blobId of blobIds) await collectBlob(services, blobId, [reference.path]);
  if (isNew && options.isLive && fields.folder === 'inbox' && !fields.read)
    await notifyNewMail(services, memberId);
  return { messageId, isNew };
}
