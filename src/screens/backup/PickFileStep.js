import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button.js';
import { RowCard } from '../../components/common/Card.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Screen } from '../../components/common/Screen.js';
import { StateView } from '../../components/common/StateView.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { describeError } from '../../locales/formatters.js';
import { pickBackupFile } from '../../services/backup/restoreBackup.js';

const STEP_ICONS = { pick: 'folder-open-outline', unlock: 'key-outline', review: 'clipboard-check-outline' };

export function PickFileStep({ header, onPicked }) {
  const { t } = useTranslation('backup');
  const context = useServiceContext();
  const [error, setError] = useState(null);
  const picking = useAction(
    async () => {
      const file = await pickBackupFile(context);
      if (file) onPicked(file);
    },
    { onError: setError },
  );

  const pickButton = (
    <Button
      label={t('restore.pickFile')}
      icon="folder-open-outline"
      isBusy={picking.isRunning}
      onPress={picking.run}
    />
  );
  return (
    <Screen header={header} footer={pickButton}>
      {error ? (
        <StateView
          icon="file-alert-outline"
          tone="error"
          title={t('restore.pickFailedTitle')}
          message={describeError(error)}
        />
      ) : (
        <StateView icon="backup-restore" title={t('restore.introTitle')} message={t('restore.introMessage')}>
          <RowCard>
            {Object.entries(STEP_ICONS).map(([step, icon]) => (
              <ListRow
                key={step}
                icon={icon}
                title={t(`restore.steps.${step}.title`)}
                subtitle={t(`restore.steps.${step}.detail`)}
              />
            ))}
          </RowCard>
        </StateView>
      )}
    </Screen>
  );
}
