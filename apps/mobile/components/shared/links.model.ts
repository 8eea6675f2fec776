import { find } from 'linkifyjs';

const OPENABLE_URL_PATTERN = /^(https?|mailto):/i;
/** Every address has one of these inside it. Most texts have none, and skip the costly tokenizer. */
const INNER_PUNCTUATION_PATTERN = /\S[.:@]\S/;

export interface TextPart {
  text: string;
  url?: string;
}

/** Only web and mail addresses become links, and each shows the address that it opens. */
export function splitLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let offset = 0;
  const links = INNER_PUNCTUATION_PATTERN.test(text) ? find(text, { defaultProtocol: 'https' }) : [];
  for (const { start, end, value, href } of links) {
    if (!OPENABLE_URL_PATTERN.test(href)) continue;
    parts.push({ text: text.slice(offset, start) }, { text: value, url: href });
    offset = end;
  }
  return [...parts, { text: text.slice(offset) }].filter((part) => part.text !== '');
}
