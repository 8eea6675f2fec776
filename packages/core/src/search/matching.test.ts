import { describe, expect, it } from 'vitest';
import { createExcerpt, createMatcher, highlightMatches, type Excerpt } from './matching';
import { parseQuery } from './query';

function getHighlights({ text, ranges }: Excerpt): string[] {
  return ranges.map(({ start, end }) => text.slice(start, end));
}

describe('highlightMatches', () => {
  it.each([
    ['Venue-floor-plan.png', 'ven plan', ['Ven', 'plan']],
    ['The avenue venue', 'venue', ['venue']],
    ['Straße zum Café Zürich', 'strasse zur', ['Straße', 'Zür']],
    ['Cafe\u0301 au lait', 'café', ['Café']],
    ['🎉 Party… at ﬁve', 'party five', ['Party', 'ﬁve']],
    ['明日の会議は東京です', '会議 東京', ['会議', '東京']],
    ['ｶﾞｲﾄﾞとﾊﾟﾝの案内', 'ガイド パン 案内', ['ｶﾞｲﾄﾞ', 'ﾊﾟﾝ', '案内']],
    ['Write to amir@khan.example', 'amir@khan', ['amir@khan']],
    ['board packs, board pack', '"board pack"', ['board pack']],
  ])('marks in %s the matches of %s', (text, queryText, expected) => {
    expect(getHighlights(highlightMatches(text, parseQuery(queryText).phrases))).toEqual(expected);
  });
});

describe('createExcerpt', () => {
  it('starts at a word shortly before the first match', () => {
    const text = 'Thank you for the figures from last week. The venue needs final numbers';

    expect(createExcerpt(text, parseQuery('venue').phrases)).toEqual({
      text: '…last week. The venue needs final numbers',
      ranges: [{ start: 16, end: 21 }],
    });
  });

  it('does not start with the separator of two fields', () => {
    const text = 'contracts@harborlegal.example · launch venue';

    expect(createExcerpt(text, parseQuery('venue').phrases).text).toBe('…launch venue');
  });

  it('finds a match at the end of a long text', () => {
    const text = `${'word '.repeat(2000)}venue`;

    expect(getHighlights(createExcerpt(text, parseQuery('venue').phrases))).toEqual(['venue']);
  });

  it('is the start of a text without a match', () => {
    expect(createExcerpt('word '.repeat(100), parseQuery('venue').phrases).text).toBe('word '.repeat(28));
  });
});

describe('createMatcher', () => {
  it('needs every phrase', () => {
    const isMatch = createMatcher(parseQuery('board dra').phrases);

    expect(['Board pack, draft two', 'Board pack'].map(isMatch)).toEqual([true, false]);
  });
});
