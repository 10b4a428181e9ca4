import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { RADII, SIZES, SPACING } from '../../styles/tokens.js';
import { StyledText } from './StyledText.js';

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

/** Two fields side by side, which stack on a narrow screen. Give each the style FIELD_IN_ROW. */
export function FieldRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

export const FIELD_IN_ROW = { flexGrow: 1, flexShrink: 1, flexBasis: 150 };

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
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
});
