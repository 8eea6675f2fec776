import { describe, expect, it } from 'vitest';
import { mergeFields } from './mergeFields';

const current = { fieldTimes: { name: 200 }, updatedAt: 200 };

describe('mergeFields', () => {
  it('applies a later edit', () => {
    const result = mergeFields(current, { fields: { name: 'Dana' }, fieldTimes: { name: 300 } });

    expect(result).toEqual({
      winningFields: { name: 'Dana' },
      metadata: { fieldTimes: { name: 300 }, updatedAt: 300 },
    });
  });

  it('keeps an earlier edit of a field that nobody else changed', () => {
    const edit = { fields: { name: 'Dana', company: 'Alder' }, fieldTimes: { name: 100, company: 100 } };

    expect(mergeFields(current, edit)?.winningFields).toEqual({ company: 'Alder' });
  });

  it('ignores an edit that is replayed', () => {
    expect(mergeFields(current, { fields: { name: 'Dana' }, fieldTimes: { name: 200 } })).toBeNull();
  });
});
