import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { describe, expect, it } from 'vitest';

import { createGrpcFramingGuard } from './grpcFramingGuard';

function buildDataFrame(payload: number[]): Buffer {
  return Buffer.from([0, 0, payload.length, 0, 0, 0, 0, 0, 1, ...payload]);
}

function filterChunks(chunks: Buffer[]): Promise<Buffer> {
  return buffer(Readable.from(chunks).pipe(createGrpcFramingGuard()));
}

describe('createGrpcFramingGuard', () => {
  it('passes a message that spans frames and chunks', async () => {
    const bytes = Buffer.concat([buildDataFrame([0, 0, 0]), buildDataFrame([0, 2, 7, 7])]);

    const output = await filterChunks([bytes.subarray(0, 4), bytes.subarray(4)]);

    expect(output).toEqual(bytes);
  });

  it('fails on message content at the offset of a header', async () => {
    const frame = buildDataFrame([0, 0, 0, 0, 1, 7, ...Buffer.from('abcde')]);

    await expect(filterChunks([frame])).rejects.toThrow('Invalid gRPC message header 6162636465');
  });
});
