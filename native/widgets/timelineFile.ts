import { File, Paths } from 'expo-file-system';

import { TIMELINE_FILE_NAME } from '@/constants/widget';
import type { WidgetEntry } from '@/types/widget';

import { fileStore } from '../fileStore';

export function writeTimelineFile(entries: WidgetEntry[]): Promise<void> {
  const bytes = new TextEncoder().encode(JSON.stringify(entries));
  return fileStore.writeBytes(TIMELINE_FILE_NAME, bytes);
}

export async function readTimelineFile(): Promise<WidgetEntry[]> {
  const file = new File(Paths.document, TIMELINE_FILE_NAME);
  return file.exists ? JSON.parse(await file.text()) : [];
}
