import { describe, expect, it } from 'vitest';
import { getNotePreview } from './noteHtml';

describe('getNotePreview', () => {
  it('separates the items of a checklist', () => {
    const bodyHtml = '<html><ul data-type="checkbox"><li checked>Venue</li><li>Catering</li></ul></html>';

    expect(getNotePreview(bodyHtml)).toBe('Venue Catering');
  });

  it('decodes character references', () => {
    expect(getNotePreview('<p>R&amp;D&nbsp;&lt;draft&gt;</p>')).toBe('R&D <draft>');
  });

  it('shows no markup when the preview source ends inside a tag', () => {
    const bodyHtml = `<p>See <a href="https://alder.example/${'a'.repeat(3000)}">the plan</a></p>`;

    expect(getNotePreview(bodyHtml)).toBe('See');
  });
});
