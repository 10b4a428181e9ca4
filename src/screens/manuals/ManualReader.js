import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/common/IconButton.js';
import { Screen } from '../../components/common/Screen.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { listHardToReadPageNumbers } from '../../services/manuals/manuals.js';
import { SPACING } from '../../styles/tokens.js';
import { TranslatedPage } from '../translation/TranslatedPage.js';
import { ManualHeader } from './ManualHeader.js';
import { ManualMenu } from './ManualMenu.js';
import { ManualNotice } from './ManualNotice.js';
import { ManualSearchField } from './ManualSearchField.js';
import { OriginalPages } from './OriginalPages.js';
import { PageGridSheet } from './PageGridSheet.js';
import { PageText } from './PageText.js';
import { ThumbnailStrip } from './ThumbnailStrip.js';
import { useCurrentPage } from './useCurrentPage.js';
import { useManualSearch } from './useManualSearch.js';

// At a large text size, a notice scrolls rather than take the page's space.
const MAX_NOTICE_HEIGHT_RATIO = 0.28;

export function ManualReader({ manual, initialPageNumber, initialCitation }) {
  const { t } = useTranslation('viewer');
  const windowHeight = useWindowDimensions().height;
  const [pageNumber, setPageNumber] = useCurrentPage(manual, initialPageNumber);
  const [mode, setMode] = useState('original');
  const [citation, setCitation] = useState(initialCitation);
  const [isGridVisible, setIsGridVisible] = useState(false);
  const search = useManualSearch(manual, pageNumber, showHitPage);
  const { data: hardToReadPageNumbers = [] } = useServiceQuery(listHardToReadPageNumbers, [manual.id], {
    topics: ['index'],
  });
  const pageListProps = { manual, pageNumber, hardToReadPageNumbers, onSelectPage: setPageNumber };

  function showHitPage(hitPageNumber) {
    setMode('original');
    setPageNumber(hitPageNumber);
  }

  function renderModeButton(buttonMode, icon) {
    const isActive = mode === buttonMode;
    return (
      <IconButton
        icon={icon}
        variant={isActive ? 'filled' : 'tinted'}
        label={t(`modes.${isActive ? 'original' : buttonMode}`)}
        onPress={() => setMode(isActive ? 'original' : buttonMode)}
      />
    );
  }

  const header = (
    <ManualHeader manual={manual}>
      {renderModeButton('translation', 'translate')}
      <IconButton icon="view-grid-outline" label={t('pages.title')} onPress={() => setIsGridVisible(true)} />
    </ManualHeader>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <View style={styles.controls}>
        <View style={styles.toolbar}>
          <ManualSearchField search={search} />
          {search.text === '' && (
            <>
              {renderModeButton('text', 'text-long')}
              <ManualMenu
                manual={manual}
                pageNumber={pageNumber}
                onHideCitation={citation && (() => setCitation(null))}
              />
            </>
          )}
        </View>
        <ScrollView style={{ maxHeight: windowHeight * MAX_NOTICE_HEIGHT_RATIO }}>
          <ManualNotice
            manual={manual}
            pageNumber={pageNumber}
            isHardToRead={hardToReadPageNumbers.includes(pageNumber)}
          />
        </ScrollView>
      </View>
      <View style={styles.page}>
        {mode === 'original' && (
          <OriginalPages
            manual={manual}
            pageNumber={pageNumber}
            query={search.query}
            currentHit={search.currentHit}
            citation={citation}
            onPageChange={setPageNumber}
          />
        )}
        {mode === 'text' && <PageText key={pageNumber} manual={manual} pageNumber={pageNumber} />}
        {mode === 'translation' && <TranslatedPage manualId={manual.id} pageNumber={pageNumber} />}
      </View>
      <ThumbnailStrip {...pageListProps} />
      <PageGridSheet {...pageListProps} isVisible={isGridVisible} onClose={() => setIsGridVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.small, paddingHorizontal: SPACING.screen },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  page: { flex: 1 },
});
