import { hasErrorCode } from '@waxwing/core/errors';
import { getAllowedReaderIds } from '@waxwing/core/files/readers';
import type { FileItem } from '@waxwing/core/files/schema';
import { fetchDocument } from '../sync/collection';
import { FILES_COLLECTION, type FileCodec, type FilesContext } from './fileCodec';
import { isParentOf } from './fileTree';

const MAX_ATTEMPT_COUNT = 5;

type RewrittenFields = Partial<Pick<FileItem, 'parentId' | 'sharedWith' | 'blob'>>;

export interface FileRewriter {
  /** Whether the item's ciphertext is for other readers, or other keys, than its owner chose. */
  isOutdated(file: FileItem, ancestors: readonly FileItem[]): boolean;
  /**
   * Applies `getFields` to the server's version and encrypts it to its chosen readers. With no fields it writes
   * only an outdated item. Resolves with the result, or null when the item is deleted or another member's.
   * The server ignores a `requestId` that it has applied; the result is then not what is stored.
   */
  rewrite(
    fileId: string,
    getFields?: (current: FileItem) => RewrittenFields,
    requestId?: string,
  ): Promise<FileItem | null>;
}

export function createFileRewriter(context: FilesContext, codec: FileCodec): FileRewriter {
  const { api, identity, keyring, members } = context;
  const isActive = (memberId: string): boolean => members.get(memberId)?.status !== 'removed';

  async function fetchOwnFile(fileId: string): Promise<{ file: FileItem; revision: number } | null> {
    const document = await fetchDocument(context, FILES_COLLECTION, fileId);
    if (document === null || document.deletedAt || document.ownerId !== identity.memberId) return null;
    return { file: await codec.decode(document), revision: document.revision };
  }

  // A copy on this device could predate a share, and rewriting by it would end that share.
  async function fetchAncestors(file: FileItem): Promise<FileItem[]> {
    const ancestors = new Map<string, FileItem>();
    for (let parentId = file.parentId; parentId !== null && !ancestors.has(parentId);) {
      const parent = (await fetchOwnFile(parentId))?.file;
      if (!isParentOf(parent, file)) break;
      codec.assertAuthentic(parent);
      ancestors.set(parentId, parent);
      parentId = parent.parentId;
    }
    return [...ancestors.values()].reverse();
  }

  function isOutdated(file: FileItem, ancestors: readonly FileItem[]): boolean {
    const readerIds = getAllowedReaderIds(file, ancestors).filter(isActive);
    const hasCurrentKey = (id: string): boolean => {
      const keyId = file.readerKeyIds[id];
      return keyId !== undefined && keyId === (keyring.pins.getPin(id)?.keyId ?? keyId);
    };
    return (
      file.authorId !== file.ownerId ||
      (file.kind === 'folder' && file.needsReencryption) ||
      readerIds.length !== file.encryptedForIds.length ||
      !readerIds.every(hasCurrentKey)
    );
  }

  async function attemptRewrite(
    fileId: string,
    getFields: (current: FileItem) => RewrittenFields,
    requestId: string | undefined,
  ): Promise<FileItem | null> {
    const current = await fetchOwnFile(fileId);
    if (current === null) return null;
    const fields = getFields(current.file);
    const edited = { ...current.file, ...fields };
    const ancestors = await fetchAncestors(edited);
    if (Object.keys(fields).length === 0 && !isOutdated(edited, ancestors)) return edited;

    const file = {
      ...edited,
      blobId: edited.blob?.blobId ?? null,
      sharedWith: edited.sharedWith.filter(isActive),
      encryptedForIds: getAllowedReaderIds(edited, ancestors).filter(isActive),
    };
    const { parentId, sharedWith, blobId } = file;
    const item = await codec.encrypt(file);
    await api.callOperation('rewriteFile', {
      fileId,
      baseRevision: current.revision,
      requestId,
      parentId,
      sharedWith,
      blobId,
      ...item,
    });
    return file;
  }

  return {
    isOutdated,
    async rewrite(fileId, getFields = () => ({}), requestId) {
      for (let attemptCount = 1; ; attemptCount++) {
        try {
          return await attemptRewrite(fileId, getFields, requestId);
        } catch (error) {
          if (!hasErrorCode(error, 'file-changed') || attemptCount === MAX_ATTEMPT_COUNT) throw error;
        }
      }
    },
  };
}
