import { splitIntoBatches } from '@waxwing/core/arrays';
import { MAX_DELETED_MESSAGE_COUNT } from '@waxwing/core/mail/operations';
import type { MailFolder, MailMessage } from '@waxwing/core/mail/schema';
import { z } from 'zod';
import type { Collection } from '../sync/collection';
import type { MailContext } from './mailContext';
import type { MailEditor, MessageEdit, ThreadSelection } from './mailEditor';
import { getFolderMessages, type ThreadIndex } from './threadIndex';

export type MoveTarget = Extract<MailFolder, 'inbox' | 'archive' | 'spam' | 'trash'>;

export interface MoveResult {
  /** Drafts and queued messages stay where they are. */
  movedCount: number;
  undo(): Promise<void>;
}

/** Each works offline, and resolves once the change is durable on this device. */
export interface MailActions {
  moveThreads(selection: ThreadSelection, target: MoveTarget): Promise<MoveResult>;
  /** Marking as unread affects only the newest message of each thread. */
  setThreadsRead(selection: ThreadSelection, read: boolean): Promise<void>;
  setThreadsStarred(selection: ThreadSelection, starred: boolean): Promise<void>;
  setThreadsLabel(selection: ThreadSelection, labelId: string, isApplied: boolean): Promise<void>;
  /** Deletes the threads' messages in that folder permanently. */
  deleteThreads(selection: ThreadSelection): Promise<void>;
  deleteMessages(messageIds: readonly string[]): Promise<void>;
  emptyFolder(folder: 'trash' | 'spam'): Promise<void>;
}

type Flags = Partial<Pick<MailMessage, 'folder' | 'read' | 'starred' | 'labelIds'>>;

/** One's own messages return to Sent, and are never spam. */
function getDestination({ status, folder }: MailMessage, target: MoveTarget): MailFolder {
  if (status === 'draft' || status === 'queued') return folder;
  if (status === 'received') return target;
  if (target === 'spam') return folder;
  return target === 'inbox' ? 'sent' : target;
}

export function createMailActions(
  { api, sync, blobs }: MailContext,
  messages: Collection<MailMessage>,
  index: ThreadIndex,
  { editMessages, editThreads, getNewestMessages }: MailEditor,
): MailActions {
  const enqueueDeletion = sync.defineAction('deleteMail', z.array(z.string()), (messageIds) =>
    api.callOperation('deleteMail', { messageIds }),
  );

  function updateMessages(
    targets: readonly MailMessage[],
    getFlags: (message: MailMessage) => Flags,
  ): Promise<void> {
    return sync.commit(targets.map((message) => messages.buildUpdate(message.id, getFlags(message))));
  }

  async function setThreadsFlag(
    selection: ThreadSelection,
    scope: 'newest' | 'shown',
    name: 'read' | 'starred',
    value: boolean,
  ): Promise<void> {
    const isTarget = (message: MailMessage): boolean => message[name] !== value;
    const apply: MessageEdit['apply'] = (targets) => updateMessages(targets, () => ({ [name]: value }));
    if (scope === 'newest') await apply((await getNewestMessages(selection)).filter(isTarget));
    else await editThreads(selection, scope, { isTarget, apply });
  }

  async function deleteLoadedMessages(targets: readonly MailMessage[]): Promise<void> {
    for (const batch of splitIntoBatches(targets, MAX_DELETED_MESSAGE_COUNT)) {
      const deleted = batch.flatMap(({ id }) => messages.get(id) ?? []);
      if (deleted.length === 0) continue;
      const changes = deleted.map(({ id }) => messages.buildDelete(id));
      await enqueueDeletion(
        deleted.map(({ id }) => id),
        { description: 'Deleted mail', changes },
      );
      for (const { blob } of deleted.flatMap(({ draft }) => draft?.attachments ?? []))
        await blobs.cancelUpload(blob.blobId);
    }
  }

  return {
    async moveThreads(selection, target) {
      const staysInSent = ({ folder }: MailMessage): boolean =>
        selection.folder === 'labelled' && folder === 'sent' && target !== 'trash';
      // Trash takes the whole conversation. Archiving leaves one's own replies in Sent.
      const { editedCount, undo } = await editThreads(selection, target === 'trash' ? 'shown' : 'folder', {
        isTarget: (message) => getDestination(message, target) !== message.folder && !staysInSent(message),
        apply: (targets) =>
          updateMessages(targets, (message) => ({ folder: getDestination(message, target) })),
      });
      return {
        movedCount: editedCount,
        undo: () => undo(({ id, folder }) => messages.buildUpdate(id, { folder })),
      };
    },

    setThreadsRead: (selection, read) => setThreadsFlag(selection, read ? 'shown' : 'newest', 'read', read),

    setThreadsStarred: (selection, starred) =>
      setThreadsFlag(selection, starred ? 'newest' : 'shown', 'starred', starred),

    async setThreadsLabel(selection, labelId, isApplied) {
      await editThreads(selection, 'shown', {
        isTarget: ({ status, labelIds }) => status !== 'draft' && labelIds.includes(labelId) !== isApplied,
        apply: (targets) =>
          updateMessages(targets, ({ labelIds }) => ({
            labelIds: isApplied ? [...labelIds, labelId] : labelIds.filter((id) => id !== labelId),
          })),
      });
    },

    async deleteThreads(selection) {
      await editThreads(selection, 'folder', { apply: deleteLoadedMessages });
    },

    async deleteMessages(messageIds) {
      const loaded = await Promise.all(messageIds.map(messages.waitForRecord));
      await deleteLoadedMessages(loaded.flatMap((message) => message ?? []));
    },

    async emptyFolder(folder) {
      await editMessages(() => getFolderMessages(index, folder), { apply: deleteLoadedMessages });
    },
  };
}
