const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications and expo-widgets add: every alert is local.
 * Mods run last to first, so this plugin must stay first in app.json.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
