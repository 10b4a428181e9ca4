import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PaletteProvider, usePalette } from '../../context/PaletteContext.js';
import { HOME_REPORT_ID } from '../../services/extras/extraIds.js';
import { RADII, SPACING } from '../../styles/tokens.js';
import { LabelsPreview } from './LabelsPreview.js';
import { ReportPreview } from './ReportPreview.js';

const STAGE_HEIGHT = 184;
const MAX_PAPER_WIDTH = 264;

/** The top of the extra's first page, filled with `products`. The paper stays light in dark mode. */
export function ExtraPreview({ extraId, products }) {
  const { t } = useTranslation('extras');
  const palette = usePalette();
  const PageContent = extraId === HOME_REPORT_ID ? ReportPreview : LabelsPreview;
  return (
    <View
      accessible
      role="img"
      aria-label={t(`${extraId}.preview`)}
      style={[styles.stage, { backgroundColor: palette.accentTint }]}
    >
      <View style={[styles.paper, { backgroundColor: palette.paper, boxShadow: palette.cardShadow }]}>
        <PaletteProvider scheme="light">
          <PageContent products={products} />
        </PaletteProvider>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    height: STAGE_HEIGHT,
    paddingTop: SPACING.card,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.field,
    overflow: 'hidden',
  },
  paper: {
    gap: SPACING.tiny,
    width: '100%',
    maxWidth: MAX_PAPER_WIDTH,
    minHeight: STAGE_HEIGHT,
    padding: SPACING.small,
    borderRadius: RADII.page,
  },
});
