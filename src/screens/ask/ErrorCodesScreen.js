import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CodeTile } from '../../components/chat/CodeTile.js';
import { isolateText } from '../../components/chat/isolateText.js';
import { Button } from '../../components/common/Button.js';
import { RowCardSegment } from '../../components/common/Card.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Screen } from '../../components/common/Screen.js';
import { StackHeader } from '../../components/common/ScreenHeader.js';
import { SearchListScreen } from '../../components/common/SearchListScreen.js';
import { SectionHeader } from '../../components/common/SectionHeader.js';
import { QueryFallback, StateView } from '../../components/common/StateView.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { joinDetails } from '../../locales/formatters.js';
import { openTab } from '../../navigation/openTab.js';
import { filterErrorCodeEntries, listErrorCodeEntries } from '../../services/answers/errorCodeList.js';
import { SPACING } from '../../styles/tokens.js';

function CodeRow({ entry, isFirst, isLast, hasProductHeading }) {
  const navigation = useNavigation();
  const { passage, productName } = entry;
  const meaning = passage.heading ?? passage.blocks[0]?.text;
  return (
    <>
      {isFirst && hasProductHeading && (
        <View style={styles.heading}>
          <SectionHeader title={productName} />
        </View>
      )}
      <RowCardSegment isFirst={isFirst} isLast={isLast}>
        <ListRow
          label={joinDetails(passage.code, meaning)}
          leading={<CodeTile code={passage.code} />}
          title={meaning && isolateText(meaning)}
          onPress={() => navigation.navigate('ErrorCodeDetail', entry)}
        />
      </RowCardSegment>
    </>
  );
}

/** The error codes of the route's `productId`, or of every product without one. */
export function ErrorCodesScreen({ route, navigation }) {
  const { t } = useTranslation('ask');
  const productId = route.params?.productId ?? null;
  const [searchText, setSearchText] = useState('');
  const query = useServiceQuery(listErrorCodeEntries, [productId], {
    topics: ['index', 'manuals', 'products'],
  });
  const subtitle = productId ? query.data?.[0]?.productName : t('allProducts');
  const header = <StackHeader title={t('codes.title')} subtitle={subtitle} />;

  if (!query.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (query.data.length === 0) {
    const openAsk = () => openTab(navigation, 'Ask', { productId });
    return (
      <Screen header={header}>
        <StateView
          icon="alert-circle-check-outline"
          title={t('codes.emptyTitle')}
          message={t('codes.emptyMessage')}
        >
          <Button label={t('codes.askInstead')} icon="message-text-outline" onPress={openAsk} />
        </StateView>
      </Screen>
    );
  }

  const entries = filterErrorCodeEntries(query.data, searchText);
  const isSameProduct = (first, second) => first.passage.productId === second?.passage.productId;
  return (
    <SearchListScreen
      header={header}
      searchLabel={t('codes.search')}
      searchText={searchText}
      onSearch={setSearchText}
      data={entries}
      keyExtractor={(entry) => entry.passage.id}
      renderItem={({ item: entry, index }) => (
        <CodeRow
          entry={entry}
          isFirst={!isSameProduct(entry, entries[index - 1])}
          isLast={!isSameProduct(entry, entries[index + 1])}
          hasProductHeading={productId === null}
        />
      )}
      ListEmptyComponent={
        <StateView icon="magnify" title={t('codes.noMatchTitle')} message={t('codes.noMatchMessage')} />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.tiny, paddingBottom: SPACING.gap },
});
