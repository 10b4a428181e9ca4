import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Notice } from '../../components/common/Notice.js';
import { Screen } from '../../components/common/Screen.js';
import { TextField } from '../../components/common/TextField.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { describeError } from '../../locales/formatters.js';
import { unlockBackup } from '../../services/backup/restoreBackup.js';
import { BackupCard } from './BackupCard.js';
import { usePassphraseInput } from './usePassphraseInput.js';

export function UnlockStep({ header, file, onUnlocked, onPickAgain }) {
  const { t } = useTranslation('backup');
  const context = useServiceContext();
  const { inputProps, visibilityButton } = usePassphraseInput();
  const [passphrase, setPassphrase] = useState('');
  const [error, setError] = useState(null);
  const unlocking = useAction(
    async () => {
      setError(null);
      const unlockedBackup = await unlockBackup(context, file, passphrase);
      Keyboard.dismiss();
      onUnlocked(unlockedBackup);
    },
    { onError: setError },
  );
  const isWrongPassphrase = error?.code === 'BACKUP_WRONG_PASSPHRASE';
  const isFieldError = isWrongPassphrase || error?.code === 'PASSPHRASE_MISSING';

  const unlockButton = (
    <Button
      label={t('restore.unlock')}
      icon="lock-open-outline"
      isBusy={unlocking.isRunning}
      onPress={unlocking.run}
    />
  );
  return (
    <Screen header={header} footer={unlockButton}>
      <BackupCard file={file} />
      <TextField
        {...inputProps}
        autoFocus
        autoComplete="current-password"
        returnKeyType="go"
        label={t('passphrase.label')}
        hint={t('restore.passphraseHint')}
        error={isFieldError ? describeError(error) : undefined}
        trailing={visibilityButton}
        value={passphrase}
        onChangeText={setPassphrase}
        onSubmitEditing={unlocking.run}
      />
      {isWrongPassphrase && <Notice icon="lightbulb-outline" message={t('restore.wrongPassphraseAdvice')} />}
      {error && !isFieldError && (
        <Notice icon="alert-circle-outline" tone="error" message={describeError(error)} />
      )}
      <Button
        label={t('restore.pickAgain')}
        variant="text"
        isDisabled={unlocking.isRunning}
        onPress={onPickAgain}
      />
    </Screen>
  );
}
