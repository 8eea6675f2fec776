import type { CryptoProvider } from '@waxwing/core/crypto/cryptoProvider';
import { decryptItem, encryptedItemSchema, encryptItem } from '@waxwing/core/crypto/item';
import type { KeyWrapper } from '@waxwing/core/crypto/keyWrapping';
import { AppError } from '@waxwing/core/errors';
import type { SyncedRecord } from '@waxwing/core/sync/document';
import type { z } from 'zod';
import type { CollectionDefinition } from '../sync/collectionDefinition';

export interface OwnKeys {
  crypto: CryptoProvider;
  memberId: string;
  keyWrapper: KeyWrapper;
}

export interface PrivateCodecOptions<PublicFields, PrivateShape extends z.ZodRawShape> {
  /** The record kind in the associated data. */
  kind: string;
  /** The fields that the server can read; it extends `recordSchema`. */
  publicSchema: z.ZodType<PublicFields>;
  privateSchema: z.ZodObject<PrivateShape>;
}

export type PrivateCodec<PublicFields extends SyncedRecord, PrivateShape extends z.ZodRawShape> = Required<
  Pick<CollectionDefinition<PublicFields & z.output<z.ZodObject<PrivateShape>>>, 'decode' | 'encode'>
>;

/** The `decode` and `encode` of a collection that a member encrypts for themselves alone. */
export function createPrivateCodec<PublicFields extends SyncedRecord, PrivateShape extends z.ZodRawShape>(
  { crypto, memberId, keyWrapper }: OwnKeys,
  { kind, publicSchema, privateSchema }: PrivateCodecOptions<PublicFields, PrivateShape>,
): PrivateCodec<PublicFields, PrivateShape> {
  return {
    async decode(document) {
      const { cipherBody, wrappedKeys } = encryptedItemSchema.parse(document);
      const wrappedKey = wrappedKeys[memberId];
      if (!wrappedKey)
        throw new AppError('no-access', `${kind} ${document.id} has no key for memberId ${memberId}`);
      const privateFields = await decryptItem(crypto, keyWrapper, {
        context: { kind, itemId: document.id, authorId: memberId },
        cipherBody,
        wrappedKey,
        authorPublicKey: keyWrapper.publicKey,
        schema: privateSchema,
      });
      return { ...publicSchema.parse(document), ...privateFields };
    },

    async encode({ record, changedFields }) {
      const changedEntries = Object.entries(changedFields);
      const publicEntries = changedEntries.filter(([name]) => !(name in privateSchema.shape));
      if (publicEntries.length === changedEntries.length) return Object.fromEntries(publicEntries);
      const { item } = await encryptItem(crypto, keyWrapper, {
        context: { kind, itemId: record.id, authorId: memberId },
        privateFields: privateSchema.parse(record),
        readers: { [memberId]: keyWrapper },
      });
      return { ...Object.fromEntries(publicEntries), ...item };
    },
  };
}
