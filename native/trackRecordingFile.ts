import { File, Paths } from 'expo-file-system';

import type { LocationFix, TrackRecording } from '@/types/trackRecorder';

/** The first line is the trip id, and each further line is one fix as JSON. */
const openFile = () => new File(Paths.document, 'drift-recording.txt');

export function readRecordingFile(): TrackRecording | null {
  const file = openFile();
  if (!file.exists) return null;
  const [tripId, ...lines] = file.textSync().split('\n');
  // A line is incomplete if the process was killed while writing it.
  const fixes = lines
    .filter((line) => line.endsWith('}'))
    .map((line): LocationFix => JSON.parse(line));
  return tripId ? { tripId, fixes } : null;
}

export function createRecordingFile(tripId: string): void {
  const file = openFile();
  file.create({ overwrite: true });
  file.write(tripId);
}

export function appendToRecordingFile(fix: LocationFix): void {
  openFile().write(`\n${JSON.stringify(fix)}`, { append: true });
}

export function deleteRecordingFile(): void {
  const file = openFile();
  if (file.exists) file.delete();
}
