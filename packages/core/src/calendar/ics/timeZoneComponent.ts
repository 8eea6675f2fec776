import ICAL from 'ical.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../limits';
import { DAYS_PER_WEEK, getDayOfMonth, getMonthIndex, getMonthStart, getWeekday } from '../days';
import { toIcalTime } from '../recurrence';
import { WEEKDAY_CODES } from '../repeatOptions';
import { getOffsetMs } from '../timeZones';

const FIRST_YEAR = 1970;

interface Transition {
  /** The wall-clock time just before the offset changes. */
  localTime: number;
  fromOffsetMs: number;
  toOffsetMs: number;
}

function findTransitions(timeZone: string, year: number): Transition[] {
  const transitions: Transition[] = [];
  for (let dayStart = Date.UTC(year, 0); dayStart < Date.UTC(year + 1, 0); dayStart += DAY_MS) {
    const fromOffsetMs = getOffsetMs(dayStart, timeZone);
    const toOffsetMs = getOffsetMs(dayStart + DAY_MS, timeZone);
    if (fromOffsetMs === toOffsetMs) continue;
    let timestamp = dayStart;
    while (getOffsetMs(timestamp, timeZone) === fromOffsetMs) timestamp += 15 * MINUTE_MS;
    transitions.push({ localTime: timestamp + fromOffsetMs, fromOffsetMs, toOffsetMs });
  }
  return transitions;
}

function createObservance({ localTime, fromOffsetMs, toOffsetMs }: Transition): ICAL.Component {
  const observance = new ICAL.Component(toOffsetMs > fromOffsetMs ? 'daylight' : 'standard');
  observance.addPropertyWithValue('dtstart', toIcalTime(localTime));
  observance.addPropertyWithValue('tzoffsetfrom', ICAL.UtcOffset.fromSeconds(fromOffsetMs / SECOND_MS));
  observance.addPropertyWithValue('tzoffsetto', ICAL.UtcOffset.fromSeconds(toOffsetMs / SECOND_MS));
  return observance;
}

/** States a transition as "the nth (or last) weekday of its month", the only form that Outlook reads. */
function createYearlyObservance(transition: Transition): ICAL.Component {
  const day = Math.floor(transition.localTime / DAY_MS);
  const monthIndex = getMonthIndex(day);
  const isLast = day + DAYS_PER_WEEK >= getMonthStart(monthIndex + 1);
  const position = isLast ? -1 : Math.ceil(getDayOfMonth(day) / DAYS_PER_WEEK);
  const start = toIcalTime(transition.localTime);
  const rule = `FREQ=YEARLY;BYMONTH=${start.month};BYDAY=${position}${WEEKDAY_CODES[getWeekday(day)]}`;

  const firstDayOfMonth = ICAL.Time.fromData({ year: FIRST_YEAR, month: start.month, day: 1 }).nthWeekDay(
    start.dayOfWeek(),
    position,
  );
  const localTime = Date.UTC(FIRST_YEAR, start.month - 1, firstDayOfMonth, start.hour, start.minute);
  const observance = createObservance({ ...transition, localTime });
  observance.addPropertyWithValue('rrule', ICAL.Recur.fromString(rule));
  return observance;
}

/** A VTIMEZONE with the rules that the zone has in `year`. */
export function createTimeZoneComponent(timeZone: string, year: number): ICAL.Component {
  const component = new ICAL.Component('vtimezone');
  component.addPropertyWithValue('tzid', timeZone);
  const transitions = findTransitions(timeZone, year);
  const offsetMs = getOffsetMs(Date.UTC(year + 1, 0), timeZone);
  const observances =
    transitions.length === 2
      ? transitions.map(createYearlyObservance)
      : [
          createObservance({
            localTime: Date.UTC(FIRST_YEAR, 0),
            fromOffsetMs: offsetMs,
            toOffsetMs: offsetMs,
          }),
        ];
  for (const observance of observances) component.addSubcomponent(observance);
  return component;
}
