import { create } from 'zustand';

import type { ExternalFile } from '@/types/files';

/**
 * Files shared from other apps, by share id. A route gets the id and never the URI, so that a deep
 * link cannot make the app read an arbitrary file.
 */
export const sharedFileStore = create<Record<string, ExternalFile>>(() => ({}));
