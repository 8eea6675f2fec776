import { KB, limits } from '@waxwing/core/limits';

type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

export interface MboxEntry {
  /** The middle of a message over `limits.inboundMessageBytes` is dropped, but it stays over the limit. */
  raw: Buffer;
  /** The time in the separator line. */
  deliveredAt: number | null;
  /** The number of input bytes up to the next separator. */
  endOffset: number;
}

/** Covers the longest match of `FROM_LINE`, so that one which spans two chunks is found. */
const OVERLAP_LENGTH = 2 * KB;
const MAX_KEPT_LENGTH = limits.inboundMessageBytes + 64 * KB;
/** Some programs leave a body's "From " lines unescaped, so a separator must be followed by a header. */
const FROM_LINE = /\nFrom [^\n]{0,998}\n(?=[\w.-]{1,80}:[^/])/g;
const ASCTIME = /[A-Z][a-z]{2} ([A-Z][a-z]{2} +\d{1,2}) (\d\d:\d\d(?::\d\d)?) (?:([+-]\d{4}) )?(\d{4})/;

function parseSeparatorTime(separator: string): number | null {
  const [, day, time, zone = '+0000', year] = ASCTIME.exec(separator) ?? [];
  return Date.parse(`${day} ${year} ${time} ${zone}`) || null;
}

/** Returns -1 when there is none. Thunderbird sometimes omits the empty line before a separator. */
function findSeparator(text: string, fromIndex: number): number {
  const pattern = new RegExp(FROM_LINE);
  pattern.lastIndex = fromIndex;
  for (let match = pattern.exec(text); match !== null; match = pattern.exec(text)) {
    const followsEmptyLine = /\n\r?$/.test(text.slice(Math.max(0, match.index - 2), match.index));
    if (followsEmptyLine || ASCTIME.test(match[0])) return match.index + 1;
  }
  return -1;
}

function toEntry(text: string, endOffset: number): MboxEntry {
  const messageIndex = text.indexOf('\n') + 1;
  const message = text
    .slice(messageIndex)
    .replace(/\n>(>*From )/g, '\n$1')
    // The empty line before the next separator belongs to the mbox format.
    .replace(/\n\r?\n$/, '\n');
  return {
    raw: Buffer.from(message, 'latin1'),
    deliveredAt: parseSeparatorTime(text.slice(0, messageIndex)),
    endOffset,
  };
}

/** Yields the messages of an mboxrd, mboxo or mboxcl2 stream that starts at a separator, in bounded memory. */
export async function* splitMbox(chunks: Chunks): AsyncGenerator<MboxEntry> {
  // Latin-1 maps each byte to one character, so any charset passes through unchanged.
  let text = '';
  let inputLength = 0;
  for await (const chunk of chunks) {
    const searchIndex = Math.max(0, text.length - OVERLAP_LENGTH);
    text += Buffer.from(chunk).toString('latin1');
    inputLength += chunk.length;
    for (let index = findSeparator(text, searchIndex); index >= 0; index = findSeparator(text, 0)) {
      yield toEntry(text.slice(0, index), inputLength - text.length + index);
      text = text.slice(index);
    }
    if (text.length > MAX_KEPT_LENGTH + 2 * OVERLAP_LENGTH) {
      text = text.slice(0, MAX_KEPT_LENGTH) + text.slice(-2 * OVERLAP_LENGTH);
    }
  }
  if (text !== '') yield toEntry(text, inputLength);
}
