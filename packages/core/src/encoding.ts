// Expo's TextDecoder and most base64 packages loop over every byte in JavaScript. This library uses what
// each engine has natively, which matters without a JIT: every stored record passes through here.
export { fromBase64 as decodeBase64, toBase64 as encodeBase64 } from '@exodus/bytes/base64.js';
export { toHex as encodeHex } from '@exodus/bytes/hex.js';
export { utf8toStringLoose as decodeUtf8 } from '@exodus/bytes/utf8.js';

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function concatBytes(parts: readonly Uint8Array[]): Uint8Array {
  const result = new Uint8Array(parts.reduce((byteCount, part) => byteCount + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}
