import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FormatContext } from '@/hooks/useFormat';
import { useHomePrefetch } from '@/hooks/useHomePrefetch';
import { useOwnerData } from '@/hooks/useOwnerData';
import { PhoneContext } from '@/hooks/usePhone';
import { PaletteContext, useWantedPalette } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import type { Ports } from '@/types/ports';

// Named here rather than found by the router, so that every entry point gets the same routes.
const routes = require.context('./app', true, /\.tsx?$/);

interface AppProps {
  ports: Ports;
  /** Rendered beside the routes, with access to the same data. */
  children?: ReactNode;
}

export function App({ ports, children }: AppProps) {
  const { phone, queryClient } = useOwnerData(ports);
  const palette = useWantedPalette();
  const wording = useWording(ports.crashes);
  const isHomePrefetched = useHomePrefetch(queryClient, phone.db);
  if (!wording || !isHomePrefetched) return null;
  return (
    <PhoneContext value={phone}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={wording.translator}>
          <FormatContext value={wording.format}>
            <PaletteContext value={palette}>
              <GestureHandlerRootView onLayout={hideSplash}>
                <ExpoRoot context={routes} />
                {children}
              </GestureHandlerRootView>
            </PaletteContext>
          </FormatContext>
        </I18nextProvider>
      </QueryClientProvider>
    </PhoneContext>
  );
}
