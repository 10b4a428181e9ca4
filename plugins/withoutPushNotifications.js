const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

function disableFirebaseTokenRequests(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  AndroidConfig.Manifest.addMetaDataItemToMainApplication(
    application,
    'firebase_messaging_auto_init_enabled',
    'false',
  );
  return config;
}

/**
 * Removes the push set-up that expo-notifications adds; Dogear schedules local notifications only.
 * Mods run in reverse order, so app.json must list this plugin before expo-notifications.
 */
module.exports = function withoutPushNotifications(config) {
  return withAndroidManifest(
    withEntitlementsPlist(config, removePushEntitlement),
    disableFirebaseTokenRequests,
  );
};
