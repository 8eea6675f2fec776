import ICAL from 'ical.js';
import { AppError } from '../errors';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../limits';
import { getDay, getMonthIndex, getMonthStart, listDays, type DayRange } from './days';
import type { Recurrence } from './schema';
import { toLocalTime, toTimestamp } from './timeZones';

/** A rule that repeats within a day shows this many occurrences of each day, which is all of an hourly one. */
export const MAX_OCCURRENCES_PER_DAY = 24;
const MAX_COUNT = 10_000;
const MAX_STEPS_PER_EXPANSION = 20_000;
const MAX_LOCAL_TIME = Date.UTC(9999, 0);

const PERIOD_MS: Record<string, number> = {
  SECONDLY: SECOND_MS,
  MINUTELY: MINUTE_MS,
  HOURLY: HOUR_MS,
  DAILY: DAY_MS,
  WEEKLY: 7 * DAY_MS,
};

interface SeriesStart {
  startAt: number;
  timeZone: string;
}

export function toIcalTime(localTime: number): ICAL.Time {
  const date = new Date(localTime);
  return ICAL.Time.fromData({
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
    second: date.getUTCSeconds(),
  });
}

export function fromIcalTime(time: ICAL.Time): number {
  return Date.UTC(time.year, time.month - 1, time.day, time.hour, time.minute, time.second);
}

/** ical.js searches forever for a date that never comes, such as 30 February in a daily rule. */
class BoundedIterator extends ICAL.RecurIterator {
  endTime = MAX_LOCAL_TIME;
  remainingStepCount = MAX_STEPS_PER_EXPANSION;

  isExhausted(): boolean {
    return this.remainingStepCount <= 0 || fromIcalTime(this.last) >= this.endTime;
  }

  override check_contracting_rules(): boolean {
    this.remainingStepCount -= 1;
    return this.isExhausted() || super.check_contracting_rules();
  }
}

/** Writes into the rule what it takes from its start, so that iteration can begin in another month. */
function parseAnchoredRule(ruleText: string, startTime: number): ICAL.Recur {
  const rule = ICAL.Recur.fromString(ruleText);
  const { parts } = rule;
  const start = new Date(startTime);
  const hasDays = parts.BYDAY ?? parts.BYMONTHDAY ?? parts.BYYEARDAY ?? parts.BYWEEKNO;
  if (PERIOD_MS[rule.freq] === undefined && !hasDays) {
    parts.BYMONTHDAY = [start.getUTCDate()];
    if (rule.freq === 'YEARLY') parts.BYMONTH ??= [start.getUTCMonth() + 1];
  }
  return rule;
}

/** The start of a period of the rule, one whole period before `fromTime`: ical.js does not filter its first result. */
function findIterationStart(rule: ICAL.Recur, startTime: number, fromTime: number): number {
  const unitMs = PERIOD_MS[rule.freq];
  if (unitMs !== undefined) {
    const periodMs = unitMs * rule.interval;
    return startTime + (Math.floor((fromTime - startTime) / periodMs) - 1) * periodMs;
  }
  const isYearly = rule.freq === 'YEARLY';
  const periodMonths = rule.interval * (isYearly ? 12 : 1);
  const startDay = Math.floor(startTime / DAY_MS);
  const startMonth = getMonthIndex(startDay);
  const anchorMonth = isYearly ? Math.floor(startMonth / 12) * 12 : startMonth;
  const periodCount = Math.floor((getMonthIndex(Math.floor(fromTime / DAY_MS)) - anchorMonth) / periodMonths);
  const month = anchorMonth + (isYearly ? periodCount : periodCount - 1) * periodMonths;
  return startTime + (getMonthStart(month) - startDay) * DAY_MS;
}

