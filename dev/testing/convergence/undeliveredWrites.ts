import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { doc, getDocFromCache } from 'firebase/firestore';

import type { TestBackend } from '../testBackend';
import type { MemberDevice } from '../testDevice';
import { isReader } from './invariants';

async function isUndelivered(device: MemberDevice, document: QueryDocumentSnapshot): Promise<boolean> {
  if (!isReader(device, document.get('readerIds'))) return false;
  const collection = device.session.sync.getCollections().get(document.ref.parent.id);
  if (collection?.status.getState().isCurrent === false) return true;
  const [cached] = await Promise.allSettled([
    getDocFromCache(doc(device.session.services.firestore, document.ref.path)),
  ]);
  return cached.status === 'rejected' || cached.value.get('revision') !== document.get('revision');
}

/**
 * The emulator does not report a write to a listener that it is adding at that moment, nor to the listeners after
 * one whose connection has closed, and it can interleave its reports of two writes. This makes it report each
 * document changed since `startedAt` that a reader's SDK does not hold or has not confirmed. `syncedAt` stays, so a
 * device that has stopped listening, or whose cursor has skipped a document, still fails the test.
 */
export async function resendUndeliveredWrites(
  { firestore }: TestBackend,
  devices: MemberDevice[],
  startedAt: Date,
): Promise<void> {
  for (const name of devices[0]?.session.sync.getCollections().keys() ?? []) {
    const { docs } = await firestore.collection(name).where('syncedAt', '>=', startedAt).get();
    for (const document of docs) {
      const results = await Promise.all(devices.map((device) => isUndelivered(device, document)));
      if (!results.includes(true)) continue;
      await document.ref.update({ isResent: true });
      await document.ref.update({ isResent: FieldValue.delete() });
    }
  }
}
