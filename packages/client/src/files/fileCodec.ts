import { encryptedItemSchema, type EncryptedItem } from '@waxwing/core/crypto/item';
import { AppError } from '@waxwing/core/errors';
import { fileDocumentSchema, filePrivateSchema, type FileItem } from '@waxwing/core/files/schema';
import type { BlobsFeature } from '../blobs/blobsFeature';
import type { SessionContext } from '../sessionContext';
import type { RecordWrite, StoredDocument } from '../sync/collectionDefinition';
import { getRecordKey } from '../sync/mutation';

export const FILES_COLLECTION = 'files';

export type FilesContext = SessionContext & { blobs: BlobsFeature };

export interface FileCodec {
  decode(document: StoredDocument): Promise<FileItem>;
  encode(write: RecordWrite<FileItem>): Promise<Record<string, unknown>>;
  /** Encrypts under a new item key to `file.encryptedForIds`. */
  encrypt(file: FileItem): Promise<EncryptedItem>;
  /** Throws `key-changed` for an item that was transferred under a key which the user has not accepted. */
  assertAuthentic(file: FileItem): void;
}

export function getFileKey(fileId: string): string {
  return getRecordKey(FILES_COLLECTION, fileId);
}

export function createFileCodec({ keyring, identity, blobs }: FilesContext): FileCodec {
  async function decode(document: StoredDocument): Promise<FileItem> {
    const stored = fileDocumentSchema.parse(document);
    const item = encryptedItemSchema.parse(document);
    const context = { kind: 'file', itemId: stored.id, authorId: stored.authorId };
    const { fields, authorKeyId } = await keyring.decrypt(context, item, filePrivateSchema);
    // The server can end a share but not add one. At an ownership transfer it may turn any reader into a share.
    const chosenIds = stored.authorId === stored.ownerId ? fields.sharedWith : fields.encryptedForIds;
    return {
      ...stored,
      ...fields,
      sharedWith: stored.sharedWith.filter((id) => chosenIds.includes(id)),
      authorKeyId,
      readerKeyIds: Object.fromEntries(
        Object.entries(item.wrappedKeys).map(([id, key]) => [id, key.readerKeyId]),
      ),
    };
  }

  function assertAuthentic({ id, authorId, authorKeyId }: FileItem): void {
    if (keyring.pins.isKeyAccepted(authorId, authorKeyId)) return;
    throw new AppError('key-changed', `fileId ${id} was written with keyId ${authorKeyId}`, {
      memberId: authorId,
    });
  }

  async function encrypt(file: FileItem): Promise<EncryptedItem> {
    assertAuthentic(file);
    const context = { kind: 'file', itemId: file.id };
    return (await keyring.encrypt(context, filePrivateSchema.parse(file), file.encryptedForIds)).item;
  }

  async function encodeNewFile(file: FileItem): Promise<Record<string, unknown>> {
    if (file.blob) await blobs.holdBlobs(getFileKey(file.id), [file.blob]);
    const { kind, parentId, sizeBytes, blobId, trashedAt, sharedWith, authorId, needsReencryption } = file;
    return {
      kind,
      parentId,
      sizeBytes,
      blobId,
      trashedAt,
      sharedWith,
      authorId,
      needsReencryption,
      ...(await encrypt(file)),
    };
  }

  async function encode({
    record,
    changedFields,
    stored,
  }: RecordWrite<FileItem>): Promise<Record<string, unknown>> {
    if (stored === null) return encodeNewFile(record);
    const { trashedAt, ...privateFields } = changedFields;
    const publicFields = trashedAt === undefined ? {} : { trashedAt };
    if (Object.keys(privateFields).length === 0) return publicFields;
    const encryptedForIds = record.encryptedForIds.filter((id) => stored.readerIds.includes(id));
    return {
      ...publicFields,
      authorId: identity.memberId,
      ...(await encrypt({ ...record, encryptedForIds })),
    };
  }

  return { decode, encode, encrypt, assertAuthentic };
}
