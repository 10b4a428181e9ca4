import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServiceContext, useToday } from '../../context/ServiceContext.js';
import { formatDate } from '../../locales/formatters.js';
import { IconButton } from './IconButton.js';
import { SelectField } from './SelectField.js';

/** An optional date. `value` and `maximumDate` are YYYY-MM-DD; `onChange` receives null when it is cleared. */
export function DateField({ label, value, maximumDate, placeholder, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const { DatePicker } = useServiceContext();
  const today = useToday();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      <SelectField
        {...fieldProps}
        label={label}
        icon="calendar-blank-outline"
        valueText={value && formatDate(value)}
        placeholder={placeholder ?? t('chooseDate')}
        trailing={
          value ? (
            <IconButton
              icon="close-circle"
              variant="plain"
              label={t('clearDate', { label })}
              onPress={() => onChange(null)}
            />
          ) : null
        }
        onPress={() => setIsPickerVisible(true)}
      />
      <DatePicker
        isVisible={isPickerVisible}
        title={label}
        value={value || today}
        maximumDate={maximumDate}
        onSelect={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
