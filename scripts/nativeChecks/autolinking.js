import { compareValues } from './comparisons.js';

const EXPECTED_ON_BOTH_PLATFORMS = {
  'store-billing': true,
  'rn-mlkit-ocr': true,
  'fast-mlkit-translate-text': true,
  'react-native-pdf': true,
  'react-native-quick-crypto': true,
  'expo-updates': false,
  'expo-insights': false,
};

const EXPECTED_LINKS = {
  ios: { ...EXPECTED_ON_BOTH_PLATFORMS, '@react-native-ai/apple': true, 'expo-ai-kit': false },
  android: { ...EXPECTED_ON_BOTH_PLATFORMS, '@react-native-ai/apple': false, 'expo-ai-kit': true },
};

export function checkAutolinking(linkedPackagesByPlatform) {
  return Object.entries(EXPECTED_LINKS).flatMap(([platform, expectedLinks]) => {
    const linkedNames = linkedPackagesByPlatform[platform].map(({ name }) => name);
    const actualLinks = Object.fromEntries(
      Object.keys(expectedLinks).map((name) => [name, linkedNames.includes(name)]),
    );
    return compareValues(`linked on ${platform}`, actualLinks, expectedLinks);
  });
}
