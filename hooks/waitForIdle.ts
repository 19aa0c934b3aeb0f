const IDLE_TIMEOUT_MS = 500;

/** Resolves when the JavaScript thread is next idle. React Native does not enforce the timeout. */
export function waitForIdle(): Promise<void> {
  return new Promise((resolve) =>
    requestIdleCallback(() => resolve(), { timeout: IDLE_TIMEOUT_MS }),
  );
}
