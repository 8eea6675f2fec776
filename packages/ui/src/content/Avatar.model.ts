import { TINT_NAMES, type TintName } from '../theme/tokens';

const LETTER_WITH_MARKS = /[\p{L}\p{N}]\p{M}*/u;
const CJK_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;

/** The first letters of the first and last word, or '' when `name` has no letter or digit. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => LETTER_WITH_MARKS.exec(word)?.[0] ?? []);
  const [firstLetter = '', ...otherLetters] = letters;
  // One full-width character fills the space of two Latin initials.
  if (CJK_CHARACTER.test(firstLetter)) return firstLetter;
  return (firstLetter + (otherLetters.at(-1) ?? '')).toUpperCase();
}

/** The same `key` has the same tint on every device. */
export function getTintForKey(key: string): TintName {
  let hash = 0;
  for (let index = 0; index < key.length; index += 1) {
    hash = (hash * 31 + key.charCodeAt(index)) % 1_000_003;
  }
  return TINT_NAMES[hash % TINT_NAMES.length] ?? 'blue';
}
