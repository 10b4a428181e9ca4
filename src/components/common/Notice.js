import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { TONES } from '../../styles/palettes.js';
import { RADII, SIZES, SPACING } from '../../styles/tokens.js';
import { Icon } from './Icon.js';
import { StyledText } from './StyledText.js';
import { Touchable } from './Touchable.js';

/** An inline message on a tinted ground, with an optional text action and further `children`. */
export function Notice({ icon, tone = 'accent', title, message, actionLabel, onAction, children }) {
  const palette = usePalette();
  const { color, tint } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: palette[tint] }]}
    >
      <View style={styles.row}>
        <Icon name={icon} color={color} />
        <View style={styles.texts}>
          {title && (
            <StyledText variant="button" color={color}>
              {title}
            </StyledText>
          )}
          {message && (
            <StyledText variant="caption" color={title ? 'textSecondary' : color}>
              {message}
            </StyledText>
          )}
        </View>
        {actionLabel && (
          <Touchable onPress={onAction} style={styles.action}>
            <StyledText variant="button" color={color}>
              {actionLabel}
            </StyledText>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.button,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.gap,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: '56%' },
  action: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    marginVertical: -SPACING.tiny,
    justifyContent: 'center',
  },
});
