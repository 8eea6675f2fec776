import { isValidAddress } from '@waxwing/core/emailAddress';
import { KB, limits } from '@waxwing/core/limits';
import { MAX_DRAFT_BYTES, type DraftContent } from '@waxwing/core/mail/schema';
import type { ExportState } from '@waxwing/core/transfer/exportState';
import type { Firestore } from 'firebase-admin/firestore';
import type { MimeMessage } from '../mail/inbound/parseMimeMessage';
import { getMessageId, type MessageFields } from '../mail/mailbox';
import { loadAddressRoute } from '../workspace/members';
import { convertToEditorHtml } from './editorHtml';

/** An upper bound for one attachment's name, type and blob reference in a draft's JSON. */
const ATTACHMENT_JSON_BYTES = 1.5 * KB;

export interface ImportedDraft {
  parsed: MimeMessage;
  fields: Partial<MessageFields>;
  content: Omit<DraftContent, 'attachments'>;
}

/** Empty, which is the main address, unless the member may send as `address`. */
async function resolveFromAddress(firestore: Firestore, memberId: string, address: string): Promise<string> {
  const route = isValidAddress(address) ? await loadAddressRoute(firestore, address) : null;
  return route?.memberIds.includes(memberId) ? address : '';
}

/** Returns null for a draft over the limits within which a device can save it. */
export async function buildImportedDraft(
  firestore: Firestore,
  memberId: string,
  parsed: MimeMessage & Pick<MessageFields, 'bcc'>,
  state: ExportState['draft'],
): Promise<ImportedDraft | null> {
  const { fromAddr, to, cc, bcc } = state ?? parsed;
  const quote = state?.quote ?? null;
  const ownHtml = parsed.body.bodyHtml.slice(0, quote ? state?.ownHtmlLength : undefined);
  const content = {
    fromAddr: await resolveFromAddress(firestore, memberId, fromAddr),
    bodyHtml: convertToEditorHtml(ownHtml),
    references: parsed.body.references,
    quote: quote && {
      messageId: getMessageId(memberId, quote.fingerprint),
      kind: quote.kind,
      heading: quote.heading,
    },
  };
  const sizeBytes =
    Buffer.byteLength(JSON.stringify(content)) + parsed.attachments.length * ATTACHMENT_JSON_BYTES;
  if (sizeBytes > MAX_DRAFT_BYTES || [to, cc, bcc].some(({ length }) => length > limits.recipientsPerMessage))
    return null;

  // The editor shows no images, so they become listed attachments. A quoted message still shows its own.
  const attachments = parsed.attachments.map((file) => (quote ? file : { ...file, contentId: null }));
  return {
    parsed: { ...parsed, attachments, body: { ...parsed.body, bodyHtml: content.bodyHtml } },
    // Sending assigns the sender and a new Message-ID.
    fields: {
      folder: 'drafts',
      status: 'draft',
      to,
      cc,
      bcc,
      fromAddr: '',
      fromName: '',
      providerMessageId: '',
    },
    content,
  };
}
