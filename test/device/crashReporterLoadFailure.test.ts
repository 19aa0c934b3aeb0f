import { expect, it, vi } from 'vitest';

import { startCrashlytics } from '@/native/crashReporter';

vi.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics() {
    throw new Error('No Firebase app has been created');
  },
  recordError: vi.fn(),
}));

it('logs a failure to load Crashlytics instead of leaving an unhandled rejection', async () => {
  vi.stubGlobal('ErrorUtils', { getGlobalHandler: vi.fn(), setGlobalHandler: vi.fn() });
  const logError = vi.spyOn(console, 'error').mockImplementation(() => undefined);

  startCrashlytics();

  await vi.waitFor(
    () => expect(logError).toHaveBeenCalledWith(new Error('No Firebase app has been created')),
    { timeout: 30_000 },
  );
});
