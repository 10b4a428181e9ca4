import { Pressable } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '../../styles/tokens.js';

/** A pressable that dims while pressed or disabled. `onPress` receives no event. */
export function Touchable({ role = 'button', label, isDisabled, onPress, style, ...props }) {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        isDisabled && { opacity: DISABLED_OPACITY },
      ]}
    />
  );
}
