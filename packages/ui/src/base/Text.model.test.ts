import { describe, expect, it } from 'vitest';
import { addBreakOpportunities } from './Text.model';

describe('addBreakOpportunities', () => {
  it('lets an address wrap at each separator', () => {
    expect(addBreakOpportunities('maya@alder.example')).toBe('maya@\u200balder\u200b.example');
  });

  it('leaves sentences and numbers unchanged', () => {
    expect(addBreakOpportunities('Saved. 6.2 GB used')).toBe('Saved. 6.2 GB used');
  });
});
