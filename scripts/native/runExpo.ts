import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export const runCommand = promisify(execFile);

/** Overrides the developer's own settings, so that every machine checks the same output. */
const ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  APP_ID: undefined,
  GOOGLE_SERVICES_JSON: undefined,
  GOOGLE_SERVICES_PLIST: undefined,
};

export async function runExpo(
  args: string[],
  { cwd = PROJECT_ROOT, env = {} }: { cwd?: string; env?: Record<string, string> } = {},
): Promise<void> {
  await runCommand(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, ...ENVIRONMENT, ...env },
    maxBuffer: Infinity,
  });
}
