import { describe, expect, it } from 'vitest';
import { splitMbox } from './splitMbox';

describe('splitMbox', () => {
  it('splits and unescapes messages across chunk boundaries', async () => {
    const mbox = Buffer.from('From a Mon\nSubject: 1\n\n>From here\n\nFrom b Tue\nSubject: 2\n\nBye\n');
    const messages: string[] = [];

    for await (const raw of splitMbox(Array.from(mbox, (byte) => Uint8Array.of(byte))))
      messages.push(raw.toString());

    expect(messages).toEqual(['Subject: 1\n\nFrom here\n', 'Subject: 2\n\nBye\n']);
  });
});
