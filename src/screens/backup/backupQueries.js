import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { hasBackupKey } from '../../services/backup/backupKey.js';
import { getBackupStatus } from '../../services/backup/backupStatus.js';

export function useBackupStatusQuery() {
  return useServiceQuery(getBackupStatus, [], { topics: ['backup', 'products'] });
}

export function useHasKeyQuery() {
  return useServiceQuery(hasBackupKey, [], { topics: ['backup'] });
}
