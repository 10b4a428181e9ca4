import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button.js';
import { ButtonRow } from '../../components/common/ButtonRow.js';
import { Notice } from '../../components/common/Notice.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { dismissBackupNotice } from '../../services/backup/backupStatus.js';
import { useBackupStatusQuery } from './backupQueries.js';

/** Renders nothing unless changes have gone a month without a backup. */
export function BackupNotice() {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const context = useServiceContext();
  const status = useBackupStatusQuery().data;
  const dismissal = useAction(() => dismissBackupNotice(context));
  if (!status?.isNoticeDue) return null;
  return (
    <Notice icon="cloud-upload-outline" title={t('notice.title')} message={t('notice.message')}>
      <ButtonRow>
        <Button
          label={t('backUpNow')}
          variant="text"
          isCompact
          onPress={() => navigation.navigate('Backup')}
        />
        <Button label={t('actions.notNow')} variant="text" isCompact onPress={dismissal.run} />
      </ButtonRow>
    </Notice>
  );
}
