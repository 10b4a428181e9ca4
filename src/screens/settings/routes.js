import { AboutScreen } from './AboutScreen.js';
import { PrivacyScreen } from './PrivacyScreen.js';
import { StorageScreen } from './StorageScreen.js';

export const SETTINGS_ROUTES = [
  { name: 'Storage', component: StorageScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'About', component: AboutScreen },
];
