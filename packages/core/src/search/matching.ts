import type { Phrase } from './query';
import { createOffsetMapper, foldForSearch, SEPARATOR_PATTERN } from './tokens';

const EXCERPT_LEAD_LENGTH = 16;
const EXCERPT_LENGTH = 140;
const MAX_MATCH_DISTANCE = EXCERPT_LENGTH - EXCERPT_LEAD_LENGTH - 1;

/** Reading and folding cost time per character, so the rest of a long text is read only when needed. */
export const LEADING_TEXT_LENGTH = 4000;

export interface Excerpt {
  text: string;
  ranges: { start: number; end: number }[];
}

/** Matches folded text. Group 1 is the separator before the phrase. Tokens hold no regex syntax. */
function createPattern(phrases: readonly Phrase[]): RegExp {
  const alternatives = phrases
    .map(
      ({ tokens, isPrefix }) =>
        tokens.join(`${SEPARATOR_PATTERN}+`) + (isPrefix ? '' : `(?=${SEPARATOR_PATTERN}|$)`),
    )
    .sort((first, second) => second.length - first.length);
  return new RegExp(`(^|${SEPARATOR_PATTERN})(?:${alternatives.join('|')})`, 'g');
}

/** Returns a test of whether a text holds every one of `phrases`. */
export function createMatcher(phrases: readonly Phrase[]): (text: string) => boolean {
  const patterns = phrases.map((phrase) => createPattern([phrase]));
  return (text) => {
    const foldedText = foldForSearch(text);
    return patterns.every((pattern) => foldedText.search(pattern) >= 0);
  };
}

/** The matches that start within `maxDistance` characters of the first one. `text` is in NFC. */
function findRanges(text: string, phrases: readonly Phrase[], maxDistance: number): Excerpt['ranges'] {
  if (phrases.length === 0) return [];
  const toTextOffset = createOffsetMapper(text);
  const ranges: Excerpt['ranges'] = [];
  for (const { 0: match, 1: separator = '', index } of foldForSearch(text).matchAll(createPattern(phrases))) {
    const start = toTextOffset(index + separator.length);
    if (start > (ranges[0]?.start ?? start) + maxDistance) break;
    ranges.push({ start, end: toTextOffset(index + match.length) });
  }
  return ranges;
}

/** The whole of a short text, such as a title, with its matches. */
export function highlightMatches(rawText: string, phrases: readonly Phrase[]): Excerpt {
  const text = rawText.normalize('NFC');
  return { text, ranges: findRanges(text, phrases, Infinity) };
}

/** Moves `offset` off the middle of a surrogate pair. */
function alignToCharacter(text: string, offset: number): number {
  return /[\udc00-\udfff]/.test(text.charAt(offset)) ? offset + 1 : offset;
}

function findExcerptStart(text: string, matchStart: number): number {
  const earliestStart = matchStart - EXCERPT_LEAD_LENGTH;
  if (earliestStart <= 0) return 0;
  // A middle dot separates the fields of a record, and is no word to start with.
  const spaceIndex = text.slice(earliestStart - 1, matchStart).search(/\s(?!·)/);
  // Text without spaces is in a script whose characters are twice as wide.
  return spaceIndex < 0
    ? alignToCharacter(text, matchStart - EXCERPT_LEAD_LENGTH / 2)
    : earliestStart + spaceIndex;
}

/** Whether the leading text alone gives the same excerpt as the whole text, which `text` may be a prefix of. */
export function isLeadingTextSufficient(text: string, phrases: readonly Phrase[]): boolean {
  if (text.length < LEADING_TEXT_LENGTH || phrases.length === 0) return true;
  const leadingText = text.slice(0, LEADING_TEXT_LENGTH).normalize('NFC');
  const lastRange = findRanges(leadingText, phrases, MAX_MATCH_DISTANCE).at(-1);
  return lastRange !== undefined && lastRange.end < leadingText.length - EXCERPT_LENGTH;
}

/** One line that starts shortly before the first match, or at the start of a text without one. */
export function createExcerpt(rawText: string, phrases: readonly Phrase[]): Excerpt {
  const readLength = isLeadingTextSufficient(rawText, phrases) ? LEADING_TEXT_LENGTH : Infinity;
  const text = rawText.slice(0, readLength).normalize('NFC');
  const ranges = findRanges(text, phrases, MAX_MATCH_DISTANCE);
  const start = findExcerptStart(text, ranges[0]?.start ?? 0);
  const end = alignToCharacter(text, Math.max(start + EXCERPT_LENGTH, ranges.at(-1)?.end ?? 0));
  const ellipsis = start > 0 ? '…' : '';
  const shift = ellipsis.length - start;
  return {
    text: ellipsis + text.slice(start, end).replace(/\s/g, ' '),
    ranges: ranges.map((range) => ({ start: range.start + shift, end: range.end + shift })),
  };
}
