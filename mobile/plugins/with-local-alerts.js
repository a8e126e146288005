const { AndroidConfig, withEntitlementsPlist, withPlugins } = require('expo/config-plugins');

/** expo-notifications, less the rights to remote push that it asks for by default. */
module.exports = function withLocalAlerts(config, look) {
  // Mods run in reverse order, so this one sees what the library's has added.
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withPlugins(withoutPush, [
    ['expo-notifications', look],
    [
      AndroidConfig.Permissions.withBlockedPermissions,
      ['com.google.android.c2dm.permission.RECEIVE'],
    ],
  ]);
};
