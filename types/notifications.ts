import type { Band } from './bite';
import type { Instant } from './measures';

export const NOTIFICATION_KINDS = ['window', 'licence', 'session'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** Hours from 0 to 23 in the phone's time zone. Equal hours are an empty range. */
export interface QuietHours {
  isEnabled: boolean;
  startHour: number;
  endHour: number;
}

export interface NotificationSettings {
  enabledKinds: NotificationKind[];
  /** The lowest band of a window's peak that is announced. */
  minimumBand: Extract<Band, 'good' | 'prime'>;
  leadTimeMs: number;
  quietHours: QuietHours;
  showsSessionOnLockScreen: boolean;
}

export interface LocalNotification {
  /** Stable across reschedules. It starts with `kind` and a colon. */
  id: string;
  kind: NotificationKind;
  deliverAt: Instant;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
  /** The name of the Android notification channel for `kind`. */
  channelName: string;
}

/** The last scheduled delivery time, by notification id. */
export type DeliveryTimes = Record<string, Instant>;

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if it may still be shown. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Returns the ids of pending notifications and of delivered ones that are still displayed. */
  listIds(): Promise<string[]>;
  /** Replaces a pending notification with the same id. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Cancels the notification if it is pending, and dismisses it if it is displayed. */
  removeNotification(id: string): Promise<void>;
}

/**
 * Reports the route of each tapped notification or quick action, including the one that launched
 * the app. Returns the unsubscribe function.
 */
export type WatchRouteRequests = (onRequest: (path: string) => void) => () => void;
