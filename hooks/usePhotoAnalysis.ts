import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { analyzePhoto } from '@/services/photo/analyzePhoto';
import { learnFromCatchPhotos, listPhotoExamples } from '@/services/photo/photoExamples';
import type { PixelRect, UprightPhoto } from '@/types/photoAnalysis';

import { LOCAL_QUERY_OPTIONS } from './localQueryOptions';
import { usePhone } from './usePhone';

/**
 * Analyzes `frame` of `photo`. The examples are read once with it, so that a result never reorders
 * while it is being read. `storedKey` keeps a saved catch's photo from being its own example.
 */
export function usePhotoAnalysis(photo: UprightPhoto, frame: PixelRect, storedKey: string | null) {
  const phone = usePhone();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['photoAnalysis', photo.uri, frame, storedKey],
    async queryFn() {
      try {
        const analysis = await analyzePhoto(phone, photo, frame);
        return { analysis, examples: await listPhotoExamples(phone.db, storedKey) };
      } catch (error) {
        phone.crashes.record(error);
        throw error;
      }
    },
    gcTime: 0,
  });
}

/** Learns from the angler's catch photos while the screen has focus and `isIdle` holds. */
export function usePhotoLearning(isIdle: boolean): void {
  const phone = usePhone();
  useFocusEffect(
    useCallback(() => {
      if (!isIdle) return undefined;
      const controller = new AbortController();
      learnFromCatchPhotos(phone, controller.signal).catch(phone.crashes.record);
      return () => controller.abort();
    }, [isIdle, phone]),
  );
}
