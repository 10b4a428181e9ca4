import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { SIZES } from '../../styles/tokens.js';

const DIRECTIONAL_ICON_PATTERN = /^(chevron|arrow)-(left|right)/;

/** A decorative icon. `color` is a palette key. Left and right arrows are mirrored in a right-to-left layout. */
export function Icon({ name, color = 'textAccent', size = SIZES.icon }) {
  const { i18n } = useTranslation();
  const palette = usePalette();
  const isMirrored = i18n.dir() === 'rtl' && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      color={palette[color]}
      size={size}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
