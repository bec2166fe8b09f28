// expo-notifications always asks for Apple's push service, which the app does not use and a free
// Apple account cannot sign for. Mods run last to first, so this is listed before that plugin.
const { withEntitlementsPlist } = require("expo/config-plugins")

module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"]
    return mod
  })
