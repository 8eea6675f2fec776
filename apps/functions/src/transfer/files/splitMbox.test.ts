import { limits, MB } from '@waxwing/core/limits';
import { describe, expect, it } from 'vitest';
import { splitMbox, type MboxEntry } from './splitMbox';

async function collectEntries(chunks: Iterable<Uint8Array>): Promise<MboxEntry[]> {
  const entries: MboxEntry[] = [];
  for await (const entry of splitMbox(chunks)) entries.push(entry);
  return entries;
}

async function splitByteByByte(mbox: string): Promise<string[]> {
  const entries = await collectEntries(Array.from(Buffer.from(mbox), (byte) => Uint8Array.of(byte)));
  return entries.map(({ raw }) => raw.toString());
}

describe('splitMbox', () => {
  it('splits and unescapes messages across chunk boundaries', async () => {
    const mbox = 'From a Mon\nSubject: 1\n\n>From here\n\nFrom b Tue\nSubject: 2\n\nBye\n';

    expect(await splitByteByByte(mbox)).toEqual(['Subject: 1\n\nFrom here\n', 'Subject: 2\n\nBye\n']);
  });

  it('splits a file with CRLF line ends', async () => {
    const mbox = 'From \r\nSubject: 1\r\n\r\nHi\r\n\r\nFrom \r\nSubject: 2\r\n\r\nBye\r\n';

    expect(await splitByteByByte(mbox)).toEqual(['Subject: 1\r\n\r\nHi\r\n', 'Subject: 2\r\n\r\nBye\r\n']);
  });

  it('keeps an unescaped From line in its body', async () => {
    const message = 'Subject: 1\n\nFrom now on use\nhttps://alder.example\n';

    expect(await splitByteByByte(`From a\n${message}`)).toEqual([message]);
  });

  it('splits at a dated separator that follows no empty line', async () => {
    const mbox = 'From a\nSubject: 1\n\nHi\nFrom - Tue Mar  5 09:30:00 2024\nSubject: 2\n\nBye\n';

    expect(await splitByteByByte(mbox)).toEqual(['Subject: 1\n\nHi\n', 'Subject: 2\n\nBye\n']);
  });

  it("reads the time of Gmail Takeout's separator", async () => {
    const [entry] = await collectEntries([
      Buffer.from('From 17@xxx Tue Mar 05 09:30:00 +0100 2024\nSubject: 1\n'),
    ]);

    expect(entry?.deliveredAt).toBe(Date.UTC(2024, 2, 5, 8, 30));
  });

  it('truncates an oversized message and keeps the offsets exact', async () => {
    const start = Buffer.from('From a\nSubject: 1\n\n');
    const body = Array<Buffer>(6).fill(Buffer.alloc(8 * MB, 'x'));

    const [first] = await collectEntries([start, ...body, Buffer.from('\n\nFrom b\nSubject: 2\n')]);

    expect(first?.raw.length).toBeGreaterThan(limits.inboundMessageBytes);
    expect(first?.raw.length).toBeLessThan(limits.inboundMessageBytes + MB);
    expect(first?.endOffset).toBe(start.length + 48 * MB + 2);
  });
});
