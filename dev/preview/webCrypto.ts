import { hkdf } from '@noble/hashes/hkdf.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { AES_GCM_NONCE_BYTES, KEY_BYTES, type CryptoProvider } from '@waxwing/core/crypto/cryptoProvider';
import { concatBytes } from '@waxwing/core/encoding';
import nacl from 'tweetnacl';

/** The DOM's types exclude views of a SharedArrayBuffer, which the app never creates. */
const toBufferSource = (bytes: Uint8Array): Uint8Array<ArrayBuffer> => bytes as Uint8Array<ArrayBuffer>;
const getRandomBytes = (byteCount: number): Uint8Array => crypto.getRandomValues(new Uint8Array(byteCount));

async function runAesGcm(
  operation: 'encrypt' | 'decrypt',
  key: Uint8Array,
  nonce: Uint8Array,
  bytes: Uint8Array,
  associatedData: Uint8Array,
): Promise<Uint8Array> {
  const cryptoKey = await crypto.subtle.importKey('raw', toBufferSource(key), 'AES-GCM', false, [operation]);
  const algorithm = {
    name: 'AES-GCM',
    iv: toBufferSource(nonce),
    additionalData: toBufferSource(associatedData),
  };
  return new Uint8Array(await crypto.subtle[operation](algorithm, cryptoKey, toBufferSource(bytes)));
}

export const webCrypto: CryptoProvider = {
  getRandomBytes,
  createId: () => crypto.randomUUID(),
  hashSha256: async (bytes) => new Uint8Array(await crypto.subtle.digest('SHA-256', toBufferSource(bytes))),
  async encryptAesGcm(key, plaintext, associatedData) {
    const nonce = getRandomBytes(AES_GCM_NONCE_BYTES);
    return concatBytes([nonce, await runAesGcm('encrypt', key, nonce, plaintext, associatedData)]);
  },
  decryptAesGcm: (key, sealed, associatedData) =>
    runAesGcm(
      'decrypt',
      key,
      sealed.subarray(0, AES_GCM_NONCE_BYTES),
      sealed.subarray(AES_GCM_NONCE_BYTES),
      associatedData,
    ),
  deriveSharedSecret: (privateKey, publicKey) => nacl.scalarMult(privateKey, publicKey),
  deriveHkdfKey: (secret, info) => hkdf(sha256, secret, undefined, info, KEY_BYTES),
  deriveScryptKey: (passphrase, salt, parameters) =>
    scryptAsync(passphrase, salt, { ...parameters, dkLen: KEY_BYTES }),
};
