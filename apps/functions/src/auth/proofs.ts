import type { DeviceProof } from '@waxwing/core/auth/operations';
import { AppError } from '@waxwing/core/errors';
import { HOUR_MS, limits } from '@waxwing/core/limits';
import type { Transaction } from 'firebase-admin/firestore';
import { consumeRateLimit, type RateLimit } from '../dispatch/rateLimit';
import type { OperationContext } from '../feature';
import { matchesHash } from '../hashing';
import { loadAccount, type Account, type StoredLock } from './accounts';
import { getDeviceReference } from './devices';

type Proof = Pick<DeviceProof, 'secret' | 'verifier'>;

const PASSPHRASE_LIMIT: RateLimit = {
  name: 'passphraseAttempts',
  maxCount: limits.passphraseAttemptsPerHour,
  windowMs: HOUR_MS,
  errorCode: 'passphrase-attempts-exceeded',
};

/**
 * Pending and verified devices have separate counts. Otherwise whoever reads the login address could
 * use up the attempts that a verified device needs to change that address.
 */
async function consumePassphraseLimit({ services, caller }: OperationContext): Promise<void> {
  const device = await getDeviceReference(services.firestore, caller.deviceId).get();
  await consumeRateLimit(services, PASSPHRASE_LIMIT, `${caller.memberId} ${device.get('status') as string}`);
}

/** Runs `applyChange` in a transaction in which the proof matched the caller's passphrase or recovery code. */
export async function runWithProof<Result>(
  context: OperationContext,
  { secret, verifier }: Proof,
  applyChange: (transaction: Transaction, account: Account, lock: StoredLock) => Promise<Result>,
): Promise<Result> {
  const { services, caller } = context;
  // Counted before the check, so that parallel guesses cannot pass the limit.
  if (secret === 'passphrase') await consumePassphraseLimit(context);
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
export function confirmPassphrase(context: OperationContext, verifier: string): Promise<Account> {
  return runWithProof(context, { secret: 'passphrase', verifier }, async (_transaction, account) => account);
}
