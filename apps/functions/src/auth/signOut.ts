import { AppError } from '@waxwing/core/errors';
import type { Device } from '@waxwing/core/workspace/schema';
import type { OperationContext } from '../feature';
import { matchesHash } from '../hashing';
import type { ServerServices } from '../services/serverServices';
import { loadMember } from '../workspace/members';
import { loadAccount } from './accounts';
import { getDeviceReference, writeRevocations } from './devices';
import { writeResetCancellation } from './keyReset';

export async function signOutDevice(context: OperationContext): Promise<void> {
  const { firestore } = context.services;
  const { memberId, deviceId } = context.caller;
  await firestore.runTransaction(async (transaction) => {
    const { keyReset } = await loadAccount(firestore, memberId, transaction);
    writeRevocations(firestore, transaction, [{ id: deviceId }]);
    if (keyReset?.deviceId === deviceId) writeResetCancellation(context, transaction, memberId);
  });
}

/** A device that is already revoked or deleted needs no token, so a repeated request succeeds. */
export async function finishSignOut(
  services: ServerServices,
  { deviceId, signOutToken }: { deviceId: string; signOutToken: string },
): Promise<void> {
  const device = (await getDeviceReference(services.firestore, deviceId).get()).data() as Device | undefined;
  if (!device || device.status === 'revoked') return;
  const { memberId, workspaceId, signOutTokenHash } = device;
  if (!signOutTokenHash || !matchesHash(signOutToken, signOutTokenHash)) {
    throw new AppError('no-access', `signOutToken does not belong to deviceId ${deviceId}`);
  }
  const member = await loadMember(services.firestore, workspaceId, memberId);
  await signOutDevice({ services, caller: { memberId, workspaceId, deviceId, member } });
}
