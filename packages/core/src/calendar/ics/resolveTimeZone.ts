import windowsZones from 'cldr-core/supplemental/windowsZones.json';
import type ICAL from 'ical.js';
import { AppError } from '../../errors';
import { DAY_MS, SECOND_MS } from '../../limits';
import { toIcalTime } from '../recurrence';
import { getOffsetMs, isKnownTimeZone, toTimestamp } from '../timeZones';

const PROBE_INTERVAL_MS = 7 * DAY_MS;
const PROBE_COUNT = 53;

/** Unicode CLDR's principal IANA zone for each Windows zone name. */
const ZONES_BY_WINDOWS_NAME = new Map(
  windowsZones.supplemental.windowsZones.mapTimezones
    .filter(({ mapZone }) => mapZone._territory === '001')
    .map(({ mapZone }) => [mapZone._other.toLowerCase(), mapZone._type]),
);

export interface ResolvedTime {
  timestamp: number;
  timeZone: string;
}

/** Converts a local time that a file gives with a TZID. */
export type ResolveTime = (localTime: number, tzid: string) => ResolvedTime;

/** Accepts an IANA name, also behind a prefix such as /mozilla.org/20050126_1/, or a Windows name. */
export function findZoneByName(tzid: string): string | undefined {
  const segments = tzid.trim().split('/');
  const candidates = [
    ZONES_BY_WINDOWS_NAME.get(tzid.trim().toLowerCase()),
    ...[3, 2].map((segmentCount) => segments.slice(-segmentCount).join('/')),
  ];
  // Engines disagree on abbreviations such as EST and on offsets, so only Area/City and UTC count.
  return candidates.find(
    (name) => name !== undefined && /^(\w+\/.+|UTC|GMT)$/.test(name) && isKnownTimeZone(name),
  );
}

/** Finds the city in an Outlook display name such as "(UTC+01:00) Amsterdam, Berlin, Bern". */
function findZoneByCity(tzid: string): string | undefined {
  const words = tzid.split(/[,;()]/).map((word) => word.trim().replaceAll(' ', '_'));
  return [...ZONES_BY_WINDOWS_NAME.values()].find((zone) => words.includes(zone.split('/').at(-1) ?? zone));
}

function getDefinedOffsetMs(definition: ICAL.Timezone, localTime: number): number {
  return definition.utcOffset(toIcalTime(localTime)) * SECOND_MS;
}

/** The IANA zone that agrees best with a VTIMEZONE in the year from `localTime`, and exactly at that time. */
function findZoneByOffsets(definition: ICAL.Timezone, localTime: number, preferredZones: string[]): string {
  const probes = Array.from({ length: PROBE_COUNT }, (_, index) => {
    const probeTime = localTime + index * PROBE_INTERVAL_MS;
    const offsetMs = getDefinedOffsetMs(definition, probeTime);
    return { timestamp: probeTime - offsetMs, offsetMs };
  });
  let best = { zone: 'UTC', matchCount: 0 };
  for (const zone of [...preferredZones, ...ZONES_BY_WINDOWS_NAME.values()].filter(isKnownTimeZone)) {
    const isMatch = ({ timestamp, offsetMs }: (typeof probes)[number]): boolean =>
      getOffsetMs(timestamp, zone) === offsetMs;
    const matchCount = probes.slice(0, 1).every(isMatch) ? probes.filter(isMatch).length : 0;
    if (matchCount === PROBE_COUNT) return zone;
    if (matchCount > best.matchCount) best = { zone, matchCount };
  }
  return best.zone;
}

export function createTimeResolver(
  definitions: ReadonlyMap<string, ICAL.Timezone>,
  defaultZone: string,
): ResolveTime {
  const namedZones = new Map<string, string | undefined>();
  const matchedZones = new Map<string, string>();

  return (localTime, tzid) => {
    const definition = definitions.get(tzid);
    if (!namedZones.has(tzid)) {
      namedZones.set(tzid, findZoneByName(tzid) ?? (definition ? undefined : findZoneByCity(tzid)));
    }
    const namedZone = namedZones.get(tzid);
    if (namedZone) return { timestamp: toTimestamp(localTime, namedZone), timeZone: namedZone };
    if (!definition)
      throw new AppError('event-time-zone-unknown', 'A TZID has no known name and no VTIMEZONE');

    const cacheKey = `${new Date(localTime).getUTCFullYear()} ${tzid}`;
    const timeZone =
      matchedZones.get(cacheKey) ??
      findZoneByOffsets(definition, localTime, [findZoneByCity(tzid) ?? defaultZone, defaultZone]);
    matchedZones.set(cacheKey, timeZone);
    return { timestamp: localTime - getDefinedOffsetMs(definition, localTime), timeZone };
  };
}
