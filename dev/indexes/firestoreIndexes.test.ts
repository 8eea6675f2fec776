import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type ts from 'typescript';
import { describe, expect, it } from 'vitest';

import { repositoryRoot } from '../support/paths';
import { getCompositeIndex } from './compositeIndexes';
import { exemptFieldsByCollection } from './exemptFields';
import {
  findQueries,
  findSyncedCollections,
  parseSource,
  VARIABLE_PREFIX,
  type QueryShape,
} from './findQueries';

/** Applies to composite indexes and to exemptions separately. With billing it is 1,000. */
const FIRESTORE_INDEX_LIMIT = 200;

function parseDirectory(directory: string): ts.SourceFile[] {
  return readdirSync(path.join(repositoryRoot, directory), { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.ts') && !fileName.endsWith('.test.ts'))
    .map((fileName) => path.join(repositoryRoot, directory, fileName))
    .map((filePath) => parseSource(filePath, readFileSync(filePath, 'utf8')));
}

function sortUnique<Item>(items: Item[]): Item[] {
  const itemsByJson = new Map(items.map((item) => [JSON.stringify(item), item]));
  return [...itemsByJson].sort(([first], [second]) => (first < second ? -1 : 1)).map(([, item]) => item);
}

const clientFiles = parseDirectory('packages/client/src');
const syncedCollections = findSyncedCollections([...clientFiles, ...parseDirectory('packages/core/src')]);

/** The sync engine runs its queries once for each collection definition. */
function expandEngineQuery(query: QueryShape): QueryShape[] {
  if (query.collection !== `${VARIABLE_PREFIX}name`) return [query];
  return syncedCollections.map(({ name, backfillField = 'updatedAt' }) => ({
    collection: name,
    clauses: query.clauses.map((clause) =>
      clause.field === `${VARIABLE_PREFIX}backfillField` ? { ...clause, field: backfillField } : clause,
    ),
  }));
}

const queries = [
  ...clientFiles.flatMap(findQueries).flatMap(expandEngineQuery),
  ...parseDirectory('apps/functions/src').flatMap(findQueries),
];
const indexes = sortUnique(queries.flatMap((query) => getCompositeIndex(query) ?? []));
const exemptions = sortUnique([
  ...syncedCollections.map(({ name }) => ({ collectionGroup: name, fieldPath: 'fieldTimes' })),
  ...Object.entries(exemptFieldsByCollection).flatMap(([collectionGroup, fieldPaths]) =>
    fieldPaths.map((fieldPath) => ({ collectionGroup, fieldPath })),
  ),
]);

// The emulator runs any query without an index; production refuses it.
describe('firestore.indexes.json', () => {
  it('has the indexes that the queries need (update it with npm run indexes)', async () => {
    const fieldOverrides = exemptions.map((exemption) => ({ ...exemption, indexes: [] }));

    await expect(`${JSON.stringify({ indexes, fieldOverrides }, null, 2)}\n`).toMatchFileSnapshot(
      path.join(repositoryRoot, 'firestore.indexes.json'),
    );
  });

  it('exempts no field whose own index a query needs', () => {
    const queriedExemptions = exemptions.filter(({ collectionGroup, fieldPath }) =>
      queries
        .filter((query) => getCompositeIndex(query) === null)
        .filter(({ collection }) => collection === collectionGroup || collection.startsWith(VARIABLE_PREFIX))
        .some(({ clauses }) => clauses.some(({ field }) => field.split('.')[0] === fieldPath)),
    );

    expect(queriedExemptions).toEqual([]);
  });

  it("stays within Firestore's limits", () => {
    expect(Math.max(indexes.length, exemptions.length)).toBeLessThanOrEqual(FIRESTORE_INDEX_LIMIT);
  });
});
