import { Transform } from 'node:stream';

import {
  buildEndStreamFrame,
  createFrameReader,
  END_STREAM_FLAG,
  FRAME_TYPES,
  type Http2Frame,
} from './http2Frames';

/** The length of the text that precedes a client's first frame. */
const CLIENT_PREFACE_BYTES = 24;

/**
 * Passes a client's HTTP/2 output through in whole frames. When that output ends, it ends the streams
 * that the client left open, as a client that shuts down would have.
 *
 * The Firestore emulator then removes their listeners. If it only sees the connection close, it can
 * keep some, and fails a later write with CANCELLED.
 */
export function createGrpcStreamCloser(): Transform {
  const readFrames = createFrameReader();
  const openStreamIds = new Set<number>();
  let remainingPrefaceBytes = CLIENT_PREFACE_BYTES;

  function trackStream({ type, flags, streamId }: Http2Frame): void {
    if (type === FRAME_TYPES.headers) openStreamIds.add(streamId);
    const isLastFrame =
      (type === FRAME_TYPES.headers || type === FRAME_TYPES.data) && flags & END_STREAM_FLAG;
    if (isLastFrame || type === FRAME_TYPES.resetStream) openStreamIds.delete(streamId);
  }

  return new Transform({
    transform(chunk: Buffer, _encoding, callback) {
      const preface = chunk.subarray(0, remainingPrefaceBytes);
      remainingPrefaceBytes -= preface.length;
      const frames = readFrames(chunk.subarray(preface.length));
      frames.forEach(trackStream);
      callback(null, Buffer.concat([preface, ...frames.map(({ bytes }) => bytes)]));
    },
    flush(callback) {
      callback(null, Buffer.concat([...openStreamIds].map(buildEndStreamFrame)));
    },
  });
}
