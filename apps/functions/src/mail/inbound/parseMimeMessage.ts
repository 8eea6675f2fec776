import { createHash } from 'node:crypto';
import { KB, limits, MB } from '@waxwing/core/limits';
import { toHeaderText } from '@waxwing/core/mail/headerText';
import { convertTextToHtml, escapeHtml, getContentIds } from '@waxwing/core/mail/mailHtml';
import { sanitizeMailHtml } from '@waxwing/core/mail/sanitizeMailHtml';
import type { MailBody } from '@waxwing/core/mail/schema';
import { parseMessageIds, trimReferences } from '@waxwing/core/mail/threading';
import PostalMime, { type Address, type Attachment, type Email, type Mailbox } from 'postal-mime';
import { convertHeadersToUtf8, findHeaderEnd } from './headerBlock';
import { InboundRefusal } from './inboundRefusal';

const MAX_NAME_LENGTH = 200;
const MAX_ADDRESS_LENGTH = 320;
const MAX_LISTED_ADDRESS_COUNT = 500;
/** Each attachment costs several transactions, so a message with more gets its source attached instead. */
const MAX_ATTACHMENT_COUNT = 100;
const MAX_SHOWN_MESSAGE_COUNT = 3;
const MAX_CALENDAR_BYTES = 1 * MB;
/** Larger than any body that a phone can show. The source is attached, so nothing is lost. */
const MAX_BODY_LENGTH = 5 * MB;
const LIMIT_ERROR_CODES = ['EMAXPARTCOUNT', 'EMAXNESTINGDEPTH'];
export const MIME_TYPE = /^[\w.+-]{1,60}\/[\w.+-]{1,120}$/;
const CALENDAR_MIME_TYPES = ['text/calendar', 'application/ics'];
/** What a web view can show as an image. It detects the format of `application/octet-stream` itself. */
const INLINE_MIME_TYPE = /^(image\/(png|x-png|p?jpe?g|gif|webp|bmp|svg\+xml)|application\/octet-stream)$/;
const UNREADABLE_NOTICE = 'This message could not be shown. The original is attached.';

export interface ParsedAttachment {
  /** Null when the part has no file name. */
  name: string | null;
  mime: string;
  /** Set only for an image that the body shows. */
  contentId: string | null;
  content: Uint8Array;
}

export interface MimeMessage {
  /** Equal for two deliveries of one message, whatever trace headers each route added. */
  fingerprint: string;
  /** The Message-ID, or a stand-in derived from the fingerprint. */
  providerMessageId: string;
  fromAddr: string;
  fromName: string;
  to: string[];
  cc: string[];
  subject: string;
  /** The Date header, which the sender chose. */
  sentAt: number | null;
  /** Lower-case keys, in the message's order. */
  headers: { key: string; value: string }[];
  /** Its `bodyHtml` is sanitized. */
  body: Omit<MailBody, 'attachments'>;
  attachments: ParsedAttachment[];
}

async function parseMimeParts(raw: Uint8Array): Promise<Email | null> {
  try {
    return await PostalMime.parse(raw, {
      forceRfc822Attachments: true,
      maxPartCount: limits.inboundPartCount,
      maxNestingDepth: limits.inboundPartDepth,
    });
  } catch (error) {
    if (!LIMIT_ERROR_CODES.includes(String((error as { code?: unknown }).code))) return null;
    const limit = `${limits.inboundPartCount} MIME parts or a depth of ${limits.inboundPartDepth}`;
    throw new InboundRefusal(413, `The message exceeds ${limit}`);
  }
}

function getMailboxes(addresses: Address[] = []): Mailbox[] {
  return addresses.flatMap((entry) => entry.group ?? [entry]);
}

function toAddress(address: string): string {
  return toHeaderText(address, MAX_ADDRESS_LENGTH).toLowerCase();
}

export function getAddresses(addresses: Address[] | undefined): string[] {
  const mailboxes = getMailboxes(addresses).slice(0, MAX_LISTED_ADDRESS_COUNT);
  return mailboxes.map(({ address }) => toAddress(address)).filter(Boolean);
}

function getContent({ content }: Attachment): Uint8Array {
  return typeof content === 'string' ? Buffer.from(content) : new Uint8Array(content);
}

function renderBody({ html = '', text = '' }: Email, onDepthLimit?: () => void): string {
  const sanitizedHtml = sanitizeMailHtml(html.slice(0, MAX_BODY_LENGTH), onDepthLimit);
  if (sanitizedHtml !== '') return sanitizedHtml;
  return text.trim() === '' ? '' : convertTextToHtml(text.slice(0, MAX_BODY_LENGTH));
}

/** Few phones can open an .eml file, so a small attached message is also shown below the body. */
async function renderAttachedMessages({ attachments }: Email): Promise<string> {
  const contents = attachments.filter(({ mimeType }) => mimeType === 'message/rfc822').map(getContent);
  let html = '';
  for (const content of contents
    .filter(({ length }) => length <= 512 * KB)
    .slice(0, MAX_SHOWN_MESSAGE_COUNT)) {
    const email = await parseMimeParts(content);
    if (email === null) continue;
    const heading = `Attached message from ${email.from?.address ?? 'an unknown sender'}: ${email.subject ?? ''}`;
    html += `<blockquote><p><b>${escapeHtml(toHeaderText(heading))}</b></p>${renderBody(email)}</blockquote>`;
  }
  return html;
}

