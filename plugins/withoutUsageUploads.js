const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const UPLOADER_SERVICE = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

function removeUploaderService(config) {
  const manifest = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const otherServices = (application.service ?? []).filter(
    (service) => service.$['android:name'] !== UPLOADER_SERVICE,
  );
  application.service = [
    ...otherServices,
    { $: { 'android:name': UPLOADER_SERVICE, 'tools:node': 'remove' } },
  ];
  return config;
}

/** Removes the Android service through which ML Kit finds its usage-metrics backend. ML Kit has no opt-out. */
module.exports = function withoutUsageUploads(config) {
  return withAndroidManifest(config, removeUploaderService);
};
