import { decryptItemWithKey } from '@waxwing/core/crypto/item';
import { decodeBase64 } from '@waxwing/core/encoding';
import { AppError } from '@waxwing/core/errors';
import type { BlobReference } from '@waxwing/core/crypto/blob';
import { toHeaderText } from '@waxwing/core/mail/headerText';
import { BODY_KIND, storedBodySchema, type MailBody } from '@waxwing/core/mail/schema';
import { readStoredBody } from '@waxwing/core/mail/storedBody';
import { convert } from 'html-to-text';
import MailComposer from 'nodemailer/lib/mail-composer';
import { readBlob } from '../../blobs/serverBlobs';
import { nodeCrypto } from '../../services/nodeCrypto';
import type { ServerServices } from '../../services/serverServices';
import type { OutboxEntry } from './outbox';

type ReadEntryBlob = (blob: BlobReference) => Promise<Buffer>;

const AUTO_REPLY_HEADERS = { 'Auto-Submitted': 'auto-replied', 'X-Auto-Response-Suppress': 'All' };

const PLAIN_TEXT_OPTIONS = {
  wordwrap: false as const,
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    { selector: 'img', format: 'skip' },
  ],
};

/** Reads each blob whose size `sendMail` checked at most once, whatever the encrypted body lists. */
function createBlobReader(services: ServerServices, blobIds: string[]): ReadEntryBlob {
  const unreadBlobIds = new Set(blobIds);
  return async (blob) => {
    if (!unreadBlobIds.delete(blob.blobId)) {
      throw new AppError('invalid-input', `blobId ${blob.blobId} is repeated or was not declared`);
    }
    return Buffer.from(await readBlob(services, blob));
  };
}

async function decryptBody({ mail, bodyKey }: OutboxEntry, readEntryBlob: ReadEntryBlob): Promise<MailBody> {
  const storedBody = await decryptItemWithKey(nodeCrypto, decodeBase64(bodyKey ?? ''), {
    context: { kind: BODY_KIND, itemId: mail.itemId, authorId: mail.authorId },
    cipherBody: mail.body.cipherBody,
    schema: storedBodySchema,
  });
  return readStoredBody(storedBody, readEntryBlob);
}

/** Builds the unsigned message. It has no Bcc header: those recipients are only in the SMTP envelope. */
export async function composeMime(services: ServerServices, entry: OutboxEntry): Promise<Buffer> {
  const { fromAddr, fromName, to, cc, subject, providerMessageId, references } = entry.headers;
  const readEntryBlob = createBlobReader(services, entry.blobIds);
  const { bodyHtml, attachments, calendar } = await decryptBody(entry, readEntryBlob);
  const bracketedReferences = references.map((id) => `<${id}>`);

  const parts = attachments.map(async ({ name, mime, contentId, blob }) => ({
    filename: toHeaderText(name),
    contentType: toHeaderText(mime),
    cid: contentId === null ? undefined : toHeaderText(contentId),
    content: await readEntryBlob(blob),
  }));
  return new MailComposer({
    from: { name: toHeaderText(fromName), address: fromAddr },
    to: to.length + cc.length > 0 ? to : 'undisclosed-recipients:;',
    cc,
    subject: toHeaderText(subject),
    messageId: `<${providerMessageId}>`,
    inReplyTo: bracketedReferences.at(-1),
    references: bracketedReferences,
    headers: entry.isAutoReply ? AUTO_REPLY_HEADERS : undefined,
    date: new Date(services.clock.now()),
    text: convert(bodyHtml, PLAIN_TEXT_OPTIONS) || ' ',
    html: bodyHtml,
    icalEvent: calendar ? { method: toHeaderText(calendar.method), content: calendar.text } : undefined,
    attachments: await Promise.all(parts),
    // The relay would convert bare line feeds after signing, which breaks the signature.
    newline: 'win',
    disableFileAccess: true,
    disableUrlAccess: true,
  })
    .compile()
    .build();
}
