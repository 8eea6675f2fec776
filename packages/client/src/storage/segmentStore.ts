import { AppError } from '@waxwing/core/errors';
import { KB } from '@waxwing/core/limits';
import pLimit from 'p-limit';
import { waitForMacrotask } from '../async';
import type { EncryptedStorage } from './encryptedStorage';

/** In JSON characters. Small, because an edit rewrites its whole segment. */
const SEGMENT_LENGTH = 48 * KB;

const LOAD_SLICE_MS = 5;
/** Each report of loaded ids renders the lists, so reports double in size up to this many ids. */
const MAX_REPORT_SIZE = 150;

type StoredSegment<Value> = [id: string, length: number, value: Value][];

interface Segment<Value> {
  index: number;
  entries: Map<string, { length: number; value: Value }>;
  length: number;
  state: 'unloaded' | 'clean' | 'dirty';
}

/** A map in memory that persists in segments. Call `open` or `load` before anything else. */
export interface SegmentStore<Value> {
  /** Allows writes ahead of `load`. A `set` then replaces an unloaded entry, but a `delete` leaves it. */
  open(): Promise<void>;
  /** Reports the ids in slices as they load, the newest records first. After a failure it resumes. */
  load(onIdsLoaded?: (ids: string[]) => void): Promise<void>;
  get(id: string): Value | undefined;
  getIds(): string[];
  set(id: string, value: Value): void;
  delete(id: string): void;
  /** Deletes every entry, also those of segments that are unloaded or damaged. */
  clear(): void;
  /** Resolves when every earlier `set` and `delete` is durable. */
  flush(): Promise<void>;
}

function createSegment<Value>(index: number, state: Segment<Value>['state']): Segment<Value> {
  return { index, entries: new Map(), length: 0, state };
}

/** The newest records are at both ends: a first sync stores newest first, and later changes are appended. */
function orderFromBothEnds<Value>(segments: readonly Segment<Value>[]): Segment<Value>[] {
  const getRank = ({ index }: Segment<Value>): number => Math.min(index + 0.5, segments.length - 1 - index);
  return [...segments].sort((first, second) => getRank(first) - getRank(second));
}

function isEmpty(segment: Segment<unknown> | undefined): boolean {
  return segment?.state !== 'unloaded' && segment?.entries.size === 0;
}

function hasCapacity(segment: Segment<unknown>, length: number, maxLength: number): boolean {
  return isEmpty(segment) || (segment.state !== 'unloaded' && segment.length + length <= maxLength);
}

function serializeSegment<Value>({ entries }: Segment<Value>): StoredSegment<Value> {
  return [...entries].map(([id, { length, value }]) => [id, length, value]);
}

