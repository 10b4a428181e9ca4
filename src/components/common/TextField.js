import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens.js';
import { Field } from './Field.js';
import { InputBox } from './InputBox.js';
import { StyledText } from './StyledText.js';

/** A labelled text input. `suffix` names its unit. */
export function TextField({ label, error, hint, suffix, trailing, style, ...inputProps }) {
  const suffixText = suffix && (
    <View style={styles.suffix}>
      <StyledText variant="caption" color="textSecondary">
        {suffix}
      </StyledText>
    </View>
  );
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <InputBox
        {...inputProps}
        label={label}
        hasError={Boolean(error)}
        trailing={trailing ?? suffixText}
        style={inputProps.multiline && styles.multiline}
      />
    </Field>
  );
}

/** A TextField bound to react-hook-form. `translateError` turns the schema's message into a sentence. */
export function FormTextField({ control, name, translateError, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      error={fieldState.error && translateError(fieldState.error.message)}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

const styles = StyleSheet.create({
  suffix: { marginEnd: SPACING.card },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
