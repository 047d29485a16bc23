// A config plugin. That of expo-notifications always asks for Apple's push entitlement, which local
// reminders don't need. app.json lists this one before it, because the plugin listed first edits last.
const { withEntitlementsPlist } = require('expo/config-plugins');

module.exports = (config) =>
  withEntitlementsPlist(config, (entitled) => {
    delete entitled.modResults['aps-environment'];
    return entitled;
  });
