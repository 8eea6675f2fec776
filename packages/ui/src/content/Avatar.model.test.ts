import { describe, expect, it } from 'vitest';
import { TINT_NAMES } from '../theme/tokens';
import { getInitials, getTintForKey } from './Avatar.model';

describe('getInitials', () => {
  it.each([
    ['uses the first and last word', 'Maria de la Cruz', 'MC'],
    ['uses one letter of an address', 'dana@alder.example', 'D'],
    ['skips emoji', '🎉 Launch 👩‍👩‍👧 team 🚀', 'LT'],
    ['skips punctuation', '"Dana" (Finance)', 'DF'],
    ['keeps a combining accent', 'e\u0301mile Zola', 'E\u0301Z'],
    ['capitalizes Cyrillic', 'анна петрова', 'АП'],
    ['reads Arabic', 'ليلى حسن', 'لح'],
    ['uses one character of a Japanese name', '山田 太郎', '山'],
    ['keeps a surrogate pair whole', '𠮷田', '𠮷'],
    ['is empty without a letter', ' 🎉 ', ''],
  ])('%s', (_behaviour, name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});

describe('getTintForKey', () => {
  it('maps a key to a fixed tint', () => {
    expect(getTintForKey('ab')).toBe('purple');
  });

  it('uses all six tints', () => {
    const tints = Array.from({ length: 60 }, (_, index) => getTintForKey(`Member ${index}`));

    expect(new Set(tints)).toEqual(new Set(TINT_NAMES));
  });
});
