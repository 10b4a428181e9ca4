import { Switch } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { playSelectionHaptic } from './feedback.js';

export function Toggle({ label, value, onChange }) {
  const palette = usePalette();

  function handleChange(newValue) {
    playSelectionHaptic();
    onChange(newValue);
  }

  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={handleChange}
      trackColor={{ true: palette.accentFill, false: palette.textSecondary }}
      thumbColor={palette.onAccent}
      activeThumbColor={palette.onAccent}
    />
  );
}
