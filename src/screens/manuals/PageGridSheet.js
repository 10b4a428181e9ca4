import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Sheet } from '../../components/common/Sheet.js';
import { TextField } from '../../components/common/TextField.js';
import { listPageNumbers, parsePageNumber } from '../../services/viewer/viewerPages.js';
import { SPACING } from '../../styles/tokens.js';
import { PageButton } from './PageButton.js';

const MIN_CELL_WIDTH = 84;
// A cell holds a portrait thumbnail and one line of text.
const THUMBNAIL_HEIGHT_RATIO = 1.35;
const NUMBER_HEIGHT = 30;
const MOUNTED_SCREEN_COUNT = 2;
const VISIBLE_ROW_COUNT = 5;

function GoToPageField({ pageCount, onSelectPage }) {
  const { t } = useTranslation('viewer');
  const [text, setText] = useState('');
  const [hasError, setHasError] = useState(false);

  function submitPageNumber() {
    const pageNumber = parsePageNumber(text, pageCount);
    setHasError(pageNumber === null);
    if (pageNumber !== null) onSelectPage(pageNumber);
  }

  return (
    <TextField
      label={t('pages.goTo')}
      placeholder={t('pages.range', { pageCount })}
      value={text}
      error={hasError ? t('pages.outOfRange', { pageCount }) : undefined}
      inputMode="numeric"
      onChangeText={setText}
      onSubmitEditing={submitPageNumber}
      trailing={<Button label={t('pages.go')} variant="text" isCompact onPress={submitPageNumber} />}
    />
  );
}

function PageGrid({ manual, pageNumber, hardToReadPageNumbers, onSelectPage }) {
  const gridWidth = useWindowDimensions().width - 2 * SPACING.screen;
  const columnCount = Math.floor(gridWidth / MIN_CELL_WIDTH);
  const cellWidth = gridWidth / columnCount;
  const rowHeight = Math.round(cellWidth * THUMBNAIL_HEIGHT_RATIO + NUMBER_HEIGHT);
  const pageNumbers = useMemo(() => listPageNumbers(manual.pageCount), [manual.pageCount]);
  const rowCount = Math.ceil(manual.pageCount / columnCount);
  // FlatList leaves the rows before initialScrollIndex blank until it scrolls, which a short list cannot do.
  const initialRowIndex = rowCount > VISIBLE_ROW_COUNT ? Math.floor((pageNumber - 1) / columnCount) : 0;
  return (
    <FlatList
      key={columnCount}
      data={pageNumbers}
      numColumns={columnCount}
      keyExtractor={String}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      initialScrollIndex={initialRowIndex}
      initialNumToRender={VISIBLE_ROW_COUNT}
      windowSize={MOUNTED_SCREEN_COUNT}
      keyboardShouldPersistTaps="handled"
      columnWrapperStyle={{ height: rowHeight }}
      style={styles.grid}
      renderItem={({ item }) => (
        <PageButton
          manualId={manual.id}
          pageNumber={item}
          width={cellWidth}
          isCurrent={item === pageNumber}
          isHardToRead={hardToReadPageNumbers.includes(item)}
          onSelectPage={onSelectPage}
        />
      )}
    />
  );
}

export function PageGridSheet({ isVisible, onClose, onSelectPage, ...gridProps }) {
  const { t } = useTranslation('viewer');

  function selectPage(pageNumber) {
    onSelectPage(pageNumber);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={t('pages.title')} isScrollable={false} onClose={onClose}>
      <GoToPageField pageCount={gridProps.manual.pageCount} onSelectPage={selectPage} />
      <PageGrid {...gridProps} onSelectPage={selectPage} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 0 },
});
