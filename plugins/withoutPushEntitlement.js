const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Prebuild applies the expo-notifications plugin whenever the package is installed, and that plugin
 * always adds the push entitlement. Local notifications do not need it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
