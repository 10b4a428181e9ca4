import { ErrorCodeDetailScreen } from './ErrorCodeDetailScreen.js';
import { ErrorCodesScreen } from './ErrorCodesScreen.js';

export const ASK_ROUTES = [
  { name: 'ErrorCodes', component: ErrorCodesScreen },
  { name: 'ErrorCodeDetail', component: ErrorCodeDetailScreen },
];
