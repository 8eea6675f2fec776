import { Zip, ZipPassThrough } from 'fflate';
import type { ExportOutput } from './exporter';
import type { OutputFile } from './outputFile';

/** The most that an archive without ZIP64 can list. */
const MAX_ENTRY_COUNT = 0xffff;

export interface ZipWriter {
  addEntry(path: string, bytes: Uint8Array): Promise<void>;
  finish(): Promise<void>;
}

interface Archive {
  zip: Zip;
  file: OutputFile;
  entryCount: number;
}

/** Continues in another archive when one is full. Entries are stored, since deflate is slow on Hermes. */
export function createZipWriter(output: ExportOutput, name: string): ZipWriter {
  const unwrittenChunks: Uint8Array[] = [];
  let archive = startArchive();

  function startArchive(): Archive {
    const zip = new Zip((error, chunk) => {
      if (error) throw error;
      unwrittenChunks.push(chunk);
    });
    return { zip, file: output.createFile(name, 'application/zip'), entryCount: 0 };
  }

  async function writeChunks(): Promise<void> {
    for (const chunk of unwrittenChunks.splice(0)) await archive.file.write(chunk);
  }

  async function finish(): Promise<void> {
    archive.zip.end();
    await writeChunks();
  }

  return {
    finish,
    async addEntry(path, bytes) {
      if (archive.entryCount === MAX_ENTRY_COUNT || !archive.file.hasRoomFor(bytes.length)) {
        await finish();
        archive = startArchive();
      }
      const entry = new ZipPassThrough(path);
      archive.zip.add(entry);
      entry.push(bytes, true);
      archive.entryCount++;
      await writeChunks();
    },
  };
}
