import { describe, expect, it } from 'vitest';
import { changeRecipientText, describeEncryption } from './compose.model';

const EMPTY_FIELD = { entries: [], text: '' };

describe('changeRecipientText', () => {
  it('keeps a name with a space as text', () => {
    expect(changeRecipientText(EMPTY_FIELD, 'Dana ')).toEqual({ entries: [], text: 'Dana ' });
  });

  it('makes a chip of an address followed by a space', () => {
    expect(changeRecipientText(EMPTY_FIELD, 'A@x.example ')).toEqual({ entries: ['a@x.example'], text: '' });
  });

  it('makes chips of a pasted list', () => {
    expect(changeRecipientText(EMPTY_FIELD, 'Ann <a@x.example>; b@x.example').entries).toEqual([
      'a@x.example',
      'b@x.example',
    ]);
  });
});

describe('describeEncryption', () => {
  it('claims no end-to-end encryption when one recipient is outside', () => {
    const recipients = [
      { address: 'dana@alder.example', name: 'Dana', memberId: 'dana' },
      { address: 'a@x.example', name: 'Ann', memberId: null },
    ];

    expect(describeEncryption(recipients)?.isEndToEnd).toBe(false);
  });
});
