import type { RecordSource } from '@waxwing/client/sync/recordMap';
import { useState } from 'react';
import { useRecord } from './useRecords';

/** The first version of a record that the screen saw. An editor keeps it, whatever syncs meanwhile. */
export function useOpenedRecord<Item extends object>(
  source: RecordSource<Item>,
  id: string | undefined,
): Item | undefined {
  const record = useRecord(source, id);
  const [openedRecord, setOpenedRecord] = useState(record);
  if (record && !openedRecord) setOpenedRecord(record);
  return openedRecord;
}
