import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { describe, expect, it } from 'vitest';

import { createGrpcStreamCloser } from './grpcStreamCloser';

const PREFACE = Buffer.from('PRI * HTTP/2.0\r\n\r\nSM\r\n\r\n');
const HEADERS_FRAME = Buffer.from([0, 0, 1, 1, 4, 0, 0, 0, 3, 0x83]);
const END_STREAM_FRAME = Buffer.from([0, 0, 0, 0, 1, 0, 0, 0, 3]);
const RESET_STREAM_FRAME = Buffer.from([0, 0, 4, 3, 0, 0, 0, 0, 3, 0, 0, 0, 8]);

function filterChunks(chunks: Buffer[]): Promise<Buffer> {
  return buffer(Readable.from(chunks).pipe(createGrpcStreamCloser()));
}

describe('createGrpcStreamCloser', () => {
  it('ends a stream that the client left open', async () => {
    const output = await filterChunks([PREFACE, HEADERS_FRAME]);

    expect(output).toEqual(Buffer.concat([PREFACE, HEADERS_FRAME, END_STREAM_FRAME]));
  });

  it.each([
    ['ended', END_STREAM_FRAME],
    ['reset', RESET_STREAM_FRAME],
  ])('adds nothing to a stream that the client has %s', async (_action, lastFrame) => {
    const input = Buffer.concat([PREFACE, HEADERS_FRAME, lastFrame]);

    expect(await filterChunks([input])).toEqual(input);
  });

  it('drops a frame that the client did not finish', async () => {
    expect(await filterChunks([PREFACE, HEADERS_FRAME.subarray(0, 5)])).toEqual(PREFACE);
  });
});
