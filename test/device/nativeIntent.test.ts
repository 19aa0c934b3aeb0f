import { expect, it } from 'vitest';

import { redirectSystemPath } from '@/app/+native-intent';

const SHARE_LINK = 'evenrise://dataUrl=evenriseShareKey#file';

it.each([
  ['keeps a deep link', { path: 'evenrise:///why', initial: true }, 'evenrise:///why'],
  ['opens Home for a share that launches the app', { path: SHARE_LINK, initial: true }, '/'],
  ['stays on the current screen for a later share', { path: SHARE_LINK, initial: false }, null],
])('%s', (_name, link, expectedPath) => {
  expect(redirectSystemPath(link)).toBe(expectedPath);
});
