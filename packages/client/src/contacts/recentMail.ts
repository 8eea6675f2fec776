import { removeDuplicates, splitIntoBatches } from '@waxwing/core/arrays';
import { hasSenderWarning, type MailDocument } from '@waxwing/core/mail/schema';
import { waitForMacrotask } from '../async';
import { createGroupIndex, type GroupIndex } from '../sync/groupIndex';
import { createRecordMap, type RecordMap, type RecordSource } from '../sync/recordMap';

const RECENT_THREAD_COUNT = 3;
/** Bounds the work for a contact whose latest threads are very long. */
const INSPECTED_MESSAGE_COUNT = 100;
const INDEX_SLICE_SIZE = 500;
const HIDDEN_FOLDERS = ['drafts', 'spam', 'trash'];

const indexesBySource = new WeakMap<object, GroupIndex<MailDocument>>();

/** A message that may be forged is never shown as the contact's. */
function getCorrespondents(message: MailDocument): string[] {
  const { folder, status, fromAddr, to, cc } = message;
  if (HIDDEN_FOLDERS.includes(folder) || hasSenderWarning(message)) return [];
  return status === 'received' ? [fromAddr] : removeDuplicates([...to, ...cc]);
}

async function copyInSlices<Item>(source: RecordSource<Item>, copy: RecordMap<Item>): Promise<void> {
  source.subscribe((changes) => copy.setRecords(changes.map(({ id, current }) => [id, current])));
  for (const ids of splitIntoBatches([...source.store.getState().records.keys()], INDEX_SLICE_SIZE)) {
    copy.setRecords(ids.map((id) => [id, source.get(id)]));
    await waitForMacrotask();
  }
}

function createCorrespondentIndex(messages: RecordSource<MailDocument>): GroupIndex<MailDocument> {
  const indexedMessages = createRecordMap<MailDocument>();
  const index = createGroupIndex(indexedMessages, {
    getKeys: getCorrespondents,
    compare: (first, second) => first.receivedAt - second.receivedAt,
  });
  void copyInSlices(messages, indexedMessages);
  return index;
}

/** Messages by the other party's address, oldest first. It fills in slices from its first use on. */
export function getCorrespondentIndex(messages: RecordSource<MailDocument>): GroupIndex<MailDocument> {
  const index = indexesBySource.get(messages) ?? createCorrespondentIndex(messages);
  indexesBySource.set(messages, index);
  return index;
}

/** The latest message of each of the latest threads with any of `addresses`, newest first. */
export function getRecentMail(index: GroupIndex<MailDocument>, addresses: readonly string[]): MailDocument[] {
  return addresses
    .flatMap((address) => index.getGroup(address).slice(-INSPECTED_MESSAGE_COUNT))
    .sort((first, second) => second.receivedAt - first.receivedAt)
    .filter(
      ({ threadId }, position, messages) =>
        messages.findIndex((other) => other.threadId === threadId) === position,
    )
    .slice(0, RECENT_THREAD_COUNT);
}
