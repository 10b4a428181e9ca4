import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProductPickerSheet } from '../../components/cards/ProductPickerSheet.js';
import { Icon } from '../../components/common/Icon.js';
import { StyledText } from '../../components/common/StyledText.js';
import { Touchable } from '../../components/common/Touchable.js';
import { usePalette } from '../../context/PaletteContext.js';
import { getProductIconName } from '../../services/products/productIcons.js';
import { RADII, SIZES, SPACING } from '../../styles/tokens.js';

/** Shows the product that questions are about, and opens the picker. `product` is undefined for all products. */
export function ScopeButton({ product, onSelect }) {
  const { t } = useTranslation('ask');
  const palette = usePalette();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const name = product?.name ?? t('allProducts');
  return (
    <>
      <Touchable
        label={t('scope.label', { name })}
        onPress={() => setIsPickerVisible(true)}
        style={[styles.button, { backgroundColor: palette.accentTint }]}
      >
        <Icon name={product ? getProductIconName(product.name) : 'home-outline'} size={18} />
        <StyledText
          variant="button"
          color="textAccent"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          {name}
        </StyledText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <ProductPickerSheet
        isVisible={isPickerVisible}
        title={t('scope.title')}
        hasAllProductsOption
        selectedProductId={product?.id}
        onSelect={onSelect}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    maxWidth: '66%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.tile,
  },
  name: { flexShrink: 1 },
});
