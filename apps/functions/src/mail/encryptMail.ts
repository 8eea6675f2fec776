import {
  createEphemeralAuthor,
  encryptItem,
  SERVER_AUTHOR_ID,
  type EncryptedItem,
  type ReaderKeys,
} from '@waxwing/core/crypto/item';
import { BODY_KIND, SUMMARY_KIND, type MailSummary, type StoredBody } from '@waxwing/core/mail/schema';
import { generateOpaqueKeyPair, nodeCrypto } from '../services/nodeCrypto';

/** A message's two encrypted items, which are the same in every reader's copy. */
export interface EncryptedMail {
  itemId: string;
  authorId: string;
  summary: EncryptedItem;
  body: EncryptedItem;
}

/** Encrypts with the server as the author, under a key pair that exists for this message only. */
export async function encryptMail(
  itemId: string,
  content: { summary: MailSummary; body: StoredBody },
  readers: ReaderKeys,
): Promise<{ mail: EncryptedMail; bodyKey: Uint8Array }> {
  const author = createEphemeralAuthor(nodeCrypto, await generateOpaqueKeyPair());
  const authorId = SERVER_AUTHOR_ID;
  const encryptPart = (kind: string, privateFields: unknown): ReturnType<typeof encryptItem> =>
    encryptItem(nodeCrypto, author, { context: { kind, itemId, authorId }, privateFields, readers });
  const [summary, body] = await Promise.all([
    encryptPart(SUMMARY_KIND, content.summary),
    encryptPart(BODY_KIND, content.body),
  ]);
  return { mail: { itemId, authorId, summary: summary.item, body: body.item }, bodyKey: body.itemKey };
}
