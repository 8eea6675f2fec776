import nacl from 'tweetnacl';
import { z } from 'zod';
import { concatBytes, decodeBase64, encodeBase64, encodeUtf8 } from '../encoding';
import { AppError } from '../errors';
import { KEY_BYTES, type CryptoProvider } from './cryptoProvider';
import type { OpaqueKeyPair, PublicKey } from './keyPair';
import { createKeyWrapper, wrappedKeySchema, type KeyWrapper, type WrappedKey } from './keyWrapping';
import { decodePlaintext, encodePlaintext } from './plaintext';

const ITEM_FORMAT_VERSION = 1;

/** The `authorId` of an item that the server encrypted, such as inbound mail. */
export const SERVER_AUTHOR_ID = 'server';

/** The associated data: a ciphertext opens only in the context it was written for. */
export interface ItemContext {
  kind: string;
  itemId: string;
  authorId: string;
  conversationId?: string;
}

export const encryptedItemSchema = z.object({
  /** Base64 of the format version byte and the AES-256-GCM output. */
  cipherBody: z.string(),
  /** By reader's member id. */
  wrappedKeys: z.record(z.string(), wrappedKeySchema),
});

export type EncryptedItem = z.infer<typeof encryptedItemSchema>;
export type ReaderKeys = Record<string, PublicKey>;

export interface ItemToEncrypt {
  context: ItemContext;
  privateFields: unknown;
  readers: ReaderKeys;
}

export interface EncryptionResult {
  item: EncryptedItem;
  /** Sent to the server only for mail with an outside recipient. */
  itemKey: Uint8Array;
}

export interface ItemToDecrypt<Fields> {
  context: ItemContext;
  cipherBody: string;
  schema: z.ZodType<Fields>;
}

function encodeContext({ kind, itemId, authorId, conversationId }: ItemContext): Uint8Array {
  return encodeUtf8(JSON.stringify([ITEM_FORMAT_VERSION, kind, itemId, authorId, conversationId ?? null]));
}

export async function encryptItem(
  crypto: CryptoProvider,
  author: KeyWrapper,
  { context, privateFields, readers }: ItemToEncrypt,
): Promise<EncryptionResult> {
  const itemKey = crypto.getRandomBytes(KEY_BYTES);
  const sealed = await crypto.encryptAesGcm(itemKey, encodePlaintext(privateFields), encodeContext(context));
  const body = concatBytes([Uint8Array.of(ITEM_FORMAT_VERSION), sealed]);
  // Sealing the digest with the key stops one reader from writing another body under the same key.
  const secret = concatBytes([itemKey, await crypto.hashSha256(body)]);
  const wrappedKeys = Object.fromEntries(
    Object.entries(readers).map(([memberId, reader]) => [memberId, author.wrapSecret(secret, reader)]),
  );
  return { item: { cipherBody: encodeBase64(body), wrappedKeys }, itemKey };
}

/** Returns an author for items whose `authorId` is `SERVER_AUTHOR_ID`. Use `keyPair` for one message. */
export function createEphemeralAuthor(crypto: CryptoProvider, keyPair: OpaqueKeyPair): KeyWrapper {
  const author = createKeyWrapper(crypto, keyPair);
  const ephemeralPublicKey = encodeBase64(author.publicKey);
  return {
    ...author,
    wrapSecret: (secret, reader) => ({ ...author.wrapSecret(secret, reader), ephemeralPublicKey }),
  };
}

async function openBody<Fields>(
  crypto: CryptoProvider,
  itemKey: Uint8Array,
  body: Uint8Array,
  { context, schema }: ItemToDecrypt<Fields>,
): Promise<Fields> {
  if (body[0] !== ITEM_FORMAT_VERSION) {
    throw new AppError('unsupported-format', `itemId ${context.itemId} has format version ${body[0]}`);
  }
  const plaintext = await crypto.decryptAesGcm(itemKey, body.subarray(1), encodeContext(context));
  return schema.parse(decodePlaintext(plaintext));
}

/** The cause is dropped because a JSON or schema error can quote plaintext. */
function toDecryptionError(error: unknown, { kind, itemId }: ItemContext): AppError {
  if (error instanceof AppError) return error;
  return new AppError('decryption-failed', `${kind} with itemId ${itemId} cannot be decrypted`);
}

export async function decryptItem<Fields>(
  crypto: CryptoProvider,
  reader: KeyWrapper,
  item: ItemToDecrypt<Fields> & { wrappedKey: WrappedKey; authorPublicKey: Uint8Array },
): Promise<Fields> {
  try {
    const secret = reader.unwrapSecret(item.wrappedKey, item.authorPublicKey);
    const body = decodeBase64(item.cipherBody);
    if (!nacl.verify(secret.subarray(KEY_BYTES), await crypto.hashSha256(body))) {
      throw new AppError(
        'decryption-failed',
        `cipherBody of itemId ${item.context.itemId} does not match its digest`,
      );
    }
    return await openBody(crypto, secret.subarray(0, KEY_BYTES), body, item);
  } catch (error) {
    throw toDecryptionError(error, item.context);
  }
}

export async function decryptItemWithKey<Fields>(
  crypto: CryptoProvider,
  itemKey: Uint8Array,
  item: ItemToDecrypt<Fields>,
): Promise<Fields> {
  try {
    return await openBody(crypto, itemKey, decodeBase64(item.cipherBody), item);
  } catch (error) {
    throw toDecryptionError(error, item.context);
  }
}
