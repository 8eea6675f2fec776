import { AppError } from '@waxwing/core/errors';
import { detectMailFile, MAIL_FILE_HEAD_BYTES } from '@waxwing/core/transfer/mailFile';
import { startFileImportInputSchema } from '@waxwing/core/transfer/operations';
import {
  EMPTY_REPORT,
  getImportPath,
  mailImportSchema,
  MAX_SOURCE_NAME_LENGTH,
  type ImapAccount,
  type MailImport,
} from '@waxwing/core/transfer/schema';
import type { BlobsFeature } from '../blobs/blobsFeature';
import { removePickerCopy } from '../blobs/uploadSteps';
import type { LocalFile } from '../services';
import type { SessionContext } from '../sessionContext';
import { toActionOptions } from '../sync/actionOptions';
import type { Collection } from '../sync/collection';

export interface MailImports {
  imports: Collection<MailImport>;
  /** Resolves with the import's id once the server has signed in. The password is not stored on the device. */
  importAccount(account: ImapAccount): Promise<string>;
  /**
   * Queues the upload and the import, also offline, and resolves with the import's id. `folderName` is for
   * messages whose headers name no folder. Throws `import-not-mail` and what `uploadFile` throws.
   */
  importFile(file: LocalFile, folderName: string): Promise<string>;
  /** Messages that are already imported stay. */
  cancelImport(importId: string): Promise<void>;
}

export function createMailImports(context: SessionContext & { blobs: BlobsFeature }): MailImports {
  const { services, identity, sync, api, blobs, connection } = context;
  const { fileSystem, crypto } = services;
  const imports = sync.addCollection<MailImport>({
    name: 'mailImports',
    decode: (document) => mailImportSchema.parse(document),
    describe: ({ sourceName }) => `Import of ${sourceName}`,
  });

  const enqueueFileImport = sync.defineAction(
    'startFileImport',
    startFileImportInputSchema,
    async (input) => {
      // After a lost response the import may have ended already, and its blob been deleted.
      if (imports.getConfirmed(input.importId) === undefined) {
        await blobs.holdBlobs(getImportPath(input.importId), [input.blob]);
      }
      await api.callOperation('startFileImport', input);
      await blobs.evict(input.blob.blobId);
    },
  );

  // Discarding a queued import, here or in the list of unsynced changes, must end its upload too.
  imports.subscribe((changes) => {
    for (const { previous, current } of changes) {
      const blobId = current === undefined ? previous?.blobId : null;
      if (blobId) context.runInBackground('Cancelling an upload', () => blobs.cancelUpload(blobId));
    }
  });

  const createImportId = (): string => `${identity.memberId}_${crypto.createId()}`;

  /** The server checks too, but only after an upload of up to 2 GB. */
  async function assertMailFile(uri: string): Promise<void> {
    try {
      const sizeBytes = await fileSystem.getSize(uri);
      if (sizeBytes === null) throw new AppError('file-unreadable', 'The file to import does not exist');
      detectMailFile(await fileSystem.readBytes(uri, 0, Math.min(sizeBytes, MAIL_FILE_HEAD_BYTES)));
    } catch (error) {
      await removePickerCopy(fileSystem, uri);
      throw error;
    }
  }

  return {
    imports,

    async importAccount(account) {
      const importId = createImportId();
      await api.callOperation('startImapImport', { importId, account });
      return importId;
    },

    async importFile(file, folderName) {
      await assertMailFile(file.uri);
      const { blob } = await blobs.uploadFile(file);
      const fileName = file.name.slice(0, MAX_SOURCE_NAME_LENGTH);
      const change = imports.buildCreate(
        {
          ...EMPTY_REPORT,
          sourceKind: 'file',
          sourceName: fileName,
          blobId: blob.blobId,
          status: 'uploading',
          errorCode: null,
          startedAt: connection.getServerTime(),
        },
        { id: createImportId() },
      );
      await enqueueFileImport(
        { importId: change.id, fileName, folderName: folderName.slice(0, MAX_SOURCE_NAME_LENGTH), blob },
        toActionOptions(change),
      );
      return change.id;
    },

    async cancelImport(importId) {
      await sync.replayer.waitUntilIdle();
      const { mutations } = sync.queue.store.getState();
      const queued = mutations.find(({ changes }) => changes.some(({ id }) => id === importId));
      if (queued && (await sync.queue.discard(queued.id)) && !imports.getConfirmed(importId)) return;
      await api.callOperation('cancelMailImport', { importId });
    },
  };
}
