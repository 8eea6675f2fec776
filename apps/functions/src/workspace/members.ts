import type { PublicKey } from '@waxwing/core/crypto/keyPair';
import { removeAddressTag } from '@waxwing/core/emailAddress';
import { decodeBase64 } from '@waxwing/core/encoding';
import { AppError } from '@waxwing/core/errors';
import { getAnagramKey, getNameKey } from '@waxwing/core/mail/nameKey';
import {
  memberSchema,
  publicKeySchema,
  workspaceSchema,
  type MailAddressRoute,
  type Member,
  type Workspace,
} from '@waxwing/core/workspace/schema';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { parseRecord } from '../sync/documents';

/** Write a member's name only through this: the look-alike check finds members by `nameAnagramKey`. */
export function buildNameFields(displayName: string): { displayName: string; nameAnagramKey: string } {
  return { displayName, nameAnagramKey: getAnagramKey(getNameKey(displayName)) };
}

export async function loadWorkspace(
  firestore: Firestore,
  workspaceId: string,
  transaction?: Transaction,
): Promise<Workspace> {
  const reference = firestore.doc(`workspaces/${workspaceId}`);
  const workspace = parseRecord(
    await (transaction ? transaction.get(reference) : reference.get()),
    workspaceSchema,
  );
  if (workspace === null) throw new AppError('not-found', `workspaceId ${workspaceId} does not exist`);
  return workspace;
}

/** A member of another workspace is reported like one who does not exist. */
export async function loadMember(
  firestore: Firestore,
  workspaceId: string,
  memberId: string,
): Promise<Member> {
  const snapshot = await firestore.doc(`members/${memberId}`).get();
  const member = parseRecord(snapshot, memberSchema);
  if (member === null || snapshot.get('workspaceId') !== workspaceId) {
    throw new AppError('not-found', `memberId ${memberId} is not in workspaceId ${workspaceId}`);
  }
  return member;
}

/** Includes invited and removed members. */
export async function loadMembers(
  firestore: Firestore,
  workspaceId: string,
  transaction?: Transaction,
): Promise<Member[]> {
  const query = firestore.collection('members').where('workspaceId', '==', workspaceId);
  const result = await (transaction ? transaction.get(query) : query.get());
  return result.docs.flatMap((snapshot) => parseRecord(snapshot, memberSchema) ?? []);
}

/** Returns null before the member's Key Setup. */
export async function loadPublicKey(firestore: Firestore, { keyId }: Member): Promise<PublicKey | null> {
  if (keyId === null) return null;
  const record = parseRecord(await firestore.doc(`publicKeys/${keyId}`).get(), publicKeySchema);
  return record && { keyId, publicKey: decodeBase64(record.publicKey) };
}

export function getAddressReference(firestore: Firestore, address: string): DocumentReference {
  return firestore.collection('mailAddresses').doc(encodeURIComponent(address));
}

/** `address` may have a `+tag`. */
export async function loadAddressRoute(
  firestore: Firestore,
  address: string,
): Promise<MailAddressRoute | null> {
  const snapshot = await getAddressReference(firestore, removeAddressTag(address)).get();
  return snapshot.exists ? (snapshot.data() as MailAddressRoute) : null;
}
