import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { getTextStyle } from '../../styles/fonts.js';
import { SIZES, SPACING } from '../../styles/tokens.js';
import { FieldBox } from './Field.js';

/** A text input in a FieldBox, between optional `leading` and `trailing` elements. `label` is not drawn. */
export function InputBox({ label, leading, trailing, hasError, onBlur, boxStyle, style, ...inputProps }) {
  const { i18n } = useTranslation();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  // A line height shifts the text of a single-line input on iOS.
  const { fontFamily, fontSize } = getTextStyle('body', i18n.language);
  // Unlike Text, TextInput does not mirror its alignment.
  const textAlign = i18n.dir() === 'rtl' ? 'right' : 'left';

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldBox isFocused={isFocused} hasError={hasError} style={boxStyle}>
      {leading}
      <TextInput
        {...inputProps}
        aria-label={label}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        placeholderTextColor={palette.textSecondary}
        cursorColor={palette.accentFill}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          leading && styles.inputAfterLeading,
          { fontFamily, fontSize, textAlign, color: palette.textPrimary },
          style,
        ]}
      />
      {trailing}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.field - 2,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputAfterLeading: { paddingStart: SPACING.small },
});
