import { parseQuery } from '@waxwing/core/search/query';
import { createNodeSqlService } from '@waxwing/dev/fakes/nodeSql';
import { beforeEach, describe, expect, it } from 'vitest';
import type { SqlDatabase } from '../services';
import { createTables, findRowids, readHits, replaceEntries, type SearchHit } from './indexTables';
import { ATTACHMENT_TAG, getAuthorTag, getLabelTag, type SearchDocument } from './searchDocument';

const NAMED_RECORDS = {
  members: [{ id: 'member-1', displayName: 'Dana Whitfield', email: 'dana@alder.example' }],
  labels: [{ id: 'label-1', name: 'Board papers' }],
};

let database: SqlDatabase;
beforeEach(async () => {
  database = await createNodeSqlService().openDatabase('test', new Uint8Array());
  await createTables(database);
});

function indexDocuments(documents: Record<string, Partial<SearchDocument>>): Promise<void> {
  const entries = Object.entries(documents).map(([id, fields]) => ({
    id,
    version: '1',
    document: { time: 0, title: '', text: '', ...fields },
  }));
  return replaceEntries(database, 'mail', Object.keys(documents), entries);
}

async function findHits(text: string): Promise<SearchHit[]> {
  const query = parseQuery(text);
  const rowids = await findRowids(database, query, NAMED_RECORDS, 50);
  return readHits(database, 'mail', rowids.mail, query.phrases);
}

async function findIds(text: string): Promise<string[]> {
  return (await findHits(text)).map(({ id }) => id);
}

describe('the hit of a long text', () => {
  const text = `Opening ${'filler '.repeat(1000)}closing`;
  beforeEach(() => indexDocuments({ long: { text } }));

  it('holds only the leading text when that has the match', async () => {
    expect(await findHits('opening')).toEqual([{ id: 'long', text: text.slice(0, 4000) }]);
  });

  it('holds the whole text when the match is later', async () => {
    expect(await findHits('closing')).toEqual([{ id: 'long', text }]);
  });
});

describe('matching', () => {
  it.each([
    ['The quarterly forecast', 'q'],
    ['The quarterly forecast', 'FOREC quar'],
    ['Déjeuner à Zürich', 'dejeuner zurich'],
    ['Dejeuner a Zurich', 'DÉJEUNER'],
    ['Søren wohnt in der Straße', 'soren strasse'],
    ['Встреча в МОСКВЕ', 'москв'],
    ['Write to amir.khan@partners.example today', 'amir.khan@partners.example'],
    ['Write to amir.khan@partners.example today', 'partners'],
    ['我们明天在北京开会讨论合同', '北京 合同'],
    ['明日の会議は東京で行います', '会議'],
    ['新しいプロジェクトの予算'.normalize('NFD'), 'プロジェクト'],
    ['🥳launch', 'launch'],
  ])('finds %s by %s', async (text, queryText) => {
    await indexDocuments({ match: { text }, other: { text: 'unrelated' } });

    expect(await findIds(queryText)).toEqual(['match']);
  });

  it.each([2, 12, 13, 40])('finds each of %i words that start with a long prefix', async (wordCount) => {
    const words = Array.from({ length: wordCount }, (_, index) => `report${index || ''}`);
    await indexDocuments(Object.fromEntries([...words, 'repose'].map((text) => [text, { text }])));

    expect((await findIds('report')).sort()).toEqual(words.sort());
  });

  it('completes a long prefix with a letter outside ASCII', async () => {
    await indexDocuments({ match: { text: 'встречаемся' }, other: { text: 'встретить' } });

    expect(await findIds('встреч')).toEqual(['match']);
  });

  it('does not find a Japanese word in its scattered characters', async () => {
    await indexDocuments({ scattered: { text: '議長と会う' } });

    expect(await findIds('会議')).toEqual([]);
  });

  it('finds a quoted phrase only in that order', async () => {
    await indexDocuments({ inOrder: { text: 'the board pack' }, reversed: { text: 'pack the board' } });

    expect(await findIds('"board pack"')).toEqual(['inOrder']);
  });

  it.each(['cats OR dogs', 'cats NOT dogs', 'NEAR(cats dogs)', 'title:cats', "cats'; DROP", '§attachment'])(
    'reads %s as words, not as syntax',
    async (queryText) => {
      await indexDocuments({ cats: { title: 'cats', tags: [ATTACHMENT_TAG] }, literal: { text: queryText } });

      expect(await findIds(queryText)).toEqual(['literal']);
    },
  );
});

describe('operators', () => {
  it('distinguishes senders from recipients', async () => {
    await indexDocuments({ sent: { recipients: 'amir@khan.example' }, received: { sender: 'Amir Khan' } });

    expect([await findIds('from:amir'), await findIds('to:amir')]).toEqual([['received'], ['sent']]);
  });

  it('completes a long prefix only in the field of its operator', async () => {
    await indexDocuments({
      sent: { recipients: 'amir@partners.example' },
      mention: { text: 'amir partnership' },
    });

    expect(await findIds('to:amir@partner')).toEqual(['sent']);
  });

  it('finds what a member wrote by their current name', async () => {
    await indexDocuments({ written: { tags: [getAuthorTag('member-1')] }, mention: { text: 'Whitfield' } });

    expect(await findIds('from:whitfield')).toEqual(['written']);
  });

  it.each([
    ['label:"board papers"', ['labelled']],
    ['label:unknown', []],
  ])('finds by %s the items %j', async (queryText, expectedIds) => {
    await indexDocuments({ labelled: { tags: [getLabelTag('label-1')] }, mention: { text: 'Board papers' } });

    expect(await findIds(queryText)).toEqual(expectedIds);
  });

  it('finds items with an attachment', async () => {
    await indexDocuments({ attached: { tags: [ATTACHMENT_TAG] }, mention: { text: 'attachment' } });

    expect(await findIds('has:attachment')).toEqual(['attached']);
  });

  it.each(['', 'plan'])(
    'includes the day of after: and excludes that of before:, with words %j',
    async (words) => {
      const onDay = (day: number): Partial<SearchDocument> => ({
        time: new Date(2026, 4, day).getTime(),
        text: 'plan',
      });
      await indexDocuments({ ninth: onDay(9), tenth: onDay(10), eleventh: onDay(11) });

      expect(await findIds(`${words} after:2026-05-10 before:2026-05-11`)).toEqual(['tenth']);
    },
  );
});

describe('entries', () => {
  it('lists the newest first, in whatever order they were indexed', async () => {
    await indexDocuments({
      middle: { time: 2000, text: 'plan' },
      newest: { time: Date.UTC(9999, 0), text: 'plan' },
    });
    await indexDocuments({ oldest: { time: Date.UTC(1900, 0), text: 'plan' } });

    expect(await findIds('plan')).toEqual(['newest', 'middle', 'oldest']);
  });

  it('keeps every item of one second', async () => {
    await indexDocuments({ first: { text: 'plan' }, second: { text: 'plan' } });
    await indexDocuments({ third: { text: 'plan' }, first: { text: 'plan' } });

    expect((await findIds('plan')).sort()).toEqual(['first', 'second', 'third']);
  });

  it('removes the words of a replaced entry', async () => {
    await indexDocuments({ edited: { text: 'before' } });
    await indexDocuments({ edited: { text: 'after' } });

    expect([await findIds('before'), await findIds('after')]).toEqual([[], ['edited']]);
  });
});
