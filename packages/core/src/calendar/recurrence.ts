import ICAL from 'ical.js';
import { AppError } from '../errors';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../limits';
import { getDay, getMonthIndex, getMonthStart, listDays, type DayRange } from './days';
import type { Recurrence } from './schema';
import { toLocalTime, toTimestamp } from './timeZones';

/** A rule that repeats within a day shows this many occurrences of each day, which is all of an hourly one. */
export const MAX_OCCURRENCES_PER_DAY = 24;
const MAX_COUNT = 10_000;
const MAX_COUNTED_SPAN_MS = 200 * 366 * DAY_MS;
/** A step is one candidate time, whether or not the rule keeps it. */
const MAX_STEPS_PER_DAY = 100;
const MAX_STEPS_FROM_START = 20_000;
/** Such a rule is expanded for this many days of a range, which is more than any view shows. */
const MAX_SUB_DAILY_DAY_COUNT = 62;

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
  endTime = 0;
  remainingStepCount = 0;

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

/** Implements the parts that ical.js gets wrong, and returns the test that each of its results must pass. */
function extractDateFilter({ freq, parts }: ICAL.Recur): (time: ICAL.Time) => boolean {
  // It turns 29 February into 1 March, and steps through the BYMONTH of a monthly rule from its first entry.
  const months = parts.BYMONTH;
  if (freq === 'MONTHLY') delete parts.BYMONTH;
  // It ignores BYSETPOS without BYDAY, which is how Outlook writes "the 30th, or the last day if earlier".
  const positions = parts.BYDAY ? undefined : parts.BYSETPOS;
  const monthDays = parts.BYMONTHDAY;

  return ({ year, month, day }) => {
    if (months && !months.includes(month)) return false;
    if (!positions || !monthDays) return true;
    const dayCount = ICAL.Time.daysInMonth(month, year);
    const days = monthDays
      .map((monthDay) => (monthDay < 0 ? dayCount + 1 + monthDay : monthDay))
      .filter((monthDay) => monthDay <= dayCount)
      .sort((first, second) => first - second);
    return positions.some((position) => days.at(position > 0 ? position - 1 : position) === day);
  };
}

interface IterationLimits {
  fromTime: number;
  /** Excluded. */
  endTime: number;
  maxCount: number;
  maxStepCount: number;
}

/** The cost depends on the limits, not on the age of the series. */
function listLocalTimes(ruleText: string, startTime: number, limits: IterationLimits): number[] {
  const { fromTime, endTime, maxCount, maxStepCount } = limits;
  const rule = parseAnchoredRule(ruleText, startTime);
  const isIncluded = extractDateFilter(rule);
  // UNTIL ends the search of a yearly rule for its first date.
  rule.until = toIcalTime(endTime);
  const dtstart = toIcalTime(findIterationStart(rule, startTime, fromTime));
  const iterator = new BoundedIterator({ rule, dtstart });
  iterator.endTime = endTime;
  iterator.remainingStepCount = maxStepCount;

  const localTimes: number[] = [];
  while (localTimes.length < maxCount) {
    const time: ICAL.Time | null = iterator.next();
    if (time === null || iterator.isExhausted()) break;
    const localTime = fromIcalTime(time);
    if (localTime >= fromTime && isIncluded(time)) localTimes.push(localTime);
  }
  return localTimes;
}

/** The local times after the series' own start and before `endTime`. */
function listFromStart(rule: string, startTime: number, endTime: number, maxCount: number): number[] {
  const limits = { fromTime: startTime + SECOND_MS, endTime, maxCount, maxStepCount: MAX_STEPS_FROM_START };
  return listLocalTimes(rule, startTime, limits);
}

/** ical.js expands these wrongly, and calendar apps do not write them. */
function isUnsupported(ruleText: string): boolean {
  const { freq, parts } = ICAL.Recur.fromString(ruleText);
  return Boolean(parts.BYWEEKNO ?? (freq === 'YEARLY' && parts.BYMONTHDAY && !parts.BYMONTH));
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
    ? listDays(range)
        .slice(0, MAX_SUB_DAILY_DAY_COUNT)
        .map((day) => ({ firstDay: day, lastDay: day }))
    : [range];
  return ranges
    .flatMap(({ firstDay, lastDay }) => {
      const dayCount = lastDay - firstDay + 1;
      try {
        return listLocalTimes(rule, startTime, {
          fromTime: Math.max(firstDay * DAY_MS, startTime + SECOND_MS),
          endTime: (lastDay + 1) * DAY_MS,
          maxCount: dayCount * MAX_OCCURRENCES_PER_DAY,
          maxStepCount: dayCount * MAX_STEPS_PER_DAY,
        });
      } catch {
        // ical.js throws when a valid monthly rule finds no date for a long time. The range then has none.
        return [];
      }
    })
    .map((localTime) => toTimestamp(localTime, timeZone))
    .filter((timestamp) => untilAt === null || timestamp <= untilAt);
}

/** How many occurrences start before `endAt`, the series' own start included. */
export function countOccurrencesBefore(
  rule: string,
  { startAt, timeZone }: SeriesStart,
  endAt: number,
): number {
  return (
    1 + listFromStart(rule, toLocalTime(startAt, timeZone), toLocalTime(endAt, timeZone), MAX_COUNT).length
  );
}

/** Throws `event-repeat-unsupported` for a rule that cannot be expanded. */
export function createRecurrence(
  { rule, count, untilAt }: Recurrence,
  { startAt, timeZone }: SeriesStart,
): Recurrence {
  const startTime = toLocalTime(startAt, timeZone);
  try {
    if (isUnsupported(rule)) throw new Error('The rule has BYWEEKNO, or a yearly BYMONTHDAY without BYMONTH');
    if (count === null) {
      // Building the iterator validates the rule.
      listFromStart(rule, startTime, startTime + DAY_MS, 0);
      return { rule, count, untilAt };
    }
    if (count > MAX_COUNT) throw new Error(`count ${count} exceeds MAX_COUNT ${MAX_COUNT}`);
    const lastTime = listFromStart(rule, startTime, startTime + MAX_COUNTED_SPAN_MS, count - 1).at(-1);
    return { rule, count, untilAt: lastTime === undefined ? startAt : toTimestamp(lastTime, timeZone) };
  } catch (cause) {
    throw new AppError('event-repeat-unsupported', 'The rule cannot be expanded', {}, { cause });
  }
}
