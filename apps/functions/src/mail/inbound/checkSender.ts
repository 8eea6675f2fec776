import type { PhishWarning } from '@waxwing/core/mail/schema';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { MemberReference } from '../../feature';
import { loadMembers, loadWorkspace } from '../../workspace/members';
import { findPhishWarning, getSenderNameKeys, type KnownPerson, type Sender } from './lookAlike';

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

/** The look-alike check against what the recipient knows: their workspace, its members and their contacts. */
export async function checkSender(
  firestore: Firestore,
  { memberId, workspaceId }: MemberReference,
  sender: Sender,
): Promise<PhishWarning | null> {
  const [workspace, members, contacts] = await Promise.all([
    loadWorkspace(firestore, workspaceId),
    loadMembers(firestore, workspaceId),
    loadMatchingContacts(firestore, memberId, sender),
  ]);
  const knownMembers = members
    .filter(({ status }) => status !== 'removed')
    .map(({ id, displayName, email }) => ({
      name: displayName,
      emails: [email],
      memberId: id,
      contactId: null,
    }));
  return findPhishWarning(sender, {
    workspaceDomains: [workspace.mailDomain, workspace.defaultMailDomain],
    people: [...knownMembers, ...contacts],
  });
}
