import { DAY_MS } from '../limits';
import type { EventTimes } from './schema';
import { toLocalTime, toTimestamp } from './timeZones';

/** A "day" is a calendar date as the number of days since 1 January 1970. Both ends are included. */
export interface DayRange {
  firstDay: number;
  lastDay: number;
}

export const DAYS_PER_WEEK = 7;
const EPOCH_WEEKDAY = 4;

export function getModulo(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor;
}

export function getDay(timestamp: number, timeZone: string): number {
  return Math.floor(toLocalTime(timestamp, timeZone) / DAY_MS);
}

export function getDayStart(day: number, timeZone: string): number {
  return toTimestamp(day * DAY_MS, timeZone);
}

/** 0 is Sunday. */
export function getWeekday(day: number): number {
  return getModulo(day + EPOCH_WEEKDAY, DAYS_PER_WEEK);
}

export function getDayOfMonth(day: number): number {
  return new Date(day * DAY_MS).getUTCDate();
}

export function getWeekStart(day: number, firstWeekday: number): number {
  return day - getModulo(getWeekday(day) - firstWeekday, DAYS_PER_WEEK);
}

/** The number of months since January 1970. */
export function getMonthIndex(day: number): number {
  const date = new Date(day * DAY_MS);
  return (date.getUTCFullYear() - 1970) * 12 + date.getUTCMonth();
}

export function getMonthStart(monthIndex: number): number {
  return Date.UTC(1970, monthIndex) / DAY_MS;
}

/** The whole weeks that cover a month. */
export function getMonthGridRange(monthIndex: number, firstWeekday: number): DayRange {
  return {
    firstDay: getWeekStart(getMonthStart(monthIndex), firstWeekday),
    lastDay: getWeekStart(getMonthStart(monthIndex + 1) - 1, firstWeekday) + DAYS_PER_WEEK - 1,
  };
}

export function listDays({ firstDay, lastDay }: DayRange): number[] {
  return Array.from({ length: lastDay - firstDay + 1 }, (_, index) => firstDay + index);
}

/** The dates that an event covers for a viewer in `timeZone`. An end at midnight adds no date. */
export function getCoveredDays({ startAt, endAt, allDay }: EventTimes, timeZone: string): DayRange {
  if (allDay) return { firstDay: getDay(startAt, 'UTC'), lastDay: getDay(endAt, 'UTC') };
  return { firstDay: getDay(startAt, timeZone), lastDay: getDay(Math.max(startAt, endAt - 1), timeZone) };
}
