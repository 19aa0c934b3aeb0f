import { createFakeTrackRecorder } from '../createFakeTrackRecorder';

const STORAGE_KEY = 'drift-recording';

const recorder = createFakeTrackRecorder(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null'));
recorder.subscribe(() =>
  localStorage.setItem(STORAGE_KEY, JSON.stringify(recorder.getRecording())),
);

let isGranted = true;

export function setDriftPermission(permission: 'granted' | 'denied'): void {
  isGranted = permission === 'granted';
}

/** Keeps its recording across a reload. The dev controls supply its fixes and its permission. */
export const browserTrackRecorder: typeof recorder = {
  ...recorder,
  startRecording: async (...args) => (isGranted ? recorder.startRecording(...args) : 'denied'),
};
