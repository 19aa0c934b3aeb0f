import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { photoResultStore } from '@/store/photoResultStore';
import type { PhotoResult } from '@/types/photoAnalysis';

/** Opens a photo screen from the catch form, starting on the form's photo if it has one. */
export function openPhotoScreen(screen: 'identify' | 'measure', photoKey: string | null): void {
  router.push({
    pathname: `/photo/${screen}`,
    params: { returnTo: 'form', ...(photoKey && { photoKey }) },
  });
}

/** Returns a function that fills the catch form that opened this screen, or else a new one. */
export function useSendPhotoResult() {
  const { returnTo } = useLocalSearchParams<{ returnTo?: string }>();
  return (result: PhotoResult) => {
    photoResultStore.setState({ result });
    if (returnTo === 'form' && router.canGoBack()) router.back();
    else router.replace('/catch/new');
  };
}

/** Calls `onResult` once when the catch form gains focus after a photo screen sent a result. */
export function useReceivePhotoResult(onResult: (result: PhotoResult) => unknown): void {
  const isFocused = useIsFocused();
  const handleResult = useEffectEvent(onResult);
  useEffect(() => {
    const { result } = photoResultStore.getState();
    if (!isFocused || !result) return;
    photoResultStore.setState({ result: null });
    handleResult(result);
  }, [isFocused]);
}
