import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProductIcon } from '../../components/cards/ProductIcon.js';
import { Card } from '../../components/common/Card.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Screen } from '../../components/common/Screen.js';
import { StackHeader } from '../../components/common/ScreenHeader.js';
import { SectionHeader } from '../../components/common/SectionHeader.js';
import { QueryFallback } from '../../components/common/StateView.js';
import { StyledText } from '../../components/common/StyledText.js';
import { usePalette } from '../../context/PaletteContext.js';
import { formatBytes } from '../../locales/formatters.js';
import { STORAGE_KINDS } from '../../services/settings/storageUsage.js';
import { RADII, SPACING } from '../../styles/tokens.js';
import { RowCardList } from './RowCardList.js';
import { STORAGE_KIND_COLORS, StorageBar, useUsageDescription } from './StorageBar.js';
import { useStorageUsage } from './useStorageUsage.js';

function StorageSummary({ usage }) {
  const { t } = useTranslation('settings');
  const palette = usePalette();
  return (
    <Card>
      <View>
        <StyledText variant="title">{formatBytes(usage.totalBytes)}</StyledText>
        <StyledText variant="caption" color="textSecondary">
          {t('storage.available', { size: formatBytes(usage.availableBytes) })}
        </StyledText>
      </View>
      <StorageBar bytesByKind={usage.bytesByKind} />
      {STORAGE_KINDS.map((kind) => (
        <View key={kind} accessible style={styles.kind}>
          <View style={[styles.dot, { backgroundColor: palette[STORAGE_KIND_COLORS[kind]] }]} />
          <StyledText style={styles.kindTitle}>{t(`storage.kinds.${kind}.title`)}</StyledText>
          <StyledText variant="button">{formatBytes(usage.bytesByKind[kind])}</StyledText>
        </View>
      ))}
    </Card>
  );
}

function ProductUsageRow({ product, totalBytes, bytesByKind }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const describeUsage = useUsageDescription();
  return (
    <ListRow
      leading={<ProductIcon product={product} />}
      title={product.name}
      subtitle={totalBytes > 0 ? describeUsage(bytesByKind) : t('storage.noFiles')}
      badge={<StyledText variant="button">{formatBytes(totalBytes)}</StyledText>}
      onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
    />
  );
}

export function StorageScreen() {
  const { t } = useTranslation('settings');
  const query = useStorageUsage();
  const usage = query.data;
  return (
    <Screen header={<StackHeader title={t('storage.title')} />} isScrollable={!usage}>
      {usage ? (
        <RowCardList
          items={usage.products}
          getKey={({ product }) => product.id}
          renderRow={(productUsage) => <ProductUsageRow {...productUsage} />}
          header={
            <>
              <StorageSummary usage={usage} />
              <SectionHeader title={t('storage.byProduct')} />
              <StyledText variant="caption" color="textSecondary" style={styles.hint}>
                {t(usage.products.length > 0 ? 'storage.hint' : 'storage.noProducts')}
              </StyledText>
            </>
          }
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  kind: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  dot: { width: SPACING.gap, height: SPACING.gap, borderRadius: RADII.pill },
  kindTitle: { flex: 1 },
  hint: { marginTop: -SPACING.small, paddingHorizontal: SPACING.tiny },
});
