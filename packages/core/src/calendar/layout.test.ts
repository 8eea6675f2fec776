import { parseDay, parseLocalTime } from '@waxwing/dev/testing/calendar';
import { describe, expect, it } from 'vitest';
import { layoutDayBars, layoutTimedBlocks, limitColumns, type TimedBlock } from './layout';

const DATE = '2030-01-07';

type Times = [start: string, end: string];

function layoutBlocks(...times: Times[]): TimedBlock<unknown>[] {
  const items = times.map(([start, end]) => ({
    startAt: parseLocalTime(`${DATE}T${start}`),
    endAt: parseLocalTime(`${DATE}T${end}`),
    allDay: false,
  }));
  return layoutTimedBlocks(items, parseDay(DATE), 'UTC', 30);
}

/** Returns `column index + span / column count`. */
function formatColumns({ columnIndex, columnSpan, columnCount }: TimedBlock<unknown>): string {
  return `${columnIndex}+${columnSpan}/${columnCount}`;
}

function layoutColumns(...times: Times[]): string[] {
  return layoutBlocks(...times).map(formatColumns);
}

describe('layoutTimedBlocks', () => {
  it('sets overlapping events side by side', () => {
    expect(layoutColumns(['10:30', '12:00'], ['11:00', '12:00'])).toEqual(['0+1/2', '1+1/2']);
  });

  it('gives back-to-back events the full width', () => {
    expect(layoutColumns(['09:00', '10:00'], ['10:00', '11:00'])).toEqual(['0+1/1', '0+1/1']);
  });

  it('widens an event over columns that have become free', () => {
    expect(
      layoutColumns(['09:00', '13:00'], ['09:00', '10:00'], ['09:30', '10:00'], ['11:00', '12:00']),
    ).toEqual(['0+1/3', '1+1/3', '2+1/3', '1+2/3']);
  });

  it('separates short events whose minimum heights would overlap', () => {
    expect(layoutColumns(['09:00', '09:05'], ['09:10', '09:15'])).toEqual(['0+1/2', '1+1/2']);
  });

  it('cuts an overnight event at midnight', () => {
    const item = {
      startAt: parseLocalTime('2030-01-06T22:00'),
      endAt: parseLocalTime(`${DATE}T02:00`),
      allDay: false,
    };
    expect(layoutTimedBlocks([item], parseDay(DATE), 'UTC', 30)).toMatchObject([
      { startMinute: 0, endMinute: 120 },
    ]);
  });

  it.each([
    ['America/Los_Angeles', '2027-03-14'],
    ['America/Los_Angeles', '2027-11-07'],
    ['Europe/Berlin', '2027-03-28'],
    ['Europe/Berlin', '2027-10-31'],
    ['Asia/Kolkata', '2027-03-28'],
    ['Pacific/Auckland', '2027-04-04'],
    ['Pacific/Auckland', '2027-09-26'],
  ])('draws 9:00 at the 9:00 line in %s on %s', (timeZone, date) => {
    const item = {
      startAt: parseLocalTime(`${date}T09:00`, timeZone),
      endAt: parseLocalTime(`${date}T10:00`, timeZone),
      allDay: false,
    };
    expect(layoutTimedBlocks([item], parseDay(date), timeZone, 30)).toMatchObject([
      { startMinute: 540, endMinute: 600 },
    ]);
  });
});

describe('limitColumns', () => {
  it('keeps events that fill the columns exactly', () => {
    const allBlocks = layoutBlocks(['09:00', '10:00'], ['09:00', '10:00']);

    expect(limitColumns(allBlocks, 2)).toEqual({ blocks: allBlocks, overflowBlocks: [] });
  });

  it('joins the events that do not fit into one block in the last column', () => {
    const allBlocks = layoutBlocks(['09:00', '12:00'], ['09:00', '10:00'], ['09:30', '11:00']);

    expect(limitColumns(allBlocks, 2).overflowBlocks).toMatchObject([
      { item: { length: 2 }, startMinute: 540, endMinute: 660, columnIndex: 1, columnCount: 2 },
    ]);
  });

  it('keeps an event that is alone in the last column', () => {
    const allBlocks = layoutBlocks(
      ['09:00', '13:00'],
      ['09:00', '10:00'],
      ['09:00', '10:00'],
      ['11:00', '12:00'],
    );

    expect(limitColumns(allBlocks, 2).blocks.map(formatColumns)).toEqual(['0+1/2', '1+1/2']);
  });

  it('keeps a widened event out of the last column', () => {
    const allBlocks = layoutBlocks(
      ['09:00', '13:00'],
      ['09:00', '10:00'],
      ['09:00', '10:00'],
      ['09:00', '10:00'],
      ['11:00', '12:00'],
    );

    expect(limitColumns(allBlocks, 3).blocks.map(formatColumns)).toEqual(['0+1/3', '1+1/3', '1+1/3']);
  });
});

describe('layoutDayBars', () => {
  it('reuses a row once its bar has ended', () => {
    const entries = [
      { item: 'trip', firstDay: -3, lastDay: 2 },
      { item: 'holiday', firstDay: 1, lastDay: 1 },
      { item: 'fair', firstDay: 3, lastDay: 9 },
    ];
    expect(layoutDayBars(entries, { firstDay: 0, lastDay: 6 })).toEqual([
      { item: 'trip', firstDay: 0, lastDay: 2, rowIndex: 0 },
      { item: 'holiday', firstDay: 1, lastDay: 1, rowIndex: 1 },
      { item: 'fair', firstDay: 3, lastDay: 6, rowIndex: 0 },
    ]);
  });
});
