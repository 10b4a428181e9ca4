import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import { Pill } from '../../components/common/Pill.js';
import { QueryFallback } from '../../components/common/StateView.js';
import { usePalette } from '../../context/PaletteContext.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { getReceiptPageUri } from '../../services/products/receipts.js';
import { listPageNumbers } from '../../services/viewer/viewerPages.js';
import { RADII, SPACING } from '../../styles/tokens.js';

const A4_ASPECT_RATIO = 210 / 297;
const MAX_SCALE = 3;
// The current page and one on each side.
const MOUNTED_PAGE_COUNT = 3;

function ReceiptPage({ receipt, pageNumber, bounds }) {
  const { t } = useTranslation('products');
  const palette = usePalette();
  const [aspectRatio, setAspectRatio] = useState(A4_ASPECT_RATIO);
  const query = useServiceQuery(getReceiptPageUri, [receipt, pageNumber], { topics: [] });
  if (!query.data) {
    return (
      <View style={bounds}>
        <QueryFallback query={query} />
      </View>
    );
  }
  return (
    <Image
      source={{ uri: query.data }}
      accessible
      accessibilityLabel={t('receipts.pageLabel', { pageNumber })}
      cachePolicy="none"
      // Zooming needs the full resolution.
      allowDownscaling={false}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={[styles.page, fitContainer(aspectRatio, bounds), { borderColor: palette.outline }]}
    />
  );
}

/** A receipt's pages, with swipe, pinch and double-tap zoom. */
export function ReceiptPages({ receipt, pageCount }) {
  const { t, i18n } = useTranslation('products');
  const [pagerSize, setPagerSize] = useState(useWindowDimensions());
  const [pageIndex, setPageIndex] = useState(0);
  const bounds = { width: pagerSize.width - 2 * SPACING.screen, height: pagerSize.height - SPACING.screen };

  return (
    <>
      <View style={styles.pager} onLayout={(event) => setPagerSize(event.nativeEvent.layout)}>
        <Gallery
          data={listPageNumbers(pageCount)}
          windowSize={MOUNTED_PAGE_COUNT}
          maxScale={MAX_SCALE}
          rtl={i18n.dir() === 'rtl'}
          renderItem={(pageNumber) => (
            <ReceiptPage receipt={receipt} pageNumber={pageNumber} bounds={bounds} />
          )}
          onIndexChange={setPageIndex}
        />
      </View>
      {pageCount > 1 && (
        <View style={styles.position}>
          <Pill label={t('receipts.position', { pageNumber: pageIndex + 1, pageCount })} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  page: { borderWidth: 1, borderRadius: RADII.page },
  position: { alignItems: 'center', paddingBottom: SPACING.gap },
});
