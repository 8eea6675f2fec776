import { removeDuplicates } from '@waxwing/core/arrays';
import { hasSenderWarning, type MailFolder, type MailMessage } from '@waxwing/core/mail/schema';
import { createGroupIndex, type GroupIndex } from '../sync/groupIndex';
import { createRecordMap, type RecordChange, type RecordSource } from '../sync/recordMap';

export type MailFilter = 'all' | 'unread' | 'starred' | 'attachments';

/** What a list draws from. A label's list spans every folder but Drafts, Spam and Trash. */
export type MailScope = MailFolder | 'labelled';

/** A thread as one folder, or the lists of its labels, show it. */
export interface MailThread {
  id: string;
  threadId: string;
  folder: MailScope;
  /** The newest message in this folder. */
  latest: MailMessage;
  /** Lists show the highest first. */
  sortKey: number;
  labelIds: string[];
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

export function getListKey(folder: MailScope, filter: MailFilter): string {
  return `${folder}/${filter}`;
}

export function getLabelListKey(labelId: string, filter: MailFilter): string {
  return `label/${labelId}/${filter}`;
}

function isSeparateFolder(folder: MailScope): boolean {
  return folder === 'trash' || folder === 'spam';
}

export function isInScope({ folder }: MailMessage, scope: MailScope): boolean {
  return scope === 'labelled' ? folder !== 'drafts' && !isSeparateFolder(folder) : folder === scope;
}

export function getFolderMessages(
  { lists, messagesByThread }: ThreadIndex,
  folder: MailFolder,
): MailMessage[] {
  return lists
    .getGroup(getListKey(folder, 'all'))
    .flatMap(({ threadId }) => messagesByThread.getGroup(threadId))
    .filter((message) => message.folder === folder);
}

export function getLabelIds(messages: readonly MailMessage[]): string[] {
  return removeDuplicates(messages.flatMap(({ labelIds }) => labelIds));
}

/** Snoozed lists what returns next first. The inbox lists what has returned as if it had just arrived. */
function getSortKey({ receivedAt, snoozedUntil, snoozeEndedAt }: MailMessage, scope: MailScope): number {
  if (scope === 'snoozed') return -(snoozedUntil ?? 0);
  return scope === 'inbox' ? Math.max(receivedAt, snoozeEndedAt ?? 0) : receivedAt;
}

/** Trash and Spam show only their own part of a thread, and the other folders show the rest. */
export function getShownMessages(messages: readonly MailMessage[], folder: MailScope): MailMessage[] {
  return messages.filter((message) =>
    isSeparateFolder(folder) ? message.folder === folder : !isSeparateFolder(message.folder),
  );
}

function summarizeThread(
  id: string,
  messages: readonly MailMessage[],
  folder: MailScope,
): MailThread | undefined {
  const folderMessages = messages.filter((message) => isInScope(message, folder));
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
    sortKey: getSortKey(latest, folder),
    labelIds: getLabelIds(shown),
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

function getListKeys(thread: MailThread): string[] {
  const { folder, labelIds, isUnread, isStarred, firstAttachmentName, unsent } = thread;
  const filters: MailFilter[] = ['all'];
  if (isUnread) filters.push('unread');
  if (isStarred) filters.push('starred');
  if (firstAttachmentName !== null) filters.push('attachments');
  if (folder === 'labelled')
    return labelIds.flatMap((labelId) => filters.map((filter) => getLabelListKey(labelId, filter)));

  const keys = filters.map((filter) => getListKey(folder, filter));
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
    compare: (first, second) => second.sortKey - first.sortKey,
  });

  function updateThreads(changes: readonly RecordChange<MailMessage>[]): void {
    const summaries = new Map<string, MailThread | undefined>();
    const visitedThreadIds = new Set<string>();
    function summarizeScope(scope: MailScope, threadId: string): void {
      const id = `${scope}/${threadId}`;
      if (!summaries.has(id))
        summaries.set(id, summarizeThread(id, messagesByThread.getGroup(threadId), scope));
    }

    function summarizeOnce({ folder, threadId, labelIds }: MailMessage): void {
      summarizeScope(folder, threadId);
      if (labelIds.length > 0) summarizeScope('labelled', threadId);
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
