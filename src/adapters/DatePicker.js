import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { DatePickerSheet } from '../components/common/DatePickerSheet.js';
import { usePalette } from '../context/PaletteContext.js';
import { formatIsoDate } from '../services/dates.js';

function parseDateRange({ value, maximumDate }) {
  return { value: parseISO(value), maximumDate: maximumDate ? parseISO(maximumDate) : undefined };
}

function InlineCalendar({ onChange, ...dates }) {
  const { i18n } = useTranslation();
  const palette = usePalette();
  return (
    <DateTimePicker
      {...parseDateRange(dates)}
      mode="date"
      display="inline"
      locale={i18n.language}
      accentColor={palette.accentFill}
      themeVariant={palette.isDark ? 'dark' : 'light'}
      onValueChange={(event, date) => onChange(formatIsoDate(date))}
      style={styles.calendar}
    />
  );
}

function SystemDateDialog({ isVisible, onSelect, onClose, ...dates }) {
  // The component form reopens the dialog whenever its callbacks change, so the imperative form is used.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...parseDateRange(dates),
      mode: 'date',
      onDismiss: onClose,
      onValueChange(event, date) {
        onClose();
        onSelect(formatIsoDate(date));
      },
    }),
  );
  useEffect(() => {
    if (isVisible) openDialog();
  }, [isVisible]);
  return null;
}

/** Takes `isVisible`, `title`, `value`, `maximumDate`, `onSelect` and `onClose`. Dates are YYYY-MM-DD. */
export function DatePicker(props) {
  if (Platform.OS === 'android') return <SystemDateDialog {...props} />;
  return <DatePickerSheet {...props} Calendar={InlineCalendar} />;
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
