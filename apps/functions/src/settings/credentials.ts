import type { KeyLock } from '@waxwing/core/auth/keyLock';
import type {
  LoginAddressChange,
  NewLoginAddress,
  PassphraseChange,
} from '@waxwing/core/settings/operations';
import {
  assertLoginAddressNotHosted,
  assertLoginAddressUnclaimed,
  getLoginAddressReference,
  loadAccount,
  toStoredLock,
  updateAccount,
} from '../auth/accounts';
import { loadActiveDevices, writeRevocations } from '../auth/devices';
import { writeResetCancellation } from '../auth/keyReset';
import { redeemCode, sendCode } from '../auth/loginCodes';
import { confirmPassphrase, runWithProof } from '../auth/proofs';
import { notifyOfCallerAction } from '../auth/securityAlerts';
import type { OperationContext } from '../feature';

export async function requestPassphraseCode({ services, caller }: OperationContext): Promise<void> {
  const { loginEmail } = await loadAccount(services.firestore, caller.memberId);
  await sendCode(services, { purpose: 'reset-passphrase', loginEmail });
}

/** The salt, verifier and encrypted key change in one write, so exactly one passphrase works at any time. */
export async function setPassphrase(
  context: OperationContext,
  { lock, proof }: PassphraseChange,
): Promise<void> {
  const { services, caller } = context;
  const { firestore } = services;
  const account = await loadAccount(firestore, caller.memberId);
  const passphraseLock = toStoredLock(lock);
  if (proof.secret === 'login-code') {
    const attempt = { ...proof, purpose: 'reset-passphrase', loginEmail: account.loginEmail } as const;
    await redeemCode(services, attempt, async (transaction) =>
      updateAccount(firestore, transaction, caller.memberId, { passphraseLock }),
    );
  } else {
    const fields =
      proof.secret === 'recovery-code' ? { passphraseLock, recoveryLock: null } : { passphraseLock };
    await runWithProof(context, proof, async (transaction) =>
      updateAccount(firestore, transaction, caller.memberId, fields),
    );
  }
  await notifyOfCallerAction(context, account, 'passphrase-changed');
}

export async function setRecoveryCode(
  context: OperationContext,
  { verifier, lock }: { verifier: string; lock: KeyLock },
): Promise<void> {
  const account = await runWithProof(
    context,
    { secret: 'passphrase', verifier },
    async (transaction, account) => {
      updateAccount(context.services.firestore, transaction, account.memberId, {
        recoveryLock: toStoredLock(lock),
      });
      return account;
    },
  );
  await notifyOfCallerAction(context, account, 'recovery-code-created');
}

export async function requestLoginAddressCode(
  context: OperationContext,
  { verifier, loginEmail }: NewLoginAddress,
): Promise<void> {
  await assertLoginAddressNotHosted(context.services, loginEmail);
  await confirmPassphrase(context, verifier);
  await sendCode(context.services, { purpose: 'change-login-address', loginEmail });
}

/** Also ends whatever was started with a code sent to the old address, which may be compromised. */
export async function changeLoginAddress(
  context: OperationContext,
  { verifier, loginEmail, ...proof }: LoginAddressChange,
): Promise<void> {
  const { services, caller } = context;
  const { firestore } = services;
  const { memberId } = caller;
  await assertLoginAddressNotHosted(services, loginEmail);
  const previousAccount = await confirmPassphrase(context, verifier);
  await redeemCode(
    services,
    { ...proof, purpose: 'change-login-address', loginEmail },
    async (transaction) => {
      await assertLoginAddressUnclaimed(firestore, transaction, loginEmail);
      const account = await loadAccount(firestore, memberId, transaction);
      const devices = await loadActiveDevices(firestore, memberId, transaction);
      writeRevocations(
        firestore,
        transaction,
        devices.filter(({ status }) => status === 'pending'),
      );
      if (account.keyReset) writeResetCancellation(context, transaction, memberId);
      transaction.delete(getLoginAddressReference(firestore, account.loginEmail));
      transaction.create(getLoginAddressReference(firestore, loginEmail), { memberId });
      updateAccount(firestore, transaction, memberId, { loginEmail });
    },
  );
  await notifyOfCallerAction(context, previousAccount, 'login-address-changed');
}
