export const URL_SCHEME = 'evenrise';

export const SESSION_PATH = '/session';

/** The route that each system shortcut opens. */
export const SHORTCUT_PATHS = { biteNow: '/why', nextWindow: '/', logCatch: '/catch/new' } as const;
export type ShortcutId = keyof typeof SHORTCUT_PATHS;

/** `path` starts with a slash. */
export function createDeepLink(path: string): string {
  return `${URL_SCHEME}://${path}`;
}
