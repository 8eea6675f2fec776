import { describe, expect, it } from 'vitest';
import { suggestLocalPart, suggestSubdomain } from './CreateWorkspaceScreen.model';

describe('suggestSubdomain', () => {
  it('drops accents and punctuation', () => {
    expect(suggestSubdomain("Zoë's Café & Co.")).toBe('zoes-cafe-co');
  });

  it('does not end in a hyphen when it is cut to 40 characters', () => {
    expect(suggestSubdomain(`${'a'.repeat(39)} b`)).toBe('a'.repeat(39));
  });
});

describe('suggestLocalPart', () => {
  it('is empty for a name without Latin letters', () => {
    expect(suggestLocalPart('佐藤 由紀')).toBe('');
  });
});
