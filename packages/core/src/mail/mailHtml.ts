// Reads and writes the canonical HTML of `sanitizeMailHtml`, which needs no parser.
import { TRACKER_TAG } from './sanitizer/trackingPixels';

const SNIPPET_LENGTH = 140;
const LEADING_MARKUP_LENGTH = 8000;
const ESCAPED_CHARACTER = /[&<>"]/;
const UNESCAPES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"' };
const BLOCK_TAG = /<\/?(br|p|div|li|tr|td|th|h\d|blockquote|pre|hr)\b[^>]*>/g;
/** Not a single space: replacing each one with itself takes most of the time. */
const UNCOLLAPSED_WHITESPACE = /\s{2,}|[^\S ]/g;
const WEB_URL = /\bhttps?:\/\/[^\s<>"]*[^\s<>".,;:!?)\]']/g;

/** Desktop Outlook marks the quoted message only by the style of its header. */
const OUTLOOK_HEADER = 'div[style^="border:none;border-top:solid"][style*="padding:3.0pt 0"]';

/** How Apple Mail, Thunderbird, Gmail, Yahoo, Proton and Outlook mark the message that a reply quotes. */
export const QUOTE_SELECTORS = [
  'blockquote[type="cite"]',
  '.moz-cite-prefix',
  '.gmail_quote',
  '.yahoo_quoted',
  '.protonmail_quote',
  '#divRplyFwdMsg',
  '#divRplyFwdMsg ~ *',
  '#appendonsend ~ *',
  OUTLOOK_HEADER,
  `${OUTLOOK_HEADER} ~ *`,
  // Without `:is`, a web view that lacks `:has` would drop the whole list.
  `:is(div:has(> ${OUTLOOK_HEADER}:only-child) ~ *)`,
];
const QUOTE_MARKER =
  /type="cite"|class="[^"]*(moz-cite-prefix|gmail_quote|yahoo_quoted|protonmail_quote)|id="divRplyFwdMsg"|style="border:none;border-top:solid[^"]*padding:3\.0pt 0/;

export function escapeHtml(text: string): string {
  // Most texts need no escape, and `test` is several times faster than a `replace` that finds nothing.
  if (!ESCAPED_CHARACTER.test(text)) return text;
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;');
}

function unescapeHtml(html: string): string {
  return html.replace(/&(amp|lt|gt|quot);/g, (entity, name: string) => UNESCAPES[name] ?? entity);
}

export function removeStyleSheets(html: string): string {
  return html.replace(/<style>[^<]*<\/style>/g, '');
}

/** The visible text, with whitespace collapsed. */
export function getHtmlText(html: string): string {
  const text = removeStyleSheets(html)
    .replace(BLOCK_TAG, ' ')
    .replace(/<[^>]*>/g, '');
  // Newsletters pad their preview text with invisible characters.
  return unescapeHtml(text)
    .replace(/[\u00ad\u200b\u200c]|\u034f/g, '')
    .replace(UNCOLLAPSED_WHITESPACE, ' ')
    .trim();
}

/** The start of `html`, cut before a tag and outside a style sheet. */
function getLeadingHtml(html: string): string {
  const end = html.indexOf('<', LEADING_MARKUP_LENGTH);
  if (end < 0) return html;
  return html.slice(0, html.startsWith('</style>', end) ? end + '</style>'.length : end);
}

function getUnquotedHtml(html: string): string {
  const markerIndex = html.search(QUOTE_MARKER);
  return markerIndex < 0 ? html : html.slice(0, Math.max(0, html.lastIndexOf('<', markerIndex)));
}

/** True when the message has text of its own followed by a quoted one. */
export function hasFoldableQuote(html: string): boolean {
  const unquotedHtml = getUnquotedHtml(html);
  return unquotedHtml.length < html.length && getHtmlText(unquotedHtml) !== '';
}

export function createSnippet(html: string): string {
  // The start of a long message usually has enough text.
  const leadingText = getHtmlText(getUnquotedHtml(getLeadingHtml(html)));
  const text =
    leadingText.length >= SNIPPET_LENGTH
      ? leadingText
      : getHtmlText(getUnquotedHtml(html)) || getHtmlText(html);
  return Array.from(text.slice(0, 2 * SNIPPET_LENGTH))
    .slice(0, SNIPPET_LENGTH)
    .join('');
}

export function containsRemoteImage(html: string): boolean {
  return /<img src="http/i.test(html);
}

export function countTrackers(html: string): number {
  return html.split(TRACKER_TAG).length - 1;
}

/** Replaces the source of each image, or removes the source where `resolveSource` returns null. */
export function replaceImageSources(html: string, resolveSource: (source: string) => string | null): string {
  return html.replace(/<img src="([^"]*)"/g, (_tag, source: string) => {
    const resolvedSource = resolveSource(unescapeHtml(source));
    return resolvedSource === null ? '<img' : `<img src="${escapeHtml(resolvedSource)}"`;
  });
}

/** The content id that an image source refers to, or null for any other source. */
export function getContentId(source: string): string | null {
  return /^cid:/i.test(source) ? source.slice('cid:'.length).replaceAll('%40', '@') : null;
}

export function getContentIds(html: string): Set<string> {
  const sources = Array.from(html.matchAll(/<img src="(cid:[^"]*)"/gi), ([, source = '']) =>
    unescapeHtml(source),
  );
  return new Set(sources.flatMap((source) => getContentId(source) ?? []));
}

/** Anchors can nest, across a table cell even in a browser. Text belongs to the innermost one with a URL. */
export function getLinks(html: string): { url: string; html: string }[] {
  const links: { url: string; html: string }[] = [];
  const openLinks: ((typeof links)[number] | undefined)[] = [];
  for (const part of html.split(/(<a(?: [^>]*)?>|<\/a>)/)) {
    const openLink = openLinks.at(-1);
    const url = /^<a href="([^"]*)"/.exec(part)?.[1];
    if (url !== undefined) links.push({ url: unescapeHtml(url), html: '' });
    if (/^<a[ >]/.test(part)) openLinks.push(url === undefined ? openLink : links.at(-1));
    else if (part === '</a>') openLinks.pop();
    else if (openLink) openLink.html += part;
  }
  return links;
}

function linkUrls(text: string): string {
  let html = '';
  let offset = 0;
  for (const { 0: url, index } of text.matchAll(WEB_URL)) {
    const escapedUrl = escapeHtml(url);
    html += `${escapeHtml(text.slice(offset, index))}<a href="${escapedUrl}">${escapedUrl}</a>`;
    offset = index + url.length;
  }
  return html + escapeHtml(text.slice(offset));
}

/** Every line of `block` is quoted, or none is. */
function convertBlockToHtml(block: string): string {
  const isQuoted = block.startsWith('>');
  const lines = linkUrls(isQuoted ? block.replace(/(^|\n)> ?/g, '$1') : block);
  const html = `<div style="white-space:pre-wrap">${lines.replaceAll('\n', '<br />')}</div>`;
  return isQuoted ? `<blockquote type="cite">${html}</blockquote>` : html;
}

/** Returns canonical HTML in which URLs are links and lines that start with `>` are a quote. */
export function convertTextToHtml(text: string): string {
  const lines = text.trimEnd().replaceAll('\r\n', '\n');
  let html = '';
  let start = 0;
  do {
    const blockLength = lines.slice(start).search(lines[start] === '>' ? /\n(?!>)|$/ : /\n>|$/);
    html += convertBlockToHtml(lines.slice(start, start + blockLength));
    start += blockLength + 1;
  } while (start < lines.length);
  return html;
}
