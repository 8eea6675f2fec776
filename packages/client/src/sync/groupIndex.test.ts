import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createGroupIndex, type GroupIndex } from './groupIndex';
import { createRecordMap, type RecordMap } from './recordMap';

interface Message {
  id: string;
  folder: string;
  time: number;
}

interface IndexedRecords {
  records: RecordMap<Message>;
  index: GroupIndex<Message>;
  setRecord(id: string, folder: string, time: number): void;
}

function createIndexedRecords(): IndexedRecords {
  const records = createRecordMap<Message>();
  const index = createGroupIndex(records, {
    getKeys: ({ folder }) => [folder],
    compare: (first, second) => first.time - second.time,
  });
  return {
    records,
    index,
    setRecord: (id, folder, time) => records.setRecords([[id, { id, folder, time }]]),
  };
}

describe('createGroupIndex', () => {
  it('moves an edited record to its new group', () => {
    const { index, setRecord } = createIndexedRecords();
    setRecord('a', 'inbox', 1);

    setRecord('a', 'archive', 1);

    expect([...index.store.getState().groups.keys()]).toEqual(['archive']);
  });

  it('keeps the array of an unchanged group', () => {
    const { index, setRecord } = createIndexedRecords();
    setRecord('a', 'inbox', 1);
    const inbox = index.getGroup('inbox');

    setRecord('b', 'archive', 2);

    expect(index.getGroup('inbox')).toBe(inbox);
  });

  it('equals a filter and sort after any sequence of batches', () => {
    const edit = fc.record({
      id: fc.constantFrom('a', 'b', 'c', 'd'),
      folder: fc.constantFrom('inbox', 'spam', null),
      time: fc.nat(2),
    });
    fc.assert(
      fc.property(fc.array(fc.array(edit)), (batches) => {
        const { records, index } = createIndexedRecords();

        for (const batch of batches)
          records.setRecords(
            batch.map(({ id, folder, time }) => [id, folder ? { id, folder, time } : undefined]),
          );

        const expected = records.getAll().filter(({ folder }) => folder === 'inbox');
        expected.sort((first, second) => first.time - second.time || first.id.localeCompare(second.id));
        expect(index.getGroup('inbox')).toEqual(expected);
      }),
    );
  });
});
