import { getTintForKey, type ColorPair, type Theme } from '@waxwing/ui';
import type { CalendarItem } from './calendarItem.model';

/** An event takes its tint from its title, so that a series has one colour in every view. */
export function getItemColors({ status, title }: CalendarItem, { tints, tones }: Theme): ColorPair {
  return status === 'task' ? tones.neutral : tints[getTintForKey(title)];
}
