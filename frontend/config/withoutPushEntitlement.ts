import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Removes the entitlement that expo-notifications always adds. Local notifications do not need it, and a
 * free Apple account cannot sign it. Mods run in reverse order, so apply this before the `plugins` list.
 */
export const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
