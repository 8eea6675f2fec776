import { describe, expect, it } from 'vitest';
import { shareEqualValues } from './shareEqualValues';

describe('shareEqualValues', () => {
  it('makes equal arrays one array', () => {
    const first = { readerIds: ['maya', 'dana'] };
    const second = { readerIds: ['maya', 'dana'] };

    shareEqualValues([first, second], ['readerIds']);

    expect(second.readerIds).toBe(first.readerIds);
  });

  it('keeps arrays that share only their last item', () => {
    const records = [{ to: ['amir', 'dana'] }, { to: ['priya', 'dana'] }, { to: ['dana'] }];

    shareEqualValues(records, ['to']);

    expect(records).toEqual([{ to: ['amir', 'dana'] }, { to: ['priya', 'dana'] }, { to: ['dana'] }]);
  });
});
