const MAX_LISTED_COUNT = 3;
/** `toLocaleString` can construct a format for each call, and lists format a count per row. */
const countFormat = new Intl.NumberFormat();

/** `1 message` or `1,200 messages` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${countFormat.format(count)} ${count === 1 ? singular : plural}`;
}

/** `Ann, Bo, Cy and 2 more` */
export function abbreviateList(texts: readonly string[]): string {
  const listedText = texts.slice(0, MAX_LISTED_COUNT).join(', ');
  const omittedCount = texts.length - MAX_LISTED_COUNT;
  return omittedCount > 0 ? `${listedText} and ${omittedCount} more` : listedText;
}

/** Joins the non-empty parts with commas, and capitalizes the result. */
export function joinAsSentence(parts: readonly (string | false | undefined)[]): string {
  const text = parts.filter(Boolean).join(', ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}
