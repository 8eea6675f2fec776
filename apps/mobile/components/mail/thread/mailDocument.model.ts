import { getContentId, QUOTE_SELECTORS, replaceImageSources } from '@waxwing/core/mail/mailHtml';

export interface DocumentColors {
  text: string;
  quote: string;
  link: string;
  border: string;
  background: string;
}

export interface DocumentOptions {
  areRemoteImagesAllowed: boolean;
  isQuoteFolded: boolean;
  /** `data:` URLs by content id. */
  inlineImages: Readonly<Record<string, string>>;
  fontScale: number;
  colors: DocumentColors;
  /** Darkens a message that sets its own colours. Pass the light `colors` with it. */
  isInverted: boolean;
}

/** White becomes the dark theme's background, and hues stay. Images are inverted again. */
const INVERSION_CSS = `#mail { filter: invert(0.94) hue-rotate(180deg) }
#mail img[src] { filter: invert(1) hue-rotate(180deg) }`;

export function hasOwnColors(bodyHtml: string): boolean {
  return /(bg)?color="|(color|background)\s*:/i.test(bodyHtml);
}

function resolveImageSource(
  source: string,
  { areRemoteImagesAllowed, inlineImages }: DocumentOptions,
): string | null {
  const contentId = getContentId(source);
  if (contentId !== null)
    return Object.hasOwn(inlineImages, contentId) ? (inlineImages[contentId] ?? null) : null;
  return areRemoteImagesAllowed || /^data:/i.test(source) ? source : null;
}

function buildStyleSheet({ colors, fontScale, isQuoteFolded, isInverted }: DocumentOptions): string {
  return `html, body { margin: 0 !important; padding: 0 !important; height: auto !important; background: transparent !important }
#mail { display: flow-root; zoom: ${fontScale}; color: ${colors.text}; background: ${colors.background}; overflow-wrap: anywhere;
  font: 16px/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif; -webkit-text-size-adjust: none }
#mail * { box-sizing: border-box }
#mail > p:first-child, #mail > div:first-child > p:first-child { margin-top: 0 }
td, th { overflow-wrap: break-word }
a { color: ${colors.link}; overflow-wrap: anywhere }
pre { white-space: pre-wrap }
ul, ol { margin: 0.5em 0; padding-inline-start: 1.5em }
blockquote { margin: 0.5em 0; padding-inline-start: 0.75em; border-inline-start: 2px solid ${colors.border}; color: ${colors.quote} }
img { max-width: 100% !important }
img[src] { height: auto !important }
img:not([src]):not([alt]), img:not([src])[alt=""] { display: none !important }
${isQuoteFolded ? `${QUOTE_SELECTORS.join(', ')} { display: none !important }` : ''}
${isInverted ? INVERSION_CSS : ''}`;
}

/**
 * Wraps a sanitized body for `HtmlView`. Until remote images are allowed, the sources are removed and the
 * policy allows no network either, so each of the two protects against a fault in the other.
 */
export function buildMailDocument(bodyHtml: string, options: DocumentOptions): string {
  const imageSources = options.areRemoteImagesAllowed ? 'data: https: http:' : 'data:';
  return `<!doctype html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src ${imageSources}; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="referrer" content="no-referrer">
<style>${buildStyleSheet(options)}</style></head>
<body><div id="mail" dir="auto">${replaceImageSources(bodyHtml, (source) => resolveImageSource(source, options))}</div></body></html>`;
}
