import {
  type ConfigPlugin,
  withEntitlementsPlist,
  withInfoPlist,
} from 'expo/config-plugins';

/**
 * Removes the push entitlement that expo-notifications adds and the `fetch`
 * background mode that expo-task-manager adds. Mods run in reverse order, so
 * this plugin has to be listed first.
 */
const withMinimalCapabilities: ConfigPlugin = (config) => {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = ['location'];
    return modConfig;
  });
};

export default withMinimalCapabilities;
