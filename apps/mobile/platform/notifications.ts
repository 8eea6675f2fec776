import type { NotificationData, NotificationService, PermissionStatus } from '@waxwing/client/services';
import { SECOND_MS } from '@waxwing/core/limits';
import { ANDROID_MESSAGES_CHANNEL_ID } from '@waxwing/core/push';
import * as Notifications from 'expo-notifications';

const REMINDERS_CHANNEL_ID = 'reminders';
/** iOS truncates a date to seconds and rejects one that has passed. Android drops it. */
const MIN_SCHEDULE_DELAY_MS = 2 * SECOND_MS;

/** Android asks for the permission only once a channel exists. On iOS this does nothing. */
async function createChannels(): Promise<void> {
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(ANDROID_MESSAGES_CHANNEL_ID, {
    name: 'Messages',
    importance,
  });
  await Notifications.setNotificationChannelAsync(REMINDERS_CHANNEL_ID, { name: 'Reminders', importance });
}

function toPermissionStatus({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function isPush(
  trigger: Notifications.NotificationTrigger,
): trigger is Notifications.PushNotificationTrigger {
  return trigger !== null && 'type' in trigger && trigger.type === 'push';
}

/** A push that did not come through Expo's service has its data in the trigger. */
function getData({ request: { content, trigger } }: Notifications.Notification): NotificationData {
  const pushData = isPush(trigger) ? (trigger.payload ?? trigger.remoteMessage?.data) : undefined;
  const entries = Object.entries({ ...pushData, ...content.data });
  return Object.fromEntries(
    entries.filter((entry): entry is [string, string] => typeof entry[1] === 'string'),
  );
}

function subscribeToTaps(listener: (data: NotificationData) => void): () => void {
  function reportTap({ notification }: Notifications.NotificationResponse): void {
    // The module keeps the last tap, which the next subscriber would receive again.
    Notifications.clearLastNotificationResponse();
    listener(getData(notification));
  }

  const missedResponse = Notifications.getLastNotificationResponse();
  if (missedResponse) reportTap(missedResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
}

export function createNotificationService(): NotificationService {
  Notifications.setNotificationHandler({
    // While the app is open its badges announce new messages, and only reminders interrupt.
    async handleNotification({ request }) {
      const isShown = !isPush(request.trigger);
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannels();
      return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
    },
    async getPushToken() {
      await createChannels();
      return String((await Notifications.getDevicePushTokenAsync()).data);
    },
    async schedule({ id, title, body, fireAt, data }) {
      await createChannels();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: Math.max(fireAt, Date.now() + MIN_SCHEDULE_DELAY_MS),
          channelId: REMINDERS_CHANNEL_ID,
        },
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    getScheduledIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    async dismiss(matches) {
      for (const notification of await Notifications.getPresentedNotificationsAsync()) {
        if (matches(getData(notification)))
          await Notifications.dismissNotificationAsync(notification.request.identifier);
      }
    },
    subscribeToTaps,
  };
}
