import type {
  NotificationData,
  NotificationService,
  PermissionStatus,
  ScheduledNotification,
} from '@waxwing/client/services';

export interface NotificationRecorder extends NotificationService {
  pushToken: string;
  permission: PermissionStatus;
  /** What the user chooses when asked. */
  permissionAnswer: 'granted' | 'denied';
  scheduled: Map<string, ScheduledNotification>;
  /** The notification centre. A test adds to it, and `dismiss` removes from it. */
  delivered: NotificationData[];
  simulateTap(data: NotificationData): void;
}

export function createNotificationRecorder(pushToken: string): NotificationRecorder {
  const tapListeners = new Set<(data: NotificationData) => void>();
  let missedTap: NotificationData | undefined;
  const recorder: NotificationRecorder = {
    pushToken,
    permission: 'granted',
    permissionAnswer: 'granted',
    scheduled: new Map(),
    delivered: [],
    getPermission: async () => recorder.permission,
    async requestPermission() {
      if (recorder.permission === 'undetermined') recorder.permission = recorder.permissionAnswer;
      return recorder.permission;
    },
    getPushToken: async () => recorder.pushToken,
    schedule: async (notification) => void recorder.scheduled.set(notification.id, notification),
    cancel: async (id) => void recorder.scheduled.delete(id),
    getScheduledIds: async () => [...recorder.scheduled.keys()],
    async dismiss(matches) {
      recorder.delivered = recorder.delivered.filter((data) => !matches(data));
    },
    subscribeToTaps(listener) {
      if (missedTap) listener(missedTap);
      missedTap = undefined;
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    simulateTap(data) {
      if (tapListeners.size === 0) missedTap = data;
      for (const listener of tapListeners) listener(data);
    },
  };
  return recorder;
}
