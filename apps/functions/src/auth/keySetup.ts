import type { PassphraseLock } from '@waxwing/core/auth/keyLock';
import { deriveKeyId } from '@waxwing/core/crypto/keyPair';
import { decodeBase64 } from '@waxwing/core/encoding';
import { AppError } from '@waxwing/core/errors';
import { HOUR_MS, limits } from '@waxwing/core/limits';
import type { Transaction } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../admin/auditLog';
import type { Caller } from '../feature';
import type { CallerContext } from './callerContext';
import { nodeCrypto } from '../services/nodeCrypto';
import type { ServerServices } from '../services/serverServices';
import { buildDocument, buildUpdate } from '../sync/documents';
import {
  assertLoginAddressUnclaimed,
  getLoginAddressReference,
  loadAccount,
  matchesHash,
  toStoredLock,
  updateAccount,
  type Account,
  type StoredLock,
} from './accounts';
import { getDeviceReference, loadActiveDevice, loadActiveDevices, writeRevocations } from './devices';
import { consumeNamedLimit } from './loginCodes';
import { announceSecurityEvent } from './securityAlerts';

export interface NewKeys {
  publicKey: string;
  lock: PassphraseLock;
}

/** Counted before the check, so that parallel guesses cannot pass the limit. */
export function consumePassphraseAttempt({ services, caller }: CallerContext): Promise<void> {
  const limit = { name: 'passphraseAttempts', maxCount: limits.passphraseAttemptsPerHour, windowMs: HOUR_MS };
  return consumeNamedLimit(services, limit, caller.memberId, 'passphrase-attempts-exceeded');
}

/** Call `consumePassphraseAttempt` first. */
export function checkPassphrase({ memberId, passphraseLock }: Account, verifier: string): StoredLock {
  if (passphraseLock && matchesHash(verifier, passphraseLock.verifierHash)) return passphraseLock;
  throw new AppError('passphrase-incorrect', `verifier does not match for memberId ${memberId}`);
}

/** Publishes the member's key and verifies the calling device. */
export async function writeNewKeys(
  { firestore, clock }: ServerServices,
  transaction: Transaction,
  { memberId, workspaceId, deviceId }: Caller,
  { publicKey, lock }: NewKeys,
): Promise<void> {
  const keyId = await deriveKeyId(nodeCrypto, decodeBase64(publicKey));
  const now = clock.now();
  const ownership = { workspaceId, ownerId: memberId, readerIds: [workspaceId] };
  transaction.create(
    firestore.doc(`publicKeys/${keyId}`),
    buildDocument(ownership, { publicKey, createdAt: now }, now),
  );
  transaction.update(firestore.doc(`members/${memberId}`), buildUpdate({ keyId, status: 'active' }, now));
  transaction.update(getDeviceReference(firestore, deviceId), { status: 'verified' });
  updateAccount(firestore, transaction, memberId, {
    invitedAt: null,
    passphraseLock: toStoredLock(lock),
    recoveryLock: null,
    keyReset: null,
  });
}

export async function setUpKeys({ services, caller }: CallerContext, keys: NewKeys): Promise<void> {
  const { firestore } = services;
  const { memberId, workspaceId } = caller;
  await firestore.runTransaction(async (transaction) => {
    const account = await loadAccount(firestore, memberId, transaction);
    await loadActiveDevice(firestore, transaction, caller.deviceId);
    // A repeated request gets this error too: comparing its verifier would allow unlimited guesses.
    if (account.passphraseLock) throw new AppError('keys-already-set-up', `memberId ${memberId} has keys`);
    if (account.invitedAt !== null) {
      await assertLoginAddressUnclaimed(firestore, transaction, account.loginEmail);
      transaction.create(getLoginAddressReference(firestore, account.loginEmail), { memberId });
      writeAuditEntry(services, transaction, workspaceId, {
        kind: 'member-joined',
        actorId: memberId,
        subject: memberId,
      });
    }
    await writeNewKeys(services, transaction, caller, keys);
  });
}

export async function verifyDevice(
  context: CallerContext,
  { verifier, previousDeviceId }: { verifier: string; previousDeviceId: string | null },
): Promise<{ encryptedPrivateKey: string }> {
  const { services, caller } = context;
  const { firestore } = services;
  const { memberId, deviceId } = caller;
  await consumePassphraseAttempt(context);
  const { account, device, lock } = await firestore.runTransaction(async (transaction) => {
    const account = await loadAccount(firestore, memberId, transaction);
    const device = await loadActiveDevice(firestore, transaction, deviceId);
    const lock = checkPassphrase(account, verifier);
    if (previousDeviceId !== null && previousDeviceId !== deviceId) {
      const devices = await loadActiveDevices(firestore, memberId, transaction);
      writeRevocations(
        firestore,
        transaction,
        devices.filter(({ id }) => id === previousDeviceId),
      );
    }
    transaction.update(getDeviceReference(firestore, deviceId), { status: 'verified' });
    // The member remembered the passphrase after all.
    if (account.keyReset?.deviceId === deviceId)
      updateAccount(firestore, transaction, memberId, { keyReset: null });
    return { account, device, lock };
  });
  if (device.status === 'pending') {
    const event = { kind: 'device-verified', memberId, deviceId, deviceName: device.name } as const;
    await announceSecurityEvent(services, account, event);
  }
  return { encryptedPrivateKey: lock.encryptedPrivateKey };
}
