import { KB } from '@waxwing/core/limits';
import type { MimeMessage } from '../mail/inbound/parseMimeMessage';
import type { ServerServices } from '../services/serverServices';
import {
  prepareMessage,
  storeImportedMessage,
  type ImportTarget,
  type MessageOutcome,
} from './importMessage';
import type { SkippedItem, SourceMessage } from './source';

/** Keeps one import below Firestore's 500 writes per second for a collection with a sequential index. */
const MAX_PENDING_COUNT = 10;
const MAX_SMALL_MESSAGE_BYTES = 128 * KB;

type OutcomeListener = (outcome: MessageOutcome) => void;

/** Stores several small messages at once, since each mostly waits for Firestore. */
export interface ImportQueue {
  /** Resolves when there is room for the next item. The listeners are called in the order of the items. */
  add(item: SourceMessage | SkippedItem, onOutcome: OutcomeListener): Promise<void>;
  /** Like `add`, it throws the first failure, and then reports no outcome of a later item. */
  drain(): Promise<void>;
}

interface PendingMessage {
  parsed: MimeMessage;
  settled: Promise<[PromiseSettledResult<MessageOutcome>]>;
  onOutcome: OutcomeListener;
}

/** A reply looks up its thread in the messages that it refers to, and a duplicate must find its original. */
function dependsOn({ fingerprint, body }: MimeMessage, earlier: MimeMessage): boolean {
  return fingerprint === earlier.fingerprint || body.references.includes(earlier.providerMessageId);
}

export function createImportQueue(services: ServerServices, target: ImportTarget): ImportQueue {
  const pending: PendingMessage[] = [];

  async function waitForPending(maxPendingCount: number): Promise<void> {
    const oldest = pending.splice(0, Math.max(0, pending.length - maxPendingCount));
    for (const { settled, onOutcome } of oldest) {
      const [result] = await settled;
      if (result.status === 'rejected') {
        await Promise.all([...oldest, ...pending.splice(0)].map((message) => message.settled));
        throw result.reason;
      }
      onOutcome(result.value);
    }
  }

  const drain = (): Promise<void> => waitForPending(0);

  return {
    drain,
    async add(item, onOutcome) {
      const prepared = 'reason' in item ? item : await prepareMessage(services, target, item);
      if ('reason' in prepared) {
        await drain();
        onOutcome(prepared);
        return;
      }
      const { parsed } = prepared;
      if (pending.some((earlier) => dependsOn(parsed, earlier.parsed))) await drain();
      const storing = storeImportedMessage(services, target.mailbox, prepared);
      pending.push({ parsed, settled: Promise.allSettled([storing]), onOutcome });
      // Blobs contend for the workspace's one usage document, and a full quota must stop at their message.
      const isSmall =
        'raw' in item && item.raw.length <= MAX_SMALL_MESSAGE_BYTES && parsed.attachments.length === 0;
      await waitForPending(isSmall ? MAX_PENDING_COUNT - 1 : 0);
    },
  };
}
