const { withEntitlementsPlist } = require('expo/config-plugins');

// Mods run last to first, so app.json lists this before expo-notifications, which adds the key.
/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
