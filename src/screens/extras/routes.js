import { ExtraDocumentScreen } from './ExtraDocumentScreen.js';
import { ExtrasScreen } from './ExtrasScreen.js';

export const EXTRAS_ROUTES = [
  { name: 'Extras', component: ExtrasScreen },
  { name: 'ExtraDocument', component: ExtraDocumentScreen },
];
