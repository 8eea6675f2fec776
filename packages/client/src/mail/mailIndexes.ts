import { SECOND_MS } from '@waxwing/core/limits';
import { MAIL_FOLDERS, type MailFolder, type MailMessage } from '@waxwing/core/mail/schema';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SessionContext } from '../sessionContext';
import type { Collection } from '../sync/collection';
import { createRecordMap } from '../sync/recordMap';
import { createThreadIndex, getListKey, type ThreadIndex } from './threadIndex';

const SNAPSHOT_KEY = 'mail/startSnapshot';
const SNAPSHOT_THREAD_COUNT = 20;
const SNAPSHOT_MESSAGES_PER_THREAD = 10;
const SNAPSHOT_DELAY_MS = SECOND_MS;

/** Unread threads. Drafts and Snoozed hold what is still to do, so they count all of theirs. */
type FolderCounts = Record<MailFolder, number>;

/** What the first screen shows at a cold start, while the collection is still loading. */
interface StartSnapshot {
  counts: FolderCounts;
  messages: MailMessage[];
}

export interface MailIndexes extends ThreadIndex {
  counts: StoreApi<FolderCounts>;
}

export function createMailIndexes(
  { storage, runInBackground, onStop }: SessionContext,
  messages: Collection<MailMessage>,
): MailIndexes {
  const indexedMessages = createRecordMap<MailMessage>();
  const { lists, messagesByThread } = createThreadIndex(indexedMessages);
  const counts = createStore<FolderCounts>(countThreads);
  const runExclusively = pLimit(1);
  const isLoaded = (): boolean => messages.status.getState().isLoaded;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function countThreads(): FolderCounts {
    const getCount = (folder: MailFolder): number =>
      lists.getGroup(getListKey(folder, folder === 'drafts' || folder === 'snoozed' ? 'all' : 'unread'))
        .length;
    return Object.fromEntries(MAIL_FOLDERS.map((folder) => [folder, getCount(folder)])) as FolderCounts;
  }

  function saveSnapshot(): Promise<void> {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    const threads = lists.getGroup(getListKey('inbox', 'all')).slice(0, SNAPSHOT_THREAD_COUNT);
    const snapshot: StartSnapshot = {
      counts: counts.getState(),
      messages: threads.flatMap(({ threadId, latest }) => [
        latest,
        ...messagesByThread.getGroup(threadId).slice(-SNAPSHOT_MESSAGES_PER_THREAD),
      ]),
    };
    return runExclusively(() => storage.write(SNAPSHOT_KEY, snapshot));
  }

  function updateCounts(): void {
    if (!isLoaded()) return;
    const current = countThreads();
    if (MAIL_FOLDERS.some((folder) => current[folder] !== counts.getState()[folder]))
      counts.setState(current);
    saveTimer ??= setTimeout(
      () => runInBackground('Saving the mail snapshot', saveSnapshot),
      SNAPSHOT_DELAY_MS,
    );
  }

  async function showSnapshotWhileLoading(): Promise<void> {
    const snapshot = await storage.read<StartSnapshot>(SNAPSHOT_KEY);
    if (snapshot === null || isLoaded()) return;
    counts.setState(snapshot.counts);
    indexedMessages.setRecords(
      snapshot.messages.map((message) => [message.id, messages.get(message.id) ?? message]),
    );
    await messages.waitUntilLoaded();
    indexedMessages.setRecords(snapshot.messages.map(({ id }) => [id, messages.get(id)]));
  }

  messages.subscribe((changes) =>
    indexedMessages.setRecords(changes.map(({ id, current }) => [id, current])),
  );
  lists.store.subscribe(updateCounts);
  messages.status.subscribe((status, previous) => {
    if (status.isLoaded && !previous.isLoaded) updateCounts();
  });
  runInBackground('Reading the mail snapshot', showSnapshotWhileLoading);
  onStop(() => {
    if (saveTimer !== undefined) runInBackground('Saving the mail snapshot', saveSnapshot);
    return runExclusively(() => undefined);
  });

  return { lists, messagesByThread, counts };
}
