import { z } from 'zod';
import type { CryptoProvider } from '../crypto/cryptoProvider';
import { decodeBase64, encodeBase64, encodeUtf8 } from '../encoding';
import { AppError } from '../errors';

const SCRYPT_PARAMETERS = { N: 2 ** 17, r: 8, p: 1 };
const SALT_BYTES = 16;
const KEY_LOCK_FORMAT_VERSION = 1;

/** The lower bounds stop a server from weakening the verifier; the upper ones bound a phone's memory. */
export const keySaltSchema = z.object({
  salt: z.base64().length(24),
  N: z.literal([SCRYPT_PARAMETERS.N, 2 * SCRYPT_PARAMETERS.N, 4 * SCRYPT_PARAMETERS.N]),
  r: z.literal(SCRYPT_PARAMETERS.r),
  p: z.int().min(SCRYPT_PARAMETERS.p).max(4),
});

export const verifierSchema = z.base64().length(44);

/** A private key encrypted under a passphrase or a recovery code, with the proof of knowing it. */
export const keyLockSchema = z.object({ verifier: verifierSchema, encryptedPrivateKey: z.base64().max(256) });
export const passphraseLockSchema = keyLockSchema.extend({ keySalt: keySaltSchema });

export type KeySalt = z.infer<typeof keySaltSchema>;
export type KeyLock = z.infer<typeof keyLockSchema>;
export type PassphraseLock = z.infer<typeof passphraseLockSchema>;

/** Independent of each other: the server sees `verifier` and learns nothing about `encryptionKey`. */
export interface LockKeys {
  encryptionKey: Uint8Array;
  verifier: string;
}

export interface OwnedPrivateKey {
  memberId: string;
  privateKey: Uint8Array;
}

export function deriveLockKeys(crypto: CryptoProvider, secret: Uint8Array): LockKeys {
  return {
    encryptionKey: crypto.deriveHkdfKey(secret, encodeUtf8('waxwing private key encryption 1')),
    verifier: encodeBase64(crypto.deriveHkdfKey(secret, encodeUtf8('waxwing verifier 1'))),
  };
}

export async function derivePassphraseKeys(
  crypto: CryptoProvider,
  passphrase: string,
  keySalt: KeySalt,
): Promise<LockKeys> {
  const { salt, ...parameters } = keySaltSchema.parse(keySalt);
  const passphraseBytes = encodeUtf8(passphrase.normalize('NFKC'));
  return deriveLockKeys(
    crypto,
    await crypto.deriveScryptKey(passphraseBytes, decodeBase64(salt), parameters),
  );
}

function encodeAssociatedData(memberId: string): Uint8Array {
  return encodeUtf8(JSON.stringify([KEY_LOCK_FORMAT_VERSION, 'privateKey', memberId]));
}

export async function lockPrivateKey(
  crypto: CryptoProvider,
  { encryptionKey, verifier }: LockKeys,
  { memberId, privateKey }: OwnedPrivateKey,
): Promise<KeyLock> {
  const sealed = await crypto.encryptAesGcm(encryptionKey, privateKey, encodeAssociatedData(memberId));
  return { verifier, encryptedPrivateKey: encodeBase64(Uint8Array.of(KEY_LOCK_FORMAT_VERSION, ...sealed)) };
}

export async function createPassphraseLock(
  crypto: CryptoProvider,
  passphrase: string,
  key: OwnedPrivateKey,
): Promise<PassphraseLock> {
  const keySalt = { salt: encodeBase64(crypto.getRandomBytes(SALT_BYTES)), ...SCRYPT_PARAMETERS };
  const lockKeys = await derivePassphraseKeys(crypto, passphrase, keySalt);
  return { keySalt, ...(await lockPrivateKey(crypto, lockKeys, key)) };
}

export async function unlockPrivateKey(
  crypto: CryptoProvider,
  { encryptionKey }: LockKeys,
  { memberId, encryptedPrivateKey }: { memberId: string; encryptedPrivateKey: string },
): Promise<Uint8Array> {
  const bytes = decodeBase64(encryptedPrivateKey);
  if (bytes[0] !== KEY_LOCK_FORMAT_VERSION) {
    throw new AppError('unsupported-format', `encryptedPrivateKey has format version ${bytes[0]}`);
  }
  try {
    return await crypto.decryptAesGcm(encryptionKey, bytes.subarray(1), encodeAssociatedData(memberId));
  } catch (cause) {
    const message = `encryptedPrivateKey of memberId ${memberId} is not authentic`;
    throw new AppError('decryption-failed', message, {}, { cause });
  }
}
