import { KB } from '@waxwing/core/limits';
import type { SyncedRecord } from '@waxwing/core/sync/document';
import { nodeCrypto as crypto } from '@waxwing/functions/services/nodeCrypto';
import { describe, expect, it, vi } from 'vitest';
import type { KeyValueStore } from '../services';
import { createConfirmedRecords, type ConfirmedRecords, type RecordVersion } from '../sync/confirmedRecords';
import { createEncryptedStorage, type EncryptedStorage } from './encryptedStorage';
import { createSegmentStore, type SegmentStore } from './segmentStore';

interface Disk {
  values: Map<string, string>;
  writtenKeys: string[];
  remainingWriteCount: number;
  openStorage(prefix?: string): EncryptedStorage;
  openSegments(): Promise<SegmentStore<string>>;
}

function createDisk(): Disk {
  const disk = {
    values: new Map<string, string>(),
    writtenKeys: [] as string[],
    remainingWriteCount: Infinity,
  };
  const keyValueStore: KeyValueStore = {
    getItem: async (key) => disk.values.get(key) ?? null,
    async setItem(key, value) {
      if (disk.remainingWriteCount-- <= 0) throw new Error('The disk is full');
      disk.writtenKeys.push(key);
      disk.values.set(key, value);
    },
    removeItem: async (key) => void disk.values.delete(key),
    getAllKeys: async () => [...disk.values.keys()],
    multiRemove: async (keys) => keys.forEach((key) => disk.values.delete(key)),
  };
  const openStorage = (prefix = 'member/'): EncryptedStorage =>
    createEncryptedStorage({ crypto, keyValueStore }, prefix, new Uint8Array(32));
  async function openSegments(): Promise<SegmentStore<string>> {
    const segments = createSegmentStore<string>(openStorage(), 'notes');
    await segments.load();
    return segments;
  }
  return Object.assign(disk, { openStorage, openSegments });
}

async function fillSegments(disk: Disk, entryCount: number): Promise<SegmentStore<string>> {
  const segments = await disk.openSegments();
  for (let index = 0; index < entryCount; index++) segments.set(`id-${index}`, 'x'.repeat(KB));
  await segments.flush();
  return segments;
}

describe('encrypted storage', () => {
  it('stores no plaintext', async () => {
    const disk = createDisk();

    await disk.openStorage().write('note', 'private text');

    expect(
      Buffer.from(disk.values.get('member/note')?.slice(2) ?? '', 'base64').includes('private text'),
    ).toBe(false);
  });

  it('reads a large value back unchanged', async () => {
    const storage = createDisk().openStorage();
    const text = '语'.repeat(500 * KB);

    await storage.write('note', text);

    expect(await storage.read('note')).toBe(text);
  });

  it('stores no value over 256 KB', async () => {
    const disk = createDisk();

    await disk.openStorage().write('note', '语'.repeat(500 * KB));

    expect(Math.max(...[...disk.values.values()].map(({ length }) => length))).toBe(256 * KB);
  });

  it('removes the parts of a replaced value', async () => {
    const disk = createDisk();
    await disk.openStorage().write('note', 'x'.repeat(500 * KB));

    await disk.openStorage().write('note', 'short');

    expect([...disk.values.keys()]).toEqual(['member/note']);
  });

  it('keeps the old value when a split write fails half-way', async () => {
    const disk = createDisk();
    await disk.openStorage().write('note', 'old');
    disk.remainingWriteCount = 1;

    await expect(disk.openStorage().write('note', 'x'.repeat(500 * KB))).rejects.toMatchObject({
      code: 'device-storage-failed',
    });

    expect(await disk.openStorage().read('note')).toBe('old');
  });

  it('rejects a value that was moved to another key', async () => {
    const disk = createDisk();
    await disk.openStorage().write('note', 'text');
    disk.values.set('member/other', disk.values.get('member/note') ?? '');

    await expect(disk.openStorage().read('other')).rejects.toMatchObject({ code: 'decryption-failed' });
  });

  it('erases only its own prefix', async () => {
    const disk = createDisk();
    await disk.openStorage('maya/').write('note', 1);
    await disk.openStorage('dana/').write('note', 2);

    await disk.openStorage('maya/').erase();

    expect([...disk.values.keys()]).toEqual(['dana/note']);
  });
});

