import { getChatStateId } from '@waxwing/core/chat/conversationId';
import type { Acknowledgement } from '@waxwing/core/chat/operations';
import {
  chatStateSchema,
  conversationSchema,
  createChatStateFields,
  type ChatStateFields,
} from '@waxwing/core/chat/schema';
import { MINUTE_MS } from '@waxwing/core/limits';
import { FieldValue, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import type { OperationContext } from '../feature';
import { buildDocument, buildUpdate, getMetadata, parseRecord } from '../sync/documents';
import { requireMembership } from './conversations';

export function getChatStateReference(
  firestore: Firestore,
  memberId: string,
  conversationId: string,
): DocumentReference {
  return firestore.doc(`chatStates/${getChatStateId(memberId, conversationId)}`);
}

function updateChatState(
  { services: { firestore, clock }, caller: { memberId, workspaceId } }: OperationContext,
  conversationId: string,
  getChangedFields: (current: ChatStateFields) => Partial<ChatStateFields>,
): Promise<void> {
  const reference = getChatStateReference(firestore, memberId, conversationId);
  return firestore.runTransaction(async (transaction) => {
    const current = parseRecord(await transaction.get(reference), chatStateSchema);
    if (current)
      return void transaction.update(reference, buildUpdate(getChangedFields(current), clock.now()));
    const defaults = createChatStateFields(conversationId);
    const ownership = { workspaceId, ownerId: memberId, readerIds: [memberId] };
    transaction.create(
      reference,
      buildDocument(ownership, { ...defaults, ...getChangedFields(defaults) }, clock.now()),
    );
  });
}

/** Merges without a transaction, so that the members of a large group do not contend for a receipt. */
async function writeReceipts(
  { services: { firestore, clock }, caller: { memberId, workspaceId } }: OperationContext,
  { messageIds, status }: Acknowledgement,
): Promise<void> {
  if (messageIds.length === 0) return;
  const references = messageIds.map((messageId) => firestore.doc(`chatMessages/${messageId}`));
  const messages = await firestore.getAll(...references, { fieldMask: ['ownerId', 'readerIds'] });
  const marks = {
    deliveredTo: FieldValue.arrayUnion(memberId),
    ...(status === 'read' && { readBy: FieldValue.arrayUnion(memberId) }),
  };
  const batch = firestore.batch();
  for (const message of messages.filter(({ exists }) => exists)) {
    const { ownerId, readerIds } = getMetadata(message);
    if (ownerId === memberId || !readerIds.includes(memberId)) continue;
    const receipt = buildDocument({ workspaceId, ownerId, readerIds: [ownerId] }, marks, clock.now());
    batch.set(firestore.doc(`chatReceipts/${message.id}`), buildUpdate(receipt, clock.now()), {
      merge: true,
    });
  }
  await batch.commit();
}

export async function acknowledgeMessages(
  context: OperationContext,
  acknowledgement: Acknowledgement,
): Promise<void> {
  await writeReceipts(context, acknowledgement);
  // A marker in the future would hide every later message from the unread count.
  const until = Math.min(acknowledgement.until, context.services.clock.now() + MINUTE_MS);
  await updateChatState(context, acknowledgement.conversationId, ({ deliveredUntil, readUntil }) => ({
    deliveredUntil: Math.max(deliveredUntil, until),
    readUntil: acknowledgement.status === 'read' ? Math.max(readUntil, until) : readUntil,
  }));
}

export async function setConversationMuted(
  context: OperationContext,
  conversationId: string,
  isMuted: boolean,
): Promise<void> {
  const snapshot = await context.services.firestore.doc(`conversations/${conversationId}`).get();
  requireMembership(parseRecord(snapshot, conversationSchema), context.caller.memberId);
  await updateChatState(context, conversationId, () => ({ isMuted }));
}
