import { createMailBody } from '@waxwing/core/mail/body';
import {
  convertTextToHtml,
  getContentId,
  removeStyleSheets,
  replaceImageSources,
} from '@waxwing/core/mail/mailHtml';
import { sanitizeMailHtml } from '@waxwing/core/mail/sanitizeMailHtml';
import type { DraftContent, MailBody } from '@waxwing/core/mail/schema';

const QUOTE_STYLE = 'margin:0 0 0 0.8ex;padding-left:1ex;border-left:2px solid #cccccc';

/** The editor makes each line a paragraph, which other mail apps would show double-spaced. */
export function convertEditorHtml(editorHtml: string): string {
  return sanitizeMailHtml(editorHtml)
    .replace(/<p><\/p>/g, '<p><br /></p>')
    .replace(/<(\/?)p(?=[ >])/g, '<$1div');
}

function buildQuoteHtml({ quote, attachments }: DraftContent, quotedHtml: string | null): string {
  if (quote === null || quotedHtml === null) return '';
  // The original's style sheet could hide or alter the new text.
  const html = replaceImageSources(removeStyleSheets(quotedHtml), (source) => {
    const contentId = getContentId(source);
    return contentId === null || attachments.some((attachment) => attachment.contentId === contentId)
      ? source
      : null;
  }).replace(/<img(?! src=)[^>]*>/g, '');
  const heading = convertTextToHtml(quote.heading);
  return quote.kind === 'forward'
    ? `<br />${heading}<br />${html}`
    : `<div class="moz-cite-prefix"><br />${heading}</div><blockquote type="cite" style="${QUOTE_STYLE}">${html}</blockquote>`;
}

/** `quotedHtml` is the sanitized body of the quoted message, or null when that was deleted. */
export function buildOutgoingBody(draft: DraftContent, quotedHtml: string | null): MailBody {
  const { attachments, references } = draft;
  return createMailBody({
    bodyHtml: convertEditorHtml(draft.bodyHtml) + buildQuoteHtml(draft, quotedHtml),
    attachments,
    references,
  });
}
