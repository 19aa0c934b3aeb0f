import { existsSync } from 'node:fs';
import path from 'node:path';

/** In order of preference. The headless shell opens a page in about two thirds of the time. */
const COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's options for the Chromium at `CHROMIUM_PATH`, or else the one on the PATH. */
export function chromiumLaunchOptions() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMANDS.flatMap((command) =>
      directories.map((directory) => path.join(directory, command)),
    ).find(existsSync);
  if (!executablePath) throw new Error('Put chromium on the PATH, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
