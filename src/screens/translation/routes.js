import { TargetLanguageScreen } from './TargetLanguageScreen.js';
import { TranslationSettingsScreen } from './TranslationSettingsScreen.js';

export const TRANSLATION_ROUTES = [
  { name: 'TranslationSettings', component: TranslationSettingsScreen },
  { name: 'TargetLanguage', component: TargetLanguageScreen },
];
