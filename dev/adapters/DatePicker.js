import { DatePickerSheet } from '../../src/components/common/DatePickerSheet.js';
import { usePalette } from '../../src/context/PaletteContext.js';

function DateInput({ title, value, maximumDate, onChange }) {
  const { isDark, outline, background, textPrimary } = usePalette();
  return (
    <input
      type="date"
      aria-label={title}
      defaultValue={value}
      max={maximumDate}
      onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
      style={{
        padding: 14,
        border: `1px solid ${outline}`,
        borderRadius: 18,
        background,
        color: textPrimary,
        colorScheme: isDark ? 'dark' : 'light',
        font: '16px Jakarta500',
      }}
    />
  );
}

export function DatePicker(props) {
  return <DatePickerSheet {...props} Calendar={DateInput} />;
}
