import { AndroidConfig, withStringsXml, XML, type ConfigPlugin } from 'expo/config-plugins';

import { ANDROID_WIDGET_NAMES } from '../constants/widget';
import { LANGUAGES } from '../types/language';
import { getShortcutTitles, NATIVE_TEXT, type NativeText } from './nativeText';
import { writeProjectFile } from './writeProjectFile';

function createStringItems(text: NativeText) {
  const strings = { ...getShortcutTitles(text), widget_name: text.widget.name };
  // react-native-android-widget generates these names, and marks them as untranslatable.
  const descriptions = Object.values(ANDROID_WIDGET_NAMES).map(
    (name) => [`widget_${name.toLowerCase()}_description`, text.widget.description] as const,
  );
  return [...Object.entries(strings), ...descriptions].map(([name, value]) =>
    AndroidConfig.Resources.buildResourceItem({ name, value }),
  );
}

export const withAndroidLocalizations: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    for (const language of LANGUAGES) {
      const contents = XML.format({
        resources: { string: createStringItems(NATIVE_TEXT[language]) },
      });
      const filePath = `app/src/main/res/values-b+${language}/strings.xml`;
      writeProjectFile(mod.modRequest.platformProjectRoot, filePath, contents);
    }
    for (const item of createStringItems(NATIVE_TEXT.en)) {
      AndroidConfig.Strings.removeStringItem(item.$.name, mod.modResults);
      AndroidConfig.Strings.setStringItem([item], mod.modResults);
    }
    return mod;
  });
