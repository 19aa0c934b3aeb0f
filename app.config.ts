// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withPlugins } from 'expo/config-plugins';
import type { Widget as AndroidWidget } from 'react-native-android-widget';

import { SHORTCUT_PATHS, URL_SCHEME, type ShortcutId } from './constants/links';
import { FONTS, PALETTES } from './constants/theme';
import { ANDROID_WIDGET_NAMES, IOS_WIDGET_NAME } from './constants/widget';
import { version } from './package.json';
import { getUsageDescriptions, NATIVE_TEXT } from './plugins/nativeText';
import { PRIVACY_MANIFEST } from './plugins/privacyManifest';
import { withAndroidLocalizations } from './plugins/withAndroidLocalizations';
import { withAndroidShortcuts } from './plugins/withAndroidShortcuts';
import { withIosLocalizations } from './plugins/withIosLocalizations';
import { withoutUnusedCapabilities } from './plugins/withoutUnusedCapabilities';
import { withSiriIntents } from './plugins/withSiriIntents';
import { LANGUAGES } from './types/language';
import { keysOf } from './utils/keysOf';

const APP_ID = process.env.APP_ID || 'app.evenrise';
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';
const hasFirebase = Boolean(process.env.GOOGLE_SERVICES_PLIST || process.env.GOOGLE_SERVICES_JSON);

const NAVY = PALETTES.night.normal.page;
const FONT_PATHS = Object.values(FONTS).map((name) => `./assets/fonts/${name}.ttf`);
const NOTIFICATION_ICON = './assets/notification-icon.png';
const SHORTCUT_SYMBOLS: Record<ShortcutId, string> = {
  biteNow: 'gauge',
  nextWindow: 'clock',
  logCatch: 'plus',
};

const iosQuickActions = keysOf(SHORTCUT_PATHS).map((id) => ({
  id,
  // A key of InfoPlist.strings.
  title: `shortcut_${id}`,
  icon: `symbol:${SHORTCUT_SYMBOLS[id]}`,
  params: { path: SHORTCUT_PATHS[id] },
}));

const iosWidget = {
  name: IOS_WIDGET_NAME,
  displayName: NATIVE_TEXT.en.widget.name,
  description: NATIVE_TEXT.en.widget.description,
  ios: { supportedFamilies: ['systemSmall', 'systemMedium'], contentMarginsDisabled: true },
};

const androidWidgets = keysOf(ANDROID_WIDGET_NAMES).map((size): AndroidWidget => ({
  name: ANDROID_WIDGET_NAMES[size],
  label: '@string/widget_name',
  description: NATIVE_TEXT.en.widget.description,
  previewImage: `./assets/widget-preview-${size}.png`,
  minWidth: size === 'small' ? '110dp' : '250dp',
  minHeight: '110dp',
  targetCellWidth: size === 'small' ? 2 : 4,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: 30 * 60 * 1000,
}));

const firebasePlugins: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    {
      // Firebase needs frameworks, and these pods compile only as static libraries.
      ios: {
        useFrameworks: 'static',
        forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics', 'WatermelonDB'],
      },
    },
  ],
];

const config: ExpoConfig = {
  name: 'Evenrise',
  slug: 'evenrise',
  scheme: URL_SCHEME,
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { hasFirebase },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    appleTeamId: process.env.APPLE_TEAM_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_PLIST,
    infoPlist: getUsageDescriptions(NATIVE_TEXT.en),
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // expo-task-manager schedules persisted jobs, which throw without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: NAVY,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-font', { fonts: FONT_PATHS }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    // Android's map view needs a Google Maps key, although it draws only the app's own tiles.
    // With an invalid key the map is blank, but with none the app crashes.
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.MAPS_KEY || 'unset' }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: PALETTES.daylight.normal.accent }],
    'expo-background-task',
    ['expo-quick-actions', { iosActions: iosQuickActions }],
    [
      'react-native-android-widget',
      {
        fonts: FONT_PATHS,
        widgets: androidWidgets,
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: `group.${APP_ID}`,
        widgets: [iosWidget],
      },
    ],
    // Listed before expo-widgets, this plugin would add the app group a second time.
    [
      'expo-share-intent',
      {
        androidIntentFilters: ['image/*', 'application/pdf'],
        iosActivationRules: {
          NSExtensionActivationSupportsImageWithMaxCount: 1,
          NSExtensionActivationSupportsFileWithMaxCount: 1,
        },
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: NAVY },
    ],
    ...(hasFirebase ? firebasePlugins : []),
  ],
};

// Mods run in reverse order of registration, so these see the output of `config.plugins`.
export default ({ config: baseConfig }: ConfigContext) =>
  withPlugins({ ...baseConfig, ...config }, [
    withAndroidLocalizations,
    withAndroidShortcuts,
    withIosLocalizations,
    withoutUnusedCapabilities,
    withSiriIntents,
  ]);
