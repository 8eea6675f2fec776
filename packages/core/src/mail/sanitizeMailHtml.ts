import sanitizeHtml, { type Attributes, type IOptions, type Tag } from 'sanitize-html';
import { getFlexibleWidthCss, MAX_FIXED_WIDTH_PX, sanitizeCss } from './sanitizeCss';

/** What stays where a tracking pixel was, so that the reader can be told how many were removed. */
export const TRACKER_CLASS = 'waxwing-tracker';

// sanitize-html searches these lists for every tag, attribute and text, so the frequent names come first.
const ALLOWED_TAGS =
  `td tr a div span p br img table tbody b strong font h1 h2 h3 li ul i em th style abbr address article
  aside bdi bdo big blockquote caption center cite code col colgroup dd del dfn dl dt figcaption figure
  footer h4 h5 h6 header hr ins kbd main mark nav ol pre q s samp section small strike sub sup tfoot thead
  time tt u var wbr`.split(/\s+/);

const LAYOUT_ATTRIBUTES =
  `style class width height align valign bgcolor border cellpadding cellspacing color colspan dir face id
  lang rowspan size span start title type`.split(/\s+/);

/** Removed together with their content. */
const OPAQUE_TAGS = 'script title textarea option xmp svg math iframe object template'.split(' ');

/** A browser shrinks these below their stated width by itself. */
const SHRINKABLE_TAGS = new Set(['td', 'th', 'col', 'colgroup', 'img']);

const LINK_URL = /^(https?:\/\/|mailto:|tel:)/i;
const REMOTE_URL = /^https?:\/\//i;
const EMBEDDED_IMAGE_URL = /^(cid:|data:image\/(png|gif|jpeg|webp)[;,])/i;
const HIDDEN_OR_TINY_STYLE =
  /display\s*:\s*none|visibility\s*:\s*hidden|(^|[;\s])(opacity\s*:\s*0|(max-)?(width|height)\s*:\s*[0-3](px)?)\s*(!|;|$)/i;
const TRACKER_PATH = /\/(wf\/open|track\/open|e\/o\/|open\.(gif|aspx|php)|(pixel|beacon)(\.\w+)?(\?|$))/i;
const MAX_TRACKER_SIZE_PX = 3;
/** sanitize-html discards all input from the first element that is nested deeper, and does not report it. */
const MAX_ELEMENT_DEPTH = 1000;

function isTrackingPixel({ src = '', width = '', height = '', style = '' }: Attributes): boolean {
  const isTiny = [width, height].some((size) => Number.parseFloat(size) <= MAX_TRACKER_SIZE_PX);
  return isTiny || HIDDEN_OR_TINY_STYLE.test(style) || TRACKER_PATH.test(src);
}

function transformImage(tagName: string, { src: source = '', ...attribs }: Attributes): Tag {
  const src = source.trim();
  if (REMOTE_URL.test(src) && isTrackingPixel({ ...attribs, src })) {
    return { tagName, attribs: { class: TRACKER_CLASS } };
  }
  return {
    tagName,
    attribs: REMOTE_URL.test(src) || EMBEDDED_IMAGE_URL.test(src) ? { src, ...attribs } : attribs,
  };
}

function transformLink(tagName: string, { href: target = '', ...attribs }: Attributes): Tag {
  const href = target.trim();
  return { tagName, attribs: LINK_URL.test(href) ? { href, ...attribs } : attribs };
}

function transformLayout(tagName: string, attribs: Attributes): Tag {
  const isWidthFitted = !SHRINKABLE_TAGS.has(tagName);
  if (attribs.style) attribs.style = sanitizeCss(attribs.style, { isWidthFitted });
  const width = /^\d+(px)?$/.test(attribs.width ?? '') ? Number.parseInt(attribs.width ?? '', 10) : 0;
  if (isWidthFitted && width > MAX_FIXED_WIDTH_PX) {
    attribs.style = `${getFlexibleWidthCss(`${width}px`)};${attribs.style ?? ''}`;
    delete attribs.width;
  }
  return { tagName, attribs };
}

const OPTIONS: IOptions = {
  allowedTags: ALLOWED_TAGS,
  allowedAttributes: { '*': LAYOUT_ATTRIBUTES, a: ['href'], img: ['src', 'alt'] },
  allowedSchemes: ['http', 'https', 'mailto', 'tel'],
  allowedSchemesByTag: { img: ['http', 'https', 'cid', 'data'] },
  nonTextTags: OPAQUE_TAGS,
  // sanitizeCss covers both the style elements and the style attributes.
  allowVulnerableTags: true,
  parseStyleAttributes: false,
  transformTags: { body: 'div', a: transformLink, img: transformImage, '*': transformLayout },
};

/**
 * Returns HTML without scripts, forms, frames or tracking pixels, whose only remote references are
 * `img src` and `a href`. The output is canonical: lower-case tags, double-quoted attributes with `src`
 * or `href` first, and no `<`, `>` or `"` in a value. `mailHtml.ts` relies on that.
 * Calls `onDepthLimit` when the nesting reaches `MAX_ELEMENT_DEPTH`, so the output may be truncated.
 */
export function sanitizeMailHtml(html: string, onDepthLimit?: () => void): string {
  let depth = 0;
  return sanitizeHtml(html, {
    ...OPTIONS,
    onOpenTag() {
      depth += 1;
      if (depth === MAX_ELEMENT_DEPTH) onDepthLimit?.();
    },
    onCloseTag() {
      depth -= 1;
    },
  })
    .replace(
      /<style\b[^>]*>([^]*?)<\/style>/g,
      (_element, css: string) => `<style>${sanitizeCss(css, { isWidthFitted: true })}</style>`,
    )
    .trim();
}
