import { createSnippet } from './mailHtml';
import type { MailAttachment, MailBody, MailSummary } from './schema';

export function createMailBody(fields: Partial<MailBody>): MailBody {
  return {
    bodyHtml: '',
    attachments: [],
    references: [],
    replyTo: [],
    unsubscribe: null,
    calendar: null,
    ...fields,
  };
}

/** The attachments that are listed, as opposed to the images that the body shows. */
export function getListedAttachments(attachments: readonly MailAttachment[]): MailAttachment[] {
  return attachments.filter(({ contentId }) => contentId === null);
}

export function getTotalBytes(attachments: readonly MailAttachment[]): number {
  return attachments.reduce((totalBytes, { blob }) => totalBytes + blob.sizeBytes, 0);
}

/** `bodyHtml` is sanitized. */
export function summarizeBody({
  bodyHtml,
  attachments,
}: Pick<MailBody, 'bodyHtml' | 'attachments'>): MailSummary {
  const listedAttachments = getListedAttachments(attachments);
  return {
    snippet: createSnippet(bodyHtml),
    attachmentCount: listedAttachments.length,
    firstAttachmentName: listedAttachments[0]?.name ?? null,
    isEndToEndEncrypted: false,
    draft: null,
  };
}
