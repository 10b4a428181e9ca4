import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { joinDetails } from '../../locales/formatters.js';
import { RADII, SPACING } from '../../styles/tokens.js';
import { PageThumbnail } from '../cards/PageThumbnail.js';
import { Icon } from '../common/Icon.js';
import { StyledText } from '../common/StyledText.js';
import { Touchable } from '../common/Touchable.js';

const THUMBNAIL_WIDTH = 32;

function CitationTexts({ title, details }) {
  return (
    <View style={styles.texts}>
      <StyledText variant="label" numberOfLines={2}>
        {title}
      </StyledText>
      <StyledText variant="caption" color="textSecondary" numberOfLines={2}>
        {details}
      </StyledText>
    </View>
  );
}

/** Opens the cited page with its box marked. `manual` has a productName, and is undefined once it is deleted. */
export function CitationCard({ citation, manual }) {
  const { t } = useTranslation('ask');
  const navigation = useNavigation();
  const palette = usePalette();
  const { manualId, pageNumber, box } = citation;
  const pageText = t('citation.page', { pageNumber });

  if (!manual) {
    return (
      <View style={[styles.card, styles.removedCard, { borderColor: palette.outline }]}>
        <Icon name="file-remove-outline" color="textSecondary" />
        <CitationTexts title={t('citation.removed')} details={pageText} />
      </View>
    );
  }
  return (
    <Touchable
      label={t('citation.label', { title: manual.title, productName: manual.productName, pageNumber })}
      onPress={() => navigation.navigate('ManualViewer', { manualId, pageNumber, box })}
      style={[styles.card, { backgroundColor: palette.accentTint }]}
    >
      <PageThumbnail manualId={manualId} pageNumber={pageNumber} width={THUMBNAIL_WIDTH} />
      <CitationTexts title={manual.title} details={joinDetails(pageText, manual.productName)} />
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.small,
    borderRadius: RADII.field,
  },
  removedCard: { borderWidth: 1, borderStyle: 'dashed' },
  texts: { flex: 1 },
});
