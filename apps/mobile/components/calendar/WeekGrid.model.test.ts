import { describe, expect, it } from 'vitest';
import { getHourRange, listLabelledHours } from './WeekGrid.model';

describe('getHourRange', () => {
  it('is the working hours for an empty week', () => {
    expect(getHourRange([])).toEqual({ firstHour: 8, lastHour: 18 });
  });

  it('extends to the whole hours around a block outside the working hours', () => {
    const column = { columnIndex: 0, columnSpan: 1, columnCount: 1 };
    const block = { item: null, startMinute: 6 * 60 + 30, endMinute: 20 * 60 + 15, ...column };

    expect(getHourRange([block])).toEqual({ firstHour: 6, lastHour: 21 });
  });
});

describe('listLabelledHours', () => {
  it.each([
    { firstHour: 8, lastHour: 18, expected: [8, 10, 12, 14, 16, 18] },
    { firstHour: 0, lastHour: 24, expected: [0, 4, 8, 12, 16, 20, 24] },
  ])('labels $firstHour to $lastHour at even steps', ({ expected, ...range }) => {
    expect(listLabelledHours(range)).toEqual(expected);
  });
});
