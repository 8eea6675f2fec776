import { describe, expect, it } from 'vitest';
import { parseMailtoUrl } from './mailtoUrl';

describe('parseMailtoUrl', () => {
  it('reads the recipients, the subject and the body', () => {
    expect(
      parseMailtoUrl('mailto:a+tag@x.example?CC=b@x.example&subject=1+1%20%3D%202&body=Hi%0D%0AAnn'),
    ).toEqual({
      to: ['a+tag@x.example'],
      cc: ['b@x.example'],
      bcc: [],
      subject: '1+1 = 2',
      bodyText: 'Hi\r\nAnn',
    });
  });

  it('keeps the subject on one line', () => {
    expect(parseMailtoUrl('mailto:?subject=Hi%0ABcc:%20c@x.example')?.subject).toBe('Hi Bcc: c@x.example');
  });

  it('returns null for another scheme', () => {
    expect(parseMailtoUrl('https://x.example')).toBeNull();
  });
});
