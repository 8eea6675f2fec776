import { describe, expect, it } from 'vitest';
import { toLinkUrl } from './RichTextToolbar.model';

describe('toLinkUrl', () => {
  it.each([
    [' example.com/pricing ', 'https://example.com/pricing'],
    ['http://example.com', 'http://example.com'],
    ['dana@example.com', 'mailto:dana@example.com'],
  ])('completes "%s" to %s', (input, expected) => {
    expect(toLinkUrl(input)).toBe(expected);
  });

  it.each(['', 'two words', 'javascript:alert(1)', 'file:///notes.txt'])('refuses "%s"', (input) => {
    expect(toLinkUrl(input)).toBeNull();
  });
});
