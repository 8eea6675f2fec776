const ZERO_WIDTH_SPACE = '\u200b';
const BEFORE_BREAK_PATTERN = /\w@|\w(?=[./+][a-z])/gi;

/** Lets an address, a link or a file name wrap after an `@` or before a `.`, `/` or `+`, not inside a word. */
export function addBreakOpportunities(text: string): string {
  return text.replace(BEFORE_BREAK_PATTERN, `$&${ZERO_WIDTH_SPACE}`);
}
