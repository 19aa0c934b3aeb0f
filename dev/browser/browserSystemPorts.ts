import type { Ports } from '@/types/ports';

import { createFakeSystem } from '../createFakeSystem';

const { store, ports } = createFakeSystem();
const routeListeners = new Set<(path: string) => void>();
let backgroundRefresh: (() => Promise<void>) | undefined;

export const fakeSystemStore = store;

/** Acts as a tap on a notification or quick action. */
export function requestRoute(path: string): void {
  for (const listener of routeListeners) listener(path);
}

export async function runBackgroundRefresh(): Promise<void> {
  await backgroundRefresh?.();
}

export const browserSystemPorts = {
  ...ports,
  async registerBackgroundRefresh(refresh) {
    backgroundRefresh = refresh;
  },
  watchRouteRequests(onRequest) {
    routeListeners.add(onRequest);
    return () => void routeListeners.delete(onRequest);
  },
} satisfies Partial<Ports>;
