import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { watchTables } from '@/db/openDb';
import { STEP_MS } from '@/domain/bite/site';
import { DEVICE_DATA_TABLES } from '@/services/device/readDeviceData';
import { settingsStore } from '@/store/settingsStore';

import { updateDevice } from './deviceUpdates';
import { useNow } from './useNow';
import { usePhone } from './usePhone';

/** Lets the first screen, or the screen after a save, render before the update runs. */
const DEBOUNCE_MS = 1500;

/** Keeps the widget, the lock screen and notifications current while the app is running. */
export function useDeviceUpdates(): void {
  const phone = usePhone();
  const currentStep = useNow(STEP_MS);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function runUpdate() {
      clearTimeout(timer);
      void updateDevice(phone);
    }
    function scheduleUpdate() {
      clearTimeout(timer);
      timer = setTimeout(runUpdate, DEBOUNCE_MS);
    }

    scheduleUpdate();
    const unwatchTables = watchTables(phone.db, DEVICE_DATA_TABLES, scheduleUpdate);
    const unwatchSettings = settingsStore.subscribe(scheduleUpdate);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      // Timers are suspended in the background, so leaving the app updates immediately.
      if (appState === 'active') scheduleUpdate();
      else runUpdate();
    });
    return () => {
      clearTimeout(timer);
      unwatchTables();
      unwatchSettings();
      appStateSubscription.remove();
    };
  }, [phone, currentStep]);
}

function openRoute(path: string): void {
  // Home is at the bottom of the stack, and `navigate` would push a second copy.
  if (path === '/') router.dismissTo('/');
  else router.navigate(path as Href);
}

/** Opens the route of each tapped notification or quick action. */
export function useRouteRequests(): void {
  const { watchRouteRequests } = usePhone();
  useEffect(() => watchRouteRequests(openRoute), [watchRouteRequests]);
}
