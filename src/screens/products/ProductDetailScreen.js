import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton.js';
import { Screen } from '../../components/common/Screen.js';
import { StackHeader } from '../../components/common/ScreenHeader.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { getProduct } from '../../services/products/products.js';
import { CaptureDraftNotice } from '../capture/CaptureDraftNotice.js';
import { MaintenanceSection } from '../reminders/MaintenanceSection.js';
import { WarrantyCard } from '../reminders/WarrantyCard.js';
import { DetailsSection } from './DetailsSection.js';
import { ManualsSection } from './ManualsSection.js';
import { MissingProductScreen } from './MissingProductScreen.js';
import { ProductBanner } from './ProductBanner.js';
import { ProductSheets } from './ProductSheets.js';
import { ReceiptsSection } from './ReceiptsSection.js';

export function ProductDetailScreen({ route, navigation }) {
  const { t } = useTranslation('products');
  const { productId } = route.params;
  const [openSheet, setOpenSheet] = useState(null);
  const query = useServiceQuery(getProduct, [productId], {
    topics: ['products'],
    // The product stays on screen from its deletion until the page has closed.
    isEnabled: openSheet !== 'delete',
  });
  const product = query.data;

  if (!product) return <MissingProductScreen query={query} />;
  return (
    <Screen
      header={
        <StackHeader>
          <IconButton
            icon="pencil-outline"
            label={t('form.editTitle')}
            onPress={() => navigation.navigate('ProductForm', { productId })}
          />
          <IconButton icon="dots-horizontal" label={t('actions.more')} onPress={() => setOpenSheet('menu')} />
        </StackHeader>
      }
    >
      <ProductBanner product={product} onPressPhoto={() => setOpenSheet('photo')} />
      <CaptureDraftNotice productId={productId} />
      <WarrantyCard product={product} />
      <ManualsSection product={product} />
      <MaintenanceSection product={product} />
      <ReceiptsSection product={product} />
      <DetailsSection product={product} />
      <ProductSheets product={product} openSheet={openSheet} onChangeSheet={setOpenSheet} />
    </Screen>
  );
}
