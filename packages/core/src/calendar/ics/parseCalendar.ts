import ICAL from 'ical.js';
import { groupBy } from '../../arrays';
import { decodeFileText } from '../../decodeFileText';
import { AppError, getErrorCode, type ErrorCode } from '../../errors';
import { validateEventFields } from '../event';
import type { EventFields } from '../schema';
import { excludeOccurrence, setOverride } from '../seriesEdits';
import { alignToSeries, readEventComponent, type EventComponent, type ReadContext } from './readEvent';
import { createTimeResolver, findZoneByName } from './resolveTimeZone';

/** A real VTIMEZONE with a name that Intl does not know has two or three yearly rules. */
const MAX_TIME_ZONE_RULES = 10;
const MAX_TITLE_PREVIEW_LENGTH = 80;
const TAB = 0x09;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;

export interface SkippedEvent {
  title: string;
  reason: ErrorCode;
}

/** A file split into its VEVENTs, so that a damaged one affects no other and a large file is read in slices. */
export interface CalendarFile {
  method: string | null;
  eventTexts: string[];
  context: ReadContext;
}

function findComponentTexts(text: string, name: string): string[] {
  const endPattern = new RegExp(`^END:${name}$`, 'im');
  return text
    .split(new RegExp(`^BEGIN:${name}$`, 'im'))
    .slice(1)
    .map((part) => {
      const endIndex = part.search(endPattern);
      // A component without its end stays unterminated, and ical.js refuses it.
      return `BEGIN:${name}${endIndex === -1 ? part : `${part.slice(0, endIndex)}END:${name}`}`;
    });
}

function findPropertyValue(text: string, name: string): string | undefined {
  return new RegExp(`^${name}(?:;[^:\\n]*)?:(.*)$`, 'im').exec(text)?.[1]?.trim();
}

function parseComponent(text: string): ICAL.Component | AppError {
  try {
    return ICAL.Component.fromString(text);
  } catch (cause) {
    return new AppError('event-unreadable', 'ical.js refused a component', {}, { cause });
  }
}

/** ical.js expands a zone's rules without a bound, so only yearly transitions are accepted. */
function hasBoundedRules(zoneText: string): boolean {
  const rules = zoneText.match(/^RRULE.*$/gim) ?? [];
  const isYearly = (rule: string): boolean =>
    /FREQ=YEARLY/i.test(rule) && /BYMONTH=\d/i.test(rule) && !/BY(SECOND|MINUTE|HOUR|MONTH)=\d+,/i.test(rule);
  return rules.length <= MAX_TIME_ZONE_RULES && rules.every(isYearly);
}

function readTimeZones(text: string): Map<string, ICAL.Timezone> {
  const zones = findComponentTexts(text, 'VTIMEZONE')
    .filter(hasBoundedRules)
    .map(parseComponent)
    .filter((component) => component instanceof ICAL.Component)
    .filter((component) => component.getAllSubcomponents().length > 0)
    .map((component) => new ICAL.Timezone(component));
  return new Map(zones.map((zone) => [zone.tzid, zone]));
}

/** Lines are folded by byte count, which can split a character, so they are unfolded before decoding. */
export function decodeCalendarFile(bytes: Uint8Array): string {
  const unfolded = new Uint8Array(bytes.length);
  let length = 0;
  for (const byte of bytes) {
    if ((byte === SPACE || byte === TAB) && unfolded[length - 1] === LINE_FEED) {
      length -= unfolded[length - 2] === CARRIAGE_RETURN ? 2 : 1;
    } else {
      unfolded[length++] = byte;
    }
  }
  return decodeFileText(unfolded.subarray(0, length));
}

/** `defaultZone` is the zone of times that name none, unless the file has X-WR-TIMEZONE. */
export function openCalendarFile(fileText: string, defaultZone: string): CalendarFile {
  const unfolded = fileText.replace(/\r+\n?/g, '\n').replace(/\n[ \t]/g, '');
  const text = unfolded
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n');
  if (!/BEGIN:VCALENDAR/i.test(text)) {
    throw new AppError('calendar-file-unreadable', 'The text has no BEGIN:VCALENDAR');
  }
  const fileZone = findZoneByName(findPropertyValue(text, 'X-WR-TIMEZONE') ?? '') ?? defaultZone;
  return {
    method: findPropertyValue(text, 'METHOD')?.toUpperCase() ?? null,
    eventTexts: findComponentTexts(text, 'VEVENT'),
    context: { defaultZone: fileZone, resolveTime: createTimeResolver(readTimeZones(text), fileZone) },
  };
}

export function readEventText(eventText: string, context: ReadContext): EventComponent | SkippedEvent {
  try {
    return readEventComponent(ICAL.Component.fromString(eventText), context);
  } catch (error) {
    const title = (findPropertyValue(eventText, 'SUMMARY') ?? '').slice(0, MAX_TITLE_PREVIEW_LENGTH);
    return { title, reason: error instanceof AppError ? error.code : 'event-unreadable' };
  }
}

export function isSkippedEvent(result: object): result is SkippedEvent {
  return 'reason' in result;
}

export function groupByUid(components: readonly EventComponent[]): EventComponent[][] {
  return [...groupBy(components, ({ uid }) => uid).values()];
}

/** Applies a VEVENT that has a RECURRENCE-ID to its series. */
export function applyOccurrenceComponent(event: EventFields, component: EventComponent): EventFields {
  const { recurrenceId, fields } = component;
  if (recurrenceId === null) return event;
  const originalStartAt = alignToSeries(recurrenceId, event);
  if (component.isCancelled) return excludeOccurrence(event, originalStartAt);
  if (fields === null) return event;

  return setOverride(event, originalStartAt, { ...fields, title: fields.title || event.title });
}

/** Joins the VEVENTs of one UID into one record. Of several versions, the highest SEQUENCE wins. */
export function assembleEvent(group: readonly EventComponent[]): EventFields | SkippedEvent {
  const components = [...group].sort((first, second) => first.sequence - second.sequence);
  const title = components[0]?.title ?? '';
  const master = components.filter(({ recurrenceId }) => recurrenceId === null).at(-1)?.fields;
  const firstOccurrence = components.find(({ fields }) => fields !== null)?.fields;
  const base = master ?? (firstOccurrence && { ...firstOccurrence, additionalStartAts: [], isPartial: true });
  if (!base) return { title, reason: 'event-unreadable' };
  try {
    return validateEventFields(components.reduce(applyOccurrenceComponent, base));
  } catch (error) {
    return { title, reason: getErrorCode(error) };
  }
}
