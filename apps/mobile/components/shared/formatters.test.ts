import { describe, expect, it } from 'vitest';
import type { DeviceLocale } from '../../services';
import { createFormatters, type Formatters } from './formatters';

const NOW = new Date(2027, 0, 12, 10, 0).getTime();

function createTestFormatters(locale: Partial<DeviceLocale> = {}): Formatters {
  return createFormatters(
    { languageTag: 'en-GB', timeZone: 'UTC', firstWeekday: 1, uses24HourClock: true, ...locale },
    { now: () => NOW },
  );
}

describe('formatListTime', () => {
  it.each([
    [new Date(2027, 0, 12, 0, 5), '00:05'],
    [new Date(2027, 0, 11, 23, 59), 'Yesterday'],
    [new Date(2027, 0, 6), 'Wed'],
    [new Date(2027, 0, 5), '5 Jan'],
    [new Date(2026, 11, 24), '24 Dec 2026'],
  ])('formats %s as %s', (time, expected) => {
    expect(createTestFormatters().formatListTime(time)).toBe(expected);
  });
});

describe('formatTime', () => {
  it("follows the device's clock setting over the locale's default", () => {
    const { formatTime } = createTestFormatters({ languageTag: 'en-US', uses24HourClock: true });

    expect(formatTime(new Date(2027, 0, 12, 17, 30))).toBe('17:30');
  });
});

describe('formatSize', () => {
  it.each([
    [0, '0 B'],
    [98_500, '96 KB'],
    [2 ** 20 - 1, '1 MB'],
    [1.4 * 2 ** 20, '1.4 MB'],
    [412.4 * 2 ** 20, '412 MB'],
    [15 * 2 ** 30, '15 GB'],
  ])('formats %d bytes as %s', (sizeBytes, expected) => {
    expect(createTestFormatters().formatSize(sizeBytes)).toBe(expected);
  });

  it("uses the locale's decimal separator", () => {
    expect(createTestFormatters({ languageTag: 'de-DE' }).formatSize(1.5 * 2 ** 20)).toBe('1,5 MB');
  });
});
