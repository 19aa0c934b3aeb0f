import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { createStore } from 'zustand';

import type { LocationFix, TrackRecorder } from '@/types/trackRecorder';
import { SECOND_MS } from '@/utils/time';

import {
  appendToRecordingFile,
  createRecordingFile,
  deleteRecordingFile,
  readRecordingFile,
} from './trackRecordingFile';

const TASK_NAME = 'drift-recording';
const FIX_INTERVAL_MS = 5 * SECOND_MS;
/** iOS ignores `timeInterval` and reports every second. */
const MIN_FIX_SPACING_MS = 0.9 * FIX_INTERVAL_MS;
/** About 24 hours, after which a forgotten recording stops draining the battery. */
const MAX_FIX_COUNT = 17_280;

const store = createStore(() => ({ recording: readRecordingFile() }));

function toLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  // An unknown accuracy or speed is negative on iOS and zero on Android.
  const toReading = (value: number | null) => (value !== null && value > 0 ? value : null);
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    t: Math.round(timestamp),
    accuracyM: toReading(coords.accuracy),
    speedMs: toReading(coords.speed),
  };
}

async function stopRecording(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))
    await Location.stopLocationUpdatesAsync(TASK_NAME);
}

// Defined at module scope and independent of React and the database, for a headless start.
defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
  const { recording } = store.getState();
  if (!recording) return;
  if (recording.fixes.length >= MAX_FIX_COUNT) return stopRecording();

  const fixes = [...recording.fixes];
  // An error event has no locations, and shows in the app as a lost signal.
  for (const fix of (data?.locations ?? []).map(toLocationFix)) {
    if (fix.t - (fixes.at(-1)?.t ?? 0) < MIN_FIX_SPACING_MS) continue;
    appendToRecordingFile(fix);
    fixes.push(fix);
  }
  if (fixes.length > recording.fixes.length) store.setState({ recording: { ...recording, fixes } });
});

export const trackRecorder: TrackRecorder = {
  async startRecording(tripId, notification) {
    // Updates that start in the foreground continue in the background with this permission alone.
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return 'denied';
    if (!(await Location.hasServicesEnabledAsync())) return 'unavailable';

    await Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.Highest,
      activityType: Location.ActivityType.OtherNavigation,
      timeInterval: FIX_INTERVAL_MS,
      distanceInterval: 0,
      // iOS would otherwise take a slow drift for standing still.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: notification.title,
        notificationBody: notification.body,
        killServiceOnDestroy: false,
      },
    });
    if (store.getState().recording?.tripId !== tripId) {
      createRecordingFile(tripId);
      store.setState({ recording: { tripId, fixes: [] } });
    }
    return 'started';
  },

  stopRecording,

  clearRecording() {
    deleteRecordingFile();
    store.setState({ recording: null });
  },

  getRecording: () => store.getState().recording,

  subscribe(onChange) {
    // Rendering for each fix would waste battery behind a locked screen.
    const notifyIfActive = () => {
      if (AppState.currentState === 'active') onChange();
    };
    const unsubscribe = store.subscribe(notifyIfActive);
    const appStateSubscription = AppState.addEventListener('change', notifyIfActive);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
