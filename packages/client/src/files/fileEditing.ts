import { removeDuplicates } from '@waxwing/core/arrays';
import type { Attachment } from '@waxwing/core/blobs/schema';
import { AppError, hasErrorCode } from '@waxwing/core/errors';
import { getFileNameKey, getUniqueFileName } from '@waxwing/core/files/fileName';
import {
  DELETING_TRASHED_AT,
  fileNameSchema,
  MAX_FILE_NAME_LENGTH,
  MAX_SHARE_COUNT,
  MAX_THUMBNAIL_LENGTH,
  type FileItem,
} from '@waxwing/core/files/schema';
import { z } from 'zod';
import type { LocalFile } from '../services';
import type { Collection } from '../sync/collection';
import { getFileKey, type FilesContext } from './fileCodec';
import type { FileRewriter } from './fileRewriter';
import { ROOT_LISTINGS, type FileTree } from './fileTree';

export interface NewFileOptions {
  /** The default is the top level. */
  parentId?: string | null;
  /** A base64 JPEG. One that is too large is left out. */
  thumbnail?: string | null;
}

/** Each change shows at once and is durable when it resolves. A name that a sibling has gets a number. */
export interface FileEditing {
  /** These three resolve with the new item's id. */
  createFolder(name: string, parentId?: string | null): Promise<string>;
  uploadFile(file: LocalFile, options?: NewFileOptions): Promise<string>;
  saveAttachment(attachment: Attachment, options?: NewFileOptions): Promise<string>;
  /** Removes a file that has not finished uploading. */
  cancelUpload(fileId: string): Promise<void>;
  /** The keys of the names in a folder. See `getFileNameKey`. */
  getNameKeys(parentId: string | null, excludedId?: string): Set<string>;
  rename(fileId: string, name: string): Promise<void>;
  /** Throws `folder-cycle`, and moves nothing, when `parentId` is one of the items or inside one. */
  move(fileIds: readonly string[], parentId: string | null): Promise<void>;
  trash(fileIds: readonly string[]): Promise<void>;
  /** An item whose folder is still in the trash goes to the top level. */
  restore(fileIds: readonly string[]): Promise<void>;
  deletePermanently(fileIds: readonly string[]): Promise<void>;
  share(fileId: string, memberIds: readonly string[]): Promise<void>;
  unshare(fileId: string, memberId: string): Promise<void>;
}

const fileIdSchema = z.object({ fileId: z.string() });
const rewriteSchema = fileIdSchema.extend({ requestId: z.string().optional() });
const shareSchema = fileIdSchema.extend({ memberId: z.string() });

