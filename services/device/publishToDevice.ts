import type { DeliveryTimes, NotificationSettings } from '@/types/notifications';

import { ApiRequestError } from '../api/ApiRequestError';
import { isSignedIn, type Phone } from '../phone';
import { refreshForecasts } from '../refreshForecasts';
import { buildLockScreenSession } from './buildLockScreenSession';
import { buildWidgetTimeline } from './buildWidgetTimeline';
import { planNotifications } from './planNotifications';
import {
  readCurrentSpots,
  readDeviceData,
  type HomeSelection,
  type Localization,
} from './readDeviceData';
import { reconcileNotifications } from './reconcileNotifications';

type PublishingPhone = Pick<
  Phone,
  'clock' | 'crashes' | 'db' | 'lockScreen' | 'notifications' | 'publishWidgetTimeline'
>;

export interface PublishOptions {
  localization: Localization;
  settings: HomeSelection & { notifications: NotificationSettings };
  /** The phone's time zone. */
  timeZone: string;
  /** The result of the previous call. */
  deliveryTimes: DeliveryTimes;
}

/**
 * Derives the widget, the lock screen and notifications from the database alone, so one call also
 * clears what a crashed process or another owner left. A failing surface does not block the others.
 */
export async function publishToDevice(
  phone: PublishingPhone,
  { localization, settings, timeZone, deliveryTimes }: PublishOptions,
): Promise<DeliveryTimes> {
  const { crashes, lockScreen, notifications } = phone;
  const data = await readDeviceData(phone.db, settings);
  const now = phone.clock.now();

  const lockScreenUpdate =
    data.session && settings.notifications.showsSessionOnLockScreen
      ? lockScreen.showSession(buildLockScreenSession(localization, data.session, now))
      : lockScreen.removeSession();
  await lockScreenUpdate.catch(crashes.record);

  const timeline = buildWidgetTimeline(localization, data.home, now);
  await phone.publishWidgetTimeline(timeline).catch(crashes.record);

  const context = { ...localization, ...settings.notifications, timeZone, now };
  const planned = (await notifications.hasPermission())
    ? await planNotifications(context, data)
    : [];
  return reconcileNotifications(phone, planned, deliveryTimes);
}

/** Refreshes the forecasts that `publishToDevice` reads. A failed request keeps the cached ones. */
export async function refreshDeviceForecasts(phone: Phone, selection: HomeSelection) {
  if (!isSignedIn(phone)) return;
  const { homeSpot, sessionSpot } = await readCurrentSpots(phone.db, selection);
  const spots = [...new Set([homeSpot, sessionSpot])].filter((spot) => spot !== null);
  try {
    await refreshForecasts(phone, spots);
  } catch (error) {
    if (!(error instanceof ApiRequestError)) phone.crashes.record(error);
  }
}
