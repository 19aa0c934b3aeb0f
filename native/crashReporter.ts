import type { CrashReporter } from '@/types/ports';
import { redactError } from '@/utils/redactError';

/** Passes uncaught errors to the current global handler without their user content. */
function redactUncaughtErrors(): void {
  const nextHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => nextHandler(redactError(error), isFatal));
}

/** The import throws in a build without Firebase, whose native module is not linked. */
async function loadCrashlytics(): Promise<(error: Error) => void> {
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  // This call installs the library's own global handler, which would upload the original message.
  const crashlytics = getCrashlytics();
  redactUncaughtErrors();
  return (error) => recordError(crashlytics, error);
}

export const consoleReporter: CrashReporter = { record: (error) => console.error(error) };

/** Call once, at start. The native SDK stores reports on the device until it can upload them. */
export function startCrashlytics(): CrashReporter {
  // React Native copies a fatal error's message into the native exception that the SDK reports.
  redactUncaughtErrors();
  const loading = loadCrashlytics().catch((error: unknown) => {
    consoleReporter.record(error);
    return consoleReporter.record;
  });
  return {
    record(error) {
      loading.then((sendError) => sendError(redactError(error))).catch(consoleReporter.record);
    },
  };
}
