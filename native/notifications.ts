import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { NOTIFICATION_KINDS, type Notifications } from '@/types/notifications';
import { SECOND_MS } from '@/utils/time';

/** iOS truncates a trigger date to seconds, and throws unless it is then in the future. */
const MIN_TRIGGER_DELAY_MS = 5 * SECOND_MS;

// Without a handler, a notification that is due while the app is in the foreground is dropped.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** On Android 13 and later, `granted` ignores whether the app's notifications are switched off. */
function isGranted({ status }: NotificationPermissionsStatus): boolean {
  return status === 'granted';
}

export const notifications: Notifications = {
  hasPermission: () => getPermissionsAsync().then(isGranted),

  requestPermission: () =>
    requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }).then(isGranted),

  async listIds() {
    const pending = await getAllScheduledNotificationsAsync();
    const displayed = (await getPresentedNotificationsAsync()).map(({ request }) => request);
    // On Android the list includes the ongoing notifications of the session and of Drift.
    return [...pending, ...displayed]
      .map(({ identifier }) => identifier)
      .filter((id) => NOTIFICATION_KINDS.some((kind) => id.startsWith(`${kind}:`)));
  },

  async scheduleNotification({ id, kind, deliverAt, title, body, path, channelName }) {
    if (Platform.OS === 'android') {
      const importance = AndroidImportance.DEFAULT;
      await setNotificationChannelAsync(kind, { name: channelName, importance });
    }
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { path }, sound: true },
      trigger: {
        type: SchedulableTriggerInputTypes.DATE,
        date: Math.max(deliverAt, Date.now() + MIN_TRIGGER_DELAY_MS),
        channelId: kind,
      },
    });
  },

  async removeNotification(id) {
    await cancelScheduledNotificationAsync(id);
    await dismissNotificationAsync(id);
  },
};
