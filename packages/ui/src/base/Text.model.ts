const ZERO_WIDTH_SPACE = '\u200b';
const SEPARATOR_PATTERN = /(\w)([@./][a-z])/gi;

/** Lets an address, a link or a file name wrap before an `@`, a dot or a slash instead of inside a word. */
export function addBreakOpportunities(text: string): string {
  return text.replace(SEPARATOR_PATTERN, `$1${ZERO_WIDTH_SPACE}$2`);
}
