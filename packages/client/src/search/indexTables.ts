import { SECOND_MS } from '@waxwing/core/limits';
import { isLeadingTextSufficient, LEADING_TEXT_LENGTH } from '@waxwing/core/search/matching';
import type { SearchQuery } from '@waxwing/core/search/query';
import { foldForSearch } from '@waxwing/core/search/tokens';
import type { SqlDatabase, SqlValue } from '../services';
import { buildMatchExpression, type Completions, type NamedRecords } from './matchExpression';
import { SEARCH_KINDS, type SearchDocument, type SearchKind } from './searchDocument';

/** Increase it when the tables, the folding or the indexed fields change. The index then rebuilds. */
export const INDEX_FORMAT_VERSION = 3;

// A rowid is the item's time in seconds followed by a sequence number, within JavaScript's 53 bits. FTS5
// yields rows in rowid order, so the newest results need no sort and a date is a rowid range.
const ROWIDS_PER_SECOND = 2 ** 19;
const MAX_SECONDS = 2 ** 34 - 1;

const INDEXED_PREFIX_LENGTHS = [1, 2, 3, 4];
const MAX_COMPLETION_COUNT = 12;

export interface IndexEntry {
  id: string;
  /** Changes whenever the document does. */
  version: string;
  document: SearchDocument;
}

export interface SearchHit {
  id: string;
  text: string;
}

function getFirstRowid(time: number): number {
  return Math.min(Math.max(Math.floor(time / SECOND_MS), 0), MAX_SECONDS) * ROWIDS_PER_SECOND;
}

/** Each kind has its own tables, so that its newest matches are found without skipping another kind's. */
export function createTables(database: SqlDatabase): Promise<void> {
  const statements = SEARCH_KINDS.map(
    (kind) => `
      CREATE TABLE ${kind}_entries (rowid INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, version TEXT NOT NULL);
      CREATE TABLE ${kind}_texts (rowid INTEGER PRIMARY KEY, text TEXT NOT NULL);
      CREATE VIRTUAL TABLE ${kind}_tokens USING fts5(
        title, text, keywords, sender, recipients,
        content = '', contentless_delete = 1, tokenize = 'ascii', prefix = '${INDEXED_PREFIX_LENGTHS.join(' ')}'
      );`,
  );
  return database.execute(
    `BEGIN; ${statements.join('')}
     CREATE VIRTUAL TABLE mail_vocabulary USING fts5vocab(mail_tokens, instance);
     PRAGMA user_version = ${INDEX_FORMAT_VERSION}; COMMIT;`,
  );
}

/** One JSON value crosses from SQLite to JavaScript much faster than many rows do. */
async function queryJson<Value>(database: SqlDatabase, sql: string, parameters: SqlValue[]): Promise<Value> {
  const [row] = await database.query<{ json: string }>(`SELECT (${sql}) AS json`, parameters);
  return JSON.parse(row?.json ?? '') as Value;
}

/** Pages through the stored versions, in rowid order. The first page is after rowid -1. */
export function readVersions(
  database: SqlDatabase,
  kind: SearchKind,
  afterRowid: number,
  limit: number,
): Promise<[rowid: number, id: string, version: string][]> {
  return queryJson(
    database,
    `SELECT json_group_array(json_array(rowid, id, version) ORDER BY rowid)
     FROM (SELECT rowid, id, version FROM ${kind}_entries WHERE rowid > ? ORDER BY rowid LIMIT ?)`,
    [afterRowid, limit],
  );
}

async function deleteEntries(database: SqlDatabase, kind: SearchKind, ids: readonly string[]): Promise<void> {
  const rowids = `SELECT rowid FROM ${kind}_entries WHERE id IN (SELECT value FROM json_each(?))`;
  for (const table of ['tokens', 'texts', 'entries']) {
    await database.execute(`DELETE FROM ${kind}_${table} WHERE rowid IN (${rowids})`, [JSON.stringify(ids)]);
  }
}

function getTokenColumns({ title, text, keywords, sender, recipients, tags = [] }: SearchDocument): string[] {
  return [
    foldForSearch(title),
    foldForSearch(text),
    [foldForSearch(keywords ?? ''), ...tags].join(' '),
    foldForSearch(sender ?? ''),
    foldForSearch(recipients ?? ''),
  ];
}

async function insertEntries(
  database: SqlDatabase,
  kind: SearchKind,
  entries: readonly IndexEntry[],
): Promise<void> {
  // FTS5 writes a new segment whenever a rowid is lower than the previous one.
  const oldestFirst = [...entries].sort((first, second) => first.document.time - second.document.time);
  const toJsonRows = (getColumns: (entry: IndexEntry) => (string | number)[]): string[] => [
    JSON.stringify(oldestFirst.map((entry) => [entry.id, ...getColumns(entry)])),
  ];
  const rowsWithEntries = `json_each(?) CROSS JOIN ${kind}_entries AS entry ON entry.id = value ->> 0`;

  // Adding `key`, the index in the batch, keeps the rowids of one second distinct.
  await database.execute(
    `INSERT INTO ${kind}_entries (rowid, id, version)
     SELECT key + coalesce(
         (SELECT max(rowid) + 1 FROM ${kind}_entries
          WHERE rowid BETWEEN value ->> 2 AND (value ->> 2) + ${ROWIDS_PER_SECOND - 1}),
         value ->> 2
       ), value ->> 0, value ->> 1
     FROM json_each(?)`,
    toJsonRows(({ version, document }) => [version, getFirstRowid(document.time)]),
  );
  await database.execute(
    `INSERT INTO ${kind}_texts (rowid, text) SELECT entry.rowid, value ->> 1 FROM ${rowsWithEntries}`,
    toJsonRows(({ document }) => [document.text]),
  );
  await database.execute(
    `INSERT INTO ${kind}_tokens (rowid, title, text, keywords, sender, recipients)
     SELECT entry.rowid, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5 FROM ${rowsWithEntries}`,
    toJsonRows(({ document }) => getTokenColumns(document)),
  );
}

