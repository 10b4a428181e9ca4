import { BackupScreen } from './BackupScreen.js';
import { PassphraseScreen } from './PassphraseScreen.js';
import { RestoreScreen } from './RestoreScreen.js';

export const BACKUP_ROUTES = [
  { name: 'Backup', component: BackupScreen },
  { name: 'BackupPassphrase', component: PassphraseScreen },
  { name: 'Restore', component: RestoreScreen },
];
