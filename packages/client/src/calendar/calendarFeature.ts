import type { SessionContext } from '../sessionContext';

export type CalendarFeature = Record<string, never>;

export function createCalendarFeature(_context: SessionContext): CalendarFeature {
  return {};
}