export function createSegmentStore<Value>(storage: EncryptedStorage, name: string): SegmentStore<Value> {
  const segments: Segment<Value>[] = [];
  const segmentsById = new Map<string, Segment<Value>>();
  const runExclusively = pLimit(1);
  const countKey = `${name}/segmentCount`;
  let storedSegmentCount = 0;
  let isOpen = false;

  function insertEntry(segment: Segment<Value>, id: string, length: number, value: Value): void {
    segment.entries.set(id, { length, value });
    segment.length += length;
    segmentsById.set(id, segment);
  }

  async function loadSegment(segment: Segment<Value>): Promise<void> {
    const stored = await storage.read<StoredSegment<Value>>(`${name}/${segment.index}`);
    if (stored === null)
      throw new AppError('decryption-failed', `segmentIndex ${segment.index} of ${name} is missing`);
    for (const [id, length, value] of stored) {
      // A write during the load, or a crash while an entry moved, leaves an outdated copy in the earlier segment.
      const otherSegment = segmentsById.get(id);
      if (otherSegment && otherSegment.index > segment.index) continue;
      if (otherSegment) deleteEntry(id);
      insertEntry(segment, id, length, value);
    }
    segment.state = segment.entries.size < stored.length ? 'dirty' : 'clean';
  }

  async function readSegmentCount(): Promise<void> {
    if (isOpen) return;
    storedSegmentCount = (await storage.read<number>(countKey)) ?? 0;
    while (segments.length < storedSegmentCount) segments.push(createSegment(segments.length, 'unloaded'));
    isOpen = true;
  }

  async function open(): Promise<void> {
    if (!isOpen) await runExclusively(readSegmentCount);
  }

  async function load(onIdsLoaded?: (ids: string[]) => void): Promise<void> {
    await open();
    const loadedIds: string[] = [];
    let reportSize = 1;
    // A large store yields before its first slice too, which lets the first screen render.
    let sliceEndAt = segments.length > 1 ? 0 : Infinity;
    for (const segment of orderFromBothEnds(segments)) {
      if (Date.now() > sliceEndAt) {
        await waitForMacrotask();
        sliceEndAt = Date.now() + LOAD_SLICE_MS;
      }
      if (segment.state === 'unloaded') await loadSegment(segment);
      loadedIds.push(...segment.entries.keys());
      if (loadedIds.length < reportSize) continue;
      reportSize = Math.min(2 * loadedIds.length, MAX_REPORT_SIZE);
      onIdsLoaded?.(loadedIds.splice(0));
    }
    onIdsLoaded?.(loadedIds);
  }

  function deleteEntry(id: string): void {
    const segment = segmentsById.get(id);
    if (segment === undefined) return;
    segment.length -= segment.entries.get(id)?.length ?? 0;
    segment.entries.delete(id);
    segment.state = 'dirty';
    segmentsById.delete(id);
  }

  function clear(): void {
    segmentsById.clear();
    for (const { index } of segments) segments[index] = createSegment(index, 'dirty');
    isOpen = true;
  }

  function chooseSegment(previousSegment: Segment<Value> | undefined, length: number): Segment<Value> {
    // An entry's own segment has extra room, so that a typical edit rewrites only that segment.
    if (previousSegment && hasCapacity(previousSegment, length, 2 * SEGMENT_LENGTH)) return previousSegment;
    const lastSegment = segments.at(-1);
    if (lastSegment && hasCapacity(lastSegment, length, SEGMENT_LENGTH)) return lastSegment;
    const newSegment = createSegment<Value>(segments.length, 'dirty');
    segments.push(newSegment);
    return newSegment;
  }

  function set(id: string, value: Value): void {
    const length = id.length + JSON.stringify(value).length;
    const previousSegment = segmentsById.get(id);
    deleteEntry(id);
    const segment = chooseSegment(previousSegment, length);
    insertEntry(segment, id, length, value);
    segment.state = 'dirty';
  }

  // An entry only moves to a later segment. Writing later segments first, and the count before any
  // segment that it already covered, means that a crash can duplicate an entry but never lose it.
  async function writeDirtySegments(): Promise<void> {
    while (segments.length > 1 && isEmpty(segments.at(-1))) segments.pop();
    const segmentCount = segments.length;
    const previousCount = storedSegmentCount;
    const writes = [...segments.entries()]
      .filter(([, segment]) => segment.state === 'dirty')
      .map(([segmentIndex, segment]) => ({ segmentIndex, segment, stored: serializeSegment(segment) }))
      .reverse();
    const writeSegments = async (batch: typeof writes): Promise<void> => {
      for (const { segmentIndex, stored } of batch) await storage.write(`${name}/${segmentIndex}`, stored);
    };

    for (const { segment } of writes) segment.state = 'clean';
    try {
      await writeSegments(writes.filter(({ segmentIndex }) => segmentIndex >= previousCount));
      if (segmentCount !== previousCount) await storage.write(countKey, segmentCount);
      storedSegmentCount = segmentCount;
      await writeSegments(writes.filter(({ segmentIndex }) => segmentIndex < previousCount));
    } catch (error) {
      for (const { segment } of writes) segment.state = 'dirty';
      throw error;
    }
    for (let index = segmentCount; index < previousCount; index++) await storage.remove(`${name}/${index}`);
  }

  return {
    open,
    load,
    get: (id) => segmentsById.get(id)?.entries.get(id)?.value,
    getIds: () => [...segmentsById.keys()],
    set,
    delete: deleteEntry,
    clear,
    flush: () => runExclusively(writeDirtySegments),
  };
}
