import type { CalendarEvent } from '@waxwing/core/calendar/schema';
import { getDeviceTimeZone } from '@waxwing/core/calendar/timeZones';
import { HOUR_MS } from '@waxwing/core/limits';
import pLimit from 'p-limit';
import type { SessionContext } from '../sessionContext';
import type { SettingsFeature } from '../settings/settingsFeature';
import type { Collection } from '../sync/collection';
import type { EventIndex } from './eventIndex';
import { planReminders, REMINDER_ID_PREFIX } from './reminderPlan';

/** iOS keeps only this many pending notifications per app. */
const MAX_PENDING_NOTIFICATIONS = 64;
/** Lets a burst of changes, such as an import, cause one refresh. */
const REFRESH_DELAY_MS = 300;

export interface Reminders {
  /** Makes the pending notifications match the calendar. Call it when the permission or the time zone may have changed. */
  refresh(): Promise<void>;
}

export function createReminders(
  context: SessionContext & { settings: SettingsFeature },
  events: Collection<CalendarEvent>,
  index: EventIndex,
): Reminders {
  const { services, identity, settings } = context;
  const { notifications, clock } = services;
  /** What each notification held when this session scheduled it. */
  let scheduledContents = new Map<string, string>();
  const runExclusively = pLimit(1);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function applyPlan(isEnabled: boolean): Promise<void> {
    const pendingIds = await notifications.getScheduledIds();
    const reminderIds = pendingIds.filter((id) => id.startsWith(REMINDER_ID_PREFIX));
    const maxCount = MAX_PENDING_NOTIFICATIONS - (pendingIds.length - reminderIds.length);
    const options = {
      memberId: identity.memberId,
      now: clock.now(),
      timeZone: getDeviceTimeZone(),
      maxCount,
    };
    const plan = isEnabled ? planReminders(index, options) : [];
    const contents = new Map(plan.map((reminder) => [reminder.id, JSON.stringify(reminder)]));

    for (const id of reminderIds) if (!contents.has(id)) await notifications.cancel(id);
    for (const reminder of plan) {
      const isCurrent =
        reminderIds.includes(reminder.id) && scheduledContents.get(reminder.id) === contents.get(reminder.id);
      if (!isCurrent) await notifications.schedule(reminder);
    }
    scheduledContents = contents;
  }

  async function refresh(): Promise<void> {
    await Promise.all([events.waitUntilLoaded(), settings.waitUntilLoaded()]);
    await runExclusively(async () => {
      if (isStopped) return;
      await applyPlan(
        settings.store.getState().notifyReminders && (await notifications.getPermission()) === 'granted',
      );
    });
  }

  function scheduleRefresh(delayMs: number): void {
    clearTimeout(timer);
    if (isStopped) return;
    timer = setTimeout(() => {
      scheduleRefresh(HOUR_MS);
      context.runInBackground('Scheduling reminders', refresh);
    }, delayMs);
  }

  events.subscribe(() => scheduleRefresh(REFRESH_DELAY_MS));
  settings.store.subscribe(() => scheduleRefresh(REFRESH_DELAY_MS));
  scheduleRefresh(REFRESH_DELAY_MS);

  context.onStop(async () => {
    isStopped = true;
    clearTimeout(timer);
    await runExclusively(() => undefined);
  });
  context.onErase(async () => {
    await applyPlan(false);
    await notifications.dismiss((data) => 'eventId' in data);
  });
  return { refresh };
}
