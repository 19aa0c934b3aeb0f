const { getDefaultConfig } = require('expo/metro-config');

/** The bundler's settings for the entry point in `entryFolder`. All entries share them. */
exports.metroConfigFor = (entryFolder) => {
  const config = getDefaultConfig(entryFolder);
  // Without this, an entry in dev/ never sees edits to the app.
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('tflite');
  // A module runs when it is first used, so Home does not wait for the code of other screens.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
