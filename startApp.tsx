// Hermes has no plural rules of its own.
import 'intl-pluralrules';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync as holdSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { FatalErrorBoundary } from '@/components/shell/FatalErrorBoundary';
import { updateDeviceInBackground } from '@/hooks/deviceUpdates';
import { loadPhone } from '@/hooks/useOwnerData';
import { loadTranslator } from '@/services/translator';
import { settingsStore } from '@/store/settingsStore';
import { systemStore } from '@/store/systemStore';
import type { Ports } from '@/types/ports';

async function loadSettingsAndText(): Promise<void> {
  await settingsStore.persist.rehydrate();
  await loadTranslator(settingsStore.getState().language);
}

/** Reads what the first screen needs from the phone. Nothing here waits for a network or a store. */
async function prepare(ports: Ports): Promise<void> {
  ports.watchAccessNeeds((needs) => systemStore.setState(needs));
  await Promise.all([holdSplash(), loadSettingsAndText(), loadPhone(ports)]);
  Promise.resolve(ports.billing?.isPro() ?? false).then(
    (isPro) => settingsStore.setState({ isPro }),
    ports.crashes.record,
  );
}

/** Loads the routes while the settings and the database are being read. */
async function loadApp(ports: Ports, beside: ReactNode): Promise<ReactElement> {
  const [{ App }] = await Promise.all([
    import('./App'),
    prepare(ports).catch(ports.crashes.record),
  ]);
  return <App ports={ports}>{beside}</App>;
}

/** Every entry point starts the app here, with its own ports. */
export function startApp(ports: Ports, beside?: ReactNode): void {
  const appLoaded = loadApp(ports, beside);
  ports
    .registerBackgroundRefresh(() => updateDeviceInBackground(ports))
    .catch(ports.crashes.record);
  registerRootComponent(function Root() {
    const [app, setApp] = useState<ReactNode>(null);
    useEffect(() => void appLoaded.then(setApp, ports.crashes.record), []);
    return <FatalErrorBoundary>{app}</FatalErrorBoundary>;
  });
}
