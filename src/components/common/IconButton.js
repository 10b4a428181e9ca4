import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { RADII, SIZES } from '../../styles/tokens.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  tinted: { fill: 'accentTint', color: 'textAccent' },
  filled: { fill: 'accentFill', color: 'onAccent' },
  plain: { fill: 'transparent', color: 'textSecondary' },
};

export function IconButton({ icon, variant = 'tinted', style, ...props }) {
  const palette = usePalette();
  const { fill, color } = VARIANTS[variant];
  return (
    <Touchable {...props} style={[styles.button, { backgroundColor: palette[fill] }, style]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.tile,
    height: SIZES.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
});
