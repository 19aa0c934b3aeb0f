import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Removes push and background fetch, which libraries enable unconditionally. */
export const withoutUnusedCapabilities: ConfigPlugin = (config) => {
  const configWithoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(configWithoutPush, (mod) => {
    const modes: string[] = mod.modResults.UIBackgroundModes ?? [];
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });
};
