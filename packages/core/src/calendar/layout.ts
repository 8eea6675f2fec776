import { DAY_MS, MINUTE_MS } from '../limits';
import { getCoveredDays, listDays, type DayRange } from './days';
import type { EventTimes } from './schema';
import { toLocalTime } from './timeZones';

export const MINUTES_PER_DAY = 24 * 60;

/** A timed event within one day's column. Minutes are wall-clock minutes after midnight. */
export interface TimedBlock<Item> {
  item: Item;
  startMinute: number;
  endMinute: number;
  columnIndex: number;
  columnSpan: number;
  columnCount: number;
}

/** An all-day or multi-day event above the time grid, cut to the visible days. */
export interface DayBar<Item> extends DayRange {
  item: Item;
  rowIndex: number;
}

export function isDayBar({ allDay, startAt, endAt }: EventTimes): boolean {
  return allDay || endAt - startAt >= DAY_MS;
}

/** One list per day of `range`. An event is listed on each day that it covers, and keeps its order. */
export function groupByDay<Item extends EventTimes>(
  items: readonly Item[],
  range: DayRange,
  timeZone: string,
): Item[][] {
  const groups = listDays(range).map((): Item[] => []);
  for (const item of items) {
    const { firstDay, lastDay } = getCoveredDays(item, timeZone);
    for (let day = Math.max(firstDay, range.firstDay); day <= Math.min(lastDay, range.lastDay); day++) {
      groups[day - range.firstDay]?.push(item);
    }
  }
  return groups;
}

export function getMinuteOfDay(timestamp: number, day: number, timeZone: string): number {
  const minute = (toLocalTime(timestamp, timeZone) - day * DAY_MS) / MINUTE_MS;
  return Math.min(Math.max(minute, 0), MINUTES_PER_DAY);
}

function isOverlapping(first: TimedBlock<unknown>, second: TimedBlock<unknown>): boolean {
  return first.startMinute < second.endMinute && second.startMinute < first.endMinute;
}

/** Widens each block of a cluster over the free columns to its right. */
function spanFreeColumns(columns: TimedBlock<unknown>[][]): void {
  for (const block of columns.flat()) {
    const laterColumns = columns.slice(block.columnIndex + 1);
    const occupiedIndex = laterColumns.findIndex((column) =>
      column.some((other) => isOverlapping(block, other)),
    );
    block.columnSpan = 1 + (occupiedIndex === -1 ? laterColumns.length : occupiedIndex);
    block.columnCount = columns.length;
  }
}

/** Sets overlapping events side by side. A block lasts at least `minDurationMinutes`, so that its title fits. */
export function layoutTimedBlocks<Item extends EventTimes>(
  items: readonly Item[],
  day: number,
  timeZone: string,
  minDurationMinutes: number,
): TimedBlock<Item>[] {
  const blocks = items
    .map((item): TimedBlock<Item> => {
      const startMinute = Math.min(
        getMinuteOfDay(item.startAt, day, timeZone),
        MINUTES_PER_DAY - minDurationMinutes,
      );
      const endMinute = Math.max(getMinuteOfDay(item.endAt, day, timeZone), startMinute + minDurationMinutes);
      return { item, startMinute, endMinute, columnIndex: 0, columnSpan: 1, columnCount: 1 };
    })
    .sort((first, second) => first.startMinute - second.startMinute || second.endMinute - first.endMinute);

  let columns: TimedBlock<Item>[][] = [];
  for (const block of blocks) {
    const isFree = (column: TimedBlock<Item>[]): boolean =>
      (column.at(-1)?.endMinute ?? 0) <= block.startMinute;
    if (columns.every(isFree)) {
      spanFreeColumns(columns);
      columns = [];
    }
    const freeIndex = columns.findIndex(isFree);
    block.columnIndex = freeIndex === -1 ? columns.length : freeIndex;
    (columns[block.columnIndex] ??= []).push(block);
  }
  spanFreeColumns(columns);
  return blocks;
}

/**
 * Fits the blocks into `maxColumnCount` columns. Where they need more, the last column holds
 * overflow blocks, each with the two or more overlapping items that it replaces.
 */
export function limitColumns<Item>(
  allBlocks: readonly TimedBlock<Item>[],
  maxColumnCount: number,
): { blocks: TimedBlock<Item>[]; overflowBlocks: TimedBlock<Item[]>[] } {
  const overflowIndex = maxColumnCount - 1;
  const blocks: TimedBlock<Item>[] = [];
  const overflowBlocks: TimedBlock<Item[]>[] = [];
  for (const block of allBlocks) {
    const lastOverflow = overflowBlocks.at(-1);
    if (block.columnCount <= maxColumnCount) {
      blocks.push(block);
    } else if (block.columnIndex < overflowIndex) {
      const columnSpan = Math.min(block.columnSpan, overflowIndex - block.columnIndex);
      blocks.push({ ...block, columnSpan, columnCount: maxColumnCount });
    } else if (lastOverflow && isOverlapping(lastOverflow, block)) {
      lastOverflow.item.push(block.item);
      lastOverflow.endMinute = Math.max(lastOverflow.endMinute, block.endMinute);
    } else {
      const position = { columnIndex: overflowIndex, columnSpan: 1, columnCount: maxColumnCount };
      overflowBlocks.push({ ...block, ...position, item: [block.item] });
    }
  }
  const singleBlocks = overflowBlocks.flatMap((block) =>
    block.item.length === 1 ? block.item.map((item) => ({ ...block, item })) : [],
  );
  return {
    blocks: [...blocks, ...singleBlocks],
    overflowBlocks: overflowBlocks.filter(({ item }) => item.length > 1),
  };
}

/** Gives each bar the first row that is free on all of its days. */
export function layoutDayBars<Item>(
  entries: readonly (DayRange & { item: Item })[],
  range: DayRange,
): DayBar<Item>[] {
  const lastDayByRow: number[] = [];
  return entries
    .map(({ item, firstDay, lastDay }) => ({
      item,
      firstDay: Math.max(firstDay, range.firstDay),
      lastDay: Math.min(lastDay, range.lastDay),
    }))
    .sort((first, second) => first.firstDay - second.firstDay || second.lastDay - first.lastDay)
    .map((bar) => {
      const freeIndex = lastDayByRow.findIndex((lastDay) => lastDay < bar.firstDay);
      const rowIndex = freeIndex === -1 ? lastDayByRow.length : freeIndex;
      lastDayByRow[rowIndex] = bar.lastDay;
      return { ...bar, rowIndex };
    });
}
