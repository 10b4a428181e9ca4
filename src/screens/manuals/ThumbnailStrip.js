import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, I18nManager, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../context/PaletteContext.js';
import { listPageNumbers } from '../../services/viewer/viewerPages.js';
import { SPACING } from '../../styles/tokens.js';
import { PageButton } from './PageButton.js';

const CELL_WIDTH = 50;
// Each mounted thumbnail renders its page, so few are mounted off screen and a long jump is not animated.
const MOUNTED_SCREEN_COUNT = 2;
const MAX_ANIMATED_PAGE_DISTANCE = 8;

function getCellLayout(_, index) {
  return { index, length: CELL_WIDTH, offset: index * CELL_WIDTH };
}

export function ThumbnailStrip({ manual, pageNumber, hardToReadPageNumbers, onSelectPage }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const previousPageNumber = useRef(pageNumber);
  const pageNumbers = useMemo(() => listPageNumbers(manual.pageCount), [manual.pageCount]);
  const visibleCellCount = Math.floor(useWindowDimensions().width / CELL_WIDTH);
  const [initialIndex] = useState(
    Math.max(Math.min(pageNumber - Math.ceil(visibleCellCount / 2), manual.pageCount - visibleCellCount), 0),
  );

  useEffect(() => {
    const distance = Math.abs(pageNumber - previousPageNumber.current);
    if (distance === 0) return;
    previousPageNumber.current = pageNumber;
    const animated = !isMotionReduced && distance <= MAX_ANIMATED_PAGE_DISTANCE;
    listRef.current.scrollToIndex({ index: pageNumber - 1, viewPosition: 0.5, animated });
  }, [pageNumber, isMotionReduced]);

  return (
    <View
      style={[
        styles.strip,
        {
          // FlatList computes its offsets for this direction.
          direction: I18nManager.isRTL ? 'rtl' : 'ltr',
          backgroundColor: palette.surface,
          borderColor: palette.outline,
          paddingBottom: insets.bottom + SPACING.tiny,
        },
      ]}
    >
      <FlatList
        ref={listRef}
        horizontal
        data={pageNumbers}
        keyExtractor={String}
        getItemLayout={getCellLayout}
        initialScrollIndex={initialIndex}
        windowSize={MOUNTED_SCREEN_COUNT}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.cells}
        renderItem={({ item }) => (
          <PageButton
            manualId={manual.id}
            pageNumber={item}
            width={CELL_WIDTH}
            isCurrent={item === pageNumber}
            isHardToRead={hardToReadPageNumbers.includes(item)}
            onSelectPage={onSelectPage}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingTop: SPACING.small, paddingHorizontal: SPACING.screen, borderTopWidth: 1 },
  cells: { flexGrow: 1, justifyContent: 'center' },
});
