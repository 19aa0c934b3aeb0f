import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';
import * as QuickActions from 'expo-quick-actions';

import type { WatchRouteRequests } from '@/types/notifications';

/** `QuickActions.initial` keeps its value for the life of the process. */
let hasHandledInitialAction = false;

// Android shortcuts, widgets and Siri open deep links instead, which the router handles.
export const watchRouteRequests: WatchRouteRequests = (onRequest) => {
  function handleQuickAction({ params }: QuickActions.Action) {
    if (typeof params?.path === 'string') onRequest(params.path);
  }

  function handleNotificationResponse({ notification }: NotificationResponse) {
    clearLastNotificationResponse();
    const path = notification.request.content.data?.path;
    if (typeof path === 'string') onRequest(path);
  }

  if (QuickActions.initial && !hasHandledInitialAction) handleQuickAction(QuickActions.initial);
  hasHandledInitialAction = true;
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleNotificationResponse(launchResponse);

  const subscriptions = [
    QuickActions.addListener(handleQuickAction),
    addNotificationResponseReceivedListener(handleNotificationResponse),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
};
