import { buildMailMessage } from '@waxwing/dev/testing/mailMessage';
import { describe, expect, it } from 'vitest';
import { getReplyRecipients } from './replyFields';

const isOwnAddress = (address: string): boolean => address === 'me@x.example';
const original = buildMailMessage({
  fromAddr: 'a@x.example',
  to: ['me@x.example', 'b@x.example'],
  cc: ['c@x.example', 'me@x.example'],
});

describe('getReplyRecipients', () => {
  it('replies to the Reply-To address', () => {
    expect(getReplyRecipients(original, { replyTo: ['desk@x.example'] }, 'reply', isOwnAddress)).toEqual({
      to: ['desk@x.example'],
      cc: [],
    });
  });

  it('replies to all without the user', () => {
    expect(getReplyRecipients(original, { replyTo: [] }, 'replyAll', isOwnAddress)).toEqual({
      to: ['a@x.example', 'b@x.example'],
      cc: ['c@x.example'],
    });
  });

  it('replies to the recipients of the user’s own message, without its Bcc', () => {
    const sent = buildMailMessage({
      status: 'sent',
      fromAddr: 'me@x.example',
      to: ['a@x.example'],
      bcc: ['hidden@x.example'],
    });

    expect(getReplyRecipients(sent, { replyTo: [] }, 'replyAll', isOwnAddress)).toEqual({
      to: ['a@x.example'],
      cc: [],
    });
  });
});
