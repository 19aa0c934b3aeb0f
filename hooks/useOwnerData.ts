import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import {
  createOwnerManager,
  getCurrentDatabaseName,
  type OwnerManager,
} from '@/services/account/ownerManager';
import type { Phone } from '@/services/phone';
import { accountRepository, accountStore } from '@/store/accountStore';
import { catchFormStore } from '@/store/catchFormStore';
import { settingsStore } from '@/store/settingsStore';
import { sharedFileStore } from '@/store/sharedFileStore';
import type { Ports } from '@/types/ports';

import { createQueryClient, invalidateOnWrites } from './createQueryClient';
import { showToast } from './useToast';

// One per JavaScript runtime, so that screens and background tasks share database instances.
let ownerManager: OwnerManager | undefined;
let sessionRestored: Promise<void> | undefined;

export function getOwnerManager(ports: Ports): OwnerManager {
  ownerManager ??= createOwnerManager(ports, accountRepository);
  return ownerManager;
}

async function restoreSession(ports: Ports): Promise<void> {
  await accountStore.persist.rehydrate();
  await getOwnerManager(ports).restoreSession().catch(ports.crashes.record);
}

/** Returns the current owner's `Phone` outside React: at start, and in a background task. */
export async function loadPhone(ports: Ports): Promise<Phone> {
  sessionRestored ??= restoreSession(ports);
  await sessionRestored;
  return getOwnerManager(ports).getPhone();
}

/** Resets the parts of the stores that refer to an owner's records. */
function clearOwnerState(): void {
  const { spotIds, waterObservations } = settingsStore.getInitialState();
  settingsStore.setState({ spotIds, waterObservations });
  catchFormStore.setState(catchFormStore.getInitialState());
  sharedFileStore.setState({}, true);
  showToast(null);
}

/** The current owner's `Phone`, and a query cache that is cleared whenever the owner changes. */
export function useOwnerData(ports: Ports) {
  const phone = useSyncExternalStore(accountStore.subscribe, getOwnerManager(ports).getPhone);
  const [queryClient] = useState(createQueryClient);

  useLayoutEffect(() => invalidateOnWrites(queryClient, phone.db), [queryClient, phone.db]);

  // A store listener runs before the next render, so no frame shows the previous owner's data.
  useEffect(
    () =>
      accountStore.subscribe((state, previous) => {
        if (getCurrentDatabaseName(state) === getCurrentDatabaseName(previous)) return;
        queryClient.clear();
        clearOwnerState();
      }),
    [queryClient],
  );

  useEffect(
    () => ports.watchConnectivity((isOnline) => onlineManager.setOnline(isOnline)),
    [ports],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return { phone, queryClient };
}
