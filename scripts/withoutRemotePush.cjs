const { withEntitlementsPlist } = require("expo/config-plugins");

// expo-notifications asks for Apple's push service, but every notification here is a local one.
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });
