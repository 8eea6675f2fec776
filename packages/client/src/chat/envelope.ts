import { getDirectMemberIds } from '@waxwing/core/chat/conversationId';
import { envelopeHeaderSchema, type Envelope } from '@waxwing/core/chat/schema';
import { encryptedItemSchema, type EncryptedItem } from '@waxwing/core/crypto/item';
import { hasErrorCode } from '@waxwing/core/errors';
import { Timestamp } from 'firebase/firestore';
import { z } from 'zod';
import type { SessionContext } from '../sessionContext';
import type { StoredDocument } from '../sync/collectionDefinition';

export type EnvelopeKind = 'chatMessage' | 'chatReaction' | 'chatGroupEvent';

type SealedFields = { cipherBody: string; ciphertexts: EncryptedItem['wrappedKeys'] };

const storedHeaderSchema = envelopeHeaderSchema.extend({
  sentAt: z.custom<Timestamp>((value) => value instanceof Timestamp).transform((sentAt) => sentAt.toMillis()),
  ciphertexts: z.record(z.string(), z.unknown()),
});

export async function sealEnvelope(
  { keyring }: SessionContext,
  kind: EnvelopeKind,
  { id, conversationId, content }: Pick<Envelope<unknown>, 'id' | 'conversationId' | 'content'>,
  readerIds: readonly string[],
): Promise<SealedFields> {
  const { item } = await keyring.encrypt({ kind, itemId: id, conversationId }, content, readerIds);
  return { cipherBody: item.cipherBody, ciphertexts: item.wrappedKeys };
}

/** A document that fails authentication yields a record without content, which shows as a placeholder. */
export async function openEnvelope<Content>(
  { keyring, identity: { memberId } }: SessionContext,
  kind: EnvelopeKind,
  document: StoredDocument,
  schema: z.ZodType<Content>,
): Promise<Envelope<Content>> {
  const { ciphertexts, ...header } = storedHeaderSchema.parse(document);
  const { id: itemId, senderId: authorId, conversationId } = header;
  const unreadable = { ...header, content: null, authorKeyId: null };
  const item = encryptedItemSchema.safeParse({
    cipherBody: document.cipherBody,
    wrappedKeys: { [memberId]: ciphertexts[memberId] },
  });
  const isOutsider = getDirectMemberIds(conversationId)?.includes(authorId) === false;
  if (!item.success || isOutsider) return unreadable;
  try {
    const { fields, authorKeyId } = await keyring.decrypt(
      { kind, itemId, authorId, conversationId },
      item.data,
      schema,
    );
    return { ...header, content: fields, authorKeyId };
  } catch (error) {
    if (hasErrorCode(error, 'decryption-failed', 'no-access', 'unsupported-format', 'member-without-keys')) {
      return unreadable;
    }
    throw error;
  }
}

/**
 * Keeps the server from damaging, moving or rolling back what the device already holds: only a newer
 * text by the same author and key replaces it.
 */
export function mergeEnvelope<Content>(
  confirmed: Envelope<Content> | undefined,
  received: Envelope<Content>,
  isNewer: (received: Content, confirmed: Content) => boolean = () => false,
): Envelope<Content> {
  if (!confirmed?.content) return received;
  const isEdit =
    received.content !== null &&
    received.authorKeyId === confirmed.authorKeyId &&
    isNewer(received.content, confirmed.content);
  return {
    ...confirmed,
    readerIds: received.readerIds,
    updatedAt: received.updatedAt,
    sentAt: confirmed.sentAt ?? received.sentAt,
    content: isEdit ? received.content : confirmed.content,
  };
}
