import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button.js';
import { showSuccessToast } from '../../components/common/feedback.js';
import { Screen } from '../../components/common/Screen.js';
import { StackHeader } from '../../components/common/ScreenHeader.js';
import { QueryFallback, StateView } from '../../components/common/StateView.js';
import { TouchShield } from '../../components/common/TouchShield.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { describeError } from '../../locales/formatters.js';
import { confirmBackupSaved } from '../../services/backup/backupStatus.js';
import { BackupCard } from './BackupCard.js';
import { useHasKeyQuery } from './backupQueries.js';
import { OperationProgress } from './OperationProgress.js';
import { PassphraseForm } from './PassphraseForm.js';
import { useBackupRun } from './useBackupRun.js';

function BackupRun({ header, navigation }) {
  const { t } = useTranslation('backup');
  const context = useServiceContext();
  const { progress, backup, error, retryBackup } = useBackupRun();
  const retry = useAction(retryBackup);
  const confirmation = useAction(async () => {
    await confirmBackupSaved(context, backup.summary);
    showSuccessToast(t('backup.saved'));
    if (navigation.isFocused()) navigation.goBack();
  });

  if (error) {
    const retryButton = (
      <Button label={t('actions.retry')} icon="refresh" isBusy={retry.isRunning} onPress={retry.run} />
    );
    return (
      <Screen header={header} footer={retryButton}>
        <StateView
          icon="cloud-alert-outline"
          tone="error"
          title={t('backup.failedTitle')}
          message={describeError(error)}
        />
      </Screen>
    );
  }

  if (backup) {
    const answerButtons = (
      <>
        <Button label={t('backup.confirm')} icon="check" onPress={confirmation.run} />
        <Button label={t('backup.sendAgain')} variant="text" onPress={retry.run} />
      </>
    );
    return (
      <Screen header={header} footer={answerButtons}>
        <StateView
          icon="cloud-question-outline"
          title={t('backup.confirmTitle')}
          message={t('backup.confirmMessage')}
        >
          <BackupCard file={backup} summary={backup.summary} />
        </StateView>
      </Screen>
    );
  }

  // Cancel appears where "Save and back up" or "Try again" was just pressed.
  const cancelButton = (
    <>
      <Button label={t('actions.cancel')} variant="secondary" onPress={navigation.goBack} />
      <TouchShield />
    </>
  );
  return (
    <Screen header={header} footer={cancelButton}>
      <OperationProgress
        icon="cloud-lock-outline"
        title={t('backup.runningTitle')}
        message={t('backup.runningMessage')}
        progress={progress}
      />
    </Screen>
  );
}

export function BackupScreen({ navigation }) {
  const { t } = useTranslation('backup');
  const hasKeyQuery = useHasKeyQuery();
  const header = <StackHeader title={t('backup.title')} hasCloseIcon />;

  if (hasKeyQuery.data === true) return <BackupRun header={header} navigation={navigation} />;
  if (hasKeyQuery.data === false) return <PassphraseForm submitLabel={t('passphrase.saveAndBackUp')} />;
  return (
    <Screen header={header}>
      <QueryFallback query={hasKeyQuery} />
    </Screen>
  );
}
