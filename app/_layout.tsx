import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';

import { IncomingShares } from '@/components/shell/IncomingShares';
import { usePalette, useReducedMotion } from '@/hooks/useTheme';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';
export { Loading as SuspenseFallback } from '@/components/ui/Loading';

export default function RootLayout() {
  const { isDark, page } = usePalette();
  const animation = useReducedMotion() ? 'none' : 'default';
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: page } }),
    [isDark, page],
  );
  return (
    <ThemeProvider value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false, animation }} />
      <IncomingShares />
    </ThemeProvider>
  );
}
