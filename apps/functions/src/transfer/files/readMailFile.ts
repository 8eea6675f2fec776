import { limits } from '@waxwing/core/limits';
import { detectMailFile, hasMailHeaders } from '@waxwing/core/transfer/mailFile';
import { readHeaderBlock } from '../headerFields';
import type { SkippedItem, SourceEntry, SourceMessage } from '../source';
import { splitMbox } from './splitMbox';
import { readExportState, readMessageState, toMessageState } from './statusHeaders';

export interface MailFile {
  sizeBytes: number;
  /** For messages whose headers name no folder. */
  folderName: string;
  /** Returns the bytes from `offset` to the end of the chunk that holds it. */
  readChunk(offset: number): Promise<Uint8Array>;
}

export interface FileCursor {
  offset: number;
}

async function* readChunks(
  file: MailFile,
  startOffset: number,
  endOffset: number,
): AsyncGenerator<Uint8Array> {
  for (let offset = startOffset; offset < Math.min(endOffset, file.sizeBytes);) {
    const chunk = await file.readChunk(offset);
    offset += chunk.length;
    yield chunk;
  }
}

/** With CRLF, as SMTP and IMAP carry it, a message has the same fingerprint by every route. */
function convertToCrlf(raw: Buffer): Buffer {
  return Buffer.from(raw.toString('latin1').replace(/\r?\n/g, '\r\n'), 'latin1');
}

function toItem(raw: Buffer, folderName: string, fallbackDate: number | null): SourceMessage | SkippedItem {
  const headerBlock = readHeaderBlock(raw);
  if (!hasMailHeaders(headerBlock)) return { reason: 'unreadable', description: '' };
  const exportState = readExportState(headerBlock);
  return {
    raw: convertToCrlf(raw),
    state: exportState ? toMessageState(exportState) : readMessageState(headerBlock, folderName),
    fallbackDate,
    exportState,
  };
}

/** Yields the messages of an mbox or .eml file from `cursor`. Throws `import-not-mail`. */
export async function* readMailFile(
  file: MailFile,
  cursor: FileCursor | null,
): AsyncGenerator<SourceEntry<FileCursor>> {
  const { sizeBytes, folderName } = file;
  const { format, startOffset } = detectMailFile(await file.readChunk(0));
  const offset = cursor?.offset ?? startOffset;
  if (offset >= sizeBytes) return;

  if (format === 'eml') {
    const chunks: Uint8Array[] = [];
    for await (const chunk of readChunks(file, offset, offset + limits.inboundMessageBytes + 1))
      chunks.push(chunk);
    yield {
      item: toItem(Buffer.concat(chunks), folderName, null),
      cursor: { offset: sizeBytes },
      progress: 1,
    };
    return;
  }
  for await (const { raw, deliveredAt, endOffset } of splitMbox(readChunks(file, offset, sizeBytes))) {
    const nextOffset = offset + endOffset;
    yield {
      item: toItem(raw, folderName, deliveredAt),
      cursor: { offset: nextOffset },
      progress: nextOffset / sizeBytes,
    };
  }
}
