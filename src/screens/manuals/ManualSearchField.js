import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/common/IconButton.js';
import { SearchField } from '../../components/common/SearchField.js';
import { StyledText } from '../../components/common/StyledText.js';
import { SIZES, SPACING } from '../../styles/tokens.js';

// The count shares one line with the text and three buttons.
const MAX_COUNT_FONT_SCALE = 1.2;

function HitControls({ search }) {
  const { t } = useTranslation('viewer');
  const { hasResult, hitCount, hitIndex } = search;

  function renderStepButton(icon, label, showHit) {
    function handlePress() {
      Keyboard.dismiss();
      showHit();
    }
    return (
      <IconButton icon={icon} variant="plain" label={label} onPress={handlePress} style={styles.button} />
    );
  }

  return (
    <View style={styles.controls}>
      {hasResult && (
        <StyledText
          role="status"
          aria-live="polite"
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COUNT_FONT_SCALE}
        >
          {hitCount === 0 ? t('search.noHits') : t('search.position', { hitNumber: hitIndex + 1, hitCount })}
        </StyledText>
      )}
      {hitCount > 0 && renderStepButton('chevron-up', t('search.previous'), search.showPreviousHit)}
      {hitCount > 0 && renderStepButton('chevron-down', t('search.next'), search.showNextHit)}
      <IconButton
        icon="close-circle"
        variant="plain"
        label={t('clearSearch')}
        onPress={() => search.changeText('')}
        style={styles.button}
      />
    </View>
  );
}

/** `search` is the result of useManualSearch. */
export function ManualSearchField({ search }) {
  const { t } = useTranslation('viewer');
  return (
    <SearchField
      label={t('search.label')}
      value={search.text}
      onChangeText={search.changeText}
      trailing={search.text !== '' && <HitControls search={search} />}
      boxStyle={styles.field}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: { paddingEnd: SPACING.tiny },
  controls: { flexDirection: 'row', alignItems: 'center' },
  button: { width: SIZES.touchTarget },
});
