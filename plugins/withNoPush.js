const { withEntitlementsPlist } = require("expo/config-plugins");

/** expo-notifications always adds the push entitlement. The daily reminder is local, and needs none. */
module.exports = function withNoPush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
};
