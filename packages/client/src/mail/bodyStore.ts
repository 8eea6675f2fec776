import { SERVER_AUTHOR_ID } from '@waxwing/core/crypto/item';
import { AppError, hasErrorCode } from '@waxwing/core/errors';
import { sanitizeMailHtml } from '@waxwing/core/mail/sanitizeMailHtml';
import {
  BODY_KIND,
  storedBodySchema,
  type DraftContent,
  type MailBody,
  type MailMessage,
} from '@waxwing/core/mail/schema';
import { readStoredBody } from '@waxwing/core/mail/storedBody';
import { createStore } from 'zustand/vanilla';
import { fetchDocument, type Collection } from '../sync/collection';
import type { MailContext } from './mailContext';
import { parseMailItem } from './messageCollection';
import { buildOutgoingBody } from './outgoingBody';

/** Bodies live in storage, one value each, and never in the synced record. Every `bodyHtml` is sanitized. */
export interface BodyStore {
  /** From the device, or else from the server. A draft's body is what sending it would produce. */
  read(messageId: string): Promise<MailBody>;
  /** Never uses the network. Null for a body that is not on the device yet. */
  readStored(messageId: string): Promise<MailBody | null>;
  /** Reports each body once it is stored. Returns an unsubscribe function. */
  subscribe(listener: (messageId: string, body: MailBody) => void): () => void;
  remove(messageId: string): Promise<void>;
}

function getStorageKey(messageId: string): string {
  return `mail/bodies/${messageId}`;
}

export function createBodyStore(context: MailContext, messages: Collection<MailMessage>): BodyStore {
  const { storage, keyring, blobs, connection, services } = context;
  const lastStored = createStore<{ messageId: string; body: MailBody } | null>(() => null);
  const runningReads = new Map<string, Promise<MailBody>>();

  async function fetchBody(messageId: string): Promise<MailBody> {
    if (connection.store.getState().status === 'offline') {
      throw new AppError('offline', `The body of messageId ${messageId} is not on this device`);
    }
    const document = await fetchDocument(context, 'mailBodies', messageId);
    if (document === null) throw new AppError('not-found', `messageId ${messageId} has no body`);
    const item = parseMailItem(BODY_KIND, document);
    const { fields } = await keyring.decrypt(item.context, item, storedBodySchema);
    const body = await readStoredBody(fields, blobs.downloadBytes);
    // The server sanitizes what it encrypts, but cannot read what a member wrote.
    return item.authorId === SERVER_AUTHOR_ID ? body : { ...body, bodyHtml: sanitizeMailHtml(body.bodyHtml) };
  }

  async function readFromStorage(messageId: string): Promise<MailBody | null> {
    try {
      return await storage.read<MailBody>(getStorageKey(messageId));
    } catch (error) {
      if (!hasErrorCode(error, 'decryption-failed')) throw error;
      services.logger.logError(
        `The stored body of messageId ${messageId} is damaged and will be fetched again`,
        error,
      );
      return null;
    }
  }

  async function loadBody(messageId: string): Promise<MailBody> {
    const storedBody = await readFromStorage(messageId);
    if (storedBody) return storedBody;
    const body = await fetchBody(messageId);
    await storage.write(getStorageKey(messageId), body);
    lastStored.setState({ messageId, body }, true);
    return body;
  }

  async function buildDraftBody(
    draft: DraftContent,
    readQuoted: (messageId: string) => Promise<MailBody | null>,
  ): Promise<MailBody> {
    const quoted = draft.quote && (await messages.waitForRecord(draft.quote.messageId));
    return buildOutgoingBody(draft, (quoted && (await readQuoted(quoted.id))?.bodyHtml) ?? null);
  }

  function read(messageId: string): Promise<MailBody> {
    const draft = messages.get(messageId)?.draft;
    if (draft) return buildDraftBody(draft, read);
    const running =
      runningReads.get(messageId) ?? loadBody(messageId).finally(() => runningReads.delete(messageId));
    runningReads.set(messageId, running);
    return running;
  }

  function readStored(messageId: string): Promise<MailBody | null> {
    const draft = messages.get(messageId)?.draft;
    return draft ? buildDraftBody(draft, readStored) : readFromStorage(messageId);
  }

  return {
    read,
    readStored,
    subscribe: (listener) =>
      lastStored.subscribe((stored) => stored && listener(stored.messageId, stored.body)),
    async remove(messageId) {
      await Promise.allSettled([runningReads.get(messageId)]);
      await storage.remove(getStorageKey(messageId));
    },
  };
}
