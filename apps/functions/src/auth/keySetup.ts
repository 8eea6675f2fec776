import type { DeviceProof, NewKeys } from '@waxwing/core/auth/operations';
import { deriveKeyId } from '@waxwing/core/crypto/keyPair';
import { decodeBase64 } from '@waxwing/core/encoding';
import { AppError } from '@waxwing/core/errors';
import type { Transaction } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../admin/auditLog';
import type { Caller, OperationContext } from '../feature';
import { transferUnreadableFilesJob } from '../files/removeMember';
import { nodeCrypto } from '../services/nodeCrypto';
import type { ServerServices } from '../services/serverServices';
import { buildDocument, buildUpdate } from '../sync/documents';
import {
  assertLoginAddressUnclaimed,
  getLoginAddressReference,
  loadAccount,
  toStoredLock,
  updateAccount,
} from './accounts';
import { getDeviceReference, loadActiveDevice, loadActiveDevices, writeRevocations } from './devices';
import { getOwnKeyReset, writeResetCancellation } from './keyReset';
import { runWithProof } from './proofs';
import { notifyOfCallerAction } from './securityAlerts';

/** Publishes the member's key and verifies the calling device. */
async function writeNewKeys(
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

export async function setUpKeys(context: OperationContext, keys: NewKeys): Promise<void> {
  const { services, caller } = context;
  const { firestore } = services;
  const { memberId } = caller;
  await firestore.runTransaction(async (transaction) => {
    const account = await loadAccount(firestore, memberId, transaction);
    await loadActiveDevice(firestore, transaction, caller.deviceId);
    // A repeated request gets this error too: comparing its verifier would allow unlimited guesses.
    if (account.passphraseLock) throw new AppError('keys-already-set-up', `memberId ${memberId} has keys`);
    if (account.invitedAt !== null) {
      await assertLoginAddressUnclaimed(firestore, transaction, account.loginEmail);
      transaction.create(getLoginAddressReference(firestore, account.loginEmail), { memberId });
      writeAuditEntry(context, transaction, 'member-joined', memberId);
    }
    await writeNewKeys(services, transaction, caller, keys);
  });
}

export async function verifyDevice(
  context: OperationContext,
  { previousDeviceId, ...proof }: DeviceProof,
): Promise<{ encryptedPrivateKey: string }> {
  const { firestore } = context.services;
  const { memberId, deviceId } = context.caller;
  const { account, device, lock } = await runWithProof(context, proof, async (transaction, account, lock) => {
    const device = await loadActiveDevice(firestore, transaction, deviceId);
    if (previousDeviceId !== null && previousDeviceId !== deviceId) {
      const devices = await loadActiveDevices(firestore, memberId, transaction);
      writeRevocations(
        firestore,
        transaction,
        devices.filter(({ id }) => id === previousDeviceId),
      );
    }
    transaction.update(getDeviceReference(firestore, deviceId), { status: 'verified' });
    // A valid passphrase or recovery code makes this device's key reset unnecessary.
    if (account.keyReset?.deviceId === deviceId) writeResetCancellation(context, transaction, memberId);
    return { account, device, lock };
  });
  if (device.status === 'pending') {
    const kind = proof.secret === 'passphrase' ? 'device-verified' : 'recovery-code-used';
    await notifyOfCallerAction(context, account, kind);
  }
  return { encryptedPrivateKey: lock.encryptedPrivateKey };
}

export async function completeKeyReset(context: OperationContext, keys: NewKeys): Promise<void> {
  const { services, caller } = context;
  const { firestore } = services;
  const { memberId, deviceId } = caller;
  const account = await firestore.runTransaction(async (transaction) => {
    const account = await loadAccount(firestore, memberId, transaction);
    const devices = await loadActiveDevices(firestore, memberId, transaction);
    if (!getOwnKeyReset(context, account)?.isReady || !devices.some(({ id }) => id === deviceId)) {
      throw new AppError('key-reset-not-ready', `deviceId ${deviceId} has no key reset that is due`);
    }
    writeRevocations(
      firestore,
      transaction,
      devices.filter(({ id }) => id !== deviceId),
    );
    await writeNewKeys(services, transaction, caller, keys);
    writeAuditEntry(context, transaction, 'keys-reset', memberId);
    return account;
  });
  await transferUnreadableFilesJob.schedule(services, { memberId });
  await notifyOfCallerAction(context, account, 'keys-reset');
}
