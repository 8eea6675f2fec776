import { describe, expect, it } from 'vitest';
import { abbreviateList, formatCount, joinAsSentence } from './text';

describe('formatCount', () => {
  it.each([
    [0, '0 items'],
    [1, '1 item'],
    [2, '2 items'],
  ])('formats %i as "%s"', (count, expectedText) => {
    expect(formatCount(count, 'item')).toBe(expectedText);
  });
});

describe('abbreviateList', () => {
  it('lists three texts in full', () => {
    expect(abbreviateList(['Ann', 'Bo', 'Cy'])).toBe('Ann, Bo, Cy');
  });

  it('counts the texts after the third', () => {
    expect(abbreviateList(['Ann', 'Bo', 'Cy', 'Di', 'Ed'])).toBe('Ann, Bo, Cy and 2 more');
  });
});

describe('joinAsSentence', () => {
  it('starts with the first non-empty part', () => {
    expect(joinAsSentence(['', false, 'star', 'archive'])).toBe('Star, archive');
  });
});