/** Replaces the entries of `ids` with `entries` in one transaction. Closing the database rolls a failed one back. */
export async function replaceEntries(
  database: SqlDatabase,
  kind: SearchKind,
  ids: readonly string[],
  entries: readonly IndexEntry[],
): Promise<void> {
  await database.execute('BEGIN');
  await deleteEntries(database, kind, ids);
  await insertEntries(database, kind, entries);
  await database.execute('COMMIT');
}

/**
 * For a prefix without an index, FTS5 merges every occurrence before it yields the first row, whereas it
 * reads whole tokens lazily. Only mail has enough text for that to matter. Each completion costs one seek.
 */
async function findMailCompletions(database: SqlDatabase, query: SearchQuery): Promise<Completions> {
  const selectFirstFrom = (start: string): string =>
    `SELECT term FROM mail_vocabulary WHERE term BETWEEN ${start} AND ?1 || char(0x10ffff) LIMIT 1`;
  const completions = new Map<string, string[]>();
  for (const { tokens, isPrefix } of [...query.phrases, ...query.senders, ...query.recipients]) {
    const prefix = tokens.at(-1) ?? '';
    if (!isPrefix || INDEXED_PREFIX_LENGTHS.includes(prefix.length)) continue;
    const foundTokens = await queryJson<string[]>(
      database,
      `WITH RECURSIVE found(token) AS (
         SELECT (${selectFirstFrom('?1')}) UNION ALL
         SELECT (${selectFirstFrom('token || char(1)')}) FROM found WHERE token NOT NULL LIMIT ?2
       ) SELECT json_group_array(token) FROM found WHERE token NOT NULL`,
      [prefix, MAX_COMPLETION_COUNT + 1],
    );
    if (foundTokens.length <= MAX_COMPLETION_COUNT) completions.set(prefix, foundTokens);
  }
  return completions;
}

/** The rowids of up to `limit` matches of each kind, newest first. */
export async function findRowids(
  database: SqlDatabase,
  query: SearchQuery,
  namedRecords: NamedRecords,
  limit: number,
): Promise<Record<SearchKind, number[]>> {
  const expression = buildMatchExpression(query, namedRecords);
  const mailExpression = buildMatchExpression(
    query,
    namedRecords,
    await findMailCompletions(database, query),
  );
  const conditions = [
    'TRUE',
    ...(query.startAt === null ? [] : [`rowid >= ${getFirstRowid(query.startAt)}`]),
    ...(query.endAt === null ? [] : [`rowid < ${getFirstRowid(query.endAt)}`]),
  ].join(' AND ');
  const columns = SEARCH_KINDS.map((kind) => {
    const source = expression === '' ? `${kind}_entries` : `${kind}_tokens(${kind === 'mail' ? '?2' : '?3'})`;
    return `'${kind}', (SELECT json_group_array(rowid) FROM (
      SELECT rowid FROM ${source} WHERE ${conditions} ORDER BY rowid DESC LIMIT ?1))`;
  });
  const parameters = expression === '' ? [limit] : [limit, mailExpression, expression];
  const rowids = await queryJson<Record<SearchKind, number[]>>(
    database,
    `json_object(${columns.join(', ')})`,
    parameters,
  );
  // An aggregate has no guaranteed order, and ordering it in SQLite costs a temporary table.
  for (const kind of SEARCH_KINDS) rowids[kind].sort((first, second) => second - first);
  return rowids;
}

/** Newest first. A hit has its whole text only where its excerpt for `phrases` needs that. */
export async function readHits(
  database: SqlDatabase,
  kind: SearchKind,
  rowids: readonly number[],
  phrases: SearchQuery['phrases'],
): Promise<SearchHit[]> {
  const rows = await queryJson<[rowid: number, id: string, leadingText: string][]>(
    database,
    `SELECT json_group_array(json_array(entry.rowid, id, substr(text, 1, ${LEADING_TEXT_LENGTH})))
     FROM ${kind}_entries AS entry JOIN ${kind}_texts AS texts ON texts.rowid = entry.rowid
     WHERE entry.rowid IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(rowids)],
  );
  const hits: SearchHit[] = [];
  for (const [rowid, id, leadingText] of rows.sort(([first], [second]) => second - first)) {
    const [row] = isLeadingTextSufficient(leadingText, phrases)
      ? []
      : await database.query<{ text: string }>(`SELECT text FROM ${kind}_texts WHERE rowid = ?`, [rowid]);
    hits.push({ id, text: row?.text ?? leadingText });
  }
  return hits;
}
