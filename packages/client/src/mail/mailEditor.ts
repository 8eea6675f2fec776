import type { MailMessage } from '@waxwing/core/mail/schema';
import pLimit from 'p-limit';
import type { SessionContext } from '../sessionContext';
import type { Collection } from '../sync/collection';
import type { Change } from '../sync/mutation';
import { getShownMessages, isInScope, type MailScope, type ThreadIndex } from './threadIndex';

/** Threads as one folder lists them. */
export interface ThreadSelection {
  folder: MailScope;
  threadIds: readonly string[];
}

/** The messages in the selection's folder, or all that the opened thread shows. */
type ThreadScope = 'folder' | 'shown';

export interface MessageEdit {
  isTarget?(message: MailMessage): boolean;
  apply(targets: MailMessage[]): Promise<void>;
}

interface AppliedEdit {
  /** Of the messages that had loaded. */
  editedCount: number;
  /** Ends the edit, and queues `buildUndo` of each edited message as it was before. */
  undo(buildUndo: (message: MailMessage) => Change): Promise<void>;
}

/**
 * A large mailbox loads for seconds after a start. An edit applies to the loaded messages and resolves,
 * and then applies to each other message as it loads.
 */
export interface MailEditor {
  /** `getCandidates` runs again for each slice that loads. */
  editMessages(getCandidates: () => MailMessage[], edit: MessageEdit): Promise<AppliedEdit>;
  editThreads(selection: ThreadSelection, scope: ThreadScope, edit: MessageEdit): Promise<AppliedEdit>;
  /** Each thread's newest message in the selection's folder. */
  getNewestMessages(selection: ThreadSelection): Promise<MailMessage[]>;
}

export function createMailEditor(
  { sync, runInBackground }: Pick<SessionContext, 'sync' | 'runInBackground'>,
  messages: Collection<MailMessage>,
  { messagesByThread }: ThreadIndex,
): MailEditor {
  // Successive edits of one message each see the result of the previous one.
  const runInOrder = pLimit(1);

  function getThreads({ folder, threadIds }: ThreadSelection, scope: ThreadScope): MailMessage[][] {
    return threadIds
      .map(messagesByThread.getGroup)
      .map((thread) =>
        scope === 'shown'
          ? getShownMessages(thread, folder)
          : thread.filter((message) => isInScope(message, folder)),
      );
  }

  /** The first screen comes from a snapshot, so it can list a message that has not loaded. */
  async function getNewestMessages(selection: ThreadSelection): Promise<MailMessage[]> {
    const listed = getThreads(selection, 'folder').flatMap((thread) => thread.slice(-1));
    const loaded = await Promise.all(listed.map(({ id }) => messages.waitForRecord(id)));
    return loaded.flatMap((message) => message ?? []);
  }

  /** Reports each slice of stored messages until the load ends. Returns an unsubscribe function. */
  function watchLoad(listener: (loadedIds: ReadonlySet<string>) => void): () => void {
    const unsubscribe = messages.subscribe((changes) => {
      if (messages.status.getState().isLoaded) return unsubscribe();
      const loaded = changes.filter(({ id, previous }) => !previous && messages.getConfirmed(id));
      if (loaded.length > 0) listener(new Set(loaded.map(({ id }) => id)));
    });
    return unsubscribe;
  }

  async function editMessages(
    getCandidates: () => MailMessage[],
    { isTarget = () => true, apply }: MessageEdit,
  ): Promise<AppliedEdit> {
    const editedById = new Map<string, MailMessage>();

    function applyEdit(isIncluded: (id: string) => boolean): Promise<void> {
      return runInOrder(async () => {
        const targets = getCandidates().filter(
          (message) => isIncluded(message.id) && !editedById.has(message.id) && isTarget(message),
        );
        if (targets.length > 0) await apply(targets);
        for (const message of targets) editedById.set(message.id, message);
      });
    }

    const stopWatching = watchLoad((loadedIds) =>
      runInBackground('Editing loaded mail', () => applyEdit((id) => loadedIds.has(id))),
    );
    try {
      await applyEdit((id) => messages.get(id) !== undefined);
    } catch (error) {
      stopWatching();
      throw error;
    }
    return {
      editedCount: editedById.size,
      undo(buildUndo) {
        stopWatching();
        return runInOrder(() =>
          sync.commit([...editedById.values()].filter(({ id }) => messages.get(id)).map(buildUndo)),
        );
      },
    };
  }

  return {
    editMessages,
    getNewestMessages,
    async editThreads(selection, scope, edit) {
      await getNewestMessages(selection);
      return editMessages(() => getThreads(selection, scope).flat(), edit);
    },
  };
}
