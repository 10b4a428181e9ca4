import { ManualViewerScreen } from './ManualViewerScreen.js';

export const MANUAL_ROUTES = [{ name: 'ManualViewer', component: ManualViewerScreen }];
