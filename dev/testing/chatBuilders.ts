import { randomUUID } from 'node:crypto';

import { sealEnvelope, type EnvelopeKind } from '@waxwing/client/chat/envelope';
import { getAuthoredId, getDirectConversationId } from '@waxwing/core/chat/conversationId';
import type { ChatMessage, MessageContent } from '@waxwing/core/chat/schema';
import { generateKeyPair, type KeyPair } from '@waxwing/core/crypto/keyPair';
import { encodeBase64 } from '@waxwing/core/encoding';
import { nodeCrypto } from '@waxwing/functions/services/nodeCrypto';
import { buildDocument, buildUpdate } from '@waxwing/functions/sync/documents';
import { Timestamp, type DocumentData, type WriteBatch } from 'firebase-admin/firestore';

import type { TestBackend } from './testBackend';
import type { MemberDevice } from './testDevice';
import { waitUntil } from './waitUntil';

interface EnvelopeOptions {
  kind?: EnvelopeKind;
  conversationId: string;
  readerIds: string[];
  content: unknown;
  sentAt?: number;
}

export function getMemberIds(...devices: MemberDevice[]): string[] {
  return devices.map(({ account }) => account.memberId);
}

export function getChatId(first: MemberDevice, second: MemberDevice): string {
  return getDirectConversationId(first.account.memberId, second.account.memberId);
}

export function buildMessageContent(text: string, fields: Partial<MessageContent> = {}): MessageContent {
  return {
    text,
    attachments: [],
    replyToId: null,
    composedAt: 0,
    editedAt: null,
    isDeleted: false,
    ...fields,
  };
}

/** The text of each message on the device, oldest first; null for one that cannot be decrypted. */
export function getTexts({ session }: MemberDevice, conversationId: string): (string | null)[] {
  return session.chat.messagesByConversation
    .getGroup(conversationId)
    .map(({ content }) => content?.text ?? null);
}

export function receiveMessage(device: MemberDevice, messageId: string): Promise<ChatMessage> {
  return waitUntil(() => {
    const message = device.session.chat.messages.get(messageId);
    return message?.sentAt ? message : undefined;
  });
}

/** Resolves with the message id once the server has stored the message. */
export async function sendText(sender: MemberDevice, conversationId: string, text: string): Promise<string> {
  const messageId = await sender.session.chat.sendMessage(conversationId, { text });
  await receiveMessage(sender, messageId);
  return messageId;
}

/** Resolves with the conversation id once every member knows the group. */
export async function createTestGroup(
  creator: MemberDevice,
  others: MemberDevice[],
  title = 'Launch team',
): Promise<string> {
  const conversationId = await creator.session.chat.createGroup({
    title,
    memberIds: getMemberIds(...others),
  });
  for (const { session } of [creator, ...others]) {
    const { membership } = session.chat;
    await waitUntil(
      () =>
        membership.conversations.getConfirmed(conversationId) &&
        membership.getRoster(conversationId).memberIds.length,
    );
  }
  return conversationId;
}

/**
 * Stores an envelope of `sender`, or adds it to `batch`, bypassing the rules on `sentAt` and `readerIds`.
 * Resolves with its id.
 */
export async function storeEnvelope(
  { firestore }: TestBackend,
  { account, session }: MemberDevice,
  { kind = 'chatMessage', conversationId, readerIds, content, sentAt = Date.now() }: EnvelopeOptions,
  batch?: WriteBatch,
): Promise<string> {
  const { memberId: senderId, workspaceId } = account;
  const clientId = randomUUID();
  const id = getAuthoredId(senderId, clientId);
  const sealed = await sealEnvelope(session, kind, { id, conversationId, content }, readerIds);
  const fields = { conversationId, senderId, clientId, sentAt: Timestamp.fromMillis(sentAt), ...sealed };
  const reference = firestore.doc(`${kind}s/${id}`);
  const document = buildDocument({ workspaceId, ownerId: senderId, readerIds }, fields, sentAt);
  if (batch) batch.create(reference, document);
  else await reference.create(document);
  return id;
}

/** Changes a document as only the server can, so that devices sync the change. */
export async function editDocument(
  { firestore }: TestBackend,
  documentPath: string,
  fields: DocumentData,
): Promise<void> {
  await firestore.doc(documentPath).update(buildUpdate(fields, Date.now()));
}

/** Publishes a new key pair in a member's name, which is what other members see of a key reset. */
export async function publishNewKey(
  backend: TestBackend,
  { account: { memberId, workspaceId } }: Pick<MemberDevice, 'account'>,
): Promise<KeyPair> {
  const keyPair = await generateKeyPair(nodeCrypto);
  const fields = { publicKey: encodeBase64(keyPair.publicKey), createdAt: Date.now() };
  const ownership = { workspaceId, ownerId: memberId, readerIds: [workspaceId] };
  await backend.firestore
    .doc(`publicKeys/${keyPair.keyId}`)
    .create(buildDocument(ownership, fields, Date.now()));
  await editDocument(backend, `members/${memberId}`, { keyId: keyPair.keyId });
  return keyPair;
}
