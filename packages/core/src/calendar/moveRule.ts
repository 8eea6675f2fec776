import ICAL from 'ical.js';
import { DAYS_PER_WEEK, getDayOfMonth, getModulo, getMonthIndex, getMonthStart, getWeekday } from './days';
import { WEEKDAY_CODES } from './repeatOptions';

/** 29 February can be eight years away. */
const MAX_SEARCHED_PERIODS = 9;

interface MovedRule {
  rule: string;
  /** Where the occurrence of another day goes. */
  moveDay: (day: number) => number;
}

/** The position of a date's weekday in its month. A fifth one counts as the last, -1, which every month has. */
function getWeekdayPosition(day: number): number {
  const position = Math.ceil(getDayOfMonth(day) / DAYS_PER_WEEK);
  return position === 5 ? -1 : position;
}

function findWeekdayInMonth(monthIndex: number, weekday: number, position: number): number {
  const searchStart = getMonthStart(position < 0 ? monthIndex + 1 : monthIndex);
  const firstMatch = searchStart + getModulo(weekday - getWeekday(searchStart), DAYS_PER_WEEK);
  return firstMatch + (position < 0 ? position : position - 1) * DAYS_PER_WEEK;
}

/** A month that lacks the date has no occurrence, so the search goes on to one that has it. */
function findDateFromMonth(monthIndex: number, dayOfMonth: number, monthStep: number): number {
  const days = Array.from(
    { length: MAX_SEARCHED_PERIODS },
    (_, index) => getMonthStart(monthIndex + index * monthStep) + dayOfMonth - 1,
  );
  return days.find((day) => getDayOfMonth(day) === dayOfMonth) ?? getMonthStart(monthIndex + 1) - 1;
}

/** Rewrites the days that a rule names, so that its occurrence on `fromDay` falls on `toDay`. */
export function moveRule(ruleText: string, fromDay: number, toDay: number): MovedRule {
  const dayCount = toDay - fromDay;
  const shiftDay = (day: number): number => day + dayCount;
  if (dayCount === 0) return { rule: ruleText, moveDay: shiftDay };

  const rule = ICAL.Recur.fromString(ruleText);
  const { BYDAY: codes, BYMONTH: months } = rule.parts;
  if (rule.freq !== 'MONTHLY' && rule.freq !== 'YEARLY') {
    const shiftCode = (code: string): string =>
      WEEKDAY_CODES[getModulo(WEEKDAY_CODES.indexOf(code) + dayCount, DAYS_PER_WEEK)] ?? code;
    if (codes) rule.parts.BYDAY = codes.map(shiftCode);
    return { rule: rule.toString(), moveDay: shiftDay };
  }

  const monthCount = getMonthIndex(toDay) - getMonthIndex(fromDay);
  const position = getWeekdayPosition(toDay);
  const monthStep = rule.interval * (rule.freq === 'YEARLY' ? 12 : 1);
  rule.parts = {
    ...(months && { BYMONTH: months.map((month) => getModulo(month - 1 + monthCount, 12) + 1) }),
    ...(codes && { BYDAY: [`${position}${WEEKDAY_CODES[getWeekday(toDay)]}`] }),
  };
  return {
    rule: rule.toString(),
    moveDay: (day) =>
      codes
        ? findWeekdayInMonth(getMonthIndex(day) + monthCount, getWeekday(toDay), position)
        : findDateFromMonth(getMonthIndex(day) + monthCount, getDayOfMonth(toDay), monthStep),
  };
}
