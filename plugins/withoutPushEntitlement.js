const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications adds the push entitlement, which local notifications do not need. Changes apply in the reverse
// order of app.json's plugins, so this plugin is listed first.
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
