import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { InputBox } from './InputBox.js';

/** `label` is also the placeholder. `trailing` replaces the button that clears the text. */
export function SearchField({ label, value, onChangeText, trailing, ...inputProps }) {
  const { t } = useTranslation();
  const clearButton = value !== '' && (
    <IconButton
      icon="close-circle"
      variant="plain"
      label={t('clearSearch')}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <InputBox
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...inputProps}
      role="searchbox"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      leading={
        <View style={styles.icon}>
          <Icon name="magnify" color="textSecondary" />
        </View>
      }
      trailing={trailing ?? clearButton}
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingStart: SPACING.card },
});
