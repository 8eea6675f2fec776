import { escapeHtml } from '../mailHtml';
import type { ElementType } from './htmlElements';
import type { Attributes } from './htmlReader';
import { getFlexibleWidthCss, MAX_FIXED_WIDTH_PX, sanitizeCss } from './sanitizeCss';
import { isHiddenElement, isTrackingPixel, TRACKER_TAG, type StyleSheetVisibility } from './trackingPixels';

export interface SanitizedTag {
  html: string;
  /** What to write instead inside a hidden element. */
  htmlIfHidden: string;
  isHidden: boolean;
}

/** None of these can fetch or run, once `style` has passed `sanitizeCss`. */
const LAYOUT_ATTRIBUTES = new Set(
  `align bgcolor border cellpadding cellspacing class color colspan dir face height id lang rowspan size span
  start style title type valign width`.split(/\s+/),
);
/** A browser shrinks these below their stated width by itself. */
const SHRINKABLE_NAMES = new Set(['td', 'th', 'col', 'colgroup', 'img']);

const LINK_URL = /^(https?:\/\/|mailto:|tel:)/i;
const REMOTE_URL = /^https?:\/\//i;
const EMBEDDED_IMAGE_URL = /^(cid:|data:image\/(png|gif|jpeg|webp)[;,])/i;
const PIXEL_WIDTH = /^\d+(px)?$/;

/** Sanitizes `style`, and turns a fixed width into a maximum width. */
function adjustLayout(tagName: string, attributes: Attributes): void {
  const isWidthFitted = !SHRINKABLE_NAMES.has(tagName);
  const { style, width } = attributes;
  if (style) attributes.style = sanitizeCss(style, { isWidthFitted });
  if (!isWidthFitted || width === undefined || !PIXEL_WIDTH.test(width)) return;
  const widthPx = Number.parseInt(width, 10);
  if (widthPx <= MAX_FIXED_WIDTH_PX) return;
  attributes.style = `${getFlexibleWidthCss(`${widthPx}px`)};${attributes.style ?? ''}`;
  attributes.width = undefined;
}

/** A browser ignores tabs and line breaks anywhere in a URL, so the checks must not see them either. */
function normalizeUrl(url = ''): string {
  return url.trim().replace(/[\t\n\r]/g, '');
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

function sanitizeImageTag(attributes: Attributes, isHidden: boolean): SanitizedTag {
  const url = normalizeUrl(attributes.src);
  const isRemote = REMOTE_URL.test(url);
  const source = isRemote || EMBEDDED_IMAGE_URL.test(url) ? serializeAttribute('src', url) : '';
  const html =
    isRemote && isTrackingPixel(url, attributes)
      ? TRACKER_TAG
      : `<img${source}${serializeLayoutAttributes('img', attributes)} />`;
  return { html, htmlIfHidden: isRemote ? TRACKER_TAG : html, isHidden };
}

/** Writes an allowed element's start tag with its allowed attributes. Mutates `attributes`. */
export function sanitizeStartTag(
  type: ElementType,
  attributes: Attributes,
  visibility: StyleSheetVisibility,
): SanitizedTag {
  const { outputName: name, isVoid } = type;
  adjustLayout(name, attributes);
  const isHidden = isHiddenElement(attributes, visibility);
  if (name === 'img') return sanitizeImageTag(attributes, isHidden);
  const url = name === 'a' ? normalizeUrl(attributes.href) : '';
  const target = LINK_URL.test(url) ? serializeAttribute('href', url) : '';
  const html = `<${name}${target}${serializeLayoutAttributes(name, attributes)}${isVoid ? ' />' : '>'}`;
  return { html, htmlIfHidden: html, isHidden };
}
