import { inspect } from 'node:util';

import { beforeEach, describe, expect, it, vi } from 'vitest';

import { startCrashlytics } from '@/native/crashReporter';
import { redactError } from '@/utils/redactError';

const sendReport = vi.hoisted(() => vi.fn());

// Like the library, `getCrashlytics` installs a global handler that reports what it receives.
vi.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => ErrorUtils.setGlobalHandler((error) => sendReport(error)),
  recordError: (_crashlytics, error) => sendReport(error),
}));

const USER_CONTENT = 'Reed Bay, big pike by the jetty, angler@example.com, 52.1034 5.1821';
const USER_CONTENT_PATTERN = /Reed|jetty|angler@|52\.1034|5\.1821/;
const ERRORS = {
  message: new Error(`Cannot save ${USER_CONTENT}`),
  'line that imitates a frame': new Error('Invalid\n    at Reed (52.1034.js:5:1821)'),
  cause: new Error('Cannot save', { cause: new Error(USER_CONTENT) }),
  property: Object.assign(new Error(), { record: USER_CONTENT, code: USER_CONTENT }),
  name: Object.assign(new Error(), { name: 'Reed' }),
  'thrown string': USER_CONTENT,
  'thrown object': { message: USER_CONTENT, stack: USER_CONTENT },
};

beforeEach(() => {
  let globalHandler = sendReport;
  sendReport.mockClear();
  vi.stubGlobal('ErrorUtils', {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: (handler) => (globalHandler = handler),
  });
});

async function serializeReport() {
  await vi.waitFor(() => expect(sendReport).toHaveBeenCalledOnce(), { timeout: 30_000 });
  return inspect(sendReport.mock.calls, { showHidden: true, depth: Infinity });
}

describe.each(Object.entries(ERRORS))('user content in a %s', (_name, error) => {
  it('is absent from a recorded error', async () => {
    startCrashlytics().record(error);

    expect(await serializeReport()).not.toMatch(USER_CONTENT_PATTERN);
  });

  it('is absent from an uncaught error', async () => {
    startCrashlytics();
    await vi.dynamicImportSettled();

    ErrorUtils.getGlobalHandler()(error, true);

    expect(await serializeReport()).not.toMatch(USER_CONTENT_PATTERN);
  });
});

it('redacts an error that is thrown before Crashlytics has loaded', async () => {
  startCrashlytics();

  ErrorUtils.getGlobalHandler()(ERRORS.message, true);

  expect(await serializeReport()).not.toMatch(USER_CONTENT_PATTERN);
});

it('keeps the class name, library code and Hermes stack frames', () => {
  const error = Object.assign(new TypeError(USER_CONTENT), {
    code: 'ERR_FILE_NOT_FOUND',
    stack: [
      `TypeError: ${USER_CONTENT}`,
      '    at saveSpot (address at index.android.bundle:1:52210)',
      '    at ?anon_0_ (address at /var/containers/Evenrise.app/main.jsbundle:1:977)',
    ].join('\n'),
  });

  expect(redactError(error).stack.split('\n')).toEqual([
    'TypeError: TypeError ERR_FILE_NOT_FOUND',
    '    at saveSpot (index.android.bundle:1:52210)',
    '    at ?anon_0_ (main.jsbundle:1:977)',
  ]);
});
