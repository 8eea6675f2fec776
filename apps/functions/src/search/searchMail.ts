import { HOUR_MS } from '@waxwing/core/limits';
import { mailDocumentSchema } from '@waxwing/core/mail/schema';
import type { OperationInput, OperationOutput } from '@waxwing/core/operations';
import { createMatcher } from '@waxwing/core/search/matching';
import type { MailCursor } from '@waxwing/core/search/operations';
import type { MetadataQuery } from '@waxwing/core/search/query';
import { FieldPath, type Firestore, type Query } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { consumeRateLimit } from '../dispatch/rateLimit';
import type { OperationContext } from '../feature';

const PAGE_SIZE = 250;
const MAX_PAGE_COUNT = 8;
const MAX_RESULT_COUNT = 50;
const SEARCH_LIMIT = { name: 'mailSearch', maxCount: 60, windowMs: HOUR_MS };

const metadataSchema = mailDocumentSchema.pick({
  subject: true,
  fromName: true,
  fromAddr: true,
  to: true,
  cc: true,
  bcc: true,
  receivedAt: true,
});

function createMetadataMatcher(query: MetadataQuery): (metadata: z.infer<typeof metadataSchema>) => boolean {
  const matchesPhrases = createMatcher(query.phrases);
  const matchesSender = createMatcher(query.senders);
  const matchesRecipients = createMatcher(query.recipients);
  return ({ subject, fromName, fromAddr, to, cc, bcc }) => {
    const sender = `${fromName} ${fromAddr}`;
    const recipients = [...to, ...cc, ...bcc].join(' ');
    return (
      matchesSender(sender) &&
      matchesRecipients(recipients) &&
      matchesPhrases(`${subject} ${sender} ${recipients}`)
    );
  };
}

/** Uses the composite index of the first sync. A tombstone has no `receivedAt`, so it is never read. */
function buildPageQuery(
  firestore: Firestore,
  memberId: string,
  { startAt, endAt }: MetadataQuery,
  cursor: MailCursor | null,
): Query {
  let query = firestore
    .collection('mailMessages')
    .where('readerIds', 'array-contains', memberId)
    .orderBy('receivedAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
  if (startAt !== null) query = query.where('receivedAt', '>=', startAt);
  if (endAt !== null) query = query.where('receivedAt', '<', endAt);
  if (cursor) query = query.startAfter(cursor.receivedAt, cursor.messageId);
  return query.select(...Object.keys(metadataSchema.shape)).limit(PAGE_SIZE);
}

/** Firestore has no text search, so this scans a bounded part of the caller's mail and returns a cursor. */
export async function searchMail(
  { services, caller }: OperationContext,
  { query, cursor: startCursor }: OperationInput<'searchMail'>,
): Promise<OperationOutput<'searchMail'>> {
  await consumeRateLimit(services, SEARCH_LIMIT, caller.memberId);
  const isMatch = createMetadataMatcher(query);
  const messageIds: string[] = [];
  let cursor = startCursor;
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
    const page = await buildPageQuery(services.firestore, caller.memberId, query, cursor).get();
    for (const document of page.docs) {
      const metadata = metadataSchema.parse(document.data());
      cursor = { receivedAt: metadata.receivedAt, messageId: document.id };
      if (isMatch(metadata)) messageIds.push(document.id);
      if (messageIds.length === MAX_RESULT_COUNT) return { messageIds, nextCursor: cursor };
    }
    if (page.size < PAGE_SIZE) return { messageIds, nextCursor: null };
  }
  return { messageIds, nextCursor: cursor };
}
