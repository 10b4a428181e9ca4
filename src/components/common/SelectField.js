import { Keyboard, StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../styles/tokens.js';
import { Field, FieldBox } from './Field.js';
import { Icon } from './Icon.js';
import { StyledText } from './StyledText.js';
import { Touchable } from './Touchable.js';

/** A field that shows `valueText` and opens a picker. A `trailing` control replaces its icon. */
export function SelectField({
  label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  trailing,
  onPress,
  ...fieldProps
}) {
  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps} label={label}>
      <FieldBox hasError={Boolean(fieldProps.error)}>
        <Touchable
          label={valueText ? `${label}, ${valueText}` : label}
          onPress={openPicker}
          style={[styles.button, !trailing && styles.buttonWithIcon]}
        >
          <StyledText color={valueText ? 'textPrimary' : 'textSecondary'} style={styles.value}>
            {valueText || placeholder}
          </StyledText>
          {!trailing && <Icon name={icon} color="textSecondary" />}
        </Touchable>
        {trailing}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.field - 2,
    paddingStart: SPACING.card,
    paddingVertical: SPACING.tiny,
  },
  buttonWithIcon: { paddingEnd: SPACING.card },
  value: { flex: 1 },
});
