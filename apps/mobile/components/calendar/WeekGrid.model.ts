import type { TimedBlock } from '@waxwing/core/calendar/layout';

const WORKING_HOURS = { firstHour: 8, lastHour: 18 };
const MAX_HOUR_LINE_COUNT = 7;

export interface HourRange {
  firstHour: number;
  lastHour: number;
}

/** The working hours, extended to the whole hours that contain every block. */
export function getHourRange(blocks: readonly TimedBlock<unknown>[]): HourRange {
  return {
    firstHour: Math.min(
      WORKING_HOURS.firstHour,
      ...blocks.map(({ startMinute }) => Math.floor(startMinute / 60)),
    ),
    lastHour: Math.max(WORKING_HOURS.lastHour, ...blocks.map(({ endMinute }) => Math.ceil(endMinute / 60))),
  };
}

/** Evenly spaced hours, few enough for their labels to fit. */
export function listLabelledHours({ firstHour, lastHour }: HourRange): number[] {
  const hourStep = Math.ceil((lastHour - firstHour + 1) / MAX_HOUR_LINE_COUNT);
  const hourCount = Math.floor((lastHour - firstHour) / hourStep) + 1;
  return Array.from({ length: hourCount }, (_, index) => firstHour + index * hourStep);
}
