import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import { listPageNumbers } from '../../services/viewer/viewerPages.js';
import { SPACING } from '../../styles/tokens.js';
import { PageImage } from './PageImage.js';

// A double tap also zooms to this scale.
const MAX_SCALE = 3;
// The current page and one on each side.
const MOUNTED_PAGE_COUNT = 3;

/** Page images with swipe, pinch and double-tap zoom. Hits of `query` and the citation are drawn on them. */
export function PagePager({ manual, pageNumber, query, currentHit, citation, onPageChange }) {
  const { i18n } = useTranslation();
  const windowSize = useWindowDimensions();
  const [pagerSize, setPagerSize] = useState(windowSize);
  const galleryRef = useRef(null);
  const galleryPageNumber = useRef(pageNumber);
  const pageNumbers = useMemo(() => listPageNumbers(manual.pageCount), [manual.pageCount]);
  const bounds = {
    width: pagerSize.width - 2 * SPACING.screen,
    height: pagerSize.height - 2 * SPACING.small,
  };

  useEffect(() => {
    if (pageNumber === galleryPageNumber.current) return;
    galleryPageNumber.current = pageNumber;
    galleryRef.current.setIndex(pageNumber - 1);
  }, [pageNumber]);

  // A zoomed page could hide the hit that was just selected.
  useEffect(() => galleryRef.current.reset(), [currentHit?.indexOnPage, query]);

  function handleIndexChange(index) {
    galleryPageNumber.current = index + 1;
    onPageChange(index + 1);
  }

  function renderPage(itemPageNumber) {
    return (
      <PageImage
        manual={manual}
        pageNumber={itemPageNumber}
        bounds={bounds}
        isCurrent={itemPageNumber === pageNumber}
        query={query}
        currentHitIndex={currentHit?.pageNumber === itemPageNumber ? currentHit.indexOnPage : null}
        citationBox={citation?.pageNumber === itemPageNumber ? citation.box : null}
      />
    );
  }

  return (
    <View style={styles.pager} onLayout={(event) => setPagerSize(event.nativeEvent.layout)}>
      <Gallery
        ref={galleryRef}
        data={pageNumbers}
        initialIndex={pageNumber - 1}
        windowSize={MOUNTED_PAGE_COUNT}
        maxScale={MAX_SCALE}
        rtl={i18n.dir() === 'rtl'}
        renderItem={renderPage}
        onIndexChange={handleIndexChange}
        onTap={() => Keyboard.dismiss()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
