import { createStore } from 'zustand';

import type { PhotoResult } from '@/types/photoAnalysis';

/** Holds a result from a photo screen until the catch form takes it. */
export const photoResultStore = createStore<{ result: PhotoResult | null }>(() => ({
  result: null,
}));
