import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ProductIcon } from '../../components/cards/ProductIcon.js';
import { RowCardSegment } from '../../components/common/Card.js';
import { playSelectionHaptic } from '../../components/common/feedback.js';
import { Icon } from '../../components/common/Icon.js';
import { ListRow } from '../../components/common/ListRow.js';
import { StyledText } from '../../components/common/StyledText.js';
import { Touchable } from '../../components/common/Touchable.js';
import { formatModelName } from '../../services/extras/productSelection.js';
import { groupProductsByRoom } from '../../services/products/productSearch.js';
import { SIZES, SPACING } from '../../styles/tokens.js';

const CHECK_MARK_SIZE = 26;
const CHECK_MARK_ICONS = {
  true: 'check-circle',
  mixed: 'minus-circle',
  false: 'checkbox-blank-circle-outline',
};

function CheckMark({ checked }) {
  return (
    <Icon
      name={CHECK_MARK_ICONS[checked]}
      color={checked ? 'textAccent' : 'textSecondary'}
      size={CHECK_MARK_SIZE}
    />
  );
}

function RoomCheckbox({ room, checked, onPress }) {
  const { t } = useTranslation('extras');
  const name = room ?? t('noRoom');
  return (
    <Touchable role="checkbox" label={name} aria-checked={checked} onPress={onPress} style={styles.room}>
      <StyledText variant="section" style={styles.roomName}>
        {name}
      </StyledText>
      <CheckMark checked={checked} />
    </Touchable>
  );
}

function ProductCheckbox({ product, isFirst, isLast, checked, onPress }) {
  return (
    <RowCardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        role="checkbox"
        label={product.name}
        aria-checked={checked}
        leading={<ProductIcon product={product} />}
        title={product.name}
        subtitle={formatModelName(product)}
        trailing={<CheckMark checked={checked} />}
        onPress={onPress}
      />
    </RowCardSegment>
  );
}

function createListItems(allProducts) {
  return groupProductsByRoom(allProducts).flatMap(({ room, products }) => [
    { key: `room:${room ?? ''}`, room, productIds: products.map((product) => product.id) },
    ...products.map((product, index) => ({
      key: product.id,
      product,
      productIds: [product.id],
      isFirst: index === 0,
      isLast: index === products.length - 1,
    })),
  ]);
}

/** Lists `products` by room under `header`. `chosenIds` is a Set, and `onChange` receives a new one. */
export function ProductChooser({ products, chosenIds, header, onChange }) {
  function renderItem({ item: { room, product, productIds, isFirst, isLast } }) {
    const isAllChosen = productIds.every((id) => chosenIds.has(id));
    const checked = isAllChosen || (productIds.some((id) => chosenIds.has(id)) && 'mixed');

    function toggleProducts() {
      playSelectionHaptic();
      const newIds = new Set(chosenIds);
      productIds.forEach((id) => (isAllChosen ? newIds.delete(id) : newIds.add(id)));
      onChange(newIds);
    }

    if (!product) return <RoomCheckbox room={room} checked={checked} onPress={toggleProducts} />;
    return (
      <ProductCheckbox
        product={product}
        isFirst={isFirst}
        isLast={isLast}
        checked={checked}
        onPress={toggleProducts}
      />
    );
  }

  return (
    <FlatList
      data={createListItems(products)}
      renderItem={renderItem}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.large },
  header: { gap: SPACING.gap },
  room: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: SIZES.touchTarget,
    marginTop: SPACING.small,
    paddingStart: SPACING.tiny,
    // Aligns the room's mark with those inside the card's border and padding.
    paddingEnd: SPACING.card + 1,
  },
  roomName: { flex: 1 },
});
