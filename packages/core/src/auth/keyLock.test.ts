import { memoizedCrypto as crypto } from '@waxwing/dev/fakes/memoizedCrypto';
import { describe, expect, it } from 'vitest';
import { derivePassphraseKeys, unlockPrivateKey, type KeySalt } from './keyLock';
import { deriveRecoveryKeys, generateRecoveryCode } from './recoveryCode';

// Fixed vectors, computed without this code. A change here locks every member out.
const PASSPHRASE = 'correct horse battery';
const KEY_SALT: KeySalt = { salt: 'AAAAAAAAAAAAAAAAAAAAAA==', N: 2 ** 17, r: 8, p: 1 };
const VERIFIER = 'q5pX4gJ8uYbn53g7CEAwM1e42FM4GHLtyh94eiEMKqo=';
const RECOVERY_VERIFIER = 'lq7Xgtt5ahjbg6tQ2DgTkGebKumiFZ/AZc90ADDaZzA=';
const ENCRYPTED_PRIVATE_KEY =
  'AQEBAQEBAQEBAQEBAVIZ2y51d4Bj7fOR2nS51srRm2ye3DbZ4TFqLxbX7E4YzAY4LABKvthj/tZHZBiIVA==';

describe('a passphrase lock', () => {
  it.each([PASSPHRASE, 'ｃorrect horse battery'])(
    'derives the stored verifier from "%s"',
    async (passphrase) => {
      expect((await derivePassphraseKeys(crypto, passphrase, KEY_SALT)).verifier).toBe(VERIFIER);
    },
  );

  it('opens the stored format', async () => {
    const lockKeys = await derivePassphraseKeys(crypto, PASSPHRASE, KEY_SALT);

    const privateKey = await unlockPrivateKey(crypto, lockKeys, {
      memberId: 'maya',
      encryptedPrivateKey: ENCRYPTED_PRIVATE_KEY,
    });

    expect([...privateKey]).toEqual(Array(32).fill(7));
  });

  it('does not open for another member', async () => {
    const lockKeys = await derivePassphraseKeys(crypto, PASSPHRASE, KEY_SALT);

    const unlocking = unlockPrivateKey(crypto, lockKeys, {
      memberId: 'dana',
      encryptedPrivateKey: ENCRYPTED_PRIVATE_KEY,
    });

    await expect(unlocking).rejects.toMatchObject({ code: 'decryption-failed' });
  });

  it('refuses weaker scrypt parameters from the server', async () => {
    await expect(derivePassphraseKeys(crypto, PASSPHRASE, { ...KEY_SALT, N: 2 ** 16 })).rejects.toMatchObject(
      { name: 'ZodError' },
    );
  });
});

describe('a recovery code', () => {
  it('has eight groups of four characters', () => {
    expect(generateRecoveryCode(crypto)).toMatch(/^([0-9A-Z]{4}-){7}[0-9A-Z]{4}$/);
  });

  it('derives the stored verifier however it is typed', () => {
    expect(deriveRecoveryKeys(crypto, 'ol23 4567-89ab cdef ghjk mnpq rstv wxyz').verifier).toBe(
      RECOVERY_VERIFIER,
    );
  });
});
