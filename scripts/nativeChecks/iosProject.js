import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { checkIncludes, compareLists, compareValues } from './comparisons.js';

const TRANSLATED_PERMISSION_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
// expo-dev-client adds this key, and a build phase that removes it from release builds.
const DEVELOPMENT_PERMISSION_KEYS = ['NSLocalNetworkUsageDescription'];
const PERMISSION_KEY_PATTERN = /NS\w+UsageDescription/g;

const EXPECTED_INFO_VALUES = {
  CFBundleLocalizations: ['en', 'ar'],
  ExpoLocalization_supportsRTL: undefined,
  NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
  UIBackgroundModes: undefined,
  UIFileSharingEnabled: undefined,
};

export function checkIosProject(iosDirectory) {
  const readText = (path) => readFileSync(join(iosDirectory, 'Dogear', path), 'utf8');
  // The parser's objects have no prototype, which a strict comparison would report.
  const readPlist = (path) => structuredClone(plist.default.parse(readText(path)));
  const listPermissionKeys = (path) => readText(path).match(PERMISSION_KEY_PATTERN) ?? [];
  const info = readPlist('Info.plist');
  const urlSchemes = info.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes);

  return [
    ...compareLists('Info.plist', listPermissionKeys('Info.plist'), [
      ...TRANSLATED_PERMISSION_KEYS,
      ...DEVELOPMENT_PERMISSION_KEYS,
    ]),
    ...compareValues('Info.plist', info, EXPECTED_INFO_VALUES),
    ...compareLists('URL schemes', urlSchemes, ['dogear', 'app.dogear.mobile', 'exp+dogear']),
    ...compareLists(
      'ar.lproj',
      listPermissionKeys('Supporting/ar.lproj/InfoPlist.strings'),
      TRANSLATED_PERMISSION_KEYS,
    ),
    ...compareLists('entitlements', Object.keys(readPlist('Dogear.entitlements')), []),
    ...compareValues('Expo.plist', readPlist('Supporting/Expo.plist'), { EXUpdatesEnabled: false }),
    ...checkIncludes('AppDelegate.swift', readText('AppDelegate.swift'), 'forceRTL(isArabic)'),
  ];
}
