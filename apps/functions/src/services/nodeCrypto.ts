import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createPrivateKey,
  createPublicKey,
  diffieHellman,
  generateKeyPairSync,
  hkdfSync,
  randomBytes,
  randomUUID,
  scrypt,
  type KeyObject,
} from 'node:crypto';
import {
  AES_GCM_NONCE_BYTES,
  AES_GCM_TAG_BYTES,
  KEY_BYTES,
  type CryptoProvider,
} from '@waxwing/core/crypto/cryptoProvider';
import { deriveKeyId, type OpaqueKeyPair } from '@waxwing/core/crypto/keyPair';
import { z } from 'zod';

const PKCS8_X25519_PREFIX = Buffer.from('302e020100300506032b656e04220420', 'hex');
const publicJwkSchema = z.object({ x: z.string() });

// Parsing PKCS #8 costs several times more than the key agreement itself.
const privateKeyObjects = new WeakMap<Uint8Array, KeyObject>();

function importPrivateKey(privateKey: Uint8Array): KeyObject {
  const keyObject =
    privateKeyObjects.get(privateKey) ??
    createPrivateKey({ key: Buffer.concat([PKCS8_X25519_PREFIX, privateKey]), format: 'der', type: 'pkcs8' });
  privateKeyObjects.set(privateKey, keyObject);
  return keyObject;
}

function importPublicKey(publicKey: Uint8Array): KeyObject {
  const x = Buffer.from(publicKey).toString('base64url');
  return createPublicKey({ key: { kty: 'OKP', crv: 'X25519', x }, format: 'jwk' });
}

export const nodeCrypto: CryptoProvider = {
  getRandomBytes: (byteCount) => randomBytes(byteCount),
  createId: () => randomUUID(),
  hashSha256: async (bytes) => createHash('sha256').update(bytes).digest(),

  async encryptAesGcm(key, plaintext, associatedData) {
    const nonce = randomBytes(AES_GCM_NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(associatedData);
    return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  },

  async decryptAesGcm(key, sealed, associatedData) {
    const nonce = sealed.subarray(0, AES_GCM_NONCE_BYTES);
    const decipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: AES_GCM_TAG_BYTES });
    decipher.setAAD(associatedData).setAuthTag(sealed.subarray(-AES_GCM_TAG_BYTES));
    const plaintext = decipher.update(sealed.subarray(AES_GCM_NONCE_BYTES, -AES_GCM_TAG_BYTES));
    decipher.final();
    return plaintext;
  },

  deriveSharedSecret: (privateKey, publicKey) =>
    diffieHellman({ privateKey: importPrivateKey(privateKey), publicKey: importPublicKey(publicKey) }),

  deriveHkdfKey: (secret, info) => new Uint8Array(hkdfSync('sha256', secret, '', info, KEY_BYTES)),

  deriveScryptKey: (passphrase, salt, { N, r, p }) =>
    new Promise((resolve, reject) => {
      scrypt(passphrase, salt, KEY_BYTES, { N, r, p, maxmem: 256 * N * r }, (error, key) =>
        error ? reject(error) : resolve(key),
      );
    }),
};

/** Several times faster than core's `generateKeyPair`, which imports the private key as PKCS #8. */
export async function generateOpaqueKeyPair(): Promise<OpaqueKeyPair> {
  // On Node 20, calling `export` on a newly generated key can deadlock, so the generator encodes it.
  const generated = generateKeyPairSync('x25519', { publicKeyEncoding: { format: 'jwk' } });
  const publicKey = Buffer.from(publicJwkSchema.parse(generated.publicKey).x, 'base64url');
  return {
    keyId: await deriveKeyId(nodeCrypto, publicKey),
    publicKey,
    deriveSharedSecret: (peerKey) =>
      diffieHellman({ privateKey: generated.privateKey, publicKey: importPublicKey(peerKey) }),
  };
}
