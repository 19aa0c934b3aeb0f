import { createStore } from 'zustand';

import type { LocationFix, TrackRecorder, TrackRecording } from '@/types/trackRecorder';

/** A recorder without a receiver. `addFixes` delivers fixes as the system would. */
export function createFakeTrackRecorder(initialRecording: TrackRecording | null = null) {
  const store = createStore(() => ({ recording: initialRecording, isRunning: false }));
  const recorder: TrackRecorder = {
    async startRecording(tripId) {
      const { recording } = store.getState();
      store.setState({
        isRunning: true,
        recording: recording?.tripId === tripId ? recording : { tripId, fixes: [] },
      });
      return 'started';
    },
    stopRecording: async () => store.setState({ isRunning: false }),
    clearRecording: () => store.setState({ recording: null }),
    getRecording: () => store.getState().recording,
    subscribe: store.subscribe,
  };

  function addFixes(fixes: LocationFix[]): void {
    const { recording, isRunning } = store.getState();
    if (recording && isRunning)
      store.setState({ recording: { ...recording, fixes: [...recording.fixes, ...fixes] } });
  }
  return { ...recorder, addFixes };
}
