import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { Tajawal_500Medium } from '@expo-google-fonts/tajawal/500Medium';
import { Tajawal_700Bold } from '@expo-google-fonts/tajawal/700Bold';
import { Tajawal_800ExtraBold } from '@expo-google-fonts/tajawal/800ExtraBold';
import { TEXT_VARIANTS } from './tokens.js';

export const FONT_FILES = {
  Jakarta500: PlusJakartaSans_500Medium,
  Jakarta700: PlusJakartaSans_700Bold,
  Jakarta800: PlusJakartaSans_800ExtraBold,
  Tajawal500: Tajawal_500Medium,
  Tajawal700: Tajawal_700Bold,
  Tajawal800: Tajawal_800ExtraBold,
};

// Arabic letters join, so they take no letter spacing, and their marks need taller lines.
const ARABIC_LINE_HEIGHT_RATIO = 1.55;

export function getTextStyle(variant, language) {
  const { weight, ...metrics } = TEXT_VARIANTS[variant];
  if (language !== 'ar') return { ...metrics, fontFamily: `Jakarta${weight}` };
  return {
    fontSize: metrics.fontSize,
    lineHeight: Math.round(metrics.fontSize * ARABIC_LINE_HEIGHT_RATIO),
    fontFamily: `Tajawal${weight}`,
  };
}
