import { defineRoute, defineTab } from './defineScreen';
import { GUIDE } from './guide';
import { HOME_SCREENS } from './home';
import { CATCH_FORM, LOG, SESSION } from './log';
import { PROFILE } from './profile';

/** Both data sets have a spot with this name. */
const SPOT_NAME = 'Gooimeer';

async function openSpotEditor(driver) {
  await driver.tap(SPOT_NAME);
  await driver.tapKey('common.edit');
}

/** A sequence from the first launch to a Pro subscription. Each screen opens from the previous one. */
export const ONBOARDING_SCREENS = [
  { name: 'onboarding', route: '/onboarding', open: () => undefined },
  defineRoute('onboarding-mode', '/onboarding/mode', 'onboarding.welcome.start'),
  defineRoute('onboarding-spot', '/onboarding/spot', 'common.continue'),
  {
    name: 'onboarding-target',
    route: '/onboarding/target',
    async open(driver) {
      await driver.type(driver.t('spotForm.name'), SPOT_NAME);
      await driver.type(driver.t('spotForm.coordinates'), '52.318, 5.205');
      await driver.tapKey('common.continue');
    },
  },
  defineRoute('onboarding-account', '/onboarding/account', 'common.continue'),
  {
    name: 'home-free',
    route: '/',
    async open(driver) {
      await driver.tapKey('onboarding.notNow');
      // Home renders its lower panels in idle time.
      await driver.sees(driver.t('advice.fullSetup'));
    },
  },
  defineRoute('paywall', '/pro', 'home.ownWindows'),
  defineRoute('home-subscribed', '/', 'pro.subscribe'),
];

const SPOTS = defineTab('spots', 'common.tabs.spots', {
  route: '/spots',
  children: [
    { name: 'spot-sheet', open: (driver) => driver.tap(SPOT_NAME) },
    { name: 'spot-edit', route: '/spot/[id]', open: openSpotEditor },
    defineRoute('spot-new', '/spot/new', 'spots.add'),
    defineTab('spots-compare', 'spots.views.compare'),
  ],
});

const MARINE_HOME = {
  name: 'home-marine',
  route: '/',
  dataSet: 'season',
  async open(driver) {
    await driver.tapTab('common.tabs.spots');
    await driver.tap('IJmuiden');
    await driver.tapKey('spots.details.showOnHome');
  },
  children: [defineRoute('day-chart-marine', '/day/[date]', 'common.today')],
};

const WITHOUT_SPOTS = {
  name: 'spots-none',
  route: '/spots',
  dataSet: 'empty',
  async open(driver) {
    await driver.tapTab('common.tabs.spots');
    await openSpotEditor(driver);
    await driver.tapKey('spotForm.delete');
  },
  children: [defineTab('home-no-spot', 'common.tabs.index', { route: '/' })],
};

/** Starts on Home. The screens that change data come last. */
export const SCREEN_TREE = [
  GUIDE,
  LOG,
  SPOTS,
  defineTab('home', 'common.tabs.index', {
    route: '/',
    children: [...HOME_SCREENS, PROFILE, CATCH_FORM],
  }),
  MARINE_HOME,
  SESSION,
  WITHOUT_SPOTS,
];

/** Only an invalid link leads here. */
export const NOT_FOUND_SCREEN = { name: 'not-found', open: ({ page }) => page.goto('/missing') };
