import { create } from 'zustand';

import type { AccessNeeds } from '@/types/ports';

/** What the phone's own accessibility settings ask for. */
export const systemStore = create<AccessNeeds>(() => ({
  highContrast: false,
  reducedMotion: false,
}));
