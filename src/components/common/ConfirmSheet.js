import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { describeError } from '../../locales/formatters.js';
import { SPACING } from '../../styles/tokens.js';
import { Button } from './Button.js';
import { IconTile } from './IconTile.js';
import { Notice } from './Notice.js';
import { Sheet } from './Sheet.js';
import { StyledText } from './StyledText.js';

/** Asks a question. It closes after `onConfirm` resolves, and stays open with the cause if that rejects. */
export function ConfirmSheet({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const [error, setError] = useState(null);

  function closeSheet() {
    setError(null);
    onClose();
  }

  const confirmation = useAction(
    async () => {
      // The buttons stay on screen while the sheet fades out.
      if (!sheetProps.isVisible) return;
      await onConfirm();
      closeSheet();
    },
    { onError: setError },
  );

  return (
    <Sheet {...sheetProps} title={title} hasTitleBar={false} onClose={closeSheet}>
      <View style={styles.question}>
        <IconTile icon={icon} tone={isDestructive ? 'error' : 'accent'} size={60} />
        <StyledText role="heading" variant="headline" isCentered>
          {title}
        </StyledText>
        <StyledText color="textSecondary" isCentered>
          {message}
        </StyledText>
      </View>
      {children}
      {error && <Notice icon="alert-circle-outline" tone="error" message={describeError(error)} />}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={confirmation.isRunning}
        onPress={confirmation.run}
      />
      <Button label={cancelLabel ?? t('actions.cancel')} variant="secondary" onPress={closeSheet} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  question: { alignItems: 'center', gap: SPACING.small, paddingVertical: SPACING.gap },
});
