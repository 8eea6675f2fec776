import type { Attributes } from './htmlReader';

/** The classes and ids that a message's style sheets hide, and those that a rule may show again. */
export interface StyleSheetVisibility {
  hiddenNames: Set<string>;
  shownNames: Set<string>;
}

/** What stays where a tracking pixel was, so that the reader can be told how many were removed. */
export const TRACKER_TAG = '<img class="waxwing-tracker" />';

const MAX_TRACKER_SIZE_PX = 3;

function buildDeclarationPattern(declarations: RegExp[]): RegExp {
  const alternatives = declarations.map(({ source }) => source).join('|');
  return new RegExp(`(?:^|[;\\s])(?:${alternatives})\\s*(?:!|;|$)`, 'i');
}

const HIDING_STYLE = buildDeclarationPattern([
  /display\s*:\s*none/,
  /visibility\s*:\s*(?:hidden|collapse)/,
  /opacity\s*:\s*(?:0|0?\.0\d*)%?/,
  /transform\s*:\s*scale\(0\)/,
  /(?:margin-)?(?:left|top)\s*:\s*-\d{4,}px/,
]);
const TINY_STYLE = buildDeclarationPattern([
  /(?:max-)?(?:width|height)\s*:\s*(?:[0-2]?\.\d+|[0-3])(?:px|pt)?/,
  /(?:max-)?(?:width|height)\s*:\s*0(?:r?em|%)/,
  /(?:width|height)\s*:\s*0?\.0[0-3]\d*in/,
]);
const CLIPPING_STYLE = /overflow\s*:\s*hidden/i;
const SHOWING_STYLE = /display\s*:\s*(?!none)\w|visibility\s*:\s*visible|opacity\s*:\s*1/i;
const SIZE_STYLE = /(?:^|[;\s])(?:width|height)\s*:\s*\d/i;
const SIMPLE_SELECTOR = /^\s*\w*[.#]([\w-]+)\s*$/;

/** URLs at which mailing services count opens, and serve no picture. */
const TRACKER_URL = new RegExp(
  [
    /\/(?:wf|track)\/open|\/e\/o\/|\/open\.(?:gif|aspx|php)|\/(?:pixel|beacon)(?:\.\w+)?(?:\?|$)/,
    /\/e[23]t\/c?t?o\/|\/(?:tr|mk)\/op\/|\/trace\/mail\/|\/e\/FooterImages\/|\/on\.jsp\?|\/trk\?/,
    /\/pub\/as\?_ri_=|\/servlet\.ImageServer\?oid=\w+&(?:amp;)?esid=|\/ocimage\/|\/tmid_a\//,
    /\.(?:awstrack\.me\/C?I0|mjt\.lu\/oo|pstmrk\.it\/open|google-analytics\.com|emltrk\.com)\b/,
    /\/\/(?:t\.yesware\.com|r\.superhuman\.com|mailfoogae\.appspot\.com|track\.mixmax\.com)\//,
  ]
    .map(({ source }) => source)
    .join('|'),
  'i',
);
/** A picture can have such a path too, so these count only for an image without a size or a description. */
const LIKELY_TRACKER_FILE =
  /\/(?:o|open(?:ed)?|track(?:er|ing)?|px|1x1|spacer|blank|clear)(?:\.\w+)?(?:\?|$)/i;
const LIKELY_TRACKER_DIRECTORY = /\/(?:oo?|open(?:ed|s)?|track(?:er|ing)?|trk|pixel|beacon)\//i;
/** Scripts that also serve pictures, Sailthru's pixel, and an address as a parameter. */
const LIKELY_TRACKER_ENDPOINT =
  /\/optiextension\.dll\?|\/gp\/r\.html\?|\/img\/[\da-z]{24,}\.\w+\/\w+\.gif|[?&;]e?mail=[^&]*(?:@|%40)/i;
const PICTURE_FILE = /\.(?:jpe?g|png|webp)(?:\?|$)/i;

function isLikelyTrackerUrl(url: string): boolean {
  if (LIKELY_TRACKER_FILE.test(url) || LIKELY_TRACKER_ENDPOINT.test(url)) return true;
  return LIKELY_TRACKER_DIRECTORY.test(url) && !PICTURE_FILE.test(url);
}

function isHidingStyle(style: string): boolean {
  return HIDING_STYLE.test(style) || (CLIPPING_STYLE.test(style) && TINY_STYLE.test(style));
}

/** Adds a style sheet's rules to `visibility`. A rule in a media query hides on some screens only. */
export function addStyleSheet({ hiddenNames, shownNames }: StyleSheetVisibility, css: string): void {
  const openPreludes: string[] = [];
  for (const [, text = '', delimiter] of css.matchAll(/([^{}]*)([{}]|$)/g)) {
    if (delimiter === '{') {
      openPreludes.push(text);
      continue;
    }
    const selectors = openPreludes.pop() ?? '';
    if (SHOWING_STYLE.test(text)) {
      for (const name of selectors.match(/[\w-]+/g) ?? []) shownNames.add(name);
    } else if (openPreludes.length === 0 && isHidingStyle(text)) {
      for (const selector of selectors.split(',')) {
        const name = SIMPLE_SELECTOR.exec(selector)?.[1];
        if (name !== undefined) hiddenNames.add(name);
      }
    }
  }
}

/** A responsive layout hides its phone variant and shows it in a media query, so that is not hidden. */
export function isHiddenElement(
  { style = '', class: className = '', id = '', hidden }: Attributes,
  { hiddenNames, shownNames }: StyleSheetVisibility,
): boolean {
  const isHiddenInline = hidden !== undefined || isHidingStyle(style);
  if (!isHiddenInline && hiddenNames.size === 0) return false;
  const names = [id, ...className.split(/\s+/)];
  if (names.some((name) => shownNames.has(name))) return false;
  return isHiddenInline || names.some((name) => hiddenNames.has(name));
}

/** Judges a remote image that is not hidden by its size and its URL. */
export function isTrackingPixel(url: string, { width, height, style = '', alt }: Attributes): boolean {
  const sizes = [width, height].map((size) => Number.parseFloat(size ?? ''));
  if (sizes.some((size) => size <= MAX_TRACKER_SIZE_PX) || TINY_STYLE.test(style)) return true;
  const isDescribed = Boolean(alt) || sizes.some(Number.isFinite) || SIZE_STYLE.test(style);
  return TRACKER_URL.test(url) || (!isDescribed && isLikelyTrackerUrl(url));
}
