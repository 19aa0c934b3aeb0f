import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import { ICON_PATHS, type IconName } from '../constants/iconPaths';
import { createDeepLink, SHORTCUT_PATHS, type ShortcutId } from '../constants/links';
import { PALETTES } from '../constants/theme';
import { keysOf } from '../utils/keysOf';
import { writeProjectFile } from './writeProjectFile';

const XML_NAMESPACE = 'xmlns:android="http://schemas.android.com/apk/res/android"';
const ICONS: Record<ShortcutId, IconName> = {
  biteNow: 'gauge',
  nextWindow: 'clock-outline',
  logCatch: 'plus',
};

/** Android allows no capitals in the name of a resource file. */
const getDrawableName = (id: ShortcutId) => `shortcut_${id.toLowerCase()}`;

function renderIcon(id: ShortcutId): string {
  const { page, accent } = PALETTES.night.normal;
  return `<vector ${XML_NAMESPACE}
    android:width="48dp" android:height="48dp"
    android:viewportWidth="48" android:viewportHeight="48">
  <path android:fillColor="${page}" android:pathData="M24,2a22,22 0 1,0 0,44a22,22 0 1,0 0,-44Z"/>
  <group android:translateX="12" android:translateY="12">
    <path android:fillColor="${accent}" android:pathData="${ICON_PATHS[ICONS[id]]}"/>
  </group>
</vector>
`;
}

function renderShortcut(id: ShortcutId, packageName: string | undefined): string {
  return `  <shortcut android:shortcutId="${id}"
      android:icon="@drawable/${getDrawableName(id)}"
      android:shortcutShortLabel="@string/shortcut_${id}">
    <intent android:action="android.intent.action.VIEW"
        android:data="${createDeepLink(SHORTCUT_PATHS[id])}"
        android:targetPackage="${packageName}"
        android:targetClass="${packageName}.MainActivity"/>
  </shortcut>
`;
}

/** Adds static launcher shortcuts, which expo-quick-actions generates only for iOS. */
export const withAndroidShortcuts: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const resourceDirectory = `${mod.modRequest.platformProjectRoot}/app/src/main/res`;
    const ids = keysOf(SHORTCUT_PATHS);
    for (const id of ids) {
      writeProjectFile(resourceDirectory, `drawable/${getDrawableName(id)}.xml`, renderIcon(id));
    }
    const shortcuts = ids.map((id) => renderShortcut(id, mod.android?.package)).join('');
    const contents = `<shortcuts ${XML_NAMESPACE}>\n${shortcuts}</shortcuts>\n`;
    writeProjectFile(resourceDirectory, 'xml/shortcuts.xml', contents);

    Object.assign(AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults), {
      'meta-data': [
        { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
      ],
    });
    return mod;
  });
