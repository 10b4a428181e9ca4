import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProductIcon } from '../../components/cards/ProductIcon.js';
import { Button } from '../../components/common/Button.js';
import { GradientBanner } from '../../components/common/GradientBanner.js';
import { Icon } from '../../components/common/Icon.js';
import { StyledText } from '../../components/common/StyledText.js';
import { Touchable } from '../../components/common/Touchable.js';
import { usePalette } from '../../context/PaletteContext.js';
import { joinDetails } from '../../locales/formatters.js';
import { openTab } from '../../navigation/openTab.js';
import { RADII, SPACING } from '../../styles/tokens.js';

export function ProductBanner({ product, onPressPhoto }) {
  const { t } = useTranslation('products');
  const palette = usePalette();
  const navigation = useNavigation();
  const details = joinDetails([product.brand, product.model].filter(Boolean).join(' '), product.room);
  return (
    <GradientBanner>
      <View style={styles.summary}>
        <Touchable label={t(product.photoPath ? 'photo.change' : 'photo.add')} onPress={onPressPhoto}>
          <ProductIcon product={product} tone="onBanner" size={64} />
          <View style={[styles.cameraBadge, { backgroundColor: palette.paper }]}>
            <Icon name="camera" color="textOnPaper" size={13} />
          </View>
        </Touchable>
        <View style={styles.texts}>
          <StyledText role="heading" variant="headline" color="onAccent">
            {product.name}
          </StyledText>
          {details !== '' && (
            <StyledText variant="caption" color="onAccent">
              {details}
            </StyledText>
          )}
        </View>
      </View>
      <Button
        label={t('detail.ask')}
        icon="message-text-outline"
        variant="bannerPrimary"
        isCompact
        onPress={() => openTab(navigation, 'Ask', { productId: product.id })}
      />
    </GradientBanner>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.card },
  texts: { flexGrow: 1, flexShrink: 1, minWidth: '50%' },
  cameraBadge: { position: 'absolute', end: -4, bottom: -4, padding: 5, borderRadius: RADII.pill },
});
