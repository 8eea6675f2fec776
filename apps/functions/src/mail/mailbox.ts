import type { EncryptedItem } from '@waxwing/core/crypto/item';
import { getMessagePath, type MailDocument } from '@waxwing/core/mail/schema';
import type { RecordFields } from '@waxwing/core/sync/document';
import {
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';
import { addBlobHolders } from '../blobs/holders';
import type { MemberReference } from '../feature';
import { deriveId } from '../hashing';
import type { ServerServices } from '../services/serverServices';
import { buildDocument } from '../sync/documents';
import type { EncryptedMail } from './encryptMail';

type OptionalFieldName = 'failedRecipients' | 'snoozedUntil' | 'snoozeEndedAt';

export type MessageFields = Omit<
  RecordFields<MailDocument>,
  'threadId' | 'authorId' | 'sendAt' | OptionalFieldName
> &
  Partial<Pick<MailDocument, OptionalFieldName>>;

export interface NewMessage {
  /** Unique within the mailbox, and the same when the message arrives again. */
  fingerprint: string;
  fields: MessageFields;
  references: string[];
  /** The default is found from `references`. */
  threadId?: string;
  mail: EncryptedMail;
  blobIds: string[];
}

export function getMessageId(memberId: string, fingerprint: string): string {
  return `${memberId}_${fingerprint}`;
}

export function getMessageReference(firestore: Firestore, messageId: string): DocumentReference {
  return firestore.doc(getMessagePath(messageId));
}

export function getBodyReference(firestore: Firestore, messageId: string): DocumentReference {
  return firestore.collection('mailBodies').doc(messageId);
}

/** The other readers' keys would reveal the Bcc recipients. */
function selectReader({ cipherBody, wrappedKeys }: EncryptedItem, memberId: string): EncryptedItem {
  return {
    cipherBody,
    wrappedKeys: Object.fromEntries(Object.entries(wrappedKeys).filter(([id]) => id === memberId)),
  };
}

export function buildSummaryFields(
  { itemId, authorId, summary }: EncryptedMail,
  memberId: string,
): DocumentData {
  return { itemId, authorId, ...selectReader(summary, memberId) };
}

export function buildBodyDocument(
  { itemId, authorId, body }: EncryptedMail,
  owner: MemberReference,
  now: number,
): DocumentData {
  const { memberId, workspaceId } = owner;
  const fields = { itemId, authorId, ...selectReader(body, memberId) };
  return buildDocument({ workspaceId, ownerId: memberId, readerIds: [memberId] }, fields, now);
}

/**
 * The thread of a message that this one refers to. Otherwise the root's Message-ID names the thread, so
 * that messages which arrive out of order still share a thread.
 */
async function findThreadId(
  firestore: Firestore,
  memberId: string,
  { references, fields }: NewMessage,
): Promise<string> {
  if (references.length > 0) {
    const related = await firestore
      .collection('mailMessages')
      .where('ownerId', '==', memberId)
      .where('providerMessageId', 'in', references)
      .select('threadId')
      .limit(1)
      .get();
    if (related.docs[0]) return related.docs[0].get('threadId') as string;
  }
  return deriveId(references[0] ?? fields.providerMessageId);
}

/** Returns false when the mailbox has the message already, or had it and the member deleted it. */
export async function storeMessage(
  services: ServerServices,
  owner: MemberReference,
  message: NewMessage,
): Promise<boolean> {
  const { firestore, clock } = services;
  const { memberId, workspaceId } = owner;
  const messageId = getMessageId(memberId, message.fingerprint);
  const reference = getMessageReference(firestore, messageId);
  const threadId = message.threadId ?? (await findThreadId(firestore, memberId, message));
  await addBlobHolders(services, message.blobIds, [reference.path]);

  const fields = { ...message.fields, threadId, ...buildSummaryFields(message.mail, memberId) };
  const ownership = { workspaceId, ownerId: memberId, readerIds: [memberId] };
  try {
    // One round trip, where a transaction takes two and holds a lock between them.
    await firestore
      .batch()
      .create(reference, buildDocument(ownership, fields, clock.now()))
      .set(getBodyReference(firestore, messageId), buildBodyDocument(message.mail, owner, clock.now()))
      .commit();
    return true;
  } catch (error) {
    if ((error as { code?: unknown }).code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}
