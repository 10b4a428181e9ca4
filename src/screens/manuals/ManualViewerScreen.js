import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button.js';
import { Screen } from '../../components/common/Screen.js';
import { StackHeader } from '../../components/common/ScreenHeader.js';
import { QueryFallback, StateView } from '../../components/common/StateView.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { getManual } from '../../services/manuals/manuals.js';
import { ManualReader } from './ManualReader.js';
import { ManualWithoutPages } from './ManualWithoutPages.js';

/** Route parameters: manualId, and optionally the pageNumber to open and the `box` of a passage to outline. */
export function ManualViewerScreen({ route, navigation }) {
  const { t } = useTranslation('viewer');
  const { manualId, pageNumber, box } = route.params;
  const manualQuery = useServiceQuery(getManual, [manualId], { topics: ['manuals'] });
  const manual = manualQuery.data;

  if (manual === undefined) {
    return (
      <Screen header={<StackHeader />}>
        <QueryFallback query={manualQuery} />
      </Screen>
    );
  }
  if (manual === null) {
    return (
      <Screen header={<StackHeader />}>
        <StateView icon="book-remove-outline" title={t('removed.title')} message={t('removed.message')}>
          <Button label={t('removed.action')} onPress={navigation.goBack} />
        </StateView>
      </Screen>
    );
  }
  if (manual.pageCount === 0) return <ManualWithoutPages manual={manual} />;
  return (
    <ManualReader
      key={`${manualId}/${pageNumber}`}
      manual={manual}
      initialPageNumber={pageNumber ?? manual.lastViewedPage}
      initialCitation={box ? { pageNumber, box } : null}
    />
  );
}
