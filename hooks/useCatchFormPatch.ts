import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { catchFormStore, type CatchFormPatch } from '@/store/catchFormStore';

/** Returns to the open catch form, or replaces this screen with a new one, and applies `patch` to it. */
export function fillCatchForm(patch: CatchFormPatch): void {
  catchFormStore.setState({ pendingPatch: patch });
  const { editedCatchId: id } = catchFormStore.getState();
  router.dismissTo(id ? { pathname: '/catch/edit/[id]', params: { id } } : '/catch/new');
}

/** The form's side of `fillCatchForm`. */
export function useCatchFormPatch(
  editedCatchId: string | null,
  onPatch: (patch: CatchFormPatch) => void,
): void {
  const pendingPatch = useStore(catchFormStore, (state) => state.pendingPatch);
  const isFocused = useIsFocused();
  const applyPatch = useEffectEvent(onPatch);

  useEffect(() => {
    catchFormStore.setState({ editedCatchId });
    return () => catchFormStore.setState({ editedCatchId: null });
  }, [editedCatchId]);

  useEffect(() => {
    if (!pendingPatch || !isFocused) return;
    catchFormStore.setState({ pendingPatch: null });
    applyPatch(pendingPatch);
  }, [pendingPatch, isFocused]);
}
