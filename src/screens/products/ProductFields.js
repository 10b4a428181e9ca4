import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/common/DateField.js';
import { FieldRow } from '../../components/common/Field.js';
import { FormTextField } from '../../components/common/TextField.js';
import { useToday } from '../../context/ServiceContext.js';
import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_WARRANTY_MONTHS,
} from '../../services/products/productSchema.js';
import { ManualSourceField } from './ManualSourceField.js';
import { RoomField } from './RoomField.js';

const LIMITS = {
  maxLength: MAX_NAME_LENGTH,
  maxNotesLength: MAX_NOTES_LENGTH,
  maxMonths: MAX_WARRANTY_MONTHS,
};
const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false };

export function ProductFields({ control, setFocus, fileCheck }) {
  const { t } = useTranslation('products');
  const today = useToday();
  const { field: purchaseDate } = useController({ control, name: 'purchaseDate' });
  const warrantyMonths = useWatch({ control, name: 'warrantyMonths' });
  const translateError = (messageKey) => t(`validation.${messageKey}`, LIMITS);
  const getFieldProps = (name) => ({ control, name, label: t(`fields.${name}`), translateError });
  const getNextKeyProps = (nextName) => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextName),
  });

  return (
    <>
      <FormTextField
        {...getFieldProps('name')}
        {...getNextKeyProps('brand')}
        placeholder={t('fields.namePlaceholder')}
      />
      <FieldRow>
        <FormTextField
          {...getFieldProps('brand')}
          {...getNextKeyProps('model')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField {...getFieldProps('model')} {...CODE_INPUT_PROPS} />
      </FieldRow>
      <RoomField control={control} translateError={translateError} />
      <FieldRow>
        <DateField
          label={t('fields.purchaseDate')}
          value={purchaseDate.value}
          maximumDate={today}
          hint={warrantyMonths !== '' && !purchaseDate.value && t('fields.purchaseDateHint')}
          onChange={purchaseDate.onChange}
        />
        <FormTextField {...getFieldProps('warrantyMonths')} inputMode="numeric" suffix={t('fields.months')} />
      </FieldRow>
      <ManualSourceField control={control} fileCheck={fileCheck} />
      <FormTextField {...getFieldProps('serial')} {...CODE_INPUT_PROPS} />
      <FormTextField {...getFieldProps('notes')} multiline />
    </>
  );
}
