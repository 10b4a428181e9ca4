import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PageThumbnail } from '../../components/cards/PageThumbnail.js';
import { Icon } from '../../components/common/Icon.js';
import { StyledText } from '../../components/common/StyledText.js';
import { Touchable } from '../../components/common/Touchable.js';
import { usePalette } from '../../context/PaletteContext.js';
import { RADII, SIZES } from '../../styles/tokens.js';

const RING_WIDTH = 3;
const CELL_PADDING = 1;
// Four digits must fit under a thumbnail.
const MAX_NUMBER_FONT_SCALE = 1.3;

/** A numbered thumbnail in a cell of the given `width`. */
export const PageButton = memo(function PageButton({
  manualId,
  pageNumber,
  width,
  isCurrent,
  isHardToRead,
  onSelectPage,
}) {
  const { t } = useTranslation('viewer');
  const palette = usePalette();
  return (
    <Touchable
      label={t(isHardToRead ? 'pages.hardToReadPage' : 'pages.page', { pageNumber })}
      testID="page-button"
      aria-current={isCurrent}
      accessibilityState={{ selected: isCurrent }}
      onPress={() => onSelectPage(pageNumber)}
      style={[styles.cell, { width }]}
    >
      <View style={[styles.ring, { borderColor: isCurrent ? palette.accentFill : palette.transparent }]}>
        <PageThumbnail
          manualId={manualId}
          pageNumber={pageNumber}
          width={width - 2 * (RING_WIDTH + CELL_PADDING)}
        />
        {isHardToRead && (
          <View style={[styles.badge, { backgroundColor: palette.statusWarningTint }]}>
            <Icon name="eye-off-outline" color="statusWarning" size={SIZES.smallIcon} />
          </View>
        )}
      </View>
      <StyledText
        variant={isCurrent ? 'label' : 'caption'}
        color={isCurrent ? 'textAccent' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
      >
        {pageNumber}
      </StyledText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { alignItems: 'center' },
  ring: { borderWidth: RING_WIDTH, borderRadius: RADII.page + RING_WIDTH },
  badge: { position: 'absolute', bottom: 2, end: 2, padding: 3, borderRadius: RADII.pill },
});
