import { parseAddressList } from './addressList';
import { toHeaderText } from './headerText';

export interface MailtoFields {
  to: string[];
  cc: string[];
  bcc: string[];
  subject: string;
  bodyText: string;
}

/** RFC 6068. Returns null for another scheme. Fields other than these, such as `attach`, are ignored. */
export function parseMailtoUrl(url: string): MailtoFields | null {
  const match = /^mailto:([^?]*)\??([^]*)$/i.exec(url.trim());
  if (match === null) return null;
  // In a mailto URL a plus sign is not a space.
  const query = new URLSearchParams(`to=${match[1]}&${match[2]}`.replaceAll('+', '%2B'));
  const getValues = (name: string): string[] =>
    [...query].filter(([key]) => key.toLowerCase() === name).map(([, value]) => value);
  const getAddresses = (name: string): string[] => parseAddressList(getValues(name).join(',')).addresses;
  return {
    to: getAddresses('to'),
    cc: getAddresses('cc'),
    bcc: getAddresses('bcc'),
    subject: toHeaderText(getValues('subject')[0] ?? ''),
    bodyText: getValues('body')[0] ?? '',
  };
}
