import assert from 'node:assert/strict';
import path from 'node:path';
import { before, describe, it } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';

import { createDeepLink, SHORTCUT_PATHS } from '@/constants/links';
import { FONTS } from '@/constants/theme';
import { TIMELINE_FILE_NAME } from '@/constants/widget';
import { NATIVE_TEXT } from '@/plugins/nativeText';
import { LANGUAGES } from '@/types/language';

import { prebuildProject, type ReadProjectFile } from './prebuildProject';

const APP_GROUP_ENTITLEMENTS = { 'com.apple.security.application-groups': ['group.app.evenrise'] };
const XCODE_PROJECT = 'ios/Evenrise.xcodeproj/project.pbxproj';
const ANDROID_MAIN = 'android/app/src/main';
const FONT_FILE_NAMES = Object.values(FONTS).map((name) => `${name}.ttf`);

function assertIncludes(text: string, ...expectedParts: string[]): void {
  assert.deepEqual(
    expectedParts.filter((part) => !text.includes(part)),
    [],
  );
}

function checkIosProject(readFile: ReadProjectFile): void {
  const readPlist = (filePath: string) => ({ ...plist.parse(readFile(`ios/${filePath}`)) });
  const readInfoPlist = () => readPlist('Evenrise/Info.plist');

  for (const target of ['Evenrise', 'ExpoWidgetsTarget', 'ShareExtension']) {
    it(`has the target ${target}, with the app group as its only entitlement`, () => {
      assertIncludes(readFile(XCODE_PROJECT), `PBXNativeTarget "${target}"`);
      assert.deepEqual(readPlist(`${target}/${target}.entitlements`), APP_GROUP_ENTITLEMENTS);
    });
  }

  it('embeds the fonts', () => {
    assert.deepEqual(readInfoPlist().UIAppFonts, FONT_FILE_NAMES);
    assertIncludes(
      readFile(XCODE_PROJECT),
      ...FONT_FILE_NAMES.map((name) => `${name} in Resources`),
    );
  });

  it('supports Live Activities', () => {
    assert.equal(readInfoPlist().NSSupportsLiveActivities, true);
  });

  it('runs in the background only for Drift and the refresh task', () => {
    const { UIBackgroundModes, BGTaskSchedulerPermittedIdentifiers } = readInfoPlist();
    assert.deepEqual(UIBackgroundModes.sort(), ['location', 'processing']);
    assert.equal(BGTaskSchedulerPermittedIdentifiers.length, 1);
  });

  it('has a quick action for each shortcut', () => {
    const items: { UIApplicationShortcutItemUserInfo: { path: string } }[] =
      readInfoPlist().UIApplicationShortcutItems;
    assert.deepEqual(
      items.map((item) => item.UIApplicationShortcutItemUserInfo.path),
      Object.values(SHORTCUT_PATHS),
    );
  });

  it('compiles Siri intents that match the English text, deep link and timeline file', () => {
    const { shortcuts, noAnswer } = NATIVE_TEXT.en;
    const literals = [
      ...Object.values(shortcuts).flatMap(({ title, phrase }) => [
        title,
        phrase.replace('${applicationName}', '\\(.applicationName)'),
      ]),
      noAnswer,
      createDeepLink(SHORTCUT_PATHS.logCatch),
      TIMELINE_FILE_NAME,
    ];
    const source = readFile('ios/Evenrise/EvenriseIntents.swift');
    assertIncludes(source, ...literals.map((literal) => `"${literal}"`));
    assertIncludes(readFile(XCODE_PROJECT), 'EvenriseIntents.swift in Sources');
  });

  it('accepts one shared image or file', () => {
    const { NSExtension } = readPlist('ShareExtension/ShareExtension-Info.plist');
    assert.deepEqual(
      { ...NSExtension.NSExtensionAttributes.NSExtensionActivationRule },
      {
        NSExtensionActivationSupportsImageWithMaxCount: 1,
        NSExtensionActivationSupportsFileWithMaxCount: 1,
      },
    );
  });

  it('has a privacy manifest that declares no tracking', () => {
    assert.equal(readPlist('Evenrise/PrivacyInfo.xcprivacy').NSPrivacyTracking, false);
    assertIncludes(readFile(XCODE_PROJECT), 'Evenrise/PrivacyInfo.xcprivacy');
  });

  for (const language of LANGUAGES) {
    it(`translates permissions, Siri phrases and the widget's name into ${language}`, () => {
      const { shortcuts, widget } = NATIVE_TEXT[language];
      // expo-dev-client adds the local network key, and removes it from release builds.
      const usageKeys = Object.keys(readInfoPlist()).filter(
        (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
      );
      const directory = `Evenrise/${language}.lproj`;
      assertIncludes(readFile(`ios/${directory}/InfoPlist.strings`), ...usageKeys);
      assertIncludes(readFile(`ios/${directory}/AppShortcuts.strings`), shortcuts.biteNow.phrase);
      assertIncludes(
        readFile(`ios/ExpoWidgetsTarget/${language}.lproj/Localizable.strings`),
        widget.name,
      );
      assertIncludes(readFile(XCODE_PROJECT), `${directory}/InfoPlist.strings`);
    });
  }
}

function checkAndroidProject(readFile: ReadProjectFile): void {
  const readManifest = () => readFile(`${ANDROID_MAIN}/AndroidManifest.xml`);
  const parseManifest = async () =>
    (await XML.parseXMLAsync(readManifest())) as AndroidConfig.Manifest.AndroidManifest;

  it('requests only the expected permissions', async () => {
    const { manifest } = await parseManifest();
    const permissions = (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    assert.deepEqual(permissions.sort(), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      // expo-image-picker needs it for the camera before Android 10.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('accepts shared images and PDFs', async () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await parseManifest());
    const shareFilter = activity['intent-filter']?.find(
      ({ action }) => action?.[0]?.$['android:name'] === 'android.intent.action.SEND',
    );
    assert.deepEqual(
      shareFilter?.data?.map(({ $ }) => $['android:mimeType']),
      ['image/*', 'application/pdf'],
    );
  });

  it('embeds the fonts', () => {
    for (const name of FONT_FILE_NAMES) {
      assert.notEqual(readFile(`${ANDROID_MAIN}/assets/fonts/${name}`), '');
    }
  });

  it('registers both widgets', () => {
    assertIncludes(readManifest(), '.widget.BiteSmall', '.widget.BiteMedium');
  });

  it('has a launcher shortcut for each deep link', () => {
    const links = Object.values(SHORTCUT_PATHS).map((route) => `"${createDeepLink(route)}"`);
    assertIncludes(readFile(`${ANDROID_MAIN}/res/xml/shortcuts.xml`), ...links);
    assertIncludes(readManifest(), '@xml/shortcuts', 'android:scheme="evenrise"');
  });

  for (const language of LANGUAGES) {
    it(`translates shortcuts and the widget's name into ${language}`, () => {
      const { shortcuts, widget } = NATIVE_TEXT[language];
      const strings = readFile(`${ANDROID_MAIN}/res/values-b+${language}/strings.xml`);
      assertIncludes(strings, shortcuts.logCatch.title, widget.name, widget.description);
    });
  }
}

export function checkProjects(outputDirectory: string): void {
  describe('Native projects without Firebase files', () => {
    let readFile: ReadProjectFile;
    before(async () => {
      readFile = await prebuildProject(path.join(outputDirectory, 'plain'), { hasFirebase: false });
    });

    describe('iOS', () => checkIosProject((filePath) => readFile(filePath)));
    describe('Android', () => checkAndroidProject((filePath) => readFile(filePath)));

    it('do not start Firebase', () => {
      assert.doesNotMatch(readFile('ios/Evenrise/AppDelegate.swift'), /Firebase/);
      assert.doesNotMatch(readFile('android/app/build.gradle'), /crashlytics/);
    });
  });

  it('Native projects with Firebase files start Crashlytics', async () => {
    const directory = path.join(outputDirectory, 'firebase');
    const readFile = await prebuildProject(directory, { hasFirebase: true });
    assertIncludes(readFile('ios/Evenrise/AppDelegate.swift'), 'FirebaseApp.configure()');
    assertIncludes(readFile('android/app/build.gradle'), 'com.google.firebase.crashlytics');
  });
}
