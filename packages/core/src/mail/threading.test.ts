import { describe, expect, it } from 'vitest';
import { getReplySubject, parseMessageIds, trimReferences } from './threading';

describe('threading', () => {
  it('reads the ids of a folded References header', () => {
    expect(parseMessageIds('<a@x>\r\n <b@x> (a comment)')).toEqual(['a@x', 'b@x']);
  });

  it('skips an overlong id without brackets', () => {
    expect(parseMessageIds(`${'a@'.repeat(500_000)}< b@x`)).toEqual(['b@x']);
  });

  it('keeps the root and the newest ids of a long chain', () => {
    const references = trimReferences(Array.from({ length: 200 }, (_, index) => `${index}@x`));

    expect([references.length, references[0], references.at(-1)]).toEqual([30, '0@x', '199@x']);
  });

  it('does not repeat the reply prefix', () => {
    expect(getReplySubject('RE: Lunch')).toBe('RE: Lunch');
  });
});
