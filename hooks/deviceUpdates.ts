import { publishToDevice, refreshDeviceForecasts } from '@/services/device/publishToDevice';
import { loadTranslator } from '@/services/translator';
import { deliveryStore } from '@/store/deliveryStore';
import { settingsStore, type Settings } from '@/store/settingsStore';
import type { Ports } from '@/types/ports';

import { getDeviceTimeZone } from './deviceCalendar';
import { formatForDevice } from './useFormat';
import { loadPhone } from './useOwnerData';

let latestUpdate = Promise.resolve();

/** A background task can start before the settings have been read. */
async function loadSettings(): Promise<Settings> {
  if (!settingsStore.persist.hasHydrated()) await settingsStore.persist.rehydrate();
  return settingsStore.getState();
}

async function runUpdate(ports: Ports): Promise<void> {
  if (!deliveryStore.persist.hasHydrated()) await deliveryStore.persist.rehydrate();
  const settings = await loadSettings();
  const { t } = await loadTranslator(settings.language);
  const deliveryTimes = await publishToDevice(await loadPhone(ports), {
    localization: { t, format: formatForDevice(t, settings.language, settings.units) },
    settings,
    timeZone: getDeviceTimeZone(),
    deliveryTimes: deliveryStore.getState().deliveryTimes,
  });
  // The persist middleware makes setState return the promise of the storage write.
  await deliveryStore.setState({ deliveryTimes });
}

/**
 * Updates the widget, the lock screen and notifications for the current owner. Calls run in
 * sequence, so an older result never overwrites a newer one. Never rejects.
 */
export function updateDevice(ports: Ports): Promise<void> {
  latestUpdate = latestUpdate.then(() => runUpdate(ports)).catch(ports.crashes.record);
  return latestUpdate;
}

/** Publishes before the request too, because the system can stop the task during it. */
export async function updateDeviceInBackground(ports: Ports): Promise<void> {
  await updateDevice(ports);
  const phone = await loadPhone(ports);
  if (!phone.api) return;
  await refreshDeviceForecasts(phone, await loadSettings());
  await updateDevice(ports);
}
