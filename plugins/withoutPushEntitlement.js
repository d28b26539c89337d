const { withEntitlementsPlist } = require("expo/config-plugins");

// expo-notifications adds the push entitlement, which local notifications do not need. Mods run in
// reverse order, so `app.json` lists this plugin before expo-notifications.
module.exports = function withoutPushEntitlement(appConfig) {
  return withEntitlementsPlist(appConfig, (config) => {
    delete config.modResults["aps-environment"];
    return config;
  });
};
