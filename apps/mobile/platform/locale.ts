import { useCalendars, useLocales } from 'expo-localization';
import { useMemo } from 'react';
import type { DeviceLocale } from '../services';

export function useDeviceLocale(): DeviceLocale {
  const [{ languageTag }] = useLocales();
  const [{ timeZone, firstWeekday, uses24hourClock }] = useCalendars();
  return useMemo(() => {
    const defaults = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions();
    return {
      languageTag,
      timeZone: timeZone ?? defaults.timeZone,
      // expo-localization counts from Sunday as 1.
      firstWeekday: (firstWeekday === null ? 1 : firstWeekday - 1) as DeviceLocale['firstWeekday'],
      uses24HourClock: uses24hourClock ?? !defaults.hour12,
    };
  }, [languageTag, timeZone, firstWeekday, uses24hourClock]);
}
