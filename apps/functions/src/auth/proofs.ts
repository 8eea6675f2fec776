import type { DeviceProof } from '@waxwing/core/auth/operations';
import { AppError } from '@waxwing/core/errors';
import { HOUR_MS, limits } from '@waxwing/core/limits';
import type { Transaction } from 'firebase-admin/firestore';
import { loadAccount, matchesHash, type Account, type StoredLock } from './accounts';
import type { CallerContext } from './callerContext';
import { consumeNamedLimit } from './loginCodes';

type Proof = Pick<DeviceProof, 'secret' | 'verifier'>;

const passphraseLimit = {
  name: 'passphraseAttempts',
  maxCount: limits.passphraseAttemptsPerHour,
  windowMs: HOUR_MS,
};

/** Runs `applyChange` in a transaction in which the proof matched the caller's passphrase or recovery code. */
export async function runWithProof<Result>(
  { services, caller }: CallerContext,
  { secret, verifier }: Proof,
  applyChange: (transaction: Transaction, account: Account, lock: StoredLock) => Promise<Result>,
): Promise<Result> {
  // Counted before the check, so that parallel guesses cannot pass the limit.
  if (secret === 'passphrase') {
    await consumeNamedLimit(services, passphraseLimit, caller.memberId, 'passphrase-attempts-exceeded');
  }
  return services.firestore.runTransaction(async (transaction) => {
    const account = await loadAccount(services.firestore, caller.memberId, transaction);
    const lock = secret === 'passphrase' ? account.passphraseLock : account.recoveryLock;
    if (lock === null || !matchesHash(verifier, lock.verifierHash)) {
      throw new AppError(`${secret}-incorrect`, `verifier does not match for memberId ${caller.memberId}`);
    }
    return applyChange(transaction, account, lock);
  });
}

/** Resolves with the caller's account. */
export function confirmPassphrase(context: CallerContext, verifier: string): Promise<Account> {
  return runWithProof(context, { secret: 'passphrase', verifier }, async (_transaction, account) => account);
}
