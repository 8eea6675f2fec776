import {
  decryptItem,
  encryptItem,
  SERVER_AUTHOR_ID,
  type EncryptedItem,
  type EncryptionResult,
  type ItemContext,
} from '@waxwing/core/crypto/item';
import type { PublicKey } from '@waxwing/core/crypto/keyPair';
import type { WrappedKey } from '@waxwing/core/crypto/keyWrapping';
import { decodeBase64 } from '@waxwing/core/encoding';
import { AppError } from '@waxwing/core/errors';
import type { SyncedRecord } from '@waxwing/core/sync/document';
import type { z } from 'zod';
import type { SyncEngine } from '../sync/syncEngine';
import type { Directory } from '../workspace/directory';
import { createKeyPins, type KeyPins } from './keyPins';
import {
  createPrivateCodec,
  type OwnKeys,
  type PrivateCodec,
  type PrivateCodecOptions,
} from './privateCodec';

export interface DecryptionResult<Fields> {
  fields: Fields;
  /** Check it with `pins.isKeyAccepted`: the server can publish a key of its own in a member's name. */
  authorKeyId: string;
}

export interface Keyring {
  ownKey: PublicKey;
  pins: KeyPins;
  /** Throws `key-changed` or `member-without-keys`, with the `memberId` in its details. */
  encrypt(
    context: Omit<ItemContext, 'authorId'>,
    privateFields: unknown,
    readerIds: readonly string[],
  ): Promise<EncryptionResult>;
  /** Throws `no-access` without a key for this member, and `decryption-failed` for a forged item. */
  decrypt<Fields>(
    context: ItemContext,
    item: EncryptedItem,
    schema: z.ZodType<Fields>,
  ): Promise<DecryptionResult<Fields>>;
  createPrivateCodec<PublicFields extends SyncedRecord, PrivateShape extends z.ZodRawShape>(
    options: PrivateCodecOptions<PublicFields, PrivateShape>,
  ): PrivateCodec<PublicFields, PrivateShape>;
}

export function createKeyring(ownKeys: OwnKeys, sync: SyncEngine, directory: Directory): Keyring {
  const { crypto, keyWrapper } = ownKeys;
  const { members, publicKeys } = directory;
  const pins = createKeyPins(ownKeys, sync, directory);

  async function loadPublicKey(memberId: string, keyId: string): Promise<PublicKey> {
    await publicKeys.waitUntilLoaded();
    const record = publicKeys.get(keyId) ?? (await publicKeys.fetch(keyId));
    if (record?.ownerId !== memberId) {
      throw new AppError('decryption-failed', `keyId ${keyId} does not belong to memberId ${memberId}`);
    }
    return { keyId, publicKey: decodeBase64(record.publicKey) };
  }

  async function getReaderKey(memberId: string): Promise<PublicKey> {
    if (memberId === ownKeys.memberId) return keyWrapper;
    // A key that changed while the device was offline must be known before the queue replays.
    await members.requireSynced();
    const { keyId } = await pins.ensurePin(memberId);
    if (pins.getKeyStatus(memberId) === 'changed') {
      throw new AppError('key-changed', `The key of memberId ${memberId} is not the pinned keyId ${keyId}`, {
        memberId,
      });
    }
    return loadPublicKey(memberId, keyId);
  }

  async function getAuthorPublicKey(authorId: string, wrappedKey: WrappedKey): Promise<Uint8Array> {
    if (authorId === ownKeys.memberId) return keyWrapper.publicKey;
    if (authorId === SERVER_AUTHOR_ID) return decodeBase64(wrappedKey.ephemeralPublicKey ?? '');
    const { publicKey } = await loadPublicKey(authorId, wrappedKey.authorKeyId);
    await pins.ensurePin(authorId);
    return publicKey;
  }

  return {
    ownKey: { keyId: keyWrapper.keyId, publicKey: keyWrapper.publicKey },
    pins,

    async encrypt(context, privateFields, readerIds) {
      const readers = await Promise.all(readerIds.map(async (id) => [id, await getReaderKey(id)] as const));
      return encryptItem(crypto, keyWrapper, {
        context: { ...context, authorId: ownKeys.memberId },
        privateFields,
        readers: Object.fromEntries(readers),
      });
    },

    async decrypt(context, { cipherBody, wrappedKeys }, schema) {
      const wrappedKey = wrappedKeys[ownKeys.memberId];
      if (wrappedKey?.readerKeyId !== keyWrapper.keyId) {
        throw new AppError('no-access', `itemId ${context.itemId} has no key for keyId ${keyWrapper.keyId}`);
      }
      const authorPublicKey = await getAuthorPublicKey(context.authorId, wrappedKey);
      const fields = await decryptItem(crypto, keyWrapper, {
        context,
        cipherBody,
        wrappedKey,
        authorPublicKey,
        schema,
      });
      return { fields, authorKeyId: wrappedKey.authorKeyId };
    },

    createPrivateCodec: (options) => createPrivateCodec(ownKeys, options),
  };
}
