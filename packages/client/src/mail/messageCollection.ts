import { encryptedItemSchema, SERVER_AUTHOR_ID, type ItemContext } from '@waxwing/core/crypto/item';
import {
  getMessagePath,
  mailDocumentSchema,
  mailSummarySchema,
  SUMMARY_KIND,
  type MailDocument,
  type MailMessage,
} from '@waxwing/core/mail/schema';
import { collection, orderBy, query, where, type Query } from 'firebase/firestore';
import { z } from 'zod';
import type { Collection } from '../sync/collection';
import type { RecordWrite, StoredDocument } from '../sync/collectionDefinition';
import type { Change } from '../sync/mutation';
import type { MailContext } from './mailContext';

const DRAFT_FIELD_NAMES = ['to', 'cc', 'bcc', 'subject', 'receivedAt'] as const;
const CREATION_FIELD_NAMES = ['status', 'folder', 'threadId'] as const;
const FLAG_NAMES = ['read', 'starred'] as const;
const REPEATED_FIELD_NAMES: (keyof MailMessage)[] = [
  'folder',
  'status',
  'threadId',
  'fromAddr',
  'fromName',
  'to',
  'cc',
  'bcc',
  'deliveredTo',
  'authorId',
  'authorKeyId',
  'authVerdict',
  'labelIds',
  'failedRecipients',
];

/** A draft is encrypted under its own id, and may have no `itemId`. */
const itemSchema = encryptedItemSchema.extend({
  id: z.string(),
  itemId: z.string().optional(),
  authorId: z.string(),
});

export function parseMailItem(
  kind: string,
  document: StoredDocument,
): z.infer<typeof itemSchema> & { context: ItemContext } {
  const item = itemSchema.parse(document);
  return { ...item, context: { kind, itemId: item.itemId ?? item.id, authorId: item.authorId } };
}

export function describeMessage({ subject }: Pick<MailMessage, 'subject'>): string {
  return subject === '' ? 'Mail without a subject' : `Mail “${subject}”`;
}

/** The server encrypts an imported draft. The first change makes the member its author. */
function isImportedDraft({ status, authorId }: MailDocument): boolean {
  return status === 'draft' && authorId === SERVER_AUTHOR_ID;
}

/** An edit of a draft that another device has sent meanwhile becomes a new draft. */
function resolveChange(change: Change, current: MailMessage | null): Change[] {
  const isEditOfSentDraft = current !== null && current.status !== 'draft' && 'draft' in change.fieldTimes;
  return [isEditOfSentDraft ? { ...change, id: `${change.id}-${change.editedAt}` } : change];
}

export function createMessageCollection({
  services,
  sync,
  keyring,
  identity,
  blobs,
}: MailContext): Collection<MailMessage> {
  async function decode(document: StoredDocument): Promise<MailMessage> {
    const item = parseMailItem(SUMMARY_KIND, document);
    const { fields, authorKeyId } = await keyring.decrypt(item.context, item, mailSummarySchema);
    const message = mailDocumentSchema.parse(document);
    const draft = item.authorId === identity.memberId || isImportedDraft(message) ? fields.draft : null;
    return { ...message, ...fields, draft, authorKeyId };
  }

  async function encode({
    record,
    changedFields,
    stored,
  }: RecordWrite<MailMessage>): Promise<Record<string, unknown>> {
    const needsEncryption = 'draft' in changedFields || isImportedDraft(record);
    if (!needsEncryption || record.draft === null) return changedFields;

    // An attachment that was removed since, or whose draft was deleted, has no upload to wait for.
    const latestAttachments = messages.get(record.id)?.draft?.attachments ?? [];
    const attachments = record.draft.attachments.filter(({ blob }) =>
      latestAttachments.some((latest) => latest.blob.blobId === blob.blobId),
    );
    await blobs.holdBlobs(
      getMessagePath(record.id),
      attachments.map(({ blob }) => blob),
    );

    const context = { kind: SUMMARY_KIND, itemId: record.id };
    const { item } = await keyring.encrypt(context, mailSummarySchema.parse(record), [identity.memberId]);
    const isCreation = stored === null || stored.deletedAt !== null;
    const names = [...DRAFT_FIELD_NAMES, ...FLAG_NAMES, ...(isCreation ? CREATION_FIELD_NAMES : [])];
    const fields = Object.fromEntries(names.map((name) => [name, record[name]]));
    return { ...fields, ...item, authorId: identity.memberId };
  }

  /** Thousands of sent or archived messages can be newer than the newest one in the inbox. */
  function getInboxQuery(): Query {
    return query(
      collection(services.firestore, 'mailMessages'),
      where('readerIds', 'array-contains', identity.memberId),
      where('folder', '==', 'inbox'),
      orderBy('receivedAt', 'desc'),
    );
  }

  const messages: Collection<MailMessage> = sync.addCollection<MailMessage>({
    name: 'mailMessages',
    backfillField: 'receivedAt',
    repeatedFields: REPEATED_FIELD_NAMES,
    getFirstScreenQuery: getInboxQuery,
    decode,
    encode,
    resolveChange,
    describe: describeMessage,
  });
  return messages;
}
