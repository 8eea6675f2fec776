import { describe, expect, it } from 'vitest';

import { getCompositeIndex } from './compositeIndexes';
import { findQueries, parseSource } from './findQueries';

function describeIndexes(source: string): string[] {
  const indexes = findQueries(parseSource('example.ts', source)).flatMap(
    (query) => getCompositeIndex(query) ?? [],
  );
  const descriptions = indexes.map(({ collectionGroup, fields }) =>
    [collectionGroup, ...fields.flatMap((field) => Object.values(field))].join(' '),
  );
  return [...new Set(descriptions)];
}

describe('the composite indexes of a query', () => {
  it.each([
    `db.collection('tasks').where('dueAt', '>', 1).where('dueAt', '<', 2).orderBy('dueAt', 'desc')`,
    `db.collection('tasks').where('ownerId', '==', id).where('status', 'in', statuses)`,
  ])('are none for %s', (source) => {
    expect(describeIndexes(source)).toEqual([]);
  });

  it('put an equality before a range', () => {
    const source = `db.collection('tasks').where('dueAt', '<', now).limit(5).where('ownerId', '==', id)`;

    expect(describeIndexes(source)).toEqual(['tasks ownerId ASCENDING dueAt ASCENDING']);
  });

  it('cover a query with and without a conditional clause', () => {
    const source = `
      let tasks = db.collection('tasks').where('ownerId', '==', id);
      if (status) tasks = tasks.where('status', '==', status);
      tasks.orderBy('dueAt', 'desc');`;

    expect(describeIndexes(source)).toEqual([
      'tasks ownerId ASCENDING dueAt DESCENDING',
      'tasks ownerId ASCENDING status ASCENDING dueAt DESCENDING',
    ]);
  });

  it('follow a client query through a function', () => {
    const source = `
      function getNotes() { return query(collection(db, 'notes'), where('readerIds', 'array-contains', id)); }
      query(getNotes(), orderBy('updatedAt', 'desc'), orderBy(documentId(), 'desc'));`;

    expect(describeIndexes(source)).toEqual(['notes readerIds CONTAINS updatedAt DESCENDING']);
  });

  it('take the collection from an argument', () => {
    const source = `
      const queryOwned = (name) => db.collection(name).where('ownerId', '==', id);
      queryOwned('tasks').orderBy('dueAt');`;

    expect(describeIndexes(source)).toEqual(['tasks ownerId ASCENDING dueAt ASCENDING']);
  });

  it('cannot be derived from a parameter', () => {
    expect(() => describeIndexes(`(tasks) => tasks.orderBy('dueAt')`)).toThrow(
      'example.ts:1: cannot derive an index from tasks',
    );
  });

  it('cannot be derived for a variable collection', () => {
    expect(() => describeIndexes(`db.collection(name).where('ownerId', '==', id).orderBy('dueAt')`)).toThrow(
      'needs a composite index',
    );
  });
});
