export const MAX_HEADER_LENGTH = 998;

/** One line without control characters, or the direction overrides that can disguise a name. */
export function toHeaderText(text: string, maxLength = MAX_HEADER_LENGTH): string {
  return text
    .slice(0, maxLength)
    .replace(/[\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\p{Cc}\s]+/gu, (whitespace) => (whitespace === '\u3000' ? whitespace : ' '))
    .trim();
}
