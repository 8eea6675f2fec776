import { getChatStateId } from '@waxwing/core/chat/conversationId';
import type { Acknowledgement } from '@waxwing/core/chat/operations';
import {
  chatStateSchema,
  conversationSchema,
  createChatStateFields,
  type ChatStateFields,
} from '@waxwing/core/chat/schema';
import { MINUTE_MS } from '@waxwing/core/limits';
import type { OperationInput } from '@waxwing/core/operations';
import { resolveEditTime } from '@waxwing/core/sync/mergeFields';
import {
  FieldValue,
  type DocumentData,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';
import type { OperationContext } from '../feature';
import { applyQueuedEdit, buildDocument, buildUpdate, getMetadata, parseRecord } from '../sync/documents';
import { requireMembership } from './conversations';

export function getChatStateReference(
  firestore: Firestore,
  memberId: string,
  conversationId: string,
): DocumentReference {
  return firestore.doc(`chatStates/${getChatStateId(memberId, conversationId)}`);
}

function buildChatState(
  { caller: { memberId, workspaceId } }: OperationContext,
  fields: ChatStateFields,
  editedAt: number,
): DocumentData {
  return buildDocument({ workspaceId, ownerId: memberId, readerIds: [memberId] }, fields, editedAt);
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
  const { firestore, clock } = context.services;
  const { conversationId, status } = acknowledgement;
  // A marker in the future would hide every later message from the unread count.
  const until = Math.min(acknowledgement.until, clock.now() + MINUTE_MS);
  const reference = getChatStateReference(firestore, context.caller.memberId, conversationId);
  await firestore.runTransaction(async (transaction) => {
    const stored = parseRecord(await transaction.get(reference), chatStateSchema);
    const current = stored ?? createChatStateFields(conversationId);
    const markers = {
      deliveredUntil: Math.max(current.deliveredUntil, until),
      readUntil: status === 'read' ? Math.max(current.readUntil, until) : current.readUntil,
    };
    if (stored) transaction.update(reference, buildUpdate(markers, clock.now()));
    else transaction.create(reference, buildChatState(context, { ...current, ...markers }, clock.now()));
  });
}

export async function setConversationMuted(
  context: OperationContext,
  { conversationId, isMuted, editedAt }: OperationInput<'setConversationMuted'>,
): Promise<void> {
  const { firestore, clock } = context.services;
  const conversation = await firestore.doc(`conversations/${conversationId}`).get();
  requireMembership(parseRecord(conversation, conversationSchema), context.caller.memberId);
  const editTime = resolveEditTime(editedAt, clock.now());
  const reference = getChatStateReference(firestore, context.caller.memberId, conversationId);
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (parseRecord(snapshot, chatStateSchema))
      return applyQueuedEdit(transaction, snapshot, { isMuted }, editTime);
    const state = buildChatState(context, { ...createChatStateFields(conversationId), isMuted }, editTime);
    transaction.create(reference, { ...state, fieldTimes: { isMuted: editTime } });
  });
}
