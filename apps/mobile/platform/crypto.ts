import {
  AES_GCM_NONCE_BYTES,
  AES_GCM_TAG_BYTES,
  KEY_BYTES,
  type CryptoProvider,
} from '@waxwing/core/crypto/cryptoProvider';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';
import { diffieHellman, hkdfSync, scrypt } from 'react-native-quick-crypto';

export const nativeCrypto: CryptoProvider = {
  // expo-crypto's `getRandomBytes` falls back to `Math.random` under a debugger.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  createId: randomUUID,

  async hashSha256(bytes) {
    return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>));
  },

  // The defaults of expo-crypto are the stored format's: a 12-byte nonce and a 16-byte tag.
  async encryptAesGcm(key, plaintext, additionalData) {
    const sealed = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), { additionalData });
    return sealed.combined();
  },

  async decryptAesGcm(key, sealed, additionalData) {
    const plaintext = await aesDecryptAsync(
      AESSealedData.fromCombined(sealed),
      await AESEncryptionKey.import(key),
      {
        additionalData,
      },
    );
    // Android returns its whole output buffer, whose size `Cipher.getOutputSize` may overstate.
    return plaintext.subarray(0, sealed.length - AES_GCM_NONCE_BYTES - AES_GCM_TAG_BYTES);
  },

  deriveSharedSecret(privateKey, publicKey) {
    const secret = diffieHellman({
      privateKey: { key: privateKey, format: 'raw-private', asymmetricKeyType: 'x25519' },
      publicKey: { key: publicKey, format: 'raw-public', asymmetricKeyType: 'x25519' },
    });
    if (!secret) throw new Error('diffieHellman returned no secret');
    return new Uint8Array(secret);
  },

  // RFC 5869 defines an absent salt as zeros of the digest's length.
  deriveHkdfKey: (secret, info) =>
    new Uint8Array(hkdfSync('sha256', secret, new Uint8Array(KEY_BYTES), info, KEY_BYTES)),

  deriveScryptKey: (passphrase, salt, { N, r, p }) =>
    new Promise((resolve, reject) => {
      scrypt(passphrase, salt, KEY_BYTES, { N, r, p, maxmem: 256 * N * r }, (error, key) =>
        key ? resolve(new Uint8Array(key)) : reject(error),
      );
    }),
};
