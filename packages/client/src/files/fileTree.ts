import { removeDuplicates } from '@waxwing/core/arrays';
import { DELETING_TRASHED_AT, type FileItem } from '@waxwing/core/files/schema';
import { createGroupIndex, type GroupIndex } from '../sync/groupIndex';
import { createRecordMap, type RecordChange, type RecordSource } from '../sync/recordMap';

/** The group keys of the top-level listings. A folder's listing has the folder's id, which has no colon. */
export const ROOT_LISTINGS = {
  own: ':own',
  shared: ':shared',
  trash: ':trash',
  offline: ':offline',
} as const;

export interface FileEntry extends FileItem {
  /** The listing that shows it. Null when none does, as for what another member has trashed. */
  listingKey: string | null;
  /** It, or a folder above it, is trashed. */
  isInTrash: boolean;
  /** Chosen to be available offline on this device. */
  isPinned: boolean;
}

export interface FileSortOrder {
  field: 'modifiedAt' | 'name' | 'sizeBytes';
  isDescending: boolean;
}

export const DEFAULT_SORT_ORDER: FileSortOrder = { field: 'modifiedAt', isDescending: true };

export interface FileTree {
  entries: RecordSource<FileEntry>;
  /** Entries by `listingKey`, folders first. An order other than the default is indexed from its first use. */
  getListings(order?: FileSortOrder): GroupIndex<FileEntry>;
  /** Outermost first. */
  getAncestors(file: FileItem): FileItem[];
  getDescendantIds(folderId: string): string[];
}

const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** An item whose parent is deleted, unreadable or another member's is at the top level. */
export function isParentOf(folder: FileItem | undefined, file: FileItem): folder is FileItem {
  return folder?.kind === 'folder' && folder.ownerId === file.ownerId;
}

export function findAncestors(file: FileItem, getFile: (id: string) => FileItem | undefined): FileItem[] {
  const ancestors: FileItem[] = [];
  for (let parentId = file.parentId; parentId !== null;) {
    const parent = getFile(parentId);
    // A queued move can form a cycle with one from another device, until the server refuses it.
    if (!isParentOf(parent, file) || parent.id === file.id || ancestors.includes(parent)) break;
    ancestors.unshift(parent);
    parentId = parent.parentId;
  }
  return ancestors;
}

function compareEntries(first: FileEntry, second: FileEntry, { field, isDescending }: FileSortOrder): number {
  if (first.kind !== second.kind) return first.kind === 'folder' ? -1 : 1;
  const order =
    field === 'name' ? nameCollator.compare(first.name, second.name) : first[field] - second[field];
  return (isDescending ? -order : order) || nameCollator.compare(first.name, second.name);
}

function getListingKeys({ listingKey, isPinned, isInTrash }: FileEntry): string[] {
  if (listingKey === null) return [];
  return isPinned && !isInTrash ? [listingKey, ROOT_LISTINGS.offline] : [listingKey];
}

function affectsDescendants({ previous, current }: RecordChange<FileItem>): boolean {
  return (
    previous?.parentId !== current?.parentId ||
    previous?.trashedAt !== current?.trashedAt ||
    previous?.ownerId !== current?.ownerId
  );
}

export function createFileTree(
  records: RecordSource<FileItem>,
  pins: RecordSource<unknown>,
  memberId: string,
): FileTree {
  const { setRecords, ...entries } = createRecordMap<FileEntry>();
  const listingsByOrder = new Map<string, GroupIndex<FileEntry>>();
  const children = createGroupIndex(records, {
    getKeys: ({ parentId }) => (parentId ? [parentId] : []),
    compare: () => 0,
  });
  const getAncestors = (file: FileItem): FileItem[] => findAncestors(file, (id) => records.get(id));

  function getDescendantIds(folderId: string): string[] {
    // A Set's iterator also visits the ids that the loop adds.
    const ids = new Set([folderId]);
    for (const id of ids) for (const child of children.getGroup(id)) ids.add(child.id);
    ids.delete(folderId);
    return [...ids];
  }

  function getListingKey(file: FileItem, ancestors: readonly FileItem[]): string | null {
    const isOwn = file.ownerId === memberId;
    if ([...ancestors, file].some(({ trashedAt }) => trashedAt === DELETING_TRASHED_AT)) return null;
    if (file.trashedAt !== null) return isOwn ? ROOT_LISTINGS.trash : null;
    return ancestors.at(-1)?.id ?? (isOwn ? ROOT_LISTINGS.own : ROOT_LISTINGS.shared);
  }

  function createEntry(file: FileItem | undefined): FileEntry | undefined {
    if (file === undefined) return undefined;
    const ancestors = getAncestors(file);
    const isInTrash = [...ancestors, file].some(({ trashedAt }) => trashedAt !== null);
    return {
      ...file,
      isInTrash,
      isPinned: pins.get(file.id) !== undefined,
      listingKey: getListingKey(file, ancestors),
    };
  }

  function refreshEntries(ids: readonly string[]): void {
    setRecords(removeDuplicates(ids).map((id) => [id, createEntry(records.get(id))]));
  }

  records.subscribe((changes) =>
    refreshEntries(
      changes.flatMap((change) => [
        change.id,
        ...(affectsDescendants(change) ? getDescendantIds(change.id) : []),
      ]),
    ),
  );
  pins.subscribe((changes) => refreshEntries(changes.map(({ id }) => id)));

  function getListings(order = DEFAULT_SORT_ORDER): GroupIndex<FileEntry> {
    const orderKey = `${order.field}:${order.isDescending}`;
    const listings =
      listingsByOrder.get(orderKey) ??
      createGroupIndex(entries, {
        getKeys: getListingKeys,
        compare: (first, second) => compareEntries(first, second, order),
      });
    listingsByOrder.set(orderKey, listings);
    return listings;
  }

  // Indexed while the records load, so that the first render of Files does not sort them all.
  getListings();
  return { entries, getAncestors, getDescendantIds, getListings };
}