/** Up to `maxCount` local times from `fromTime` and before `endTime`. The cost does not depend on the series' age. */
function listLocalTimes(
  ruleText: string,
  startTime: number,
  [fromTime, endTime]: [number, number],
  maxCount: number,
): number[] {
  const rule = parseAnchoredRule(ruleText, startTime);
  // UNTIL ends the search of a yearly rule for its first date.
  rule.until = toIcalTime(endTime);
  const dtstart = toIcalTime(findIterationStart(rule, startTime, fromTime));
  const iterator = new BoundedIterator({ rule, dtstart });
  iterator.endTime = endTime;

  const localTimes: number[] = [];
  while (localTimes.length < maxCount) {
    const time: ICAL.Time | null = iterator.next();
    if (time === null || iterator.isExhausted()) break;
    // ical.js turns 29 February into 1 March in a common year; RFC 5545 skips that year.
    const isInMonth = rule.parts.BYMONTH?.includes(time.month) ?? true;
    if (isInMonth && fromIcalTime(time) >= fromTime) localTimes.push(fromIcalTime(time));
  }
  return localTimes;
}

function repeatsWithinDay(ruleText: string): boolean {
  return /FREQ=(SECONDLY|MINUTELY|HOURLY)|BY(SECOND|MINUTE|HOUR)=\d+,/.test(ruleText);
}

/** The starts that the rule adds after the series' own, on the given days of the series' time zone. */
export function expandRecurrence(
  { rule, untilAt }: Recurrence,
  { startAt, timeZone }: SeriesStart,
  days: DayRange,
): number[] {
  const startTime = toLocalTime(startAt, timeZone);
  const range = {
    firstDay: Math.max(days.firstDay, getDay(startAt, timeZone)),
    lastDay: untilAt === null ? days.lastDay : Math.min(days.lastDay, getDay(untilAt, timeZone)),
  };
  if (range.firstDay > range.lastDay) return [];

  const ranges = repeatsWithinDay(rule)
    ? listDays(range).map((day) => ({ firstDay: day, lastDay: day }))
    : [range];
  return ranges
    .flatMap(({ firstDay, lastDay }) => {
      const fromTime = Math.max(firstDay * DAY_MS, startTime + SECOND_MS);
      const maxCount = (lastDay - firstDay + 1) * MAX_OCCURRENCES_PER_DAY;
      try {
        return listLocalTimes(rule, startTime, [fromTime, (lastDay + 1) * DAY_MS], maxCount);
      } catch {
        // ical.js throws when a valid monthly rule finds no date for a long time. The range then has none.
        return [];
      }
    })
    .map((localTime) => toTimestamp(localTime, timeZone))
    .filter((timestamp) => untilAt === null || timestamp <= untilAt);
}

/** How many occurrences start before `endAt`, the series' own start included. */
export function countOccurrencesBefore(rule: string, { startAt, timeZone }: SeriesStart, endAt: number): number {
  const startTime = toLocalTime(startAt, timeZone);
  const range: [number, number] = [startTime + SECOND_MS, toLocalTime(endAt, timeZone)];
  return 1 + listLocalTimes(rule, startTime, range, MAX_COUNT).length;
}

/** Throws `event-repeat-unsupported` for a rule that cannot be expanded. */
export function createRecurrence(
  { rule, count, untilAt }: Recurrence,
  { startAt, timeZone }: SeriesStart,
): Recurrence {
  if (count !== null && count > MAX_COUNT) {
    throw new AppError('event-repeat-unsupported', `count ${count} exceeds MAX_COUNT ${MAX_COUNT}`);
  }
  const startTime = toLocalTime(startAt, timeZone);
  try {
    // Without a count, one day is expanded only to validate the rule.
    const endTime = count === null ? startTime + DAY_MS : MAX_LOCAL_TIME;
    const localTimes = listLocalTimes(rule, startTime, [startTime + SECOND_MS, endTime], (count ?? 2) - 1);
    if (count === null) return { rule, count, untilAt };
    const lastTime = localTimes.at(-1);
    return { rule, count, untilAt: lastTime === undefined ? startAt : toTimestamp(lastTime, timeZone) };
  } catch (cause) {
    throw new AppError('event-repeat-unsupported', 'ical.js refused the rule', {}, { cause });
  }
}
