import { expect, test } from '@playwright/test';

import { ONBOARDING_SCREENS, SCREEN_TREE } from './screenTree';
import { flattenScreens, listUnreachedRoutes, matchRoute } from './support/routes';

const SCREENS = [...ONBOARDING_SCREENS, ...SCREEN_TREE];

test('the screen tree has taps that lead to every route in app/', () => {
  expect(listUnreachedRoutes(SCREENS)).toEqual([]);
});

test('a route that no screen leads to is reported', () => {
  const screens = flattenScreens(SCREENS)
    .map(({ route }) => ({ route }))
    .filter(({ route }) => route !== '/catch/[id]');

  expect(listUnreachedRoutes(screens)).toEqual(['/catch/[id]']);
});

test('a static path does not count as its dynamic sibling', () => {
  expect(matchRoute('/catch/new')).toBe('/catch/new');
  expect(matchRoute('/catch/42')).toBe('/catch/[id]');
});
