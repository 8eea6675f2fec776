import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import type { Clock } from '@waxwing/core/clock';
import type { DeviceLocale } from '../../services';

const SIZE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];
const BYTES_PER_KILOBYTE = 1024;
const DAYS_PER_WEEK = 7;
const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

type Time = number | Date;

/** Dates, times and sizes in the device's locale. A year shows only when it is not the current one. */
export interface Formatters {
  locale: DeviceLocale;
  formatWithOptions(time: Time, options: Intl.DateTimeFormatOptions): string;
  /** `09:41` or `9:41 AM` */
  formatTime(time: Time): string;
  /** `5 Jan` */
  formatDate(time: Time): string;
  /** `Tue 5 Jan` */
  formatWeekdayDate(time: Time): string;
  /** `Today`, `Yesterday`, `Tomorrow` or `Tue 5 Jan` */
  formatDay(time: Time): string;
  /** `Today, 09:41` */
  formatDateTime(time: Time): string;
  /** For a list row: `09:41`, `Yesterday`, `Fri` or `5 Jan` */
  formatListTime(time: Time): string;
  /** `96 KB` or `1.4 MB` */
  formatSize(sizeBytes: number): string;
  formatNumber(value: number): string;
}

export function createFormatters(locale: DeviceLocale, clock: Clock): Formatters {
  const numberFormat = new Intl.NumberFormat(locale.languageTag, { maximumFractionDigits: 1 });
  // Constructing a format costs far more than using one, and lists format a time per row.
  const dateFormats = new Map<string, Intl.DateTimeFormat>();
  const timeOptions: Intl.DateTimeFormatOptions = locale.uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };

  function formatWithOptions(time: Time, options: Intl.DateTimeFormatOptions): string {
    const cacheKey = JSON.stringify(options);
    const format = dateFormats.get(cacheKey) ?? new Intl.DateTimeFormat(locale.languageTag, options);
    dateFormats.set(cacheKey, format);
    return format.format(time);
  }

  function getDateOptions(time: Time): Intl.DateTimeFormatOptions {
    return { day: 'numeric', month: 'short', ...(!isSameYear(time, clock.now()) && { year: 'numeric' }) };
  }

  const formatTime = (time: Time): string => formatWithOptions(time, timeOptions);
  const formatDate = (time: Time): string => formatWithOptions(time, getDateOptions(time));
  const formatWeekdayDate = (time: Time): string =>
    formatWithOptions(time, { weekday: 'short', ...getDateOptions(time) });
  const formatDay = (time: Time): string =>
    RELATIVE_DAY_NAMES.get(differenceInCalendarDays(time, clock.now())) ?? formatWeekdayDate(time);

  function formatListTime(time: Time): string {
    const ageInDays = differenceInCalendarDays(clock.now(), time);
    if (ageInDays === 0) return formatTime(time);
    if (ageInDays === 1) return formatDay(time);
    if (ageInDays > 1 && ageInDays < DAYS_PER_WEEK) return formatWithOptions(time, { weekday: 'short' });
    return formatDate(time);
  }

  function formatSize(sizeBytes: number): string {
    let size = sizeBytes;
    let unitIndex = 0;
    while (Math.round(size) >= BYTES_PER_KILOBYTE && unitIndex < SIZE_UNITS.length - 1) {
      size /= BYTES_PER_KILOBYTE;
      unitIndex++;
    }
    const isWholeNumber = unitIndex < SIZE_UNITS.indexOf('MB') || size >= 100;
    return `${numberFormat.format(isWholeNumber ? Math.round(size) : size)} ${SIZE_UNITS[unitIndex]}`;
  }

  return {
    locale,
    formatWithOptions,
    formatTime,
    formatDate,
    formatWeekdayDate,
    formatDay,
    formatDateTime: (time) => `${formatDay(time)}, ${formatTime(time)}`,
    formatListTime,
    formatSize,
    formatNumber: (value) => numberFormat.format(value),
  };
}
