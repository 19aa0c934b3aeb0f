import { create } from 'zustand';

import type { SyncActivity } from '@/types/sync';

interface SyncState extends SyncActivity {
  /** `null` while nobody is signed in. */
  requestSync: (() => void) | null;
}

export const syncStore = create<SyncState>(() => ({
  records: 'idle',
  media: 'idle',
  requestSync: null,
}));
