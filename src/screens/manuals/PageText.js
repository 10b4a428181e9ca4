import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { QueryFallback, StateView } from '../../components/common/StateView.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { getPageText } from '../../services/viewer/viewerPages.js';
import { SPACING } from '../../styles/tokens.js';
import { PageBlocks } from '../translation/PageBlock.js';
import { getPageTopics } from './pageTopics.js';

function PageTextContent({ textQuery }) {
  const { t } = useTranslation('viewer');
  const pageText = textQuery.data;
  if (pageText === undefined) return <QueryFallback query={textQuery} />;
  if (pageText === null)
    return <StateView icon="timer-sand" title={t('text.unreadTitle')} message={t('text.unreadMessage')} />;
  if (pageText.blocks.length === 0) {
    return <StateView icon="image-outline" title={t('text.emptyTitle')} message={t('text.emptyMessage')} />;
  }
  return <PageBlocks {...pageText} />;
}

/** A page as selectable text in reading order, which follows the text size and suits a screen reader. */
export function PageText({ manual, pageNumber }) {
  const textQuery = useServiceQuery(getPageText, [manual.id, pageNumber], { topics: getPageTopics(manual) });
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <PageTextContent textQuery={textQuery} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.gap },
});
