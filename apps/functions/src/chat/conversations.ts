import { removeDuplicates } from '@waxwing/core/arrays';
import { getAuthoredId, getDirectConversationId } from '@waxwing/core/chat/conversationId';
import { applyGroupChange, assertGroupFits, EMPTY_GROUP, type GroupChange } from '@waxwing/core/chat/group';
import { conversationSchema, type Conversation } from '@waxwing/core/chat/schema';
import { AppError } from '@waxwing/core/errors';
import type { OperationInput } from '@waxwing/core/operations';
import { FieldValue, type DocumentData, type Firestore } from 'firebase-admin/firestore';
import type { MemberReference, OperationContext } from '../feature';
import type { ServerServices } from '../services/serverServices';
import { buildDocument, iterateDocuments, parseRecord, updateReaders } from '../sync/documents';
import { loadMember } from '../workspace/members';

type ConversationFields = Pick<Conversation, 'kind' | 'title' | 'memberIds' | 'eventCount'>;

/** The workspace owns a conversation and its events, so that they outlive their author's account. */
function buildConversation(workspaceId: string, fields: ConversationFields, createdAt: number): DocumentData {
  return buildDocument({ workspaceId, ownerId: workspaceId, readerIds: fields.memberIds }, fields, createdAt);
}

async function requireJoinedMembers(
  firestore: Firestore,
  workspaceId: string,
  memberIds: string[],
): Promise<void> {
  const members = await Promise.all(
    memberIds.map((memberId) => loadMember(firestore, workspaceId, memberId)),
  );
  for (const { id, status, keyId } of members) {
    if (status === 'removed') throw new AppError('not-found', `memberId ${id} was removed`);
    if (keyId === null) {
      throw new AppError('member-without-keys', `memberId ${id} has no public key`, { memberId: id });
    }
  }
}

export function requireMembership(conversation: Conversation | null, memberId: string): Conversation {
  if (conversation?.memberIds.includes(memberId)) return conversation;
  throw new AppError('not-in-conversation', `memberId ${memberId} is not in the conversation`);
}

export async function createDirectConversation(
  { services: { firestore, clock }, caller }: OperationContext,
  memberId: string,
): Promise<void> {
  await requireJoinedMembers(firestore, caller.workspaceId, [memberId]);
  const reference = firestore.doc(`conversations/${getDirectConversationId(caller.memberId, memberId)}`);
  const memberIds = removeDuplicates([caller.memberId, memberId]).sort();
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    const fields: ConversationFields = { kind: 'direct', title: '', memberIds, eventCount: 0 };
    transaction.create(reference, buildConversation(caller.workspaceId, fields, clock.now()));
  });
}

function checkGroupChange(
  current: Conversation | null,
  conversationId: string,
  authorId: string,
  change: GroupChange,
): void {
  const isValid =
    change.kind === 'created'
      ? current === null && conversationId.startsWith(`${authorId}_`) && change.memberIds.includes(authorId)
      : requireMembership(current, authorId).kind === 'group';
  if (!isValid) {
    throw new AppError(
      'no-access',
      `Change ${change.kind} is not allowed for conversationId ${conversationId}`,
    );
  }
}

export async function changeGroup(
  { services: { firestore, clock }, caller }: OperationContext,
  { conversationId, clientId, sequence, change, cipherBody, ciphertexts }: OperationInput<'changeGroup'>,
): Promise<void> {
  const { memberId: senderId, workspaceId } = caller;
  if (change.kind === 'created' || change.kind === 'added') {
    await requireJoinedMembers(firestore, workspaceId, change.memberIds);
  }
  const eventReference = firestore.doc(`chatGroupEvents/${getAuthoredId(senderId, clientId)}`);

  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(eventReference)).exists) return;
    const snapshot = await transaction.get(firestore.doc(`conversations/${conversationId}`));
    const current = parseRecord(snapshot, conversationSchema);
    checkGroupChange(current, conversationId, senderId, change);
    if (sequence !== (current?.eventCount ?? 0) + 1) {
      throw new AppError(
        'group-changed',
        `sequence ${sequence} is outdated for conversationId ${conversationId}`,
      );
    }
    const group = applyGroupChange(current ?? EMPTY_GROUP, change);
    assertGroupFits(group);
    const readerIds = Object.keys(ciphertexts);
    if (!readerIds.every((id) => group.memberIds.includes(id) || current?.memberIds.includes(id))) {
      throw new AppError(
        'invalid-input',
        `ciphertexts names a reader outside conversationId ${conversationId}`,
      );
    }

    const now = clock.now();
    const fields: ConversationFields = { ...group, kind: 'group', eventCount: sequence };
    if (current) updateReaders(transaction, snapshot, { ...fields, readerIds: group.memberIds }, now);
    else transaction.create(snapshot.ref, buildConversation(workspaceId, fields, now));
    const event = {
      conversationId,
      senderId,
      clientId,
      cipherBody,
      ciphertexts,
      sentAt: FieldValue.serverTimestamp(),
    };
    transaction.create(
      eventReference,
      buildDocument({ workspaceId, ownerId: workspaceId, readerIds }, event, now),
    );
  });
}

export async function removeFromConversations(
  { firestore, clock }: ServerServices,
  { memberId }: MemberReference,
): Promise<void> {
  const query = firestore.collection('conversations').where('readerIds', 'array-contains', memberId);
  for await (const { ref } of iterateDocuments(query)) {
    await firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(ref);
      const conversation = parseRecord(snapshot, conversationSchema);
      if (conversation === null) return;
      const memberIds = conversation.memberIds.filter((id) => id !== memberId);
      if (memberIds.length === 0) transaction.delete(ref);
      else updateReaders(transaction, snapshot, { memberIds, readerIds: memberIds }, clock.now());
    });
  }
}
