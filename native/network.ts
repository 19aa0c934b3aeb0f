import { addNetworkStateListener } from 'expo-network';

import type { ApiTransport, WatchConnectivity } from '@/types/network';

/** Returns `null` if `apiUrl` is unset or empty, which makes a build without accounts. */
export function createApiTransport(apiUrl: string | undefined): ApiTransport | null {
  if (!apiUrl) return null;
  const baseUrl = apiUrl.replace(/\/$/, '');
  return (path, init) => fetch(baseUrl + path, init);
}

export const watchConnectivity: WatchConnectivity = (onChange) => {
  const subscription = addNetworkStateListener(({ isConnected }) => onChange(isConnected ?? true));
  return () => subscription.remove();
};
