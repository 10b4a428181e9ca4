import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { joinDetails } from '../../locales/formatters.js';
import { listProducts } from '../../services/products/products.js';
import { playSelectionHaptic } from '../common/feedback.js';
import { Icon } from '../common/Icon.js';
import { IconTile } from '../common/IconTile.js';
import { ListRow } from '../common/ListRow.js';
import { Sheet } from '../common/Sheet.js';
import { ProductIcon } from './ProductIcon.js';

/** Picks one product. With `hasAllProductsOption`, the first row selects null. */
export function ProductPickerSheet({
  isVisible,
  title,
  selectedProductId,
  hasAllProductsOption,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const { data: products = [] } = useServiceQuery(listProducts, [], { topics: ['products'] });

  function renderOption(productId, rowProps) {
    const isSelected = productId === (selectedProductId ?? null);
    function selectOption() {
      playSelectionHaptic();
      onSelect(productId);
      onClose();
    }
    return (
      <ListRow
        {...rowProps}
        role="radio"
        aria-checked={isSelected}
        trailing={isSelected ? <Icon name="check-circle" /> : null}
        onPress={selectOption}
      />
    );
  }

  const allProductsRow = renderOption(null, {
    title: t('allProducts'),
    leading: <IconTile icon="home-outline" />,
  });
  return (
    <Sheet isVisible={isVisible} title={title} isScrollable={false} onClose={onClose}>
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={products}
        ListHeaderComponent={hasAllProductsOption ? allProductsRow : null}
        renderItem={({ item: product }) =>
          renderOption(product.id, {
            title: product.name,
            subtitle: joinDetails(product.brand, product.room),
            leading: <ProductIcon product={product} />,
          })
        }
      />
    </Sheet>
  );
}
