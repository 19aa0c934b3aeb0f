import { createStore } from 'zustand';

import type { LockScreenSession } from '@/types/lockScreen';
import type { LocalNotification } from '@/types/notifications';
import type { Ports } from '@/types/ports';
import type { WidgetEntry } from '@/types/widget';

interface SystemState {
  widgetTimeline: WidgetEntry[];
  lockScreenSession: LockScreenSession | null;
  notifications: LocalNotification[];
  /** A request grants an undetermined permission. */
  permission: 'undetermined' | 'granted' | 'denied';
}

/** An in-memory widget, lock screen and notification center, with the ports that write to them. */
export function createFakeSystem() {
  const store = createStore<SystemState>(() => ({
    widgetTimeline: [],
    lockScreenSession: null,
    notifications: [],
    permission: 'undetermined',
  }));
  const { getState, setState } = store;
  const hasPermission = async () => getState().permission === 'granted';
  const listOtherNotifications = (id: string) =>
    getState().notifications.filter((notification) => notification.id !== id);

  const ports: Pick<Ports, 'lockScreen' | 'notifications' | 'publishWidgetTimeline'> = {
    lockScreen: {
      requestPermission: async () => undefined,
      showSession: async (lockScreenSession) => setState({ lockScreenSession }),
      removeSession: async () => setState({ lockScreenSession: null }),
    },
    notifications: {
      hasPermission,
      requestPermission() {
        if (getState().permission === 'undetermined') setState({ permission: 'granted' });
        return hasPermission();
      },
      listIds: async () => getState().notifications.map(({ id }) => id),
      scheduleNotification: async (notification) =>
        setState({ notifications: [...listOtherNotifications(notification.id), notification] }),
      removeNotification: async (id) => setState({ notifications: listOtherNotifications(id) }),
    },
    publishWidgetTimeline: async (widgetTimeline) => setState({ widgetTimeline }),
  };
  return { store, ports };
}
