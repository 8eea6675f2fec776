import { Transform } from 'node:stream';

import { createFrameReader, FRAME_HEADER_BYTES, FRAME_TYPES, type Http2Frame } from './http2Frames';

const MESSAGE_HEADER_BYTES = 5;
const MAX_MESSAGE_BYTES = 2 * 1024 * 1024;
const STALL_TIMEOUT_MS = 2_000;

/** How far one HTTP/2 stream is into its current gRPC message. */
interface MessagePosition {
  header: number[];
  remainingByteCount: number;
}

function advancePosition(position: MessagePosition, payload: Buffer): void {
  for (let offset = 0; offset < payload.length;) {
    if (position.remainingByteCount > 0) {
      const byteCount = Math.min(position.remainingByteCount, payload.length - offset);
      position.remainingByteCount -= byteCount;
      offset += byteCount;
    } else if (position.header.push(payload.readUInt8(offset++)) === MESSAGE_HEADER_BYTES) {
      const header = Buffer.from(position.header.splice(0));
      position.remainingByteCount = header.readUInt32BE(1);
      if (header[0] !== 0 || position.remainingByteCount > MAX_MESSAGE_BYTES) {
        throw new Error(`Invalid gRPC message header ${header.toString('hex')}`);
      }
    }
  }
}

/**
 * Passes the Firestore emulator's HTTP/2 output through, and fails where its gRPC framing breaks.
 *
 * The emulator sometimes interleaves the messages of a Listen stream that has several targets
 * (firebase/firebase-tools#8654). The Node SDK then reads an invalid length, infers an overloaded
 * server and waits a minute. After a dropped connection it reconnects at once.
 */
export function createGrpcFramingGuard(): Transform {
  const positionsByStreamId = new Map<number, MessagePosition>();
  const readFrames = createFrameReader();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function checkDataFrame({ streamId, bytes }: Http2Frame): void {
    const position = positionsByStreamId.get(streamId) ?? { header: [], remainingByteCount: 0 };
    advancePosition(position, bytes.subarray(FRAME_HEADER_BYTES));
    if (position.remainingByteCount > 0 || position.header.length > 0)
      positionsByStreamId.set(streamId, position);
    else positionsByStreamId.delete(streamId);
  }

  return new Transform({
    transform(chunk: Buffer, _encoding, callback) {
      clearTimeout(stallTimer);
      const frames = readFrames(chunk);
      try {
        frames.filter(({ type }) => type === FRAME_TYPES.data).forEach(checkDataFrame);
      } catch (error) {
        callback(error as Error);
        return;
      }
      if (positionsByStreamId.size > 0) {
        stallTimer = setTimeout(
          () => this.destroy(new Error('A gRPC message stayed incomplete')),
          STALL_TIMEOUT_MS,
        );
      }
      callback(null, Buffer.concat(frames.map(({ bytes }) => bytes)));
    },
    destroy(error, callback) {
      clearTimeout(stallTimer);
      callback(error);
    },
  });
}
