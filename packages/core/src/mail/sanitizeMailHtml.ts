import { Parser, type Handler } from 'htmlparser2';
import { escapeHtml } from './mailHtml';
import { getFlexibleWidthCss, MAX_FIXED_WIDTH_PX, sanitizeCss } from './sanitizeCss';
import {
  addStyleSheet,
  isHiddenElement,
  isTrackingPixel,
  TRACKER_CLASS,
  type Attributes,
  type StyleSheetVisibility,
} from './trackingPixels';

function createNameSet(names: string): ReadonlySet<string> {
  return new Set(names.split(/\s+/));
}

/** `style` is written separately, because its content is CSS. Any other element is replaced by its content. */
const ALLOWED_TAGS = createNameSet(
  `a abbr address article aside b bdi bdo big blockquote br caption center cite code col colgroup dd del dfn
  div dl dt em figcaption figure font footer h1 h2 h3 h4 h5 h6 header hr i img ins kbd li main mark nav ol p
  pre q s samp section small span strike strong sub sup table tbody td tfoot th thead time tr tt u ul var wbr`,
);
const VOID_TAGS = createNameSet('br col hr img wbr');
/** Removed together with their content. */
const OPAQUE_TAGS = createNameSet('script title textarea option xmp svg math iframe object template');
/** A browser shrinks these below their stated width by itself. */
const SHRINKABLE_TAGS = createNameSet('td th col colgroup img');

/** None of these can fetch or run, once `style` has passed `sanitizeCss`. */
const LAYOUT_ATTRIBUTES = createNameSet(
  `align bgcolor border cellpadding cellspacing class color colspan dir face height id lang rowspan size span
  start style title type valign width`,
);

const LINK_URL = /^(https?:\/\/|mailto:|tel:)/i;
const REMOTE_URL = /^https?:\/\//i;
const EMBEDDED_IMAGE_URL = /^(cid:|data:image\/(png|gif|jpeg|webp)[;,])/i;
const PIXEL_WIDTH = /^\d+(px)?$/;
/** Input from the first element that is nested deeper is discarded, which bounds memory and layout time. */
const MAX_ELEMENT_DEPTH = 1000;

interface OpenElement {
  tagName: string;
  /** Empty for an element that is void or not written. */
  endTag: string;
  /** Inherited by descendants, like `isHidden`. */
  contentKind: 'markup' | 'css' | 'discarded';
  isHidden: boolean;
}

const ROOT_ELEMENT: OpenElement = { tagName: '', endTag: '', contentKind: 'markup', isHidden: false };

/** Sanitizes `style`, and turns a fixed width into a maximum width. Mutates `attributes`. */
function adjustLayout(tagName: string, attributes: Attributes): void {
  const isWidthFitted = !SHRINKABLE_TAGS.has(tagName);
  const { style, width } = attributes;
  if (style) attributes.style = sanitizeCss(style, { isWidthFitted });
  if (!isWidthFitted || width === undefined || !PIXEL_WIDTH.test(width)) return;
  const widthPx = Number.parseInt(width, 10);
  if (widthPx <= MAX_FIXED_WIDTH_PX) return;
  attributes.style = `${getFlexibleWidthCss(`${widthPx}px`)};${attributes.style ?? ''}`;
  attributes.width = undefined;
}

function serializeAttribute(name: string, value: string): string {
  return ` ${name}="${escapeHtml(value)}"`;
}

function serializeLayoutAttributes(tagName: string, attributes: Attributes): string {
  let html = '';
  for (const name in attributes) {
    const value = attributes[name];
    if (value && LAYOUT_ATTRIBUTES.has(name)) html += serializeAttribute(name, value);
    else if (name === 'alt' && tagName === 'img') html += serializeAttribute(name, value ?? '');
  }
  return html;
}

function serializeImage(attributes: Attributes, isHidden: boolean): string {
  const url = attributes.src?.trim() ?? '';
  const isRemote = REMOTE_URL.test(url);
  if (isRemote && (isHidden || isTrackingPixel(url, attributes))) return `<img class="${TRACKER_CLASS}" />`;
  const source = isRemote || EMBEDDED_IMAGE_URL.test(url) ? serializeAttribute('src', url) : '';
  return `<img${source}${serializeLayoutAttributes('img', attributes)} />`;
}