function getHeader({ headers }: Email, name: string): string {
  return headers.find(({ key }) => key === name)?.value ?? '';
}

function parseUnsubscribe(email: Email): MailBody['unsubscribe'] {
  const urls = getHeader(email, 'list-unsubscribe').replace(/\s/g, '').split(/[<>]/);
  const webUrl = urls.find((url) => /^https?:\/\//i.test(url)) ?? null;
  const mailtoUrl = urls.find((url) => /^mailto:/i.test(url)) ?? null;
  if (webUrl === null && mailtoUrl === null) return null;
  const isOneClick =
    /one-click/i.test(getHeader(email, 'list-unsubscribe-post')) && /^https:/i.test(webUrl ?? '');
  return { webUrl, mailtoUrl, isOneClick };
}

function isCalendarPart(attachment: Attachment): boolean {
  return (
    CALENDAR_MIME_TYPES.includes(attachment.mimeType) && getContent(attachment).length <= MAX_CALENDAR_BYTES
  );
}

function parseCalendar({ attachments }: Email): MailBody['calendar'] {
  const part = attachments.find(isCalendarPart);
  if (part === undefined) return null;
  const text = Buffer.from(getContent(part)).toString();
  return { method: part.method ?? /^METHOD:(\w+)/im.exec(text)?.[1]?.toUpperCase() ?? 'PUBLISH', text };
}

/** Some mailers repeat the RFC 2231 charset in a later section of the name, where it is not syntax. */
function getFileName({ filename }: Attachment): string | null {
  return toHeaderText(filename?.replace(/utf-8''/gi, '') ?? '', MAX_NAME_LENGTH) || null;
}

function parseAttachments({ attachments }: Email, bodyHtml: string): ParsedAttachment[] {
  if (attachments.length === 0) return [];
  const shownContentIds = getContentIds(bodyHtml);
  const calendarPart = attachments.find(isCalendarPart);
  return attachments
    .filter((attachment) => attachment !== calendarPart || attachment.filename !== null)
    .map((attachment) => {
      const contentId = attachment.contentId?.replace(/^<|>$/g, '') ?? '';
      return {
        name: getFileName(attachment),
        mime: MIME_TYPE.test(attachment.mimeType) ? attachment.mimeType : 'application/octet-stream',
        contentId:
          shownContentIds.has(contentId) && INLINE_MIME_TYPE.test(attachment.mimeType) ? contentId : null,
        content: getContent(attachment),
      };
    });
}

async function parseContent(
  email: Email,
  raw: Buffer,
): Promise<{ bodyHtml: string; attachments: ParsedAttachment[] }> {
  let isTruncated = false;
  const bodyHtml = renderBody(email, () => (isTruncated = true)) + (await renderAttachedMessages(email));
  const attachments = parseAttachments(email, bodyHtml);
  const source = { name: 'Original message.eml', mime: 'message/rfc822', contentId: null, content: raw };
  if (
    attachments.length > MAX_ATTACHMENT_COUNT ||
    (email.html ?? email.text ?? '').length > MAX_BODY_LENGTH
  ) {
    return { bodyHtml, attachments: [source] };
  }
  const hasNoParts = email.html === undefined && email.text === undefined && email.attachments.length === 0;
  const hasBodyBytes = (): boolean => raw.toString('latin1', findHeaderEnd(raw)).trim() !== '';
  if (email.headers.length === 0 || (hasNoParts && hasBodyBytes()))
    return { bodyHtml: convertTextToHtml(UNREADABLE_NOTICE), attachments: [source] };
  return { bodyHtml, attachments: isTruncated ? [...attachments, source] : attachments };
}

/** The content counts too, so that nobody can suppress a message by sending its Message-ID first. */
function createFingerprint(email: Email, raw: Buffer): string {
  const hash = createHash('sha256');
  if (email.messageId === undefined) hash.update(raw);
  else
    hash
      .update(JSON.stringify([email.messageId, email.from, email.subject]))
      .update(raw.subarray(findHeaderEnd(raw)));
  return hash.digest('hex').slice(0, 32);
}

/**
 * Parses and sanitizes a message. One that cannot be parsed comes back with its source attached.
 * Throws `InboundRefusal` past the limits on MIME parts and depth.
 */
export async function parseMimeMessage(raw: Buffer): Promise<MimeMessage> {
  const email = (await parseMimeParts(convertHeadersToUtf8(raw))) ?? {
    headers: [],
    headerLines: [],
    attachments: [],
  };
  const { bodyHtml, attachments } = await parseContent(email, raw);
  const [from] = getMailboxes(email.from && [email.from]);
  const fingerprint = createFingerprint(email, raw);
  return {
    fingerprint,
    providerMessageId: parseMessageIds(email.messageId ?? '')[0] ?? `${fingerprint}@missing.invalid`,
    fromAddr: toAddress(from?.address ?? ''),
    fromName: toHeaderText(from?.name ?? '', MAX_NAME_LENGTH),
    to: getAddresses(email.to),
    cc: getAddresses(email.cc),
    subject: toHeaderText(email.subject ?? ''),
    sentAt: Date.parse(email.date ?? '') || null,
    headers: email.headers,
    body: {
      bodyHtml,
      references: trimReferences([
        ...parseMessageIds(email.references ?? ''),
        ...parseMessageIds(email.inReplyTo ?? ''),
      ]),
      replyTo: getAddresses(email.replyTo),
      unsubscribe: parseUnsubscribe(email),
      calendar: parseCalendar(email),
    },
    attachments,
  };
}
