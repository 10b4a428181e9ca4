import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { TONES } from '../../styles/palettes.js';
import { RADII, SPACING } from '../../styles/tokens.js';
import { Icon } from './Icon.js';
import { StyledText } from './StyledText.js';

export function Pill({ label, icon, tone = 'accent' }) {
  const palette = usePalette();
  const { color, tint } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: palette[tint] }]}>
      {icon && <Icon name={icon} color={color} size={14} />}
      <StyledText variant="pill" color={color} style={styles.label}>
        {label}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
