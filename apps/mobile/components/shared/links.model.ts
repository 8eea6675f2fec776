import { find } from 'linkifyjs';

const OPENABLE_URL_PATTERN = /^(https?|mailto):/i;

export interface TextPart {
  text: string;
  url?: string;
}

/** Only web and mail addresses become links, and each shows the address that it opens. */
export function splitLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let offset = 0;
  for (const { start, end, value, href } of find(text, { defaultProtocol: 'https' })) {
    if (!OPENABLE_URL_PATTERN.test(href)) continue;
    parts.push({ text: text.slice(offset, start) }, { text: value, url: href });
    offset = end;
  }
  return [...parts, { text: text.slice(offset) }].filter((part) => part.text !== '');
}
