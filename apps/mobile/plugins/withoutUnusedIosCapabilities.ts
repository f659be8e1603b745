import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins.js';

/** expo-notifications always adds the push entitlement. Every notification here is local. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

/** expo-task-manager always adds the `fetch` mode. Location tasks do not use it. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    const modes = plistConfig.modResults.UIBackgroundModes;
    if (Array.isArray(modes)) {
      plistConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    }
    return plistConfig;
  });

const withoutUnusedIosCapabilities: ConfigPlugin = (config) =>
  withoutBackgroundFetch(withoutPushEntitlement(config));

export default withoutUnusedIosCapabilities;
