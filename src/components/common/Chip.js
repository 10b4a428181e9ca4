import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { RADII, SIZES, SPACING } from '../../styles/tokens.js';
import { Icon } from './Icon.js';
import { StyledText } from './StyledText.js';
import { Touchable } from './Touchable.js';

/** A choice if `isSelected` is a boolean, and a plain button otherwise. */
export function Chip({ label, icon, isSelected, role, onPress }) {
  const palette = usePalette();
  const color = isSelected ? 'onAccent' : 'textAccent';
  return (
    <Touchable
      role={role ?? (isSelected === undefined ? 'button' : 'radio')}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: isSelected ? palette.accentFill : palette.accentTint }]}
    >
      {icon && <Icon name={icon} color={color} size={SIZES.smallIcon} />}
      <StyledText variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </StyledText>
    </Touchable>
  );
}

export function ChipGroup({ label, role = 'radiogroup', children }) {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.chip,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
});
