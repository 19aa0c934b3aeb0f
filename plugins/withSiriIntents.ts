import { readFileSync } from 'node:fs';
import path from 'node:path';

import { IOSConfig, type ConfigPlugin } from 'expo/config-plugins';

const FILE_NAME = 'EvenriseIntents.swift';

/** Copies the intents into the app's target, the only one in which Xcode finds App Shortcuts. */
export const withSiriIntents: ConfigPlugin = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: FILE_NAME,
    contents: readFileSync(path.join(__dirname, '../native/intents', FILE_NAME), 'utf8'),
    overwrite: true,
  });
