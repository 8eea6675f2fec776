import ICAL from 'ical.js';
import { getDay, getDayOfMonth, getMonthIndex, getWeekday } from './days';
import type { EventFields } from './schema';

/** The rules that the editor offers. `custom` keeps an imported rule that is none of them. */
export const REPEAT_OPTIONS = [
  'none',
  'daily',
  'weekdays',
  'weekly',
  'biweekly',
  'monthly',
  'yearly',
  'custom',
] as const;
export type RepeatOption = (typeof REPEAT_OPTIONS)[number];

export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const WORKING_DAYS = 'MO,TU,WE,TH,FR';

export const REPEAT_RULES = {
  daily: 'FREQ=DAILY',
  weekdays: `FREQ=WEEKLY;BYDAY=${WORKING_DAYS}`,
  weekly: 'FREQ=WEEKLY',
  biweekly: 'FREQ=WEEKLY;INTERVAL=2',
  monthly: 'FREQ=MONTHLY',
  yearly: 'FREQ=YEARLY',
} as const;

export function parseRule(rule: string): Pick<ICAL.Recur, 'freq' | 'interval' | 'parts'> {
  return ICAL.Recur.fromString(rule);
}

/** Recognizes the spellings of other calendars too, such as BYDAY=TH in a weekly rule that starts on a Thursday. */
export function getRepeatOption(event: EventFields): RepeatOption {
  if (event.recurrence === null) return event.additionalStartAts.length > 0 ? 'custom' : 'none';
  const { freq, interval, parts } = parseRule(event.recurrence.rule);
  const startDay = getDay(event.startAt, event.timeZone);
  const impliedParts: Record<string, string[]> = {
    WEEKLY: [`BYDAY=${WEEKDAY_CODES[getWeekday(startDay)]}`],
    MONTHLY: [`BYMONTHDAY=${getDayOfMonth(startDay)}`],
    YEARLY: [`BYMONTHDAY=${getDayOfMonth(startDay)}`, `BYMONTH=${(getMonthIndex(startDay) % 12) + 1}`],
  };
  const statedParts = Object.entries(parts)
    .map(([name, values]) => `${name}=${values.join(',')}`)
    .filter((part) => !impliedParts[freq]?.includes(part));
  const rule = [`FREQ=${freq}`, ...(interval > 1 ? [`INTERVAL=${interval}`] : []), ...statedParts].join(';');
  if (rule === `FREQ=DAILY;BYDAY=${WORKING_DAYS}`) return 'weekdays';
  const match = Object.entries(REPEAT_RULES).find(([, optionRule]) => optionRule === rule);
  return match ? (match[0] as RepeatOption) : 'custom';
}
