import { DELETING_TRASHED_AT, type FileItem } from '@waxwing/core/files/schema';
import { describe, expect, it } from 'vitest';
import { createRecordMap, type RecordMap } from '../sync/recordMap';
import { createFileTree, ROOT_LISTINGS, type FileSortOrder, type FileTree } from './fileTree';

const BY_NAME: FileSortOrder = { field: 'name', isDescending: false };

function buildItem(id: string, fields: Partial<FileItem> = {}): [string, FileItem] {
  const defaults = {
    name: id,
    kind: 'folder',
    ownerId: 'maya',
    parentId: null,
    trashedAt: null,
    sizeBytes: 0,
    modifiedAt: 0,
  };
  return [id, { ...defaults, id, ...fields } as FileItem];
}

function createTree(...items: [string, FileItem][]): { tree: FileTree; records: RecordMap<FileItem> } {
  const records = createRecordMap<FileItem>();
  const tree = createFileTree(records, createRecordMap(), 'maya');
  records.setRecords(items);
  return { tree, records };
}

function listIds(tree: FileTree, listingKey: string, order = BY_NAME): string[] {
  return tree
    .getListings(order)
    .getGroup(listingKey)
    .map(({ id }) => id);
}

describe('createFileTree', () => {
  it('lists folders first', () => {
    const { tree } = createTree(buildItem('agenda', { kind: 'file' }), buildItem('zoo'));

    expect(listIds(tree, ROOT_LISTINGS.own)).toEqual(['zoo', 'agenda']);
  });

  it('orders numbers in names by value', () => {
    const { tree } = createTree(buildItem('page 10'), buildItem('Page 2'));

    expect(listIds(tree, ROOT_LISTINGS.own)).toEqual(['Page 2', 'page 10']);
  });

  it('lists the largest file first when sorted by descending size', () => {
    const { tree } = createTree(
      buildItem('small', { kind: 'file', sizeBytes: 1 }),
      buildItem('large', { kind: 'file', sizeBytes: 2 }),
    );

    expect(listIds(tree, ROOT_LISTINGS.own, { field: 'sizeBytes', isDescending: true })).toEqual([
      'large',
      'small',
    ]);
  });

  it('lists an item at the top level until its folder arrives', () => {
    const { tree, records } = createTree(buildItem('child', { parentId: 'parent' }));
    expect(listIds(tree, ROOT_LISTINGS.own)).toEqual(['child']);

    records.setRecords([buildItem('parent')]);

    expect(listIds(tree, ROOT_LISTINGS.own)).toEqual(['parent']);
    expect(listIds(tree, 'parent')).toEqual(['child']);
  });

  it("keeps another member's item out of this member's folder", () => {
    const { tree } = createTree(
      buildItem('mine'),
      buildItem('theirs', { ownerId: 'dana', parentId: 'mine' }),
    );

    expect(listIds(tree, 'mine')).toEqual([]);
    expect(listIds(tree, ROOT_LISTINGS.shared)).toEqual(['theirs']);
  });

  it('marks the contents of a trashed folder', () => {
    const { tree, records } = createTree(buildItem('outer'), buildItem('inner', { parentId: 'outer' }));

    records.setRecords([buildItem('outer', { trashedAt: 1 })]);

    expect(tree.entries.get('inner')?.isInTrash).toBe(true);
  });

  it('lists a trashed folder without its contents', () => {
    const { tree, records } = createTree(buildItem('outer'), buildItem('inner', { parentId: 'outer' }));

    records.setRecords([buildItem('outer', { trashedAt: 1 })]);

    expect(listIds(tree, ROOT_LISTINGS.trash)).toEqual(['outer']);
  });

  it.each([
    ['that its owner trashed', { ownerId: 'dana', trashedAt: 1 }],
    ['that is being deleted', { trashedAt: DELETING_TRASHED_AT }],
  ])('hides an item %s', (_description, fields) => {
    expect(createTree(buildItem('hidden', fields)).tree.entries.get('hidden')?.listingKey).toBeNull();
  });

  it('terminates the path of two folders that contain each other', () => {
    const [, first] = buildItem('first', { parentId: 'second' });
    const { tree } = createTree(['first', first], buildItem('second', { parentId: 'first' }));

    expect(tree.getAncestors(first).map(({ id }) => id)).toEqual(['second']);
  });

  it('replaces only the entry of a renamed folder', () => {
    const { tree, records } = createTree(buildItem('outer'), buildItem('inner', { parentId: 'outer' }));

    records.setRecords([buildItem('outer', { name: 'Renamed' })]);

    expect(tree.entries.store.getState().changes.map(({ id }) => id)).toEqual(['outer']);
  });
});
