import { parse as parseHostname } from 'tldts';
import { getHtmlText, getLinks } from './mailHtml';

export interface LinkCheck {
  /** The host that the link really opens; punycode stays encoded, so that it cannot imitate another. */
  host: string;
  /** The other host that the link's text names, if any. */
  claimedHost: string | null;
}

const HOST_IN_TEXT =
  /(https?:\/\/|www\.)[^\s/?#]+|(?<![@\p{L}\p{N}.-])[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+(?![@\p{L}\p{N}])/giu;
const MAX_LINK_TEXT_LENGTH = 500;
/** An element that holds only text, and the value of its `style`. */
const STYLED_TEXT = /<\w+(?: \w+="[^"]*")*? style="([^"]*)"[^>]*>[^<]*<\/\w+>/g;
const CONCEALING_STYLE =
  /display\s*:\s*none|visibility\s*:\s*hidden|position\s*:\s*absolute|(?:font-size|opacity)\s*:\s*0(?!\.\d*[1-9])/i;

function parseUrl(url: string): URL | null {
  try {
    return new URL(url);
  } catch {
    return null;
  }
}

export function getUrlHost(url: string): string {
  return parseUrl(url)?.hostname ?? url;
}

/** The domain that one organization controls: `news.shop.example` belongs to `shop.example`. */
export function getRegistrableDomain(host: string): string {
  return parseHostname(host, { allowPrivateDomains: true }).domain ?? host;
}

/** Without a scheme or `www.`, only a known suffix makes a host: `report.pdf` is not one. */
function getNamedHosts(text: string): string[] {
  const visibleText = text
    .replace(/\p{Cf}/gu, '')
    .slice(0, MAX_LINK_TEXT_LENGTH)
    .normalize('NFKC');
  return (visibleText.match(HOST_IN_TEXT) ?? []).flatMap((candidate) => {
    const { hostname, isIcann } = parseHostname(candidate.replace(/[.,;:!)]+$/, ''), {
      validateHostname: false,
    });
    return hostname && (isIcann || /^(https?:|www\.)/i.test(candidate)) ? [hostname] : [];
  });
}

/** With and without its concealed text, which could otherwise break up the host that the reader sees. */
function getLinkTexts(html: string): string[] {
  const shownHtml = html.replace(STYLED_TEXT, (element, style: string) =>
    CONCEALING_STYLE.test(style) ? '' : element,
  );
  return [getHtmlText(shownHtml), getHtmlText(html)];
}

/** Checks a tapped web link against the text of the link in the message. */
export function checkWebLink(html: string, url: string): LinkCheck {
  const host = getUrlHost(url);
  const links = getLinks(html);
  const linksToHost = links.filter((link) => getUrlHost(link.url) === host);
  const exactLinks = linksToHost.filter((link) => parseUrl(link.url)?.href === parseUrl(url)?.href);
  // A web view can encode the URL, even its host, differently than the phone's URL class does.
  const candidates = [exactLinks, linksToHost].find(({ length }) => length > 0) ?? links;
  const claimedHost = candidates
    .flatMap((link) => getLinkTexts(link.html).flatMap(getNamedHosts))
    .find((namedHost) => getRegistrableDomain(namedHost) !== getRegistrableDomain(host));
  return { host, claimedHost: claimedHost ?? null };
}
