import { AppError } from '@waxwing/core/errors';
import { limits } from '@waxwing/core/limits';
import type { OperationAccess } from '@waxwing/core/operationContract';
import { deviceSchema, memberSchema } from '@waxwing/core/workspace/schema';
import type { DecodedIdToken } from 'firebase-admin/auth';
import { loadAccount } from '../auth/accounts';
import type { Caller } from '../feature';
import type { ServerServices } from '../services/serverServices';
import { parseRecord } from '../sync/documents';

/** Reads the device on every request, because an ID token outlives its revocation. */
export async function authorizeCaller(
  { firestore, clock }: ServerServices,
  token: DecodedIdToken | undefined,
  access: Exclude<OperationAccess, 'public'>,
): Promise<Caller> {
  const deviceId: unknown = token?.deviceId;
  if (token === undefined || typeof deviceId !== 'string') {
    throw new AppError('unauthenticated', 'The request has no ID token with a deviceId claim');
  }
  const [deviceSnapshot, memberSnapshot] = await Promise.all([
    firestore.doc(`devices/${deviceId}`).get(),
    firestore.doc(`members/${token.uid}`).get(),
  ]);
  const device = parseRecord(deviceSnapshot, deviceSchema);
  const member = parseRecord(memberSnapshot, memberSchema);

  if (
    device?.memberId !== token.uid ||
    device.status === 'revoked' ||
    !member ||
    member.status === 'removed'
  ) {
    throw new AppError('no-access', `deviceId ${deviceId} is revoked or unknown`);
  }
  if (access !== 'pending' && device.status !== 'verified') {
    throw new AppError('no-access', `deviceId ${deviceId} is not verified`);
  }
  // Otherwise one stolen login code could use up the member's passphrase attempts indefinitely.
  if (device.status === 'pending' && device.createdAt + limits.pendingDeviceLifetimeMs <= clock.now()) {
    const { keyReset } = await loadAccount(firestore, member.id);
    if (keyReset?.deviceId !== deviceId) {
      throw new AppError('sign-in-expired', `deviceId ${deviceId} is older than pendingDeviceLifetimeMs`);
    }
  }
  if (access === 'admin' && member.role !== 'admin') {
    throw new AppError('no-access', `memberId ${member.id} is not an admin`);
  }
  return { memberId: member.id, workspaceId: device.workspaceId, deviceId, member };
}
