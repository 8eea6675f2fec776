import { encodeUtf8 } from '@waxwing/core/encoding';
import { toSafeFileName } from '@waxwing/core/files/fileName';
import type { ClientServices, LocalFile } from './services';

/** Writes `text` to a file for the share sheet. The next start or a sign-out deletes it. */
export async function writeTemporaryFile(
  { fileSystem, crypto }: ClientServices,
  { name, mime, text }: { name: string; mime: string; text: string },
): Promise<LocalFile> {
  const bytes = encodeUtf8(text);
  const safeName = toSafeFileName(name);
  const uri = fileSystem.getUri('temporary', crypto.createId(), safeName);
  await fileSystem.appendBytes(uri, bytes);
  return { uri, name: safeName, mime, sizeBytes: bytes.length };
}
