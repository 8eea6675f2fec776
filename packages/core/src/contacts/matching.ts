/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const UNDECOMPOSED_LETTER = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');
const COMBINING_ACCENT = /[\u0300-\u036f]/g;
const PHONE_QUERY = /^[\d\s()+./-]*\d[\d\s()+./-]*$/;

/** Removes differences of case and accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENT, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(UNDECOMPOSED_LETTER, (letter) => BASE_LETTERS[letter] ?? letter);
}

export function getPhoneDigits(phone: string): string {
  return phone.replace(/\D/g, '');
}

/** The text that `matchesTerms` searches. */
export function buildSearchText(texts: readonly string[], phones: readonly string[] = []): string {
  return foldText([...texts, ...phones.map(getPhoneDigits)].join(' '));
}

/** A query that looks like a phone number is one term, so that its spacing does not matter. */
export function parseSearchTerms(query: string): string[] {
  if (PHONE_QUERY.test(query)) return [getPhoneDigits(query)];
  return foldText(query)
    .split(/[\s,]+/)
    .filter(Boolean);
}

export function matchesTerms(searchText: string, terms: readonly string[]): boolean {
  return terms.every((term) => searchText.includes(term));
}
