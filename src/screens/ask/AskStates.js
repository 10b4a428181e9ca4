import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ManualProgress } from '../../components/cards/ManualProgress.js';
import { ProductPickerSheet } from '../../components/cards/ProductPickerSheet.js';
import { Button } from '../../components/common/Button.js';
import { Card } from '../../components/common/Card.js';
import { Notice } from '../../components/common/Notice.js';
import { StateView } from '../../components/common/StateView.js';
import { StyledText } from '../../components/common/StyledText.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { joinDetails } from '../../locales/formatters.js';
import { getManual } from '../../services/manuals/manuals.js';
import { RADII, SPACING } from '../../styles/tokens.js';

/** A state in the place of the history, which scrolls on a small screen or above the keyboard. */
export function StatePane({ children }) {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.pane}>
      {children}
    </ScrollView>
  );
}

export function DeletedProductState({ onAskAllProducts }) {
  const { t } = useTranslation('ask');
  return (
    <StateView
      icon="tag-off-outline"
      tone="warning"
      title={t('deletedProduct.title')}
      message={t('deletedProduct.message')}
    >
      <Button label={t('deletedProduct.action')} onPress={onAskAllProducts} />
    </StateView>
  );
}

/** No manual in scope is ready or being read. `isCompact` is for below a history. */
export function NoManualsState({ product, products, manuals, isCompact }) {
  const { t } = useTranslation('ask');
  const navigation = useNavigation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openProduct = (productId) => navigation.navigate('ProductDetail', { productId });
  const failedManual = manuals.find((manual) => manual.status === 'failed');

  function getNextStep() {
    if (products.length === 0)
      return { name: 'addProduct', onPress: () => navigation.navigate('ProductForm') };
    if (failedManual) return { name: 'reviewManual', onPress: () => openProduct(failedManual.productId) };
    const onlyProduct = products.length === 1 ? products[0] : product;
    return {
      name: 'addManual',
      onPress: () => (onlyProduct ? openProduct(onlyProduct.id) : setIsPickerVisible(true)),
    };
  }

  const { name, onPress } = getNextStep();
  const label = t(`noManuals.${name}.action`);
  const stateProps = { icon: 'book-plus-outline', title: t('noManuals.title') };
  return (
    <>
      {isCompact ? (
        <Notice {...stateProps} actionLabel={label} onAction={onPress} />
      ) : (
        <StateView {...stateProps} message={t(`noManuals.${name}.message`)}>
          <Button label={label} onPress={onPress} />
        </StateView>
      )}
      <ProductPickerSheet
        isVisible={isPickerVisible}
        title={t('noManuals.pickProduct')}
        onSelect={openProduct}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

function ReadingCard({ manualId, title }) {
  const { data: manual } = useServiceQuery(getManual, [manualId], { topics: ['manuals'] });
  return (
    <Card style={styles.progress}>
      <StyledText variant="label" numberOfLines={1}>
        {title}
      </StyledText>
      {manual && <ManualProgress manual={manual} />}
    </Card>
  );
}

/** A manual in scope is still being read. `isCompact` is for above the composer. */
export function ReadingState({ manual, isCompact }) {
  const { t } = useTranslation('ask');
  if (isCompact)
    return <ReadingCard manualId={manual.id} title={t('reading.compact', { name: manual.productName })} />;
  return (
    <StateView
      icon="book-open-page-variant-outline"
      title={t('reading.title')}
      message={t('reading.message')}
    >
      <ReadingCard manualId={manual.id} title={joinDetails(manual.title, manual.productName)} />
    </StateView>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 0, paddingVertical: SPACING.gap, borderRadius: RADII.field },
  pane: { flexGrow: 1, paddingHorizontal: SPACING.screen },
});
