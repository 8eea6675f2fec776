import { DAY_MS, SECOND_MS } from '../limits';

/**
 * A "local time" is a wall-clock reading stored as the UTC timestamp that has the same digits, so that
 * calendar arithmetic on it is not affected by daylight saving.
 *
 * Hermes has no `timeZoneName: 'longOffset'`, on which the time zone libraries rely. This module needs
 * only `Intl.DateTimeFormat.prototype.format` with a `timeZone` and numeric fields.
 */

/** No zone changes its offset and changes it back within this time. */
const OFFSET_CACHE_SPAN_MS = 7 * DAY_MS;

interface ZoneCache {
  formatter: Intl.DateTimeFormat;
  offsetsBySpan: Map<number, number>;
}

const zoneCaches = new Map<string, ZoneCache>();

function getZoneCache(timeZone: string): ZoneCache {
  let cache = zoneCaches.get(timeZone);
  if (cache === undefined) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
    cache = { formatter, offsetsBySpan: new Map() };
    zoneCaches.set(timeZone, cache);
  }
  return cache;
}

function measureOffsetMs({ formatter }: ZoneCache, timestamp: number): number {
  const digits = formatter.format(timestamp).match(/\d+/g) ?? [];
  const [month = 1, day, year = 0, hour = 0, minute, second] = digits.map(Number);
  // Some engines print midnight as hour 24.
  const localTime = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  return localTime - Math.floor(timestamp / SECOND_MS) * SECOND_MS;
}

function getSpanOffsetMs(cache: ZoneCache, spanIndex: number): number {
  const offsetMs =
    cache.offsetsBySpan.get(spanIndex) ?? measureOffsetMs(cache, spanIndex * OFFSET_CACHE_SPAN_MS);
  cache.offsetsBySpan.set(spanIndex, offsetMs);
  return offsetMs;
}

export function isKnownTimeZone(timeZone: string): boolean {
  try {
    getZoneCache(timeZone);
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Intl is a native call on a phone, so it is asked once per week of dates, except around a transition. */
export function getOffsetMs(timestamp: number, timeZone: string): number {
  if (timeZone === 'UTC') return 0;
  const cache = getZoneCache(timeZone);
  const spanIndex = Math.floor(timestamp / OFFSET_CACHE_SPAN_MS);
  const offsetMs = getSpanOffsetMs(cache, spanIndex);
  return offsetMs === getSpanOffsetMs(cache, spanIndex + 1) ? offsetMs : measureOffsetMs(cache, timestamp);
}

export function toLocalTime(timestamp: number, timeZone: string): number {
  return timestamp + getOffsetMs(timestamp, timeZone);
}

/** As in RFC 5545, a repeated local time is its first instance, and a skipped one moves forward. */
export function toTimestamp(localTime: number, timeZone: string): number {
  const withEarlierOffset = localTime - getOffsetMs(localTime - DAY_MS, timeZone);
  if (toLocalTime(withEarlierOffset, timeZone) === localTime) return withEarlierOffset;
  const withLaterOffset = localTime - getOffsetMs(localTime + DAY_MS, timeZone);
  return toLocalTime(withLaterOffset, timeZone) === localTime ? withLaterOffset : withEarlierOffset;
}
