import type { Attachment } from '@waxwing/core/blobs/schema';
import { AppError, hasErrorCode } from '@waxwing/core/errors';
import type { FileItem } from '@waxwing/core/files/schema';
import type { ProgressOptions } from '../async';
import type { TemporaryFile } from '../blobs/downloads';
import { createStoredRecords, type StoredRecords } from '../storage/storedRecords';
import type { Collection } from '../sync/collection';
import { createFileCodec, FILES_COLLECTION, type FilesContext } from './fileCodec';
import { createFileEditing, type FileEditing, type NewFileOptions } from './fileEditing';
import { createFileRewriter } from './fileRewriter';
import { createFileTree, type FileSortOrder, type FileTree } from './fileTree';
import { createOfflineFiles, type OfflineFiles } from './offlineFiles';
import { startReencryption } from './reencryption';

export interface FilesFeature extends FileTree, FileEditing {
  records: Collection<FileItem>;
  offline: OfflineFiles;
  /** The order that the user chose on this device. */
  sortOrders: StoredRecords<FileSortOrder>;
  /** Decrypts to a temporary file. Throws `no-access` for a file that is no longer shared with this member. */
  openFile(fileId: string, options?: ProgressOptions): Promise<TemporaryFile>;
  /** Resolves with the id of a copy that this member owns. */
  copyFile(fileId: string, options?: NewFileOptions): Promise<string>;
  /** A copy under a new key, for a mail or a chat message. */
  createAttachment(fileId: string): Promise<Attachment>;
}

export function createFilesFeature(context: FilesContext): FilesFeature {
  const { blobs, connection, identity, sync } = context;
  const codec = createFileCodec(context);
  const records = sync.addCollection<FileItem>({
    name: FILES_COLLECTION,
    decode: codec.decode,
    encode: codec.encode,
    describe: ({ name }) => name,
  });
  const rewriter = createFileRewriter(context, codec);
  const offline = createOfflineFiles(context, records);
  const tree = createFileTree(records, offline.pins, identity.memberId);
  const editing = createFileEditing(context, records, tree, rewriter);
  const sortOrders = createStoredRecords<FileSortOrder>(context.storage, 'fileSortOrders');
  context.runInBackground('Loading sort orders', sortOrders.waitUntilLoaded);
  startReencryption(context, records, tree, rewriter);

  /** A revocation can still be on its way, so the device's copy of another member's file is trusted only offline. */
  async function fetchIfShared(file: FileItem | undefined, fileId: string): Promise<FileItem | undefined> {
    if (file?.ownerId === identity.memberId || !connection.isOnline()) return file;
    try {
      return await records.fetch(fileId);
    } catch (error) {
      if (hasErrorCode(error, 'offline')) return file;
      throw error;
    }
  }

  async function loadContent(fileId: string): Promise<Attachment> {
    await records.waitUntilLoaded();
    const localFile = records.get(fileId);
    const file = await fetchIfShared(localFile, fileId);
    if (file?.blob) return { name: file.name, mime: file.mime, blob: file.blob };
    await offline.unpin(fileId);
    if (localFile?.blobId) await blobs.evict(localFile.blobId);
    throw new AppError('no-access', `memberId ${identity.memberId} cannot read fileId ${fileId}`);
  }

  // Discarding a file's queued creation in the list of unsynced changes must end its upload too.
  records.subscribe((changes) => {
    for (const { previous, current } of changes) {
      const blobId = current === undefined ? previous?.blobId : null;
      if (blobId) context.runInBackground('Cancelling an upload', () => blobs.cancelUpload(blobId));
    }
  });

  return {
    ...tree,
    ...editing,
    records,
    offline,
    sortOrders,
    openFile: async (fileId, options) => blobs.downloadFile(await loadContent(fileId), options),
    copyFile: async (fileId, options) => editing.saveAttachment(await loadContent(fileId), options),
    async createAttachment(fileId) {
      const content = await loadContent(fileId);
      return { ...content, blob: await blobs.reencrypt(content.blob) };
    },
  };
}
