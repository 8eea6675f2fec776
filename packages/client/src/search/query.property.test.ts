import { metadataQuerySchema, parseQuery } from '@waxwing/core/search/query';
import { createNodeSqlService } from '@waxwing/dev/fakes/nodeSql';
import { buildTextArbitrary, PROPERTY_OPTIONS } from '@waxwing/dev/testing/arbitraries';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createTables, findRowids } from './indexTables';

const MEMBERS = [{ id: 'member-1', displayName: 'Dana Whitfield', email: 'dana@alder.example' }];

const queryTextArbitrary = buildTextArbitrary([
  ...[
    'from:',
    'to:',
    'has:',
    'before:',
    'after:',
    'me',
    'dana',
    '2027',
    '-13',
    '/02/30',
    '0000',
    ' ',
    ' ',
    '"',
    '“',
  ],
  ...['AND', 'OR', 'NOT', 'NEAR(', ')', '*', '^', '-', ':', '{', "'", ';--', '\0', '\\', '%'],
  ...['会議', 'ß', '\u0301', '😀', '\ufdfa'.repeat(60), '\u33af'.repeat(200)],
]);

describe('any typed query', () => {
  it('is one that the server accepts', () => {
    fc.assert(
      fc.property(queryTextArbitrary, (text) => {
        expect(metadataQuerySchema.safeParse(parseQuery(text)).error).toBeUndefined();
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is a valid FTS5 expression', async () => {
    const database = await createNodeSqlService().openDatabase('test', new Uint8Array());
    await createTables(database);

    await fc.assert(
      fc.asyncProperty(queryTextArbitrary, async (text) => {
        const rowids = await findRowids(database, parseQuery(text), { members: MEMBERS, labels: [] }, 50);
        expect(Object.values(rowids).flat()).toEqual([]);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 300 },
    );
  });
});
