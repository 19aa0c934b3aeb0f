import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

import { LANGUAGES } from '../types/language';
import {
  getShortcutTitles,
  getUsageDescriptions,
  NATIVE_TEXT,
  type NativeText,
} from './nativeText';
import { writeProjectFile } from './writeProjectFile';

const WIDGET_TARGET = 'ExpoWidgetsTarget';

type StringsTable = Record<string, string | undefined>;

/** Swift string literals are their own localization keys. */
function keyByEnglish(text: NativeText, selectStrings: (text: NativeText) => string[]) {
  const translations = selectStrings(text);
  return Object.fromEntries(
    selectStrings(NATIVE_TEXT.en).map((english, index) => [english, translations[index]]),
  );
}

function getAppTables(text: NativeText): Record<string, StringsTable> {
  return {
    InfoPlist: { ...getUsageDescriptions(text), ...getShortcutTitles(text) },
    Localizable: keyByEnglish(text, ({ shortcuts, noAnswer }) => [
      ...Object.values(shortcuts).map(({ title }) => title),
      noAnswer,
    ]),
    AppShortcuts: keyByEnglish(text, ({ shortcuts }) =>
      Object.values(shortcuts).map(({ phrase }) => phrase),
    ),
  };
}

function getWidgetTables(text: NativeText): Record<string, StringsTable> {
  return { Localizable: keyByEnglish(text, ({ widget }) => [widget.name, widget.description]) };
}

function serializeTable(table: StringsTable): string {
  return Object.entries(table)
    .map(([key, value]) => `${JSON.stringify(key)} = ${JSON.stringify(value)};\n`)
    .join('');
}

/** Expo's `locales` setting covers neither Siri phrases nor the widget's target. */
export const withIosLocalizations: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const { platformProjectRoot, projectRoot } = mod.modRequest;
    const appTarget = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    const findTarget = (name: string) => IOSConfig.Target.findNativeTargetByName(project, name);

    const [widgetUuid, { buildPhases }] = findTarget(WIDGET_TARGET);
    if (!buildPhases.some(({ comment }: { comment: string }) => comment === 'Resources')) {
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', widgetUuid);
    }

    // The widget's group has a path of its own, and the app's group has none.
    const targets = [
      { name: appTarget, pathPrefix: `${appTarget}/`, getTables: getAppTables },
      { name: WIDGET_TARGET, pathPrefix: '', getTables: getWidgetTables },
    ];
    for (const language of LANGUAGES) {
      project.addKnownRegion(language);
      for (const { name, pathPrefix, getTables } of targets) {
        const [targetUuid] = findTarget(name);
        const groupName = `${name}/${language}.lproj`;
        IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
        for (const [tableName, table] of Object.entries(getTables(NATIVE_TEXT[language]))) {
          const tablePath = `${language}.lproj/${tableName}.strings`;
          writeProjectFile(platformProjectRoot, `${name}/${tablePath}`, serializeTable(table));
          IOSConfig.XcodeUtils.addResourceFileToGroup({
            filepath: pathPrefix + tablePath,
            groupName,
            isBuildFile: true,
            project,
            targetUuid,
          });
        }
      }
    }
    return mod;
  });
