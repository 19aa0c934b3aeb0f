import { useDeviceUpdates, useRouteRequests } from '@/hooks/useDeviceIntegration';

/** Renders nothing. Connects the app to widgets, the lock screen, shortcuts and notifications. */
export function DeviceIntegration() {
  useDeviceUpdates();
  useRouteRequests();
  return null;
}
