export interface ScryptParameters {
  N: number;
  r: number;
  p: number;
}

/** The platform's native primitives. Keys are raw bytes. */
export interface CryptoProvider {
  getRandomBytes(byteCount: number): Uint8Array;
  /** Returns a random UUID. */
  createId(): string;
  hashSha256(bytes: Uint8Array): Promise<Uint8Array>;
  /** AES-256-GCM with a random nonce. Returns the 12-byte nonce, the ciphertext and the 16-byte tag. */
  encryptAesGcm(key: Uint8Array, plaintext: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
  /** Rejects when authentication fails. */
  decryptAesGcm(key: Uint8Array, sealed: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
  /** X25519 scalar multiplication. */
  deriveSharedSecret(privateKey: Uint8Array, publicKey: Uint8Array): Uint8Array;
  /** HKDF-SHA256 with an empty salt. Returns 32 bytes. */
  deriveHkdfKey(secret: Uint8Array, info: Uint8Array): Uint8Array;
  /** Returns 32 bytes. */
  deriveScryptKey(
    passphrase: Uint8Array,
    salt: Uint8Array,
    parameters: ScryptParameters,
  ): Promise<Uint8Array>;
}

export const KEY_BYTES = 32;
export const AES_GCM_NONCE_BYTES = 12;
export const AES_GCM_TAG_BYTES = 16;
