const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always asks for the push entitlement, though the app shows only local notifications. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
