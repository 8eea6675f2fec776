export const FRAME_HEADER_BYTES = 9;
export const FRAME_TYPES = { data: 0, headers: 1, resetStream: 3 };
export const END_STREAM_FLAG = 1;

export interface Http2Frame {
  type: number;
  flags: number;
  streamId: number;
  /** The header and the payload. */
  bytes: Buffer;
}

/** Returns a function that takes the next chunk of a connection and returns the frames that it completes. */
export function createFrameReader(): (chunk: Buffer) => Http2Frame[] {
  let bufferedBytes: Buffer = Buffer.alloc(0);

  return (chunk) => {
    bufferedBytes = Buffer.concat([bufferedBytes, chunk]);
    const frames: Http2Frame[] = [];
    while (bufferedBytes.length >= FRAME_HEADER_BYTES) {
      const frameLength = FRAME_HEADER_BYTES + bufferedBytes.readUIntBE(0, 3);
      if (bufferedBytes.length < frameLength) break;
      const bytes = bufferedBytes.subarray(0, frameLength);
      bufferedBytes = bufferedBytes.subarray(frameLength);
      frames.push({
        type: bytes.readUInt8(3),
        flags: bytes.readUInt8(4),
        streamId: bytes.readUInt32BE(5),
        bytes,
      });
    }
    return frames;
  };
}

/** An empty DATA frame that ends the sender's side of the stream. */
export function buildEndStreamFrame(streamId: number): Buffer {
  const frame = Buffer.alloc(FRAME_HEADER_BYTES);
  frame.writeUInt8(FRAME_TYPES.data, 3);
  frame.writeUInt8(END_STREAM_FLAG, 4);
  frame.writeUInt32BE(streamId, 5);
  return frame;
}
