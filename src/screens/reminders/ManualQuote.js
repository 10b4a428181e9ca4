import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PageThumbnail } from '../../components/cards/PageThumbnail.js';
import { Icon } from '../../components/common/Icon.js';
import { StyledText } from '../../components/common/StyledText.js';
import { Touchable } from '../../components/common/Touchable.js';
import { usePalette } from '../../context/PaletteContext.js';
import { RADII, SPACING } from '../../styles/tokens.js';

// Upkeep is found only in English, German and French, which share a font and a direction.
const QUOTE_LANGUAGE = 'en';

/** The sentence that a task or suggestion came from, as a link to its page. */
export function ManualQuote({ source: { manualId, pageNumber, quote }, onPress }) {
  const { t } = useTranslation('reminders');
  return (
    <Touchable onPress={onPress} style={[styles.quote, { backgroundColor: usePalette().accentTint }]}>
      <PageThumbnail manualId={manualId} pageNumber={pageNumber} width={36} />
      <View style={styles.texts}>
        <StyledText variant="caption" language={QUOTE_LANGUAGE}>
          “{quote}”
        </StyledText>
        <StyledText variant="label" color="textAccent">
          {t('page', { pageNumber })}
        </StyledText>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  quote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.gap,
    borderRadius: RADII.field,
  },
  texts: { flex: 1, gap: 2 },
});
