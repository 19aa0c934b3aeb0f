import { useRouteRequests } from '@/hooks/useDeviceIntegration';

/** Opens the route of a tapped shortcut or notification. It renders nothing. */
export function RouteRequests() {
  useRouteRequests();
  return null;
}
