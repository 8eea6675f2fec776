import { hasSenderWarning, type MailFolder, type MailMessage } from '@waxwing/core/mail/schema';
import { createGroupIndex, type GroupIndex } from '../sync/groupIndex';
import { createRecordMap, type RecordChange, type RecordSource } from '../sync/recordMap';

export type MailFilter = 'all' | 'unread' | 'starred' | 'attachments';

/** A thread as one folder lists it. */
export interface MailThread {
  id: string;
  threadId: string;
  folder: MailFolder;
  /** The newest message in this folder. */
  latest: MailMessage;
  /** Of the messages that opening the thread shows, without drafts. */
  messageCount: number;
  isUnread: boolean;
  isStarred: boolean;
  hasWarning: boolean;
  hasDraft: boolean;
  firstAttachmentName: string | null;
  /** A message that is queued or failed. */
  unsent: MailMessage | null;
}

export interface ThreadIndex {
  /** By thread id, oldest first. */
  messagesByThread: GroupIndex<MailMessage>;
  /** By `getListKey`, newest first. */
  lists: GroupIndex<MailThread>;
}

/** The list of the threads with a message that was not sent. */
export const FAILED_LIST_KEY = 'failed';

export function getListKey(folder: MailFolder, filter: MailFilter): string {
  return `${folder}/${filter}`;
}

function isSeparateFolder(folder: MailFolder): boolean {
  return folder === 'trash' || folder === 'spam';
}

/** Trash and Spam show only their own part of a thread, and the other folders show the rest. */
export function getShownMessages(messages: readonly MailMessage[], folder: MailFolder): MailMessage[] {
  return messages.filter((message) =>
    isSeparateFolder(folder) ? message.folder === folder : !isSeparateFolder(message.folder),
  );
}

function summarizeThread(
  id: string,
  messages: readonly MailMessage[],
  folder: MailFolder,
): MailThread | undefined {
  const folderMessages = messages.filter((message) => message.folder === folder);
  const latest = folderMessages.at(-1);
  if (latest === undefined) return undefined;
  const shown = getShownMessages(messages, folder);
  const draftCount = shown.filter(({ status }) => status === 'draft').length;
  const findByStatus = (status: MailMessage['status']): MailMessage | undefined =>
    shown.find((message) => message.status === status);
  return {
    id,
    threadId: latest.threadId,
    folder,
    latest,
    messageCount: shown.length - draftCount,
    isUnread: folderMessages.some(({ read }) => !read),
    isStarred: shown.some(({ starred }) => starred),
    hasWarning: shown.some(hasSenderWarning),
    hasDraft: draftCount > 0,
    firstAttachmentName:
      shown.filter(({ attachmentCount }) => attachmentCount > 0).at(-1)?.firstAttachmentName ?? null,
    unsent: findByStatus('failed') ?? findByStatus('queued') ?? null,
  };
}

function getListKeys({ folder, isUnread, isStarred, firstAttachmentName, unsent }: MailThread): string[] {
  const keys = [getListKey(folder, 'all')];
  if (isUnread) keys.push(getListKey(folder, 'unread'));
  if (isStarred) keys.push(getListKey(folder, 'starred'));
  if (firstAttachmentName !== null) keys.push(getListKey(folder, 'attachments'));
  if (folder === 'sent' && unsent?.folder === 'sent' && unsent.status === 'failed')
    keys.push(FAILED_LIST_KEY);
  return keys;
}

/** A changed message costs one pass over its own thread, whatever the size of the account. */
export function createThreadIndex(messages: RecordSource<MailMessage>): ThreadIndex {
  const messagesByThread = createGroupIndex(messages, {
    getKeys: ({ threadId }) => [threadId],
    compare: (first, second) => first.receivedAt - second.receivedAt,
  });
  const threads = createRecordMap<MailThread>();
  const lists = createGroupIndex(threads, {
    getKeys: getListKeys,
    compare: (first, second) => second.latest.receivedAt - first.latest.receivedAt,
  });

  function updateThreads(changes: readonly RecordChange<MailMessage>[]): void {
    const summaries = new Map<string, MailThread | undefined>();
    const visitedThreadIds = new Set<string>();
    function summarizeOnce({ folder, threadId }: MailMessage): void {
      const id = `${folder}/${threadId}`;
      if (!summaries.has(id))
        summaries.set(id, summarizeThread(id, messagesByThread.getGroup(threadId), folder));
    }

    for (const { previous, current } of changes) {
      if (previous) summarizeOnce(previous);
      const threadId = (current ?? previous)?.threadId;
      if (threadId === undefined || visitedThreadIds.has(threadId)) continue;
      visitedThreadIds.add(threadId);
      for (const message of messagesByThread.getGroup(threadId)) summarizeOnce(message);
    }
    threads.setRecords(summaries);
  }

  updateThreads(messages.getAll().map((current) => ({ id: current.id, previous: undefined, current })));
  messages.subscribe(updateThreads);
  return { messagesByThread, lists };
}
