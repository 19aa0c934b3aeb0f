import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createApiTransport, watchConnectivity } from '@/native/network';
import type { Ports } from '@/types/ports';

// `npm run dev` sets both variables, to an empty string if it has no backend. An exported build
// has neither, and the server of the browser tests proxies these paths.
const API_URL = process.env.EXPO_PUBLIC_API_URL ?? '/api';
export const MAILBOX_URL = process.env.EXPO_PUBLIC_MAILBOX_URL ?? '/mailbox';

/** Persisted, so that the app can be restarted while offline. */
export const offlineSwitch = create(
  persist(() => ({ isOffline: false }), { name: 'offline-switch' }),
);

const transport = createApiTransport(API_URL);

/** The real network adapters, behind the offline switch of the dev controls. */
export const browserNetwork: Pick<Ports, 'apiTransport' | 'watchConnectivity'> = {
  apiTransport:
    transport &&
    (async (path, init) => {
      if (offlineSwitch.getState().isOffline) throw new TypeError('The offline switch is on');
      return transport(path, init);
    }),

  watchConnectivity(onChange) {
    onChange(!offlineSwitch.getState().isOffline);
    const unsubscribers = [
      watchConnectivity(onChange),
      offlineSwitch.subscribe(({ isOffline }) => onChange(!isOffline)),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  },
};
