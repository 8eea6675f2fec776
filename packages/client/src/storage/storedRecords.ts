import type { EncryptedStorage } from './encryptedStorage';
import { createSegmentStore } from './segmentStore';
import { createRecordMap, type RecordSource } from '../sync/recordMap';

/** Records that persist on this device and do not sync. */
export interface StoredRecords<Item> extends RecordSource<Item> {
  waitUntilLoaded(): Promise<void>;
  /** Sets a record, or removes it for `undefined`, and resolves once that is durable. */
  save(id: string, record: Item | undefined): Promise<void>;
}

export function createStoredRecords<Item>(storage: EncryptedStorage, name: string): StoredRecords<Item> {
  const segments = createSegmentStore<Item>(storage, name);
  const { setRecords, ...records } = createRecordMap<Item>();
  let loading: Promise<void> | undefined;

  async function loadRecords(): Promise<void> {
    try {
      await segments.load();
    } catch (error) {
      loading = undefined;
      throw error;
    }
    setRecords(segments.getIds().map((id) => [id, segments.get(id)]));
  }

  const waitUntilLoaded = (): Promise<void> => (loading ??= loadRecords());

  return {
    ...records,
    waitUntilLoaded,
    async save(id, record) {
      await waitUntilLoaded();
      if (record === undefined) segments.delete(id);
      else segments.set(id, record);
      setRecords([[id, record]]);
      await segments.flush();
    },
  };
}
