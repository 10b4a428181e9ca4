import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { RowCardSegment } from '../../components/common/Card.js';
import { SearchField } from '../../components/common/SearchField.js';
import { SectionHeader } from '../../components/common/SectionHeader.js';
import { StateView } from '../../components/common/StateView.js';
import { StyledText } from '../../components/common/StyledText.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { listUnreadyManuals } from '../../services/manuals/manuals.js';
import { groupProductsByRoom, searchProducts } from '../../services/products/productSearch.js';
import { getNextRemindersByProduct } from '../../services/reminders/reminders.js';
import { SIZES, SPACING } from '../../styles/tokens.js';
import { BackupNotice } from '../backup/BackupNotice.js';
import { CaptureDraftNotice } from '../capture/CaptureDraftNotice.js';
import { NextReminderBanner } from '../reminders/NextReminderBanner.js';
import { ProductRow } from './ProductRow.js';

function createListItems(products) {
  return groupProductsByRoom(products).flatMap((group) => [
    { key: `room:${group.room}`, group },
    ...group.products.map((product, index) => ({
      key: product.id,
      product,
      isFirst: index === 0,
      isLast: index === group.products.length - 1,
    })),
  ]);
}

function RoomHeader({ group }) {
  const { t } = useTranslation('products');
  return (
    <View style={styles.roomHeader}>
      <SectionHeader title={group.room ?? t('home.noRoom')}>
        <StyledText variant="caption" color="textSecondary">
          {t('home.productCount', { count: group.products.length })}
        </StyledText>
      </SectionHeader>
    </View>
  );
}

/** Home's banner, notices, search field and products by room. */
export function ProductList({ products }) {
  const { t } = useTranslation('products');
  const [query, setQuery] = useState('');
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const { data: nextReminders = {} } = useServiceQuery(getNextRemindersByProduct, [], {
    topics: ['reminders'],
  });
  const { data: unreadyManuals = [] } = useServiceQuery(listUnreadyManuals, [], { topics: ['manuals'] });
  const items = useMemo(() => createListItems(searchProducts(products, query)), [products, query]);

  function renderItem({ item: { group, product, isFirst, isLast } }) {
    if (group) return <RoomHeader group={group} />;
    return (
      <RowCardSegment isFirst={isFirst} isLast={isLast}>
        <ProductRow
          product={product}
          nextReminder={nextReminders[product.id]}
          unreadyManuals={unreadyManuals.filter((manual) => manual.productId === product.id)}
        />
      </RowCardSegment>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      initialNumToRender={14}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {/* While searching, the results need the space above the keyboard. */}
          {query === '' && (
            <>
              <NextReminderBanner />
              <CaptureDraftNotice />
              <BackupNotice />
            </>
          )}
          <SearchField label={t('home.search')} value={query} onChangeText={setQuery} />
        </View>
      }
      ListEmptyComponent={
        <StateView icon="magnify" title={t('home.noMatchTitle')} message={t('home.noMatchMessage')}>
          <Button label={t('home.showAll')} variant="secondary" onPress={() => setQuery('')} />
        </StateView>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SIZES.floatingButton + 2 * SPACING.screen },
  header: { gap: SPACING.gap },
  roomHeader: { paddingTop: SPACING.small, paddingBottom: SPACING.gap },
});
