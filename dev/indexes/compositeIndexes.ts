import { VARIABLE_PREFIX, type QueryClause, type QueryShape } from './findQueries';

type IndexField = { fieldPath: string } & (
  { arrayConfig: 'CONTAINS' } | { order: 'ASCENDING' | 'DESCENDING' }
);

export interface CompositeIndex {
  collectionGroup: string;
  queryScope: 'COLLECTION';
  fields: IndexField[];
}

function toIndexField({ field, kind }: QueryClause): IndexField {
  if (kind === 'contains') return { fieldPath: field, arrayConfig: 'CONTAINS' };
  return { fieldPath: field, order: kind === 'descending' ? 'DESCENDING' : 'ASCENDING' };
}

/** Returns null when single-field indexes serve the query: it has one field, or only equality filters. */
export function getCompositeIndex({ collection, clauses }: QueryShape): CompositeIndex | null {
  const selectClauses = (...kinds: QueryClause['kind'][]): QueryClause[] =>
    clauses.filter(({ kind }) => kinds.includes(kind));
  // Firestore sorts by a range's field after the explicit orderings, in the direction of the last one.
  const orderings = selectClauses('ascending', 'descending');
  const rangeOrderings = selectClauses('range').map(({ field }) => ({
    field,
    kind: orderings.at(-1)?.kind ?? 'ascending',
  }));
  const indexed = [
    ...selectClauses('contains'),
    ...selectClauses('equality'),
    ...orderings,
    ...rangeOrderings,
  ].filter((clause, index, all) => all.findIndex(({ field }) => field === clause.field) === index);
  if (indexed.length < 2 || indexed.every(({ kind }) => kind === 'equality')) return null;

  const names = [collection, ...indexed.map(({ field }) => field)];
  if (names.some((name) => name.startsWith(VARIABLE_PREFIX))) {
    throw new Error(`A query on ${names.join(', ')} needs a composite index, so its names must be literals`);
  }
  return { collectionGroup: collection, queryScope: 'COLLECTION', fields: indexed.map(toIndexField) };
}
