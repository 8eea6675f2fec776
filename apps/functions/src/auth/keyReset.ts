import type { KeyReset, OwnKeyReset } from '@waxwing/core/auth/operations';
import { AppError } from '@waxwing/core/errors';
import { DAY_MS, limits } from '@waxwing/core/limits';
import type { Transaction } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../admin/auditLog';
import { consumeRateLimit } from '../dispatch/rateLimit';
import type { OperationContext } from '../feature';
import { createPushService } from '../push/pushService';
import { loadMember, loadMembers } from '../workspace/members';
import { loadAccount, updateAccount, type Account } from './accounts';
import { loadActiveDevice, writeRevocations } from './devices';
import { notifyOfSecurityEvent } from './securityAlerts';

const REQUEST_LIMIT = { name: 'keyResetRequests', maxCount: 5, windowMs: DAY_MS };

/** Returns null unless the calling device asked for the account's reset. */
export function getOwnKeyReset(
  { services, caller }: OperationContext,
  { keyReset }: Account,
): OwnKeyReset | null {
  if (keyReset?.deviceId !== caller.deviceId) return null;
  return {
    ...keyReset,
    isReady: keyReset.effectiveAt !== null && keyReset.effectiveAt <= services.clock.now(),
  };
}

export function writeResetCancellation(
  context: OperationContext,
  transaction: Transaction,
  memberId: string,
): void {
  updateAccount(context.services.firestore, transaction, memberId, { keyReset: null });
  writeAuditEntry(context, transaction, 'key-reset-cancelled', memberId);
}

/** Replaces another device's request, so the approval and the delay start again. */
export async function requestKeyReset(context: OperationContext): Promise<void> {
  const { services, caller } = context;
  const { firestore, clock } = services;
  const { memberId, workspaceId, deviceId } = caller;
  await consumeRateLimit(services, REQUEST_LIMIT, memberId);
  const otherAdminIds = (await loadMembers(firestore, workspaceId))
    .filter(({ id, role, status }) => id !== memberId && role === 'admin' && status === 'active')
    .map(({ id }) => id);

  const { deviceName } = await firestore.runTransaction(async (transaction): Promise<KeyReset> => {
    const account = await loadAccount(firestore, memberId, transaction);
    const device = await loadActiveDevice(firestore, transaction, deviceId);
    if (device.status !== 'pending' || account.passphraseLock === null) {
      throw new AppError('invalid-input', `deviceId ${deviceId} needs no key reset`);
    }
    const current = account.keyReset?.deviceId === deviceId ? account.keyReset : null;
    if (current && (current.effectiveAt !== null || otherAdminIds.length > 0)) return current;
    const requestedAt = clock.now();
    const effectiveAt = otherAdminIds.length > 0 ? null : requestedAt + limits.unapprovedKeyResetDelayMs;
    const keyReset = { deviceId, deviceName: device.name, requestedAt, effectiveAt };
    updateAccount(firestore, transaction, memberId, { keyReset });
    writeAuditEntry(context, transaction, 'key-reset-requested', memberId);
    return keyReset;
  });

  const event = { kind: 'key-reset-requested', memberId, deviceId, deviceName } as const;
  for (const recipientId of [memberId, ...otherAdminIds]) {
    await notifyOfSecurityEvent(services, await loadAccount(firestore, recipientId), event);
    // Whoever asked can read the login address and delete the mail, and the app may stay closed for days.
    await createPushService(services).send(recipientId, { title: 'New message' });
  }
}

export async function approveKeyReset(
  context: OperationContext,
  { memberId, deviceId }: { memberId: string; deviceId: string },
): Promise<void> {
  const { services, caller } = context;
  const { firestore, clock } = services;
  await loadMember(firestore, caller.workspaceId, memberId);
  if (memberId === caller.memberId)
    throw new AppError('no-access', 'An admin cannot approve their own key reset');
  const { account, deviceName } = await firestore.runTransaction(async (transaction) => {
    const account = await loadAccount(firestore, memberId, transaction);
    const { keyReset } = account;
    if (keyReset?.deviceId !== deviceId) {
      throw new AppError('key-reset-outdated', `deviceId ${deviceId} has no key reset`);
    }
    const effectiveAt = clock.now() + limits.approvedKeyResetDelayMs;
    if (keyReset.effectiveAt === null || effectiveAt < keyReset.effectiveAt) {
      updateAccount(firestore, transaction, memberId, { keyReset: { ...keyReset, effectiveAt } });
      writeAuditEntry(context, transaction, 'key-reset-approved', memberId);
    }
    return { account, deviceName: keyReset.deviceName };
  });
  await notifyOfSecurityEvent(services, account, {
    kind: 'key-reset-approved',
    memberId,
    deviceId,
    deviceName,
  });
}

/** Also revokes the device that asked, which may be an attacker's. */
export async function cancelKeyReset(context: OperationContext, memberId: string): Promise<void> {
  const { firestore } = context.services;
  await loadMember(firestore, context.caller.workspaceId, memberId);
  await firestore.runTransaction(async (transaction) => {
    const { keyReset } = await loadAccount(firestore, memberId, transaction);
    if (keyReset === null) return;
    writeRevocations(firestore, transaction, [{ id: keyReset.deviceId }]);
    writeResetCancellation(context, transaction, memberId);
  });
}
