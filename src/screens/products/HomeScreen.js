import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IconButton } from '../../components/common/IconButton.js';
import { Pill } from '../../components/common/Pill.js';
import { Screen } from '../../components/common/Screen.js';
import { TabHeader } from '../../components/common/ScreenHeader.js';
import { QueryFallback } from '../../components/common/StateView.js';
import { usePalette } from '../../context/PaletteContext.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { listProducts } from '../../services/products/products.js';
import { RADII, SIZES, SPACING } from '../../styles/tokens.js';
import { EmptyHome } from './EmptyHome.js';
import { ProductList } from './ProductList.js';

// On a narrower screen, or with larger text, the pill would wrap under the title.
const MIN_WIDTH_FOR_PILL = 360;

export function HomeScreen({ navigation }) {
  const { t } = useTranslation('products');
  const palette = usePalette();
  const query = useServiceQuery(listProducts, [], { topics: ['products'] });
  const hasProducts = query.data?.length > 0;
  const { width, fontScale } = useWindowDimensions();
  const hasPill = hasProducts && width / fontScale >= MIN_WIDTH_FOR_PILL;
  const header = (
    <TabHeader title={t('home.title')}>
      {hasPill && <Pill label={t('home.onThisPhone')} icon="shield-check" tone="success" />}
    </TabHeader>
  );

  if (!hasProducts) {
    return <Screen header={header}>{query.data ? <EmptyHome /> : <QueryFallback query={query} />}</Screen>;
  }
  return (
    <Screen header={header} isScrollable={false}>
      <ProductList products={query.data} />
      <IconButton
        icon="plus"
        variant="filled"
        label={t('addProduct')}
        onPress={() => navigation.navigate('ProductForm')}
        style={[styles.addButton, { boxShadow: palette.floatingShadow }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  addButton: {
    position: 'absolute',
    end: SPACING.screen,
    bottom: SPACING.screen,
    width: SIZES.floatingButton,
    height: SIZES.floatingButton,
    borderRadius: RADII.button,
  },
});
