import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { IconTile } from '../../components/common/IconTile.js';
import { Notice } from '../../components/common/Notice.js';
import { Screen } from '../../components/common/Screen.js';
import { StackHeader } from '../../components/common/ScreenHeader.js';
import { StyledText } from '../../components/common/StyledText.js';
import { FormTextField } from '../../components/common/TextField.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { setBackupPassphrase } from '../../services/backup/backupKey.js';
import { MIN_PASSPHRASE_LENGTH, passphraseSchema } from '../../services/backup/passphraseSchema.js';
import { SPACING } from '../../styles/tokens.js';
import { usePassphraseInput } from './usePassphraseInput.js';

/** A whole screen that sets the passphrase, or replaces it if `isChange`. */
export function PassphraseForm({ isChange, submitLabel, onSaved }) {
  const { t } = useTranslation('backup');
  const context = useServiceContext();
  const { inputProps, visibilityButton } = usePassphraseInput();
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: { passphrase: '', confirmation: '' },
    resolver: zodResolver(passphraseSchema),
  });
  const { discardSheet, allowLeave } = useDiscardGuard(formState.isDirty);
  const submission = useAction(
    handleSubmit(async (values) => {
      Keyboard.dismiss();
      await setBackupPassphrase(context, values);
      allowLeave();
      onSaved?.();
    }),
  );
  const fieldProps = {
    ...inputProps,
    control,
    autoComplete: 'new-password',
    translateError: (key) => t(`passphrase.${key}`, { minLength: MIN_PASSPHRASE_LENGTH }),
  };

  return (
    <Screen
      header={<StackHeader title={t('passphrase.title')} hasCloseIcon />}
      footer={<Button label={submitLabel} isBusy={submission.isRunning} onPress={() => submission.run()} />}
    >
      <View style={styles.introduction}>
        <IconTile icon="key-outline" size={60} />
        <StyledText role="heading" variant="headline" isCentered>
          {t(isChange ? 'passphrase.changeHeading' : 'passphrase.setHeading')}
        </StyledText>
        <StyledText color="textSecondary" isCentered>
          {t(isChange ? 'passphrase.changeMessage' : 'passphrase.setMessage')}
        </StyledText>
      </View>
      <Notice
        icon="alert-outline"
        tone="warning"
        title={t('passphrase.warningTitle')}
        message={t('passphrase.warningMessage')}
      />
      <FormTextField
        {...fieldProps}
        name="passphrase"
        label={t(isChange ? 'passphrase.newLabel' : 'passphrase.label')}
        hint={t('passphrase.hint', { minLength: MIN_PASSPHRASE_LENGTH })}
        trailing={visibilityButton}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('confirmation')}
      />
      <FormTextField
        {...fieldProps}
        name="confirmation"
        label={t('passphrase.confirmationLabel')}
        returnKeyType="done"
        onSubmitEditing={() => submission.run()}
      />
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.small, paddingVertical: SPACING.gap },
});
