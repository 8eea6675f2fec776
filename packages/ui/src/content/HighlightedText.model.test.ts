import { describe, expect, it } from 'vitest';
import { splitByRanges, type TextRange } from './HighlightedText.model';

function markRanges(text: string, ranges: TextRange[]): string {
  return splitByRanges(text, ranges)
    .map((segment) => (segment.isHighlighted ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('splitByRanges', () => {
  it('highlights unsorted ranges in text order', () => {
    expect(
      markRanges('pay the venue', [
        { start: 8, end: 13 },
        { start: 0, end: 3 },
      ]),
    ).toBe('[pay] the [venue]');
  });

  it('repeats no text when ranges overlap', () => {
    expect(
      markRanges('venue', [
        { start: 0, end: 3 },
        { start: 1, end: 4 },
      ]),
    ).toBe('[ven][u]e');
  });

  it('ignores a range past the end', () => {
    expect(markRanges('venue', [{ start: 9, end: 12 }])).toBe('venue');
  });
});
