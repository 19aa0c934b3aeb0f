/**
 * The iOS share extension opens the app with a `dataUrl=` link, which is not a route.
 * `IncomingShares` navigates once the file has been read.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!path.includes('://dataUrl=')) return path;
  return initial ? '/' : null;
}
