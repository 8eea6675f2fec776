import { splitIntoBatches } from '@waxwing/core/arrays';
import { hasErrorCode } from '@waxwing/core/errors';
import type { MailMessage } from '@waxwing/core/mail/schema';
import { waitForMacrotask } from '../async';
import type { SessionContext } from '../sessionContext';
import { createSegmentStore } from '../storage/segmentStore';
import type { Collection } from '../sync/collection';
import { createGroupIndex } from '../sync/groupIndex';
import { createRecordMap } from '../sync/recordMap';
import type { BodyStore } from './bodyStore';

const FETCH_BATCH_SIZE = 8;
const RECONCILE_BATCH_SIZE = 1000;
const MISSING_KEY = 'missing';

/** Keeps every message's body on the device, newest first, and removes the bodies of deleted messages. */
export function startBodyPrefetch(
  context: SessionContext,
  messages: Collection<MailMessage>,
  bodies: BodyStore,
): void {
  const { storage, connection, services, runInBackground } = context;
  const storedIds = createSegmentStore<true>(storage, 'mail/bodyIds');
  const missingMessages = createRecordMap<MailMessage>();
  const newestFirst = createGroupIndex(missingMessages, {
    getKeys: () => [MISSING_KEY],
    compare: (first, second) => second.receivedAt - first.receivedAt,
  });
  let isRunning = false;
  let isStopped = false;

  async function fetchBody({ id }: MailMessage): Promise<void> {
    try {
      await bodies.read(id);
      if (messages.get(id)) storedIds.set(id, true);
      else await bodies.remove(id);
    } catch (error) {
      if (hasErrorCode(error, 'offline', 'cancelled', 'unauthenticated', 'device-storage-failed'))
        throw error;
      // Opening the message tries again, and so does the next start.
      if (messages.get(id) && !isStopped)
        services.logger.logError(`Fetching the body of messageId ${id} failed`, error);
    }
  }

  async function fetchMissingBodies(): Promise<void> {
    if (isRunning) return;
    isRunning = true;
    try {
      while (!isStopped && connection.isOnline() && newestFirst.getGroup(MISSING_KEY).length > 0) {
        const batch = newestFirst.getGroup(MISSING_KEY).slice(0, FETCH_BATCH_SIZE);
        await Promise.all(batch.map(fetchBody));
        missingMessages.setRecords(batch.map(({ id }) => [id, undefined]));
        if (!isStopped) await storedIds.flush();
        await waitForMacrotask();
      }
    } finally {
      isRunning = false;
    }
  }

  async function removeBodies(messageIds: string[]): Promise<void> {
    for (const messageId of messageIds) {
      if (isStopped) return;
      await bodies.remove(messageId);
      storedIds.delete(messageId);
    }
    await storedIds.flush();
  }

  function reconcileBodies(messageIds: readonly string[]): void {
    const getMissing = (id: string): MailMessage | undefined => {
      const message = messages.get(id);
      return message?.draft === null && !storedIds.get(id) ? message : undefined;
    };
    missingMessages.setRecords(messageIds.map((id) => [id, getMissing(id)]));
    const deletedIds = messageIds.filter((id) => storedIds.get(id) && !messages.get(id));
    if (deletedIds.length > 0) runInBackground('Removing mail bodies', () => removeBodies(deletedIds));
    runInBackground('Fetching mail bodies', fetchMissingBodies);
  }

  async function startPrefetch(): Promise<void> {
    await messages.waitUntilLoaded();
    await storedIds.load();
    messages.subscribe((changes) => reconcileBodies(changes.map(({ id }) => id)));
    connection.store.subscribe(() => runInBackground('Fetching mail bodies', fetchMissingBodies));
    for (const messageIds of splitIntoBatches(
      [...messages.store.getState().records.keys(), ...storedIds.getIds()],
      RECONCILE_BATCH_SIZE,
    )) {
      if (isStopped) return;
      reconcileBodies(messageIds);
      await waitForMacrotask();
    }
  }

  runInBackground('Starting the mail body prefetch', startPrefetch);
  context.onStop(() => {
    isStopped = true;
  });
}
