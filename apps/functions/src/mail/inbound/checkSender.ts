import { getAnagramKey } from '@waxwing/core/mail/nameKey';
import type { PhishWarning } from '@waxwing/core/mail/schema';
import { memberSchema } from '@waxwing/core/workspace/schema';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { MemberReference } from '../../feature';
import { parseRecord } from '../../sync/documents';
import { loadWorkspace } from '../../workspace/members';
import {
  findPhishWarning,
  getRelatedAddresses,
  getSenderNameKeys,
  type KnownPerson,
  type Sender,
} from './lookAlike';

const MAX_MATCHING_CONTACTS = 50;

function toKnownContact(snapshot: QueryDocumentSnapshot): KnownPerson {
  const { name, emails } = snapshot.data() as { name: string; emails: unknown[] };
  return {
    name,
    emails: emails.map((email) => String(email).toLowerCase()),
    memberId: null,
    contactId: snapshot.id,
  };
}

/** Reads only the contacts with the sender's name or address, however many the member has. */
async function loadMatchingContacts(
  firestore: Firestore,
  memberId: string,
  sender: Sender,
): Promise<KnownPerson[]> {
  const contacts = firestore
    .collection('contacts')
    .where('ownerId', '==', memberId)
    .limit(MAX_MATCHING_CONTACTS);
  const nameKeys = getSenderNameKeys(sender.fromName);
  const queries = [
    contacts.where('emails', 'array-contains', sender.fromAddr),
    ...(nameKeys.length > 0 ? [contacts.where('nameKey', 'in', nameKeys)] : []),
  ];
  const results = await Promise.all(queries.map((query) => query.get()));
  return results.flatMap((result) => result.docs.map(toKnownContact));
}

/** Reads only the members whose name or address the sender may imitate, however many the workspace has. */
async function loadMatchingMembers(
  firestore: Firestore,
  workspaceId: string,
  sender: Sender,
  workspaceDomains: string[],
): Promise<KnownPerson[]> {
  const members = firestore.collection('members').where('workspaceId', '==', workspaceId);
  const anagramKeys = getSenderNameKeys(sender.fromName).map(getAnagramKey);
  const queries = [
    members.where('email', 'in', getRelatedAddresses(sender, workspaceDomains)),
    ...(anagramKeys.length > 0 ? [members.where('nameAnagramKey', 'in', anagramKeys)] : []),
  ];
  const results = await Promise.all(queries.map((query) => query.get()));
  return results
    .flatMap((result) => result.docs.flatMap((snapshot) => parseRecord(snapshot, memberSchema) ?? []))
    .filter(({ status }) => status !== 'removed')
    .map(({ id, displayName, email }) => ({
      name: displayName,
      emails: [email],
      memberId: id,
      contactId: null,
    }));
}

/** The look-alike check against what the recipient knows: their workspace, its members and their contacts. */
export async function checkSender(
  firestore: Firestore,
  { memberId, workspaceId }: MemberReference,
  sender: Sender,
): Promise<PhishWarning | null> {
  const { mailDomain, defaultMailDomain } = await loadWorkspace(firestore, workspaceId);
  const workspaceDomains = [mailDomain, defaultMailDomain];
  const [members, contacts] = await Promise.all([
    loadMatchingMembers(firestore, workspaceId, sender, workspaceDomains),
    loadMatchingContacts(firestore, memberId, sender),
  ]);
  return findPhishWarning(sender, { workspaceDomains, people: [...members, ...contacts] });
}
