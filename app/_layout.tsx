import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';

import { BackgroundTasks } from '@/components/shell/BackgroundTasks';
import { IncomingShares } from '@/components/shell/IncomingShares';
import { RouteRequests } from '@/components/shell/RouteRequests';
import { WhenIdle } from '@/components/shell/WhenIdle';
import { usePhone } from '@/hooks/usePhone';
import { usePalette, useReducedMotion } from '@/hooks/useTheme';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';
export { Loading as SuspenseFallback } from '@/components/ui/Loading';

export default function RootLayout() {
  const { db } = usePhone();
  const { isDark, page } = usePalette();
  const animation = useReducedMotion() ? 'none' : 'default';
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: page } }),
    [isDark, page],
  );
  return (
    <ThemeProvider value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {/* The key remounts every screen when the owner changes, which clears their state. */}
      <Stack key={db.name} screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen
          name="guide/term/[id]"
          options={{
            presentation: 'transparentModal',
            animation: animation === 'none' ? 'none' : 'fade',
          }}
        />
      </Stack>
      <RouteRequests />
      <IncomingShares />
      <WhenIdle>
        <BackgroundTasks />
      </WhenIdle>
    </ThemeProvider>
  );
}
