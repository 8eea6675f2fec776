import type { CryptoProvider } from '@waxwing/core/crypto/cryptoProvider';
import { nodeCrypto } from '@waxwing/functions/services/nodeCrypto';

const derivedKeys = new Map<string, Promise<Uint8Array>>();

/** Node's primitives with the real scrypt, which takes 0.4 s, computed once for each input. */
export const memoizedCrypto: CryptoProvider = {
  ...nodeCrypto,
  async deriveScryptKey(passphrase, salt, parameters) {
    const cacheKey = JSON.stringify([[...passphrase], [...salt], parameters]);
    const key = derivedKeys.get(cacheKey) ?? nodeCrypto.deriveScryptKey(passphrase, salt, parameters);
    derivedKeys.set(cacheKey, key);
    return Uint8Array.from(await key);
  },
};
