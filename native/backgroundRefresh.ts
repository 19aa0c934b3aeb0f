import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { Ports } from '@/types/ports';

import { registerAndroidWidgetTask } from './widgets/androidWidget';

const TASK_NAME = 'device-refresh';
/** The shortest interval that either system accepts. iOS runs the task when it chooses. */
const INTERVAL_MINUTES = 15;

/** Must be called while the entry module is evaluated, because a headless start renders nothing. */
export const registerBackgroundRefresh: Ports['registerBackgroundRefresh'] = (refresh) => {
  if (Platform.OS === 'android') registerAndroidWidgetTask(refresh);
  defineTask(TASK_NAME, async () => {
    await refresh();
    return BackgroundTaskResult.Success;
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
};
