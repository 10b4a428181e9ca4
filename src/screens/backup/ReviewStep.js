import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button.js';
import { ConfirmSheet } from '../../components/common/ConfirmSheet.js';
import { showSuccessToast } from '../../components/common/feedback.js';
import { Notice } from '../../components/common/Notice.js';
import { Screen } from '../../components/common/Screen.js';
import { StateView } from '../../components/common/StateView.js';
import { TouchShield } from '../../components/common/TouchShield.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { describeError, formatDate } from '../../locales/formatters.js';
import { restoreBackup } from '../../services/backup/restoreBackup.js';
import { BackupCard } from './BackupCard.js';
import { OperationProgress } from './OperationProgress.js';
import { useAbortSignal } from './useAbortSignal.js';

/** Shows what an unlocked backup holds, and restores it. After a restore the app reopens at Home. */
export function ReviewStep({ header, file, backup, currentProductCount, onPickAgain }) {
  const { t } = useTranslation('backup');
  const context = useServiceContext();
  const { createSignal, abortSignal } = useAbortSignal();
  const [isConfirming, setIsConfirming] = useState(false);
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);

  const restoration = useAction(
    async () => {
      setError(null);
      setProgress({ stage: 'restore', percent: 0 });
      await restoreBackup(context, backup, { signal: createSignal(), onProgress: setProgress });
      showSuccessToast(t('restore.done'));
    },
    {
      onError(restoreError) {
        setProgress(null);
        if (restoreError.code !== 'BACKUP_CANCELLED') setError(restoreError);
      },
    },
  );

  const requestRestore = () => (currentProductCount === 0 ? restoration.run() : setIsConfirming(true));
  const backupDate = formatDate(backup.summary.createdAt);

  function renderFooter() {
    if (progress) return <Button label={t('actions.cancel')} variant="secondary" onPress={abortSignal} />;
    return (
      <>
        <Button
          label={t(error ? 'actions.retry' : 'restore.start')}
          icon="backup-restore"
          onPress={requestRestore}
        />
        <Button label={t('restore.pickAgain')} variant="text" onPress={onPickAgain} />
        {/* These buttons appear where "Unlock backup" or Cancel was just pressed. */}
        <TouchShield />
      </>
    );
  }

  function renderContent() {
    if (progress) {
      return (
        <OperationProgress
          icon="backup-restore"
          title={t('restore.runningTitle')}
          message={t('restore.runningMessage')}
          progress={progress}
        />
      );
    }
    if (error) {
      return (
        <StateView
          icon="cloud-alert-outline"
          tone="error"
          title={t('restore.failedTitle')}
          message={describeError(error)}
        >
          <Notice icon="shield-check-outline" tone="success" message={t('restore.unchanged')} />
        </StateView>
      );
    }
    return (
      <StateView
        icon="lock-open-check-outline"
        tone="success"
        title={t('restore.reviewTitle', { date: backupDate })}
      >
        <BackupCard file={file} summary={backup.summary} />
        {currentProductCount > 0 && (
          <Notice
            icon="alert-outline"
            tone="warning"
            message={t('restore.replaceWarning', { count: currentProductCount })}
          />
        )}
      </StateView>
    );
  }

  return (
    <Screen header={header} footer={renderFooter()}>
      {renderContent()}
      <ConfirmSheet
        isVisible={isConfirming}
        icon="backup-restore"
        title={t('restore.confirmTitle')}
        message={t('restore.confirmMessage', { date: backupDate })}
        confirmLabel={t('restore.confirm')}
        isDestructive
        onConfirm={() => void restoration.run()}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
