import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import ReorderableList, { reorderItems, useReorderableDrag } from 'react-native-reorderable-list';
import { LibraryImage } from '../../components/cards/LibraryImage.js';
import { playSelectionHaptic, showErrorToast } from '../../components/common/feedback.js';
import { StyledText } from '../../components/common/StyledText.js';
import { Touchable } from '../../components/common/Touchable.js';
import { usePalette } from '../../context/PaletteContext.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { moveCapturePage } from '../../services/capture/capturePages.js';
import { MAX_PHOTO_PAGE_COUNT } from '../../services/manuals/limits.js';
import { RADII, SPACING } from '../../styles/tokens.js';

const THUMBNAIL_WIDTH = 48;
const THUMBNAIL_HEIGHT = 64;
const CELL_WIDTH = THUMBNAIL_WIDTH + SPACING.gap;
const STRIP_HEIGHT = THUMBNAIL_HEIGHT + 2 * SPACING.tiny;
const MAX_FONT_SCALE = 1.3;
const HINT_WIDTH = 84;
// ReorderableList needs offsets that grow with the index, so the strip runs left to right in every language.
const LEFT_TO_RIGHT_STYLE = { direction: 'ltr' };

function PageCell({ page, canDrag, onSelectPage }) {
  const { t } = useTranslation('capture');
  const palette = usePalette();
  const startDrag = useReorderableDrag();

  function handleLongPress() {
    playSelectionHaptic();
    startDrag();
  }

  return (
    <Touchable
      label={t('preview.title', { pageNumber: page.pageNumber })}
      onPress={() => onSelectPage(page.id)}
      onLongPress={canDrag ? handleLongPress : undefined}
      style={styles.cell}
    >
      <LibraryImage path={page.imagePath} enforceEarlyResizing style={styles.thumbnail} />
      <View style={[styles.badge, { backgroundColor: palette.accentFill }]}>
        <StyledText variant="pill" color="onAccent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {page.pageNumber}
        </StyledText>
      </View>
    </Touchable>
  );
}

function PendingCell({ pendingCount }) {
  const { t } = useTranslation('capture');
  const palette = usePalette();
  return (
    <View style={styles.cell}>
      <View style={[styles.thumbnail, styles.pending, { backgroundColor: palette.accentTint }]}>
        <ActivityIndicator aria-label={t('strip.saving')} color={palette.textAccent} />
        {pendingCount > 1 && (
          <StyledText variant="pill" color="textAccent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {pendingCount}
          </StyledText>
        )}
      </View>
    </View>
  );
}

/** Returns the pages in the order of the last drop, until the saved order is loaded. */
function useDroppedOrder(savedPages) {
  const context = useServiceContext();
  const [drop, setDrop] = useState(null);
  const pages = drop?.savedPages === savedPages ? drop.pages : savedPages;

  async function dropPage({ from, to }) {
    setDrop({ savedPages, pages: reorderItems(pages, from, to) });
    try {
      await moveCapturePage(context, pages[from].id, to - from);
    } catch (error) {
      setDrop(null);
      showErrorToast(error);
    }
  }

  return [pages, dropPage];
}

/** The draft's thumbnails. A tap selects a page, and a long press drags it. */
export function PageStrip({ pages: savedPages, pendingCount, onSelectPage }) {
  const { t } = useTranslation('capture');
  const listRef = useRef(null);
  const [pages, dropPage] = useDroppedOrder(savedPages);
  const cellCount = pages.length + Math.min(pendingCount, 1);
  const hasSpaceForHint =
    cellCount * CELL_WIDTH + HINT_WIDTH <= useWindowDimensions().width - 2 * SPACING.gap;
  const canDrag = pages.length > 1;
  // With a stable renderItem and strictMode, a new photo renders one cell and not all of them.
  const renderPage = useCallback(
    ({ item }) => <PageCell page={item} canDrag={canDrag} onSelectPage={onSelectPage} />,
    [canDrag, onSelectPage],
  );

  if (cellCount === 0) {
    return (
      <View style={[styles.strip, styles.emptyStrip]}>
        <StyledText variant="caption" color="textSecondary" isCentered>
          {t('strip.empty')}
        </StyledText>
      </View>
    );
  }
  return (
    <View style={[styles.strip, LEFT_TO_RIGHT_STYLE]}>
      <View style={styles.list}>
        <ReorderableList
          ref={listRef}
          horizontal
          data={pages}
          keyExtractor={(page) => page.id}
          // FlatList's windowing and scrollToEnd assume the app's direction, so neither is used.
          initialNumToRender={MAX_PHOTO_PAGE_COUNT}
          renderItem={renderPage}
          strictMode
          ListFooterComponent={pendingCount > 0 ? <PendingCell pendingCount={pendingCount} /> : null}
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={() => listRef.current?.getScrollResponder().scrollToEnd()}
          onReorder={dropPage}
        />
      </View>
      {canDrag && hasSpaceForHint && (
        <StyledText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isCentered
          style={styles.hint}
        >
          {t('strip.reorderHint')}
        </StyledText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: STRIP_HEIGHT,
    paddingHorizontal: SPACING.gap,
  },
  emptyStrip: { justifyContent: 'center', paddingHorizontal: SPACING.large },
  list: { flex: 1, height: STRIP_HEIGHT },
  cell: { width: CELL_WIDTH, height: STRIP_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    height: THUMBNAIL_HEIGHT,
    borderRadius: RADII.page,
    pointerEvents: 'none',
  },
  pending: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    bottom: 0,
    start: 1,
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADII.pill,
  },
  hint: { width: HINT_WIDTH, paddingHorizontal: SPACING.tiny },
});
