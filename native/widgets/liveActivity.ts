import { createLiveActivity, type LiveActivityFactory } from 'expo-widgets';
import { AppState } from 'react-native';

import { createDeepLink, SESSION_PATH } from '@/constants/links';
import type { LockScreen } from '@/types/lockScreen';

import { createLiveActivityProps, type LiveActivityProps } from './iosProps';
import { LiveActivityLayout } from './LiveActivityLayout';

/** The code that `start` throws when the user has turned Live Activities off. */
const DISABLED_ERROR_CODE = 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED';

let factory: LiveActivityFactory<LiveActivityProps> | undefined;

function getFactory(): LiveActivityFactory<LiveActivityProps> {
  factory ??= createLiveActivity('Session', LiveActivityLayout);
  return factory;
}

function isDisabledError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === DISABLED_ERROR_CODE;
}

/** The lock screen on iOS. */
export const liveActivity: LockScreen = {
  // iOS asks on the lock screen itself, below the first activity.
  requestPermission: async () => undefined,

  async showSession(session) {
    const props = createLiveActivityProps(session);
    const staleDate = new Date(session.staleAt);
    // ActivityKit also lists the activities of earlier processes.
    const [activity] = getFactory().getInstances();
    if (activity) return activity.update(props, staleDate);
    // ActivityKit refuses to start an activity from the background.
    if (AppState.currentState === 'background') return;
    try {
      getFactory().start(props, createDeepLink(SESSION_PATH), staleDate);
    } catch (error) {
      if (!isDisabledError(error)) throw error;
    }
  },

  async removeSession() {
    const activities = getFactory().getInstances();
    await Promise.all(activities.map((activity) => activity.end('immediate')));
  },
};
