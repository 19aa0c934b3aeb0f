// Hermes has no plural rules of its own.
import 'intl-pluralrules';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync as holdSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { FatalErrorBoundary } from '@/components/shell/FatalErrorBoundary';
import { updateDeviceInBackground } from '@/hooks/deviceUpdates';
import { loadPhone } from '@/hooks/useOwnerData';
import { loadTranslator } from '@/services/translator';
import { settingsStore } from '@/store/settingsStore';
import { systemStore } from '@/store/systemStore';
import type { Ports } from '@/types/ports';

import { App } from './App';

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

/** Every entry point starts the app here, with its own ports. */
export function startApp(ports: Ports, beside?: ReactNode): void {
  const prepared = prepare(ports).catch(ports.crashes.record);
  ports
    .registerBackgroundRefresh(() => updateDeviceInBackground(ports))
    .catch(ports.crashes.record);
  registerRootComponent(function Root() {
    const [isReady, setReady] = useState(false);
    useEffect(() => void prepared.then(() => setReady(true)), []);
    return <FatalErrorBoundary>{isReady && <App ports={ports}>{beside}</App>}</FatalErrorBoundary>;
  });
}
