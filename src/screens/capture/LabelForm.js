import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button.js';
import { playSuccessHaptic } from '../../components/common/feedback.js';
import { Screen } from '../../components/common/Screen.js';
import { StyledText } from '../../components/common/StyledText.js';
import { FormTextField } from '../../components/common/TextField.js';
import { useAction } from '../../hooks/useAction.js';
import { MAX_NAME_LENGTH, productSchema } from '../../services/products/productSchema.js';

const labelSchema = productSchema.pick({ brand: true, model: true, serial: true });
const FIELD_CAPITALIZATION = { brand: 'words', model: 'characters', serial: 'characters' };

/** Shows what was read from the plate, for the user to correct. A field left empty is confirmed as null. */
export function LabelForm({ header, photo, label, onConfirm, onScanAgain }) {
  const { t } = useTranslation('capture');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(labelSchema),
    defaultValues: { brand: label.brand ?? '', model: label.model ?? '', serial: label.serial ?? '' },
  });
  const confirmation = useAction(
    handleSubmit((values) => {
      playSuccessHaptic();
      onConfirm(values);
    }),
  );

  return (
    <Screen
      header={header}
      footer={<Button label={t('label.confirm')} icon="check" onPress={confirmation.run} />}
    >
      {photo}
      <StyledText color="textSecondary">{t('label.checkMessage')}</StyledText>
      {Object.entries(FIELD_CAPITALIZATION).map(([name, autoCapitalize]) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`label.fields.${name}`)}
          placeholder={label[name] ? undefined : t('label.fieldNotFound')}
          autoCapitalize={autoCapitalize}
          autoCorrect={false}
          translateError={() => t('label.tooLong', { maxLength: MAX_NAME_LENGTH })}
        />
      ))}
      <Button
        label={t('label.scanAgain')}
        icon="camera-retake-outline"
        variant="text"
        onPress={onScanAgain}
      />
    </Screen>
  );
}
