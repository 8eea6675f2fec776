import type { NewDevice } from '@waxwing/core/auth/operations';
import { AppError } from '@waxwing/core/errors';
import type { Device } from '@waxwing/core/workspace/schema';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import type { MemberReference } from '../feature';
import type { ServerServices } from '../services/serverServices';

type DeviceRecord = Device & { id: string };

export function getDeviceReference(firestore: Firestore, deviceId: string): DocumentReference {
  return firestore.collection('devices').doc(deviceId);
}

/** Refuses an id that exists, so that a login code never yields a verified device's token. */
export async function writePendingDevice(
  { firestore, clock }: ServerServices,
  transaction: Transaction,
  { memberId, workspaceId }: MemberReference,
  { id, name, platform }: NewDevice,
): Promise<void> {
  const reference = getDeviceReference(firestore, id);
  if ((await transaction.get(reference)).exists) throw new AppError('invalid-input', `deviceId ${id} exists`);
  const now = clock.now();
  const device: Device = {
    memberId,
    workspaceId,
    status: 'pending',
    name,
    platform,
    pushToken: null,
    createdAt: now,
    lastSeenAt: now,
  };
  transaction.create(reference, device);
}

/** Returns the member's pending and verified devices. */
export async function loadActiveDevices(
  firestore: Firestore,
  memberId: string,
  transaction?: Transaction,
): Promise<DeviceRecord[]> {
  const query = firestore
    .collection('devices')
    .where('memberId', '==', memberId)
    .where('status', 'in', ['pending', 'verified']);
  const result = await (transaction ? transaction.get(query) : query.get());
  return result.docs.map((snapshot) => ({ ...(snapshot.data() as Device), id: snapshot.id }));
}

/** Most recently seen first. */
export async function loadVerifiedDevices(firestore: Firestore, memberId: string): Promise<DeviceRecord[]> {
  return (await loadActiveDevices(firestore, memberId))
    .filter(({ status }) => status === 'verified')
    .sort((first, second) => second.lastSeenAt - first.lastSeenAt);
}

/** Read inside the transaction, so that a revocation since the request was authorized is not undone. */
export async function loadActiveDevice(
  firestore: Firestore,
  transaction: Transaction,
  deviceId: string,
): Promise<DeviceRecord> {
  const device = (await transaction.get(getDeviceReference(firestore, deviceId))).data() as
    Device | undefined;
  if (!device || device.status === 'revoked')
    throw new AppError('no-access', `deviceId ${deviceId} is revoked`);
  return { ...device, id: deviceId };
}

/** The document stays, without personal data, because it is what tells the device to erase itself. */
export function writeRevocations(
  firestore: Firestore,
  transaction: Transaction,
  devices: { id: string }[],
): void {
  for (const { id } of devices) {
    transaction.update(getDeviceReference(firestore, id), { status: 'revoked', pushToken: null, name: '' });
  }
}

/** Returns false when the device was revoked before. Another member's device counts as missing. */
export async function revokeDevice(
  firestore: Firestore,
  transaction: Transaction,
  { memberId, deviceId }: { memberId: string; deviceId: string },
): Promise<boolean> {
  const device = await transaction.get(getDeviceReference(firestore, deviceId));
  if (device.get('memberId') !== memberId) {
    throw new AppError('not-found', `deviceId ${deviceId} does not belong to memberId ${memberId}`);
  }
  writeRevocations(firestore, transaction, [device]);
  return device.get('status') !== 'revoked';
}
