import { router, useLocalSearchParams } from 'expo-router';
import { useStore } from 'zustand';

import { sharedFileStore } from '@/store/sharedFileStore';
import type { ExternalFile } from '@/types/files';

/** Opens an image in photo ID, and any other file in the licence form, which checks its type. */
export function openSharedFile(shareId: string, file: ExternalFile): void {
  sharedFileStore.setState({ [shareId]: file });
  const pathname = file.mimeType?.startsWith('image/') ? '/photo/identify' : '/licences/new';
  router.push({ pathname, params: { shareId } });
}

/** Returns the shared file that opened the current route, or `null` if none did. */
export function useSharedFile(): ExternalFile | null {
  const { shareId = '' } = useLocalSearchParams<{ shareId?: string }>();
  const files = useStore(sharedFileStore);
  return Object.hasOwn(files, shareId) ? (files[shareId] ?? null) : null;
}
