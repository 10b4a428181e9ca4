import { useState } from 'react';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { getProduct } from '../../services/products/products.js';
import { MissingProductScreen } from './MissingProductScreen.js';
import { ProductForm } from './ProductForm.js';

export function ProductFormScreen({ route, navigation }) {
  const { productId, scannedLabel } = route.params ?? {};
  const query = useServiceQuery(getProduct, [productId], {
    topics: ['products'],
    isEnabled: Boolean(productId),
  });
  const [previousProduct, setPreviousProduct] = useState(null);

  function startNextProduct(savedProduct) {
    navigation.setParams({ scannedLabel: undefined });
    setPreviousProduct(savedProduct);
  }

  if (productId && !query.data) return <MissingProductScreen query={query} />;
  return (
    <ProductForm
      // A new key gives an empty form, scrolled to the top. The room carries over.
      key={previousProduct?.id}
      product={query.data ?? { room: previousProduct?.room }}
      scannedLabel={scannedLabel}
      onSavedForNext={startNextProduct}
    />
  );
}
