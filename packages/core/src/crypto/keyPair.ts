import { encodeHex } from '../encoding';
import { KEY_BYTES, type CryptoProvider } from './cryptoProvider';

export interface PublicKey {
  keyId: string;
  publicKey: Uint8Array;
}

export interface KeyPair extends PublicKey {
  privateKey: Uint8Array;
}

/** A key pair whose private key stays in the platform's crypto library. */
export interface OpaqueKeyPair extends PublicKey {
  deriveSharedSecret(peerKey: Uint8Array): Uint8Array;
}

/** RFC 7748: the u-coordinate 9, little-endian. */
const X25519_BASE_POINT = Uint8Array.from({ length: KEY_BYTES }, (_, index) => (index === 0 ? 9 : 0));

/** The id is a digest of the key, so pinning an id pins the key. */
export async function deriveKeyId(crypto: CryptoProvider, publicKey: Uint8Array): Promise<string> {
  return encodeHex((await crypto.hashSha256(publicKey)).subarray(0, 16));
}

export async function restoreKeyPair(crypto: CryptoProvider, privateKey: Uint8Array): Promise<KeyPair> {
  const publicKey = crypto.deriveSharedSecret(privateKey, X25519_BASE_POINT);
  return { keyId: await deriveKeyId(crypto, publicKey), publicKey, privateKey };
}

export function generateKeyPair(crypto: CryptoProvider): Promise<KeyPair> {
  return restoreKeyPair(crypto, crypto.getRandomBytes(KEY_BYTES));
}
