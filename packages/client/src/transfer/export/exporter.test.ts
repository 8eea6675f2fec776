import { AppError, type ErrorCode } from '@waxwing/core/errors';
import { describe, expect, it, vi } from 'vitest';

import { readOrOmit } from './exporter';

function failWith(code: ErrorCode): Promise<never> {
  return Promise.reject(new AppError(code, 'The read failed'));
}

describe('readOrOmit', () => {
  it.each<ErrorCode>(['decryption-failed', 'chunk-missing'])(
    'omits an item that fails with %s',
    async (code) => {
      const reportOmission = vi.fn();

      await readOrOmit({ reportOmission }, failWith(code));

      expect(reportOmission).toHaveBeenCalledOnce();
    },
  );

  it('fails the export when a retry could read the item', async () => {
    await expect(readOrOmit({ reportOmission: vi.fn() }, failWith('offline'))).rejects.toMatchObject({
      code: 'offline',
    });
  });
});
