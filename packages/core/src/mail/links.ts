import { parse as parseHostname } from 'tldts';
import { getLinks } from './mailHtml';

export interface LinkCheck {
  /** The host that the link really opens; punycode stays encoded, so that it cannot pass for another. */
  host: string;
  /** The other host that the link's text names, if any. */
  claimedHost: string | null;
}

const HOST_IN_TEXT =
  /(https?:\/\/|www\.)[^\s/?#]+|(?<![@\p{L}\p{N}.-])[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+(?![@\p{L}\p{N}])/giu;
const MAX_LINK_TEXT_LENGTH = 500;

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
export function getSite(host: string): string {
  return parseHostname(host, { allowPrivateDomains: true }).domain ?? host;
}

/** Without a scheme or `www.`, only a known suffix makes a host: `report.pdf` is not one. */
function getNamedHosts(text: string): string[] {
  return (text.slice(0, MAX_LINK_TEXT_LENGTH).match(HOST_IN_TEXT) ?? []).flatMap((candidate) => {
    const { hostname, isIcann } = parseHostname(candidate.replace(/[.,;:!)]+$/, ''), {
      validateHostname: false,
    });
    return hostname && (isIcann || /^(https?:|www\.)/i.test(candidate)) ? [hostname] : [];
  });
}

/** Checks a tapped web link against every link of the message that opens the same host. */
export function checkWebLink(html: string, url: string): LinkCheck {
  const host = getUrlHost(url);
  const linksToHost = getLinks(html).filter((link) => getUrlHost(link.url) === host);
  const exactLinks = linksToHost.filter((link) => parseUrl(link.url)?.href === parseUrl(url)?.href);
  // A web view can encode the URL differently than the message does.
  const claimedHost = (exactLinks.length > 0 ? exactLinks : linksToHost)
    .flatMap((link) => getNamedHosts(link.text))
    .find((namedHost) => getSite(namedHost) !== getSite(host));
  return { host, claimedHost: claimedHost ?? null };
}
