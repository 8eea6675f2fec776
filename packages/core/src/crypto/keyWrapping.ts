import nacl from 'tweetnacl';
import { z } from 'zod';
import { concatBytes, decodeBase64, encodeBase64, encodeUtf8 } from '../encoding';
import { AppError } from '../errors';
import type { CryptoProvider } from './cryptoProvider';
import type { KeyPair, OpaqueKeyPair, PublicKey } from './keyPair';

export const wrappedKeySchema = z.object({
  authorKeyId: z.string().max(64),
  readerKeyId: z.string().max(64),
  sealedKey: z.string().max(256),
  /** Present only when the server is the author: its key pair exists for one item. */
  ephemeralPublicKey: z.string().max(64).optional(),
});

export type WrappedKey = z.infer<typeof wrappedKeySchema>;

/** Seals secrets between one key pair and its peers. It is the only holder of the private key. */
export interface KeyWrapper extends PublicKey {
  wrapSecret(secret: Uint8Array, reader: PublicKey): WrappedKey;
  unwrapSecret(wrappedKey: WrappedKey, authorPublicKey: Uint8Array): Uint8Array;
}

const BOX_KEY_LABEL = encodeUtf8('waxwing box key 1');

export function createKeyWrapper(crypto: CryptoProvider, keyPair: KeyPair | OpaqueKeyPair): KeyWrapper {
  const boxKeysByReader = new Map<string, Uint8Array>();
  const boxKeysByAuthor = new Map<string, Uint8Array>();

  // The info orders the two keys, so a box cannot be reflected back to its author as the reader's.
  function deriveBoxKey(peerKey: Uint8Array, authorKey: Uint8Array, readerKey: Uint8Array): Uint8Array {
    const sharedSecret =
      'privateKey' in keyPair
        ? crypto.deriveSharedSecret(keyPair.privateKey, peerKey)
        : keyPair.deriveSharedSecret(peerKey);
    return crypto.deriveHkdfKey(sharedSecret, concatBytes([BOX_KEY_LABEL, authorKey, readerKey]));
  }

  function wrapSecret(secret: Uint8Array, reader: PublicKey): WrappedKey {
    const boxKey =
      boxKeysByReader.get(reader.keyId) ??
      deriveBoxKey(reader.publicKey, keyPair.publicKey, reader.publicKey);
    boxKeysByReader.set(reader.keyId, boxKey);
    const nonce = crypto.getRandomBytes(nacl.secretbox.nonceLength);
    const sealedKey = encodeBase64(concatBytes([nonce, nacl.secretbox(secret, nonce, boxKey)]));
    return { authorKeyId: keyPair.keyId, readerKeyId: reader.keyId, sealedKey };
  }

  function unwrapSecret(wrappedKey: WrappedKey, authorPublicKey: Uint8Array): Uint8Array {
    const cacheKey = encodeBase64(authorPublicKey);
    const boxKey =
      boxKeysByAuthor.get(cacheKey) ?? deriveBoxKey(authorPublicKey, authorPublicKey, keyPair.publicKey);
    if (wrappedKey.ephemeralPublicKey === undefined) boxKeysByAuthor.set(cacheKey, boxKey);

    const sealed = decodeBase64(wrappedKey.sealedKey);
    const { nonceLength } = nacl.secretbox;
    const secret = nacl.secretbox.open(sealed.subarray(nonceLength), sealed.subarray(0, nonceLength), boxKey);
    if (secret === null) {
      throw new AppError(
        'decryption-failed',
        `sealedKey from authorKeyId ${wrappedKey.authorKeyId} is not authentic`,
      );
    }
    return secret;
  }

  return { keyId: keyPair.keyId, publicKey: keyPair.publicKey, wrapSecret, unwrapSecret };
}
