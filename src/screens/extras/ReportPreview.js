import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProductIcon } from '../../components/cards/ProductIcon.js';
import { IconTile } from '../../components/common/IconTile.js';
import { usePalette } from '../../context/PaletteContext.js';
import { useToday } from '../../context/ServiceContext.js';
import { formatDate, joinDetails } from '../../locales/formatters.js';
import { computeReportTotals } from '../../services/extras/homeReport.js';
import { formatModelName } from '../../services/extras/productSelection.js';
import { groupProductsByRoom } from '../../services/products/productSearch.js';
import { computeWarrantyStatus } from '../../services/reminders/schedule.js';
import { RADII, SPACING } from '../../styles/tokens.js';
import { BlankLine, PreviewText } from './PreviewParts.js';

const ROW_INDEXES = [0, 1, 2];
const PHOTO_SIZE = 24;
const WARRANTY_COLORS = { active: 'statusSuccess', ending: 'statusWarning', expired: 'textSecondary' };

function ProductSummary({ product }) {
  const { t } = useTranslation('extras');
  const warranty = computeWarrantyStatus(product, useToday());
  return (
    <>
      <ProductIcon product={product} size={PHOTO_SIZE} />
      <View style={styles.texts}>
        <PreviewText size={8.5} isStrong>
          {product.name}
        </PreviewText>
        <PreviewText size={7}>{joinDetails(formatModelName(product), product.serial)}</PreviewText>
      </View>
      {warranty && (
        <PreviewText size={6.5} isStrong color={WARRANTY_COLORS[warranty.status]}>
          {t(`report.warranty.${warranty.status}`)}
        </PreviewText>
      )}
    </>
  );
}

function BlankSummary() {
  return (
    <>
      <IconTile icon="home-outline" size={PHOTO_SIZE} />
      <View style={styles.texts}>
        <BlankLine width="45%" />
        <BlankLine width="70%" />
      </View>
    </>
  );
}

export function ReportPreview({ products }) {
  const { t } = useTranslation('extras');
  const palette = usePalette();
  const today = useToday();
  const orderedProducts = groupProductsByRoom(products).flatMap((room) => room.products);
  const boxStyle = [styles.box, { borderColor: palette.outline }];
  return (
    <>
      <LinearGradient
        colors={palette.bannerGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.cover}
      >
        <PreviewText size={13} isStrong color="onAccent">
          {t('home_report.title')}
        </PreviewText>
        <PreviewText size={7} color="onAccent">
          {t('report.subtitle', { date: formatDate(today) })}
        </PreviewText>
      </LinearGradient>
      <View style={styles.totals}>
        {Object.entries(computeReportTotals(products, today)).map(([name, count]) => (
          <View key={name} style={[boxStyle, styles.total]}>
            <PreviewText size={10} isStrong color="textAccent">
              {count}
            </PreviewText>
            <PreviewText size={6.5}>{t(`report.totals.${name}`)}</PreviewText>
          </View>
        ))}
      </View>
      {ROW_INDEXES.map((index) => (
        <View key={index} style={[boxStyle, styles.row]}>
          {orderedProducts[index] ? <ProductSummary product={orderedProducts[index]} /> : <BlankSummary />}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { padding: SPACING.small, borderRadius: RADII.page },
  totals: { flexDirection: 'row', gap: SPACING.tiny },
  box: { paddingHorizontal: SPACING.tiny + 2, paddingVertical: 3, borderWidth: 1, borderRadius: RADII.page },
  total: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny + 2 },
  texts: { flex: 1 },
});
