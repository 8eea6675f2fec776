import type { AutoReplyForm } from '@waxwing/core/mail/autoReply';
import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

const DEFAULT_DAY_COUNT = 7;

export function getDefaultEndTime(startAt: number): number {
  return endOfDay(addDays(startAt, DEFAULT_DAY_COUNT - 1)).getTime();
}

/** An auto-reply that has ended keeps its text, and gets new dates. */
export function toAutoReplyForm(saved: AutoReplyForm | undefined, now: number): AutoReplyForm {
  if (saved && (saved.endAt === null || saved.endAt >= now)) {
    const { isEnabled, text, startAt, endAt } = saved;
    return { isEnabled, text, startAt, endAt };
  }
  const startAt = startOfDay(now).getTime();
  return { isEnabled: false, text: saved?.text ?? '', startAt, endAt: getDefaultEndTime(startAt) };
}
