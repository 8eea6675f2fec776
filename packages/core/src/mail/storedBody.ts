import type { BlobReference } from '../crypto/blob';
import { decodePlaintext, encodePlaintext } from '../crypto/plaintext';
import { KB } from '../limits';
import { mailBodySchema, type MailBody, type StoredBody } from './schema';

/** With its encoding and 100 wrapped keys, this much plaintext fits in a Firestore document. */
const MAX_INLINE_BODY_BYTES = 512 * KB;

/** Calls `storeBytes` for a body that is too large for a document. */
export async function toStoredBody(
  body: MailBody,
  storeBytes: (bytes: Uint8Array) => Promise<BlobReference>,
): Promise<StoredBody> {
  const bytes = encodePlaintext(body);
  return bytes.length > MAX_INLINE_BODY_BYTES ? { bodyBlob: await storeBytes(bytes) } : body;
}

export async function readStoredBody(
  storedBody: StoredBody,
  readBytes: (blob: BlobReference) => Promise<Uint8Array>,
): Promise<MailBody> {
  if (!('bodyBlob' in storedBody)) return storedBody;
  return mailBodySchema.parse(decodePlaintext(await readBytes(storedBody.bodyBlob)));
}
