import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isSignedIn } from '@/services/phone';
import { deleteReleasedMedia } from '@/services/sync/deleteReleasedMedia';
import { startAutoSync } from '@/services/sync/startAutoSync';
import { syncStore } from '@/store/syncStore';

import { usePhone } from './usePhone';

/** Keeps the signed-in account in sync while mounted, and reports progress to `syncStore`. */
export function useAutoSync(): void {
  const phone = usePhone();

  useEffect(() => {
    if (!isSignedIn(phone)) return undefined;
    const { requestSync, stopSync } = startAutoSync(phone, syncStore.setState);
    syncStore.setState({ requestSync });
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
      if (isFocused) requestSync();
    });
    return () => {
      unsubscribeFromFocus();
      stopSync();
      syncStore.setState(syncStore.getInitialState());
    };
  }, [phone]);

  useEffect(() => void deleteReleasedMedia(phone).catch(phone.crashes.record), [phone]);
}
