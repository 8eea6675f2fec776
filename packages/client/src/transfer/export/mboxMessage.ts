import { encodeUtf8 } from '@waxwing/core/encoding';
import type { MailAttachment, MailBody, MailMessage } from '@waxwing/core/mail/schema';
import { EXPORT_STATE_HEADER, type ExportState } from '@waxwing/core/transfer/exportState';
import { buildExportState } from './buildExportState';
import {
  createLeafPart,
  createMultipart,
  encodeBase64Lines,
  encodePhrase,
  encodeText,
  foldItems,
  formatAddresses,
  formatBracketed,
  formatEntity,
  formatUrls,
  type Headers,
  type MimePart,
  type Segment,
} from './mime';

const GMAIL_FOLDER_NAMES: Record<ExportState['folder'], string> = {
  inbox: 'Inbox',
  snoozed: 'Inbox',
  sent: 'Sent',
  drafts: 'Drafts',
  archive: 'Archived',
  spam: 'Spam',
  trash: 'Trash',
};
/** MIME does not allow base64 for the first two. A parser treats a calendar as an invitation, and rewrites it. */
const RESERVED_TYPE = /^(message\/|multipart\/|text\/calendar$|application\/ics$)/i;

export interface ExportedAttachment extends Omit<MailAttachment, 'blob'> {
  content: Uint8Array;
}

export interface ExportedMail {
  message: MailMessage;
  body: Omit<MailBody, 'attachments'>;
  attachments: ExportedAttachment[];
  labels: ExportState['labels'];
}

function createAttachmentPart({ name, mime, contentId, content }: ExportedAttachment): MimePart {
  const isTypeUsable = /^[\w.+-]+\/[\w.+-]+$/.test(mime) && !RESERVED_TYPE.test(mime);
  const phrase = encodePhrase(name);
  const fileName = phrase.startsWith('"') ? phrase : `"${phrase}"`;
  return createLeafPart(
    {
      'Content-Type': isTypeUsable ? mime : 'application/octet-stream',
      'Content-Disposition': `${contentId === null ? 'attachment' : 'inline'}; filename=${fileName}`,
      'Content-ID': contentId === null ? undefined : formatBracketed(contentId),
    },
    content,
  );
}

function createCalendarPart({ method, text }: NonNullable<MailBody['calendar']>): MimePart {
  const contentType = `text/calendar; charset=utf-8; method=${method.replace(/\W/g, '')}`;
  return createLeafPart({ 'Content-Type': contentType }, encodeUtf8(text));
}

function buildStateHeaders(state: ExportState): Headers {
  const { folder, read, starred, labels } = state;
  const gmailLabels = [
    GMAIL_FOLDER_NAMES[folder],
    read ? 'Opened' : 'Unread',
    ...(starred ? ['Starred'] : []),
    ...labels.map(({ name }) => `"${name.replaceAll('"', '""')}"`),
  ];
  return {
    [EXPORT_STATE_HEADER]: foldItems(encodeBase64Lines(encodeUtf8(JSON.stringify(state)))),
    'X-Gmail-Labels': encodeText(gmailLabels.join(',')),
    Status: read ? 'RO' : 'O',
    'X-Status': (starred ? 'F' : '') + (folder === 'drafts' ? 'T' : ''),
  };
}

function buildMessageHeaders({ message, body: { references, replyTo, unsubscribe } }: ExportedMail): Headers {
  const { fromName, fromAddr, providerMessageId } = message;
  return {
    Date: new Date(message.receivedAt).toUTCString().replace('GMT', '+0000'),
    From: `${fromName && encodePhrase(fromName)} ${formatBracketed(fromAddr)}`.trim(),
    'Reply-To': formatAddresses(replyTo),
    To: formatAddresses(message.to),
    Cc: formatAddresses(message.cc),
    Bcc: formatAddresses(message.bcc),
    Subject: encodeText(message.subject),
    'Message-ID': providerMessageId && formatBracketed(providerMessageId),
    'In-Reply-To': foldItems(references.slice(-1).map(formatBracketed)),
    References: foldItems(references.map(formatBracketed)),
    'List-Unsubscribe': formatUrls([unsubscribe?.webUrl, unsubscribe?.mailtoUrl].flatMap((url) => url ?? [])),
    'List-Unsubscribe-Post': unsubscribe?.isOneClick ? 'List-Unsubscribe=One-Click' : undefined,
    'MIME-Version': '1.0',
  };
}

/** `From MAILER-DAEMON Tue Mar 05 09:30:00 2024` */
function formatSeparator(time: number): string {
  const [weekday, day, month, year, clockTime] = new Date(time).toUTCString().split(/,? /);
  return `From MAILER-DAEMON ${weekday} ${month} ${day} ${clockTime} ${year}`;
}

/** One mbox entry. Every body is base64, so no line needs the "From " escape. */
export function serializeMboxMessage(mail: ExportedMail): Segment[] {
  const { bodyHtml, calendar } = mail.body;
  const images = mail.attachments.filter(({ contentId }) => contentId !== null);
  const files = mail.attachments.filter(({ contentId }) => contentId === null);
  const html = createLeafPart({ 'Content-Type': 'text/html; charset=utf-8' }, encodeUtf8(bodyHtml));
  const root = createMultipart('mixed', createMultipart('related', html, images.map(createAttachmentPart)), [
    ...(calendar ? [createCalendarPart(calendar)] : []),
    ...files.map(createAttachmentPart),
  ]);
  const state = buildExportState(mail.message, {
    labels: mail.labels,
    attachmentTypes: [...images, ...files].map(({ mime }) => mime),
  });
  const headers = {
    ...buildStateHeaders(state),
    ...buildMessageHeaders(mail),
    ...root.headers,
  };
  return [`${formatSeparator(mail.message.receivedAt)}\n`, ...formatEntity(headers, root.body), '\n\n'];
}
