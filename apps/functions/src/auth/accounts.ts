import type { KeyLock, KeySalt, PassphraseLock } from '@waxwing/core/auth/keyLock';
import type { KeyReset } from '@waxwing/core/auth/operations';
import { getAddressDomain } from '@waxwing/core/emailAddress';
import { AppError } from '@waxwing/core/errors';
import type { Member } from '@waxwing/core/workspace/schema';
import type { DocumentReference, DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import { isHostedDomain } from '../domains/mailDomains';
import type { MemberReference } from '../feature';
import { hashText } from '../hashing';
import type { ServerServices } from '../services/serverServices';
import { buildDocument } from '../sync/documents';
import { buildNameFields } from '../workspace/members';

export interface StoredLock {
  verifierHash: string;
  encryptedPrivateKey: string;
}

/** `accounts/{memberId}`: the part of a member that no client reads. */
export interface Account extends MemberReference {
  loginEmail: string;
  /** Set until Key Setup. An invitation does not claim its login address, or any admin could block one. */
  invitedAt: number | null;
  passphraseLock: (StoredLock & { keySalt: KeySalt }) | null;
  recoveryLock: StoredLock | null;
  keyReset: KeyReset | null;
}

type NewMember = MemberReference &
  Pick<Member, 'email' | 'displayName' | 'role' | 'status'> &
  Pick<Account, 'loginEmail'>;

export function toStoredLock<Lock extends KeyLock | PassphraseLock>({
  verifier,
  ...lock
}: Lock): Omit<Lock, 'verifier'> & { verifierHash: string } {
  return { ...lock, verifierHash: hashText(verifier) };
}

export function getAccountReference(firestore: Firestore, memberId: string): DocumentReference {
  return firestore.collection('accounts').doc(memberId);
}

/** `loginAddresses/{hash}` holds the `memberId`, and makes a login address unique. */
export function getLoginAddressReference(firestore: Firestore, loginEmail: string): DocumentReference {
  return firestore.collection('loginAddresses').doc(hashText(loginEmail));
}

function toAccount(snapshot: DocumentSnapshot): Account {
  if (!snapshot.exists) throw new AppError('not-found', `memberId ${snapshot.id} has no account`);
  return snapshot.data() as Account;
}

export async function loadAccount(
  firestore: Firestore,
  memberId: string,
  transaction?: Transaction,
): Promise<Account> {
  const reference = getAccountReference(firestore, memberId);
  return toAccount(await (transaction ? transaction.get(reference) : reference.get()));
}

export function updateAccount(
  firestore: Firestore,
  transaction: Transaction,
  memberId: string,
  fields: Partial<Account>,
): void {
  transaction.update(getAccountReference(firestore, memberId), fields);
}

export async function loadWorkspaceAccounts(firestore: Firestore, workspaceId: string): Promise<Account[]> {
  const result = await firestore.collection('accounts').where('workspaceId', '==', workspaceId).get();
  return result.docs.map(toAccount);
}

/** Returns the account that has claimed the address, or else every invitation to it, oldest first. */
export async function findAccounts(firestore: Firestore, loginEmail: string): Promise<Account[]> {
  const result = await firestore.collection('accounts').where('loginEmail', '==', loginEmail).get();
  const accounts = result.docs.map(toAccount);
  const claimed = accounts.find(({ invitedAt }) => invitedAt === null);
  return claimed
    ? [claimed]
    : accounts.sort((first, second) => (first.invitedAt ?? 0) - (second.invitedAt ?? 0));
}

export async function assertLoginAddressNotHosted(
  services: ServerServices,
  loginEmail: string,
): Promise<void> {
  if (await isHostedDomain(services, getAddressDomain(loginEmail))) {
    throw new AppError('login-address-hosted', 'loginEmail is on a domain that Waxwing hosts');
  }
}

/** Call it only after a code proved the address, because the error reveals an account. */
export async function assertLoginAddressUnclaimed(
  firestore: Firestore,
  transaction: Transaction,
  loginEmail: string,
): Promise<void> {
  if ((await transaction.get(getLoginAddressReference(firestore, loginEmail))).exists) {
    throw new AppError('login-address-in-use', 'loginEmail belongs to another member');
  }
}

export function writeNewMember(
  { firestore, clock }: ServerServices,
  transaction: Transaction,
  { memberId, workspaceId, loginEmail, ...profile }: NewMember,
): void {
  const now = clock.now();
  const account: Account = {
    memberId,
    workspaceId,
    loginEmail,
    invitedAt: profile.status === 'invited' ? now : null,
    passphraseLock: null,
    recoveryLock: null,
    keyReset: null,
  };
  const ownership = { workspaceId, ownerId: memberId, readerIds: [workspaceId] };
  transaction.create(getAccountReference(firestore, memberId), account);
  transaction.create(
    firestore.doc(`members/${memberId}`),
    buildDocument(
      ownership,
      { ...profile, ...buildNameFields(profile.displayName), externalUserId: memberId, keyId: null },
      now,
    ),
  );
}
