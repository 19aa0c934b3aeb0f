import {
  AndroidImportance,
  dismissNotificationAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import { SESSION_PATH } from '@/constants/links';
import type { LockScreen } from '@/types/lockScreen';

import { notifications } from './notifications';

const NOTIFICATION_ID = 'running-session';
const CHANNEL_ID = 'running-session';

/** The lock screen on Android. */
export const ongoingNotification: LockScreen = {
  async requestPermission() {
    if (!(await notifications.hasPermission())) await notifications.requestPermission();
  },

  async showSession({ title, startText, body, channelName }) {
    if (!(await notifications.hasPermission())) return;
    // Lock screens hide channels below the default importance, so this one is muted instead.
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: AndroidImportance.DEFAULT,
      sound: null,
      enableVibrate: false,
      showBadge: false,
    });
    await scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: {
        title,
        subtitle: startText,
        body,
        data: { path: SESSION_PATH },
        sticky: true,
        autoDismiss: false,
        sound: false,
      },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  removeSession: () => dismissNotificationAsync(NOTIFICATION_ID),
};