export function createFileEditing(
  context: FilesContext,
  records: Collection<FileItem>,
  tree: FileTree,
  rewriter: FileRewriter,
): FileEditing {
  const { api, blobs, connection, identity, keyring, services, sync } = context;

  const enqueueMove = sync.defineAction(
    'moveFile',
    rewriteSchema.extend({ parentId: z.string().nullable() }),
    async ({ fileId, parentId, requestId }) => {
      try {
        await rewriter.rewrite(fileId, () => ({ parentId }), requestId);
      } catch (error) {
        // Another device moved the destination into this folder first. That move takes precedence.
        if (!hasErrorCode(error, 'folder-cycle')) throw error;
      }
    },
  );
  const enqueueShare = sync.defineAction(
    'shareFile',
    rewriteSchema.extend({ memberIds: z.array(z.string()) }),
    ({ fileId, memberIds, requestId }) =>
      rewriter.rewrite(
        fileId,
        ({ sharedWith }) => ({
          sharedWith: removeDuplicates([...sharedWith, ...memberIds]),
        }),
        requestId,
      ),
  );
  const enqueueRevocation = sync.defineAction('revokeFileAccess', shareSchema, (input) =>
    api.callOperation('unshareFile', input),
  );
  const enqueueUnshare = sync.defineAction('unshareFile', shareSchema, async ({ fileId, memberId }) => {
    await api.callOperation('unshareFile', { fileId, memberId });
    await rewriter.rewrite(fileId, ({ sharedWith }) => ({
      sharedWith: sharedWith.filter((id) => id !== memberId),
    }));
  });
  const enqueueDeletion = sync.defineAction('deleteFile', fileIdSchema, (input) =>
    api.callOperation('deleteFile', input),
  );

  function requireOwnFile(fileId: string): FileItem {
    const file = records.get(fileId);
    if (file === undefined) throw new AppError('not-found', `fileId ${fileId} is not on this device`);
    if (file.ownerId !== identity.memberId)
      throw new AppError('no-access', `fileId ${fileId} is another member's`);
    return file;
  }

  function parseName(name: string): string {
    const result = fileNameSchema.safeParse(name);
    if (!result.success)
      throw new AppError('invalid-input', `A name of length ${name.length} is blank or too long`);
    return result.data;
  }

  function getNameKeys(parentId: string | null, excludedId?: string): Set<string> {
    const siblings = tree.getListings().getGroup(parentId ?? ROOT_LISTINGS.own);
    return new Set(siblings.filter(({ id }) => id !== excludedId).map(({ name }) => getFileNameKey(name)));
  }

  function createItem(
    name: string,
    content: Attachment | null,
    { parentId = null, thumbnail = null }: NewFileOptions,
  ): Promise<string> {
    const { memberId } = identity;
    const { keyId } = keyring.ownKey;
    return records.create({
      kind: content ? 'file' : 'folder',
      name: getUniqueFileName(
        name.trim().slice(0, MAX_FILE_NAME_LENGTH) || 'Untitled',
        getNameKeys(parentId),
      ),
      mime: content?.mime.slice(0, MAX_FILE_NAME_LENGTH) ?? '',
      blob: content?.blob ?? null,
      blobId: content?.blob.blobId ?? null,
      sizeBytes: content?.blob.sizeBytes ?? 0,
      thumbnail: thumbnail !== null && thumbnail.length <= MAX_THUMBNAIL_LENGTH ? thumbnail : null,
      parentId,
      modifiedAt: connection.getServerTime(),
      trashedAt: null,
      sharedWith: [],
      encryptedForIds: [memberId],
      readerKeyIds: { [memberId]: keyId },
      authorId: memberId,
      authorKeyId: keyId,
      needsReencryption: false,
    });
  }

  async function createFile(content: Attachment, options: NewFileOptions = {}): Promise<string> {
    try {
      return await createItem(content.name, content, options);
    } catch (error) {
      await blobs.cancelUpload(content.blob.blobId);
      throw error;
    }
  }

  async function cancelUpload(fileId: string): Promise<void> {
    const blobId = records.get(fileId)?.blobId;
    if (!blobId || records.getConfirmed(fileId)) return;
    const mutations = sync.queue.store
      .getState()
      .mutations.filter(({ changes }) => changes.every(({ id }) => id === fileId) && changes.length > 0);
    for (const { id } of mutations) {
      if (await sync.queue.discard(id)) continue;
      await sync.replayer.waitUntilIdle();
      return cancelUpload(fileId);
    }
    await blobs.cancelUpload(blobId);
  }

  async function renameIfTaken(file: FileItem, usedKeys: Set<string>): Promise<void> {
    const name = getUniqueFileName(file.name, usedKeys);
    usedKeys.add(getFileNameKey(name));
    if (name !== file.name) await records.update(file.id, { name });
  }

  async function moveItem({ id: fileId, name }: FileItem, parentId: string | null): Promise<void> {
    const dependencyKeys = parentId ? [getFileKey(parentId)] : [];
    await enqueueMove(
      { fileId, parentId, requestId: services.crypto.createId() },
      { description: `Move ${name}`, changes: [records.buildUpdate(fileId, { parentId })], dependencyKeys },
    );
  }

  async function setTrashedAt(files: readonly FileItem[], trashedAt: number | null): Promise<void> {
    const changes = files.map(({ id }) => records.buildUpdate(id, { trashedAt }));
    await sync.commit(changes.filter(({ id }) => records.getConfirmed(id)));
    // In the same mutation, a file that is still uploading would block the others.
    for (const change of changes.filter(({ id }) => !records.getConfirmed(id))) await sync.commit([change]);
  }

  return {
    getNameKeys,
    cancelUpload,
    createFolder: async (name, parentId) => createItem(parseName(name), null, { parentId }),
    uploadFile: async (file, options) => createFile(await blobs.uploadFile(file), options),
    saveAttachment: async (attachment, options) =>
      createFile({ ...attachment, blob: await blobs.reencrypt(attachment.blob) }, options),

    async rename(fileId, name) {
      const usedKeys = getNameKeys(requireOwnFile(fileId).parentId, fileId);
      await records.update(fileId, {
        name: getUniqueFileName(parseName(name), usedKeys),
        modifiedAt: connection.getServerTime(),
      });
    },

    async move(fileIds, parentId) {
      const destination = parentId === null ? null : requireOwnFile(parentId);
      const path = destination ? [...tree.getAncestors(destination), destination] : [];
      if (path.some(({ id }) => fileIds.includes(id)))
        throw new AppError('folder-cycle', `parentId ${parentId} is inside a moved folder`);
      const usedKeys = getNameKeys(parentId);
      for (const file of fileIds.map(requireOwnFile).filter((item) => item.parentId !== parentId)) {
        await renameIfTaken(file, usedKeys);
        await moveItem(file, parentId);
      }
    },

    trash: async (fileIds) => setTrashedAt(fileIds.map(requireOwnFile), connection.getServerTime()),

    async restore(fileIds) {
      const files = fileIds.map(requireOwnFile);
      const usedKeysByParent = new Map<string | null, Set<string>>();
      for (const file of files) {
        const isParentTrashed = tree
          .getAncestors(file)
          .some(({ id, trashedAt }) => trashedAt !== null && !fileIds.includes(id));
        const parentId = isParentTrashed ? null : file.parentId;
        const usedKeys = usedKeysByParent.get(parentId) ?? getNameKeys(parentId, file.id);
        usedKeysByParent.set(parentId, usedKeys);
        await renameIfTaken(file, usedKeys);
        if (isParentTrashed) await moveItem(file, null);
      }
      await setTrashedAt(files, null);
    },

    async deletePermanently(fileIds) {
      for (const { id: fileId, name } of fileIds.map(requireOwnFile)) {
        const treeIds = [fileId, ...tree.getDescendantIds(fileId)];
        for (const id of treeIds) await cancelUpload(id);
        if (!records.get(fileId)) continue;
        const changes = [records.buildUpdate(fileId, { trashedAt: DELETING_TRASHED_AT })];
        const dependencyKeys = treeIds.filter((id) => records.hasPendingChanges(id)).map(getFileKey);
        await enqueueDeletion({ fileId }, { description: `Delete ${name}`, changes, dependencyKeys });
      }
    },

    async share(fileId, memberIds) {
      const file = requireOwnFile(fileId);
      const addedIds = memberIds.filter((id) => id !== identity.memberId);
      const sharedWith = removeDuplicates([...file.sharedWith, ...addedIds]);
      if (sharedWith.length > MAX_SHARE_COUNT)
        throw new AppError('too-many-shares', `fileId ${fileId} would have ${sharedWith.length} shares`);
      await enqueueShare(
        { fileId, memberIds: addedIds, requestId: services.crypto.createId() },
        { description: `Share ${file.name}`, changes: [records.buildUpdate(fileId, { sharedWith })] },
      );
    },

    async unshare(fileId, memberId) {
      const file = requireOwnFile(fileId);
      const sharedWith = file.sharedWith.filter((id) => id !== memberId);
      const description = `Stop sharing ${file.name}`;
      // Access ends even while an earlier change is refused, as a rename is when this member's key has changed.
      if (records.hasPendingChanges(fileId)) await enqueueRevocation({ fileId, memberId }, { description });
      await enqueueUnshare(
        { fileId, memberId },
        { description, changes: [records.buildUpdate(fileId, { sharedWith })] },
      );
    },
  };
}