describe('segment store', () => {
  it('loads every entry after a restart', async () => {
    const disk = createDisk();
    await fillSegments(disk, 200);

    expect((await disk.openSegments()).getIds()).toHaveLength(200);
  });

  it('rewrites one segment for an edit', async () => {
    const disk = createDisk();
    const segments = await fillSegments(disk, 200);
    disk.writtenKeys = [];

    segments.set('id-3', 'y'.repeat(2 * KB));
    await segments.flush();

    expect(disk.writtenKeys).toEqual(['member/notes/0']);
  });

  it.each([0, 1, 2])('keeps an entry that changes segment when write %i fails', async (writeIndex) => {
    const disk = createDisk();
    const segments = await fillSegments(disk, 200);
    disk.remainingWriteCount = writeIndex;

    segments.set('id-3', 'y'.repeat(90 * KB));
    await expect(segments.flush()).rejects.toMatchObject({ code: 'device-storage-failed' });

    expect((await disk.openSegments()).getIds()).toHaveLength(200);
  });

  it('writes the entries of a failed flush with the next one', async () => {
    const disk = createDisk();
    const segments = await disk.openSegments();
    disk.remainingWriteCount = 0;
    segments.set('id', 'text');
    await expect(segments.flush()).rejects.toMatchObject({ code: 'device-storage-failed' });
    disk.remainingWriteCount = Infinity;

    await segments.flush();

    expect((await disk.openSegments()).get('id')).toBe('text');
  });

  it('reports a missing segment as an error', async () => {
    const disk = createDisk();
    await fillSegments(disk, 200);
    disk.values.delete('member/notes/1');

    await expect(disk.openSegments()).rejects.toMatchObject({ code: 'decryption-failed' });
  });

  it('is empty after a damaged store is cleared', async () => {
    const disk = createDisk();
    await fillSegments(disk, 200);
    disk.values.delete('member/notes/1');
    const segments = createSegmentStore(disk.openStorage(), 'notes');
    await expect(segments.load()).rejects.toMatchObject({ code: 'decryption-failed' });

    segments.clear();
    await segments.flush();

    expect((await disk.openSegments()).getIds()).toEqual([]);
  });
});

describe('a write before the records have loaded', () => {
  type Note = SyncedRecord & { text: string };

  function buildVersion(id: string, revision: number, text: string): RecordVersion<Note> {
    return { id, revision, record: { id, ownerId: 'maya', readerIds: ['maya'], updatedAt: 0, text } };
  }

  function openRecords(disk: Disk): ConfirmedRecords<Note> {
    return createConfirmedRecords<Note>({
      definition: { name: 'notes', decode: vi.fn() },
      storage: disk.openStorage(),
      logger: { logError: vi.fn() },
      onChange: vi.fn(),
    });
  }

  async function loadRecords(disk: Disk): Promise<ConfirmedRecords<Note>> {
    const records = openRecords(disk);
    await records.load();
    return records;
  }

  /** 200 records at revision 1, in several segments. */
  async function createFilledDisk(): Promise<Disk> {
    const disk = createDisk();

    await openRecords(disk).applyVersions(
      Array.from({ length: 200 }, (_, index) => buildVersion(`id-${index}`, 1, 'x'.repeat(KB))),
    );
    return disk;
  }

  it('is durable', async () => {
    const disk = await createFilledDisk();

    await openRecords(disk).applyVersions([buildVersion('id-3', 2, 'edited')]);

    expect((await loadRecords(disk)).get('id-3')?.text).toBe('edited');
  });

  it('keeps the unloaded records', async () => {
    const disk = await createFilledDisk();

    await openRecords(disk).applyVersions([buildVersion('new', 1, 'new')]);

    expect((await loadRecords(disk)).get('id-199')).toBeDefined();
  });

  it('is not undone by the load', async () => {
    const records = openRecords(await createFilledDisk());
    await records.applyVersions([buildVersion('id-3', 2, 'edited')]);

    await records.load();

    expect(records.get('id-3')?.text).toBe('edited');
  });

  it('removes a record that loads after its deletion', async () => {
    const records = openRecords(await createFilledDisk());
    await records.applyVersions([{ id: 'id-3', revision: 2, record: null }]);

    await records.load();

    expect(records.get('id-3')).toBeUndefined();
  });
});
