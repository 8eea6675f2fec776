import { splitIntoBatches } from '@waxwing/core/arrays';
import { MAX_DELETED_MESSAGE_COUNT } from '@waxwing/core/mail/operations';
import type { MailFolder, MailMessage } from '@waxwing/core/mail/schema';
import { z } from 'zod';
import type { Collection } from '../sync/collection';
import type { MailContext } from './mailContext';
import { getListKey, getShownMessages, isInScope, type MailScope, type ThreadIndex } from './threadIndex';

export type MoveTarget = Extract<MailFolder, 'inbox' | 'archive' | 'spam' | 'trash'>;

/** Threads as one folder lists them. */
export interface ThreadSelection {
  folder: MailScope;
  threadIds: readonly string[];
}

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

type ThreadScope = 'folder' | 'shown';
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
  { lists, messagesByThread }: ThreadIndex,
): MailActions {
  const enqueueDeletion = sync.defineAction('deleteMail', z.array(z.string()), (messageIds) =>
    api.callOperation('deleteMail', { messageIds }),
  );

  /** One list per thread: the messages in the selection's folder, or all that the opened thread shows. */
  function getLoadedThreads({ folder, threadIds }: ThreadSelection, scope: ThreadScope): MailMessage[][] {
    return threadIds.map((threadId) => {
      const thread = messagesByThread.getGroup(threadId).filter(({ id }) => messages.get(id));
      return scope === 'shown'
        ? getShownMessages(thread, folder)
        : thread.filter((message) => isInScope(message, folder));
    });
  }

  async function getThreads(selection: ThreadSelection, scope: ThreadScope): Promise<MailMessage[][]> {
    await messages.waitUntilLoaded();
    return getLoadedThreads(selection, scope);
  }

  /**
   * A large account loads for seconds after a start. The loaded messages change at once, so that the list
   * answers, and the rest of their threads once it has loaded. Resolves with the messages as they were.
   */
  async function updateWholeThreads(
    selection: ThreadSelection,
    scope: ThreadScope,
    needsUpdate: (message: MailMessage) => boolean,
    getFlags: (message: MailMessage) => Flags,
  ): Promise<MailMessage[]> {
    const wasLoaded = messages.status.getState().isLoaded;
    const loaded = getLoadedThreads(selection, scope).flat().filter(needsUpdate);
    await updateMessages(loaded, getFlags);
    if (wasLoaded) return loaded;
    const remaining = (await getThreads(selection, scope)).flat().filter(needsUpdate);
    await updateMessages(remaining, getFlags);
    return [...loaded, ...remaining];
  }

  function updateMessages(
    targets: readonly MailMessage[],
    getFlags: (message: MailMessage) => Flags,
  ): Promise<void> {
    const existing = targets.filter(({ id }) => messages.get(id));
    return sync.commit(existing.map((message) => messages.buildUpdate(message.id, getFlags(message))));
  }

  async function deleteMessages(messageIds: readonly string[]): Promise<void> {
    await messages.waitUntilLoaded();
    for (const batch of splitIntoBatches(messageIds, MAX_DELETED_MESSAGE_COUNT)) {
      const deleted = batch.flatMap((id) => messages.get(id) ?? []);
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

  async function deleteThreads(selection: ThreadSelection): Promise<void> {
    await deleteMessages((await getThreads(selection, 'folder')).flat().map(({ id }) => id));
  }

  return {
    deleteMessages,
    deleteThreads,

    async moveThreads(selection, target) {
      const staysInSent = ({ folder }: MailMessage): boolean =>
        selection.folder === 'labelled' && folder === 'sent' && target !== 'trash';
      const moved = await updateWholeThreads(
        selection,
        // Trash takes the whole conversation. Archiving leaves one's own replies in Sent.
        target === 'trash' ? 'shown' : 'folder',
        (message) => getDestination(message, target) !== message.folder && !staysInSent(message),
        (message) => ({ folder: getDestination(message, target) }),
      );
      return { movedCount: moved.length, undo: () => updateMessages(moved, ({ folder }) => ({ folder })) };
    },

    async setThreadsRead(selection, read) {
      if (read) {
        await updateWholeThreads(
          selection,
          'shown',
          (message) => !message.read,
          () => ({ read }),
        );
        return;
      }
      const newestMessages = (await getThreads(selection, 'folder')).flatMap((thread) => thread.slice(-1));
      await updateMessages(
        newestMessages.filter((message) => message.read),
        () => ({ read }),
      );
    },

    async setThreadsStarred(selection, starred) {
      const threads = await getThreads(selection, starred ? 'folder' : 'shown');
      const candidates = threads.flatMap((thread) => (starred ? thread.slice(-1) : thread));
      await updateMessages(
        candidates.filter((message) => message.starred !== starred),
        () => ({ starred }),
      );
    },

    async setThreadsLabel(selection, labelId, isApplied) {
      const targets = (await getThreads(selection, 'shown'))
        .flat()
        .filter(({ status, labelIds }) => status !== 'draft' && labelIds.includes(labelId) !== isApplied);
      await updateMessages(targets, ({ labelIds }) => ({
        labelIds: isApplied ? [...labelIds, labelId] : labelIds.filter((id) => id !== labelId),
      }));
    },

    async emptyFolder(folder) {
      await messages.waitUntilLoaded();
      await deleteThreads({
        folder,
        threadIds: lists.getGroup(getListKey(folder, 'all')).map(({ threadId }) => threadId),
      });
    },
  };
}