function serializeStartTag(tagName: string, attributes: Attributes, isHidden: boolean): string {
  if (tagName === 'img') return serializeImage(attributes, isHidden);
  const url = tagName === 'a' ? attributes.href?.trim() : undefined;
  const target = url !== undefined && LINK_URL.test(url) ? serializeAttribute('href', url) : '';
  const tagEnd = VOID_TAGS.has(tagName) ? ' />' : '>';
  return `<${tagName}${target}${serializeLayoutAttributes(tagName, attributes)}${tagEnd}`;
}

/**
 * Writes new HTML from the parser's events, and copies no markup from the input: names come from the
 * allow-lists, and every value and text is escaped. So input that a browser would parse differently than
 * htmlparser2 can change the layout, but cannot add an element or an attribute.
 */
class SanitizingHandler implements Partial<Handler> {
  html = '';
  isTruncated = false;
  private css = '';
  private parser: Parser | null = null;
  private current = ROOT_ELEMENT;
  private readonly ancestors: OpenElement[] = [];
  private readonly visibility: StyleSheetVisibility = { hiddenNames: new Set(), shownNames: new Set() };

  onparserinit(parser: Parser): void {
    this.parser = parser;
  }

  onopentag(tagName: string, attributes: Attributes): void {
    if (this.ancestors.length === MAX_ELEMENT_DEPTH) return this.truncate();
    const parent = this.current;
    this.ancestors.push(parent);
    this.current = { tagName, endTag: '', contentKind: parent.contentKind, isHidden: parent.isHidden };
    if (parent.contentKind !== 'markup') return;
    if (tagName === 'style') this.current.contentKind = 'css';
    else if (OPAQUE_TAGS.has(tagName)) this.current.contentKind = 'discarded';
    else this.writeStartTag(tagName === 'body' ? 'div' : tagName, attributes);
  }

  ontext(text: string): void {
    if (this.current.contentKind === 'markup') this.html += escapeHtml(text);
    else if (this.current.contentKind === 'css') this.css += text;
  }

  onclosetag(tagName: string): void {
    // The parser also closes an element whose start tag the end of the input cut off.
    if (tagName !== this.current.tagName) return;
    if (this.current.contentKind === 'css') this.writeStyleSheet();
    this.html += this.current.endTag;
    this.current = this.ancestors.pop() ?? ROOT_ELEMENT;
  }

  private writeStartTag(tagName: string, attributes: Attributes): void {
    if (!ALLOWED_TAGS.has(tagName)) return;
    adjustLayout(tagName, attributes);
    this.current.isHidden ||= isHiddenElement(attributes, this.visibility);
    this.html += serializeStartTag(tagName, attributes, this.current.isHidden);
    if (!VOID_TAGS.has(tagName)) this.current.endTag = `</${tagName}>`;
  }

  private writeStyleSheet(): void {
    const css = sanitizeCss(this.css, { isWidthFitted: true });
    addStyleSheet(this.visibility, css);
    this.html += `<style>${css}</style>`;
    this.css = '';
  }

  private truncate(): void {
    this.isTruncated = true;
    this.parser?.pause();
    while (this.ancestors.length > 0) this.onclosetag(this.current.tagName);
  }
}

/**
 * Returns HTML without scripts, forms, frames or tracking pixels, whose only remote references are
 * `img src` and `a href`. The output is canonical: lower-case tags, double-quoted attributes with `src`
 * or `href` first, and no `<`, `>` or `"` in a value. `mailHtml.ts` relies on that.
 * Calls `onDepthLimit` when the output is truncated because the nesting exceeds `MAX_ELEMENT_DEPTH`.
 */
export function sanitizeMailHtml(html: string, onDepthLimit?: () => void): string {
  const handler = new SanitizingHandler();
  new Parser(handler).end(html);
  if (handler.isTruncated) onDepthLimit?.();
  return handler.html.trim();
}
