import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { isSameDay } from 'date-fns/isSameDay';
import { nextMonday } from 'date-fns/nextMonday';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfHour } from 'date-fns/startOfHour';

const MORNING_HOUR = 8;
const AFTERNOON_HOUR = 13;
const LATER_TODAY_HOUR_COUNT = 3;

export interface TimeOption {
  label: string;
  time: number;
}

export function getScheduleOptions(now: number): TimeOption[] {
  const tomorrow = startOfDay(addDays(now, 1));
  return [
    { label: 'Tomorrow morning', time: setHours(tomorrow, MORNING_HOUR).getTime() },
    { label: 'Tomorrow afternoon', time: setHours(tomorrow, AFTERNOON_HOUR).getTime() },
    { label: 'Next Monday', time: setHours(nextMonday(tomorrow), MORNING_HOUR).getTime() },
  ];
}

export function getSnoozeOptions(now: number): TimeOption[] {
  const later = addHours(startOfHour(now), LATER_TODAY_HOUR_COUNT);
  const laterToday = isSameDay(later, now) ? [{ label: 'Later today', time: later.getTime() }] : [];
  return [...laterToday, ...getScheduleOptions(now)];
}
