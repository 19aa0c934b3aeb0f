import path from 'node:path';

import { getConfig, type ExpoConfig } from 'expo/config';

// The development build is made from the root project, so this entry must have the same identity.
const { name, slug, scheme, version, platforms, orientation, userInterfaceStyle } = getConfig(
  path.resolve(__dirname, '../..'),
  { skipPlugins: true },
).exp;

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  platforms,
  orientation,
  userInterfaceStyle,
};

export default config;
