import { MB } from '@waxwing/core/limits';
import { describe, expect, it } from 'vitest';
import { encodeSegments, getMaxEncodedBytes } from './mime';

describe('content of several chunks', () => {
  const content = Buffer.alloc(2 * MB + 1, 'Quarterly figures');
  const text = Buffer.concat([...encodeSegments([content])]).toString();

  it('is one run of base64 in lines of 76 characters', () => {
    expect(text).toBe(content.toString('base64').replace(/.{76}(?!$)/g, '$&\n'));
  });

  it('is no larger than its estimate', () => {
    expect(text.length).toBeLessThanOrEqual(getMaxEncodedBytes([content]));
  });
});
