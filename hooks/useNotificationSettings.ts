import { useQuery } from '@tanstack/react-query';

import { settingsStore } from '@/store/settingsStore';
import type { NotificationKind, NotificationSettings } from '@/types/notifications';

import { useAction } from './useAction';
import { usePhone } from './usePhone';
import { useSetting } from './useSettings';

export function changeNotificationSettings(changes: Partial<NotificationSettings>): void {
  settingsStore.setState(({ notifications }) => ({
    notifications: { ...notifications, ...changes },
  }));
}

export function useNotificationSettings() {
  const { notifications, lockScreen } = usePhone();
  const settings = useSetting('notifications');
  // It is refetched when the app returns to the foreground, such as from system settings.
  const { data: hasPermission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.hasPermission(),
    networkMode: 'always',
  });
  const permissionRequest = useAction(async (_phone, requestPermission: () => Promise<unknown>) => {
    await requestPermission();
    await refetch();
  });

  async function toggleKind(kind: NotificationKind) {
    const otherKinds = settings.enabledKinds.filter((enabledKind) => enabledKind !== kind);
    const isEnabling = !settings.enabledKinds.includes(kind);
    changeNotificationSettings({ enabledKinds: isEnabling ? [...otherKinds, kind] : otherKinds });
    if (isEnabling) await permissionRequest.run(notifications.requestPermission);
  }

  async function toggleLockScreen() {
    const showsSessionOnLockScreen = !settings.showsSessionOnLockScreen;
    changeNotificationSettings({ showsSessionOnLockScreen });
    if (showsSessionOnLockScreen) await permissionRequest.run(lockScreen.requestPermission);
  }

  const isDenied =
    settings.enabledKinds.length > 0 && hasPermission === false && !permissionRequest.isBusy;
  return { settings, isDenied, toggleKind, toggleLockScreen };
}
