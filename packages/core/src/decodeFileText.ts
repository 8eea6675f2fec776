import {
  isomorphicDecode,
  legacyHookDecode,
  normalizeEncoding,
  TextDecoder,
} from '@exodus/bytes/encoding.js';

/** Excel and Outlook save in the Windows code page unless told otherwise, and only a vCard names it. */
export function decodeFileText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    const declaredCharset = /;CHARSET=([\w-]+)/i.exec(isomorphicDecode(bytes))?.[1] ?? '';
    // A byte-order mark, as UTF-16 files have, takes precedence over the encoding given here.
    return legacyHookDecode(bytes, normalizeEncoding(declaredCharset) ?? 'windows-1252');
  }
}
