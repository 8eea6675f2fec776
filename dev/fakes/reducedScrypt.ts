import type { CryptoProvider } from '@waxwing/core/crypto/cryptoProvider';

const REDUCED_COST = 1024;

/** The scrypt of `crypto` with a small N. Every device of a member must use it, or none. */
export function createReducedScrypt(crypto: CryptoProvider): CryptoProvider['deriveScryptKey'] {
  return (passphrase, salt, parameters) =>
    crypto.deriveScryptKey(passphrase, salt, { ...parameters, N: REDUCED_COST });
}
