import { concatBytes } from '@waxwing/core/encoding';
import { AppError } from '@waxwing/core/errors';
import { limits, MB } from '@waxwing/core/limits';
import type { FileSystem, LocalFile } from '../../services';

const BUFFER_BYTES = 1 * MB;

export interface OutputFile {
  /** False when `byteCount` more would exceed the size up to which a file can be imported. */
  hasRoomFor(byteCount: number): boolean;
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<LocalFile>;
}

/** Buffers small writes, since each append opens the file. */
export function createOutputFile(fileSystem: FileSystem, file: Omit<LocalFile, 'sizeBytes'>): OutputFile {
  const buffered: Uint8Array[] = [];
  let sizeBytes = 0;
  let flushedBytes = 0;

  async function flushBuffer(): Promise<void> {
    try {
      await fileSystem.appendBytes(file.uri, concatBytes(buffered.splice(0)));
    } catch (cause) {
      throw new AppError(
        'device-storage-failed',
        `Appending at offset ${flushedBytes} failed`,
        {},
        { cause },
      );
    }
    flushedBytes = sizeBytes;
  }

  return {
    hasRoomFor: (byteCount) => sizeBytes + byteCount <= limits.fileBytes,
    async write(bytes) {
      buffered.push(bytes);
      sizeBytes += bytes.length;
      if (sizeBytes - flushedBytes >= BUFFER_BYTES) await flushBuffer();
    },
    async close() {
      await flushBuffer();
      return { ...file, sizeBytes };
    },
  };
}
