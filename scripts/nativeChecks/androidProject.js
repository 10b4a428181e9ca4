import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import { checkIncludes, compareLists, compareValues } from './comparisons.js';

const { Manifest, Properties } = configPlugins.AndroidConfig;
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];
const EXPECTED_APPLICATION_ATTRIBUTES = {
  'android:allowBackup': 'false',
  'android:supportsRtl': 'true',
  'android:usesCleartextTraffic': 'true',
};
const EXPECTED_METADATA = {
  'expo.modules.updates.ENABLED': 'false',
  firebase_messaging_auto_init_enabled: 'false',
};
const EXPECTED_REMOVED_SERVICES = [
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
];
const EXPECTED_GRADLE_PROPERTIES = {
  'android.minSdkVersion': '26',
  'android.packagingOptions.pickFirsts': '**/libc++_shared.so',
};

const getName = (element) => element.$['android:name'];
const isRemoved = (element) => element.$['tools:node'] === 'remove';
const listPermissions = ({ manifest }) => [
  ...(manifest['uses-permission'] ?? []),
  ...(manifest['uses-permission-sdk-23'] ?? []),
];

/** Returns the permissions that any manifest requests and the app's manifest does not remove. */
export function mergePermissions(appManifest, libraryManifests) {
  const removedNames = listPermissions(appManifest).filter(isRemoved).map(getName);
  const requestedNames = [appManifest, ...libraryManifests]
    .flatMap(listPermissions)
    .filter((permission) => !isRemoved(permission))
    .map(getName);
  return [...new Set(requestedNames)].filter((name) => !removedNames.includes(name));
}

function readLibraryManifests(linkedPackages) {
  const paths = linkedPackages
    .flatMap(({ sourceDirectories }) => sourceDirectories)
    .map((directory) => join(directory, MANIFEST_PATH))
    .filter((path) => existsSync(path));
  return Promise.all(paths.map((path) => Manifest.readAndroidManifestAsync(path)));
}

function findMainActivity(androidDirectory) {
  return readdirSync(androidDirectory, { recursive: true }).find((path) => path.endsWith('MainActivity.kt'));
}

export async function checkAndroidProject(androidDirectory, linkedPackages) {
  const readText = (path) => readFileSync(join(androidDirectory, path), 'utf8');
  const appManifest = await Manifest.readAndroidManifestAsync(join(androidDirectory, 'app', MANIFEST_PATH));
  const permissions = mergePermissions(appManifest, await readLibraryManifests(linkedPackages));
  const application = Manifest.getMainApplicationOrThrow(appManifest);
  const metadata = Object.fromEntries(
    application['meta-data'].map((item) => [getName(item), item.$['android:value']]),
  );
  const removedServices = (application.service ?? []).filter(isRemoved).map(getName);
  const gradleProperties = Object.fromEntries(
    Properties.parsePropertiesFile(readText('gradle.properties')).map(({ key, value }) => [key, value]),
  );

  return [
    ...compareLists('permissions', permissions, EXPECTED_PERMISSIONS),
    ...compareValues('application', application.$, EXPECTED_APPLICATION_ATTRIBUTES),
    ...compareValues('meta-data', metadata, EXPECTED_METADATA),
    ...compareLists('removed services', removedServices, EXPECTED_REMOVED_SERVICES),
    ...compareValues('gradle.properties', gradleProperties, EXPECTED_GRADLE_PROPERTIES),
    ...checkIncludes('build.gradle', readText('build.gradle'), 'ocrUseBundled = true'),
    ...checkIncludes(
      'MainActivity.kt',
      readText(findMainActivity(androidDirectory)),
      'forceRTL(this, isArabic)',
    ),
  ];
}
