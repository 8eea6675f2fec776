import { z } from 'zod';
import type { CryptoProvider } from '../crypto/cryptoProvider';
import { encodeUtf8 } from '../encoding';
import { deriveLockKeys, type LockKeys } from './keyLock';

/** Crockford's Base32, which omits the letters that are misread on paper. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 160 random bits, which need neither scrypt nor an attempt limit. */
const CODE_LENGTH = 32;

function normalizeCode(code: string): string {
  return code.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
}

export const recoveryCodeSchema = z
  .string()
  .refine(
    (code) => new RegExp(`^[${ALPHABET}]{${CODE_LENGTH}}$`).test(normalizeCode(code)),
    `Enter all ${CODE_LENGTH} letters and digits of your recovery code`,
  );

/** Returns the code in groups of four characters. */
export function generateRecoveryCode(crypto: CryptoProvider): string {
  const characters = Array.from(
    crypto.getRandomBytes(CODE_LENGTH),
    (byte) => ALPHABET[byte % ALPHABET.length],
  );
  return characters.join('').replace(/.{4}(?!$)/g, '$&-');
}

export function deriveRecoveryKeys(crypto: CryptoProvider, recoveryCode: string): LockKeys {
  return deriveLockKeys(crypto, encodeUtf8(normalizeCode(recoveryCode)));
}
