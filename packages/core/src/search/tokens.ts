// After `foldForSearch`, a token is a run of ASCII letters, digits and non-ASCII characters. That is also
// the rule of FTS5's `ascii` tokenizer, so the index, the highlights and the server agree on every match.
import { foldText } from '../contacts/matching';

export const SEPARATOR_PATTERN = '[^a-z0-9\\u0080-\\uffff]';

const SEPARATORS = new RegExp(`${SEPARATOR_PATTERN}+`);
/** A half-width katakana and its voicing mark are one character, which NFC does not compose. */
const NON_ASCII_CHARACTER = /[\ud800-\udbff][\udc00-\udfff]|[\u0080-\uffff][\uff9e\uff9f]?/g;
const NON_WORD_CHARACTER = /[^\p{L}\p{N}\p{M}]|\p{Variation_Selector}/gu;
/** Thai, Lao, Myanmar, Khmer, kana, Han and Hangul, in which spaces do not delimit every word. */
const UNSPACED_CHARACTER =
  /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005-\u30ff\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{323af}]/gu;

const foldedCharacters = new Map<string, string>();

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = foldText(character).replace(NON_WORD_CHARACTER, ' ').replace(UNSPACED_CHARACTER, ' $& ');
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/** Removes case and accents, and makes each character of an unspaced script a token. */
export function foldForSearch(text: string): string {
  return text.normalize('NFC').replace(NON_ASCII_CHARACTER, foldCharacter).toLowerCase();
}

export function splitIntoTokens(text: string): string[] {
  return foldForSearch(text).split(SEPARATORS).filter(Boolean);
}

/** Maps ascending offsets in `foldForSearch(text)` to offsets in `text`, which must be in NFC. */
export function createOffsetMapper(text: string): (foldedOffset: number) => number {
  const characters = text.matchAll(NON_ASCII_CHARACTER);
  let next = characters.next().value;
  let shift = 0;
  return (foldedOffset) => {
    for (; next && next.index + shift <= foldedOffset; next = characters.next().value) {
      const { 0: character, index } = next;
      const folded = foldCharacter(character);
      const foldedStart = index + shift;
      if (foldedOffset < foldedStart + folded.length) {
        const isBeforeLetters = folded.slice(0, foldedOffset - foldedStart).trim() === '';
        return isBeforeLetters ? index : index + character.length;
      }
      shift += folded.length - character.length;
    }
    return foldedOffset - shift;
  };
}
