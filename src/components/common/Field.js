import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { RADII, SIZES, SPACING } from '../../styles/tokens.js';
import { StyledText } from './StyledText.js';

const MIN_FIELD_WIDTH = 150;

/** A label above any control, with its error or hint beneath it. */
export function Field({ label, error, hint, style, children }) {
  return (
    <View style={[styles.field, style]}>
      <StyledText variant="label" style={styles.text}>
        {label}
      </StyledText>
      {children}
      {(error || hint) && (
        <StyledText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'statusError' : 'textSecondary'}
          style={styles.text}
        >
          {error || hint}
        </StyledText>
      )}
    </View>
  );
}

/** The outlined box around an input. */
export function FieldBox({ isFocused, hasError, style, children }) {
  const palette = usePalette();
  const validBorderColor = isFocused ? palette.accentFill : palette.outline;
  const borderColor = hasError ? palette.statusError : validBorderColor;
  return (
    <View style={[styles.box, { backgroundColor: palette.surface, borderColor }, style]}>{children}</View>
  );
}

/** Fields side by side, which stack on a narrow screen or at a large text size. */
export function FieldRow({ children }) {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  text: { paddingHorizontal: SPACING.tiny },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.field,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
  cell: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
});
