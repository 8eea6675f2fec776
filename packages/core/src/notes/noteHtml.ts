import { createSnippet, getHtmlText } from '../mail/mailHtml';
import { sanitizeMailHtml } from '../mail/sanitizeMailHtml';

// Notes and mail have the same editor, so they share one HTML parser and one way to extract text.

const PREVIEW_SOURCE_LENGTH = 2000;

export function getNoteText(bodyHtml: string): string {
  return getHtmlText(sanitizeMailHtml(bodyHtml));
}

/** Reads only the start of `bodyHtml`, because it runs with every save. */
export function getNotePreview(bodyHtml: string): string {
  return createSnippet(sanitizeMailHtml(bodyHtml.slice(0, PREVIEW_SOURCE_LENGTH)));
}
