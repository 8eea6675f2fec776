import type { MailCursor } from '@waxwing/core/search/operations';
import { metadataQuerySchema, type SearchQuery } from '@waxwing/core/search/query';
import type { SessionContext } from '../sessionContext';
import { startIndexer, type Indexer } from './indexer';
import { findRowids, readHits, type SearchHit } from './indexTables';
import { resolveOwnAddress } from './matchExpression';
import { SEARCH_KINDS, type SearchKind } from './searchDocument';
import { createSearchSources, type SearchedFeatures } from './searchSources';

/** Counting every match of a common word would cost more than finding the newest ones. */
export const MAX_EXACT_COUNT = 99;

export interface ResultGroup {
  kind: SearchKind;
  /** Above `MAX_EXACT_COUNT`, it is a lower bound. */
  count: number;
  /** Newest first. */
  hits: SearchHit[];
  hasMore: boolean;
}

export interface SearchOptions {
  /** The only kind whose hits are read, or null for every kind. All kinds are counted. */
  kind: SearchKind | null;
  /** Hits per kind. */
  limit: number;
}

export interface SearchFeature extends Pick<Indexer, 'status' | 'retry' | 'waitUntilCurrent'> {
  /** Searches the index on the device, and never uses the network. A kind without matches has no group. */
  findOnDevice(query: SearchQuery, options: SearchOptions): Promise<ResultGroup[]>;
  /**
   * Sends the query to the server, and downloads the mail whose subject or addresses match, which
   * `findOnDevice` then finds. Resolves with the cursor for older mail, or null when there is none.
   */
  fetchMatchingMail(query: SearchQuery, cursor: MailCursor | null): Promise<MailCursor | null>;
}

export function createSearchFeature(context: SessionContext & SearchedFeatures): SearchFeature {
  const { members, identity, api } = context;
  const { messages, labels } = context.mail;
  const sources = createSearchSources(context);
  const { status, retry, waitUntilCurrent, runOnIndex, indexNow } = startIndexer(context, sources);

  function resolveQuery(query: SearchQuery): SearchQuery {
    return resolveOwnAddress(query, members.get(identity.memberId)?.email ?? '');
  }

  function findOnDevice(query: SearchQuery, options: SearchOptions): Promise<ResultGroup[]> {
    const namedRecords = {
      members: query.senders.length > 0 ? members.getAll() : [],
      labels: labels.getAll(),
    };
    return runOnIndex(async (database) => {
      const rowidLimit = Math.max(MAX_EXACT_COUNT, options.limit) + 1;
      const rowids = await findRowids(database, resolveQuery(query), namedRecords, rowidLimit);
      const groups: ResultGroup[] = [];
      for (const kind of SEARCH_KINDS.filter((candidate) => rowids[candidate].length > 0)) {
        const isRead = options.kind === null || options.kind === kind;
        const hits = isRead
          ? await readHits(database, kind, rowids[kind].slice(0, options.limit), query.phrases)
          : [];
        const count = rowids[kind].length;
        // The index can be behind a deletion or a loss of access, and must not show what is gone.
        const currentHits = hits.filter(({ id }) => sources[kind].getVersion(id) !== null);
        groups.push({ kind, count, hits: currentHits, hasMore: count > hits.length });
      }
      return groups;
    });
  }

  /** The first sync runs newest first, so what it has not reached is what the device lacks. */
  function getFirstSyncCursor(): MailCursor | null {
    const position = messages.getBackfillPosition();
    return position && { receivedAt: Number(position[0]), messageId: position[1] };
  }

  async function fetchMatchingMail(
    query: SearchQuery,
    cursor: MailCursor | null,
  ): Promise<MailCursor | null> {
    const { messageIds, nextCursor } = await api.callOperation('searchMail', {
      query: metadataQuerySchema.parse(resolveQuery(query)),
      cursor: cursor ?? getFirstSyncCursor(),
    });
    const missingIds = messageIds.filter((id) => messages.get(id) === undefined);
    await Promise.all(missingIds.map(messages.fetch));
    await indexNow('mail', messageIds);
    return nextCursor;
  }

  return { status, retry, waitUntilCurrent, findOnDevice, fetchMatchingMail };
}
