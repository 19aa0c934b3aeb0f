import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's options for the Chromium at `CHROMIUM_PATH`, or else the one on the PATH. */
export function chromiumLaunchOptions() {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMANDS.flatMap((command) => folders.map((folder) => path.join(folder, command))).find(
      existsSync,
    );
  if (!executablePath) throw new Error('Put chromium on the PATH, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
