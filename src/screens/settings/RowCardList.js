import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RowCardSegment } from '../../components/common/Card.js';
import { SPACING } from '../../styles/tokens.js';

/** A virtualized card of rows under `header`, which fills a pushed screen. */
export function RowCardList({ items, getKey, renderRow, header }) {
  const insets = useSafeAreaInsets();
  return (
    <FlatList
      tabIndex={0}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <RowCardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </RowCardSegment>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      contentContainerStyle={{
        paddingHorizontal: SPACING.screen,
        paddingBottom: insets.bottom + SPACING.large,
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, marginBottom: SPACING.gap },
});
