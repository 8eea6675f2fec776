import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createDnsZone } from '@waxwing/dev/fakes/dnsZone';
import { afterAll, describe, expect, it } from 'vitest';
import { createDnsResolver } from './dnsResolver';

const HEADER_BYTES = 12;
const TXT_TYPE = 16;
const NXDOMAIN = 3;

/** Serves one name, `alder.example`, with one TXT record of two strings (RFC 1035, section 4.1). */
function buildResponse(query: Buffer): Buffer {
  const nameEnd = query.indexOf(0, HEADER_BYTES) + 1;
  const question = query.subarray(HEADER_BYTES, nameEnd + 4);
  const isKnownName = question.includes('alder');
  const hasAnswer = isKnownName && query.readUInt16BE(nameEnd) === TXT_TYPE;
  const flagsAndCounts = [0x81, 0x80 | (isKnownName ? 0 : NXDOMAIN), 0, 1, 0, Number(hasAnswer), 0, 0, 0, 0];
  const strings = Buffer.from('\x05first\x06second');
  const answer = [0xc0, HEADER_BYTES, 0, TXT_TYPE, 0, 1, 0, 0, 0, 0, 0, strings.length, ...strings];
  return Buffer.from([...query.subarray(0, 2), ...flagsAndCounts, ...question, ...(hasAnswer ? answer : [])]);
}

const server = createSocket('udp4', (query, { port, address }) =>
  server.send(buildResponse(query), port, address),
);
await once(server.bind(0, '127.0.0.1'), 'listening');
afterAll(() => void server.close());

describe.each([
  ['node:dns', createDnsResolver([`127.0.0.1:${server.address().port}`])],
  ['the development zone', createDnsZone({ 'alder.example': { TXT: [['first', 'second']] } })],
])('%s', (_name, resolver) => {
  it('returns the strings of each TXT record', async () => {
    expect(await resolver.resolve('alder.example', 'TXT')).toEqual([['first', 'second']]);
  });

  it('rejects with ENODATA for a name without that type', async () => {
    await expect(resolver.resolve('alder.example', 'MX')).rejects.toMatchObject({ code: 'ENODATA' });
  });

  it('rejects with ENOTFOUND for an unknown name', async () => {
    await expect(resolver.resolve('birch.example', 'TXT')).rejects.toMatchObject({ code: 'ENOTFOUND' });
  });
});
