import { z } from 'zod';
import type { CryptoProvider } from './crypto/cryptoProvider';
import { encodeHex, encodeUtf8 } from './encoding';

/** Safe as one segment of a Firestore path, a storage key or a URL. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

const ID_DIGEST_BYTES = 16;

/** Equal keys give equal ids on every device. The prefix keeps other members from occupying the id. */
export async function deriveOwnedId(crypto: CryptoProvider, memberId: string, key: string): Promise<string> {
  const digest = await crypto.hashSha256(encodeUtf8(key));
  return `${memberId}_${encodeHex(digest.slice(0, ID_DIGEST_BYTES))}`;
}
