import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Icon } from '../../components/common/Icon.js';
import { usePalette } from '../../context/PaletteContext.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { buildLabels } from '../../services/extras/applianceLabels.js';
import { groupProductsByRoom } from '../../services/products/productSearch.js';
import { RADII, SPACING } from '../../styles/tokens.js';
import { BlankLine, PreviewText } from './PreviewParts.js';

const LABEL_INDEX_ROWS = [
  [0, 1, 2],
  [3, 4, 5],
];
const QR_CODE_SIZE = 58;

function MiniatureLabel({ label }) {
  const { t } = useTranslation('extras');
  const palette = usePalette();
  return (
    <View style={[styles.label, { borderColor: palette.paperLine }]}>
      <View style={styles.name}>
        {label ? (
          <PreviewText size={8} isStrong>
            {label.name}
          </PreviewText>
        ) : (
          <BlankLine width="60%" />
        )}
      </View>
      <View style={styles.code}>
        {label ? (
          <SvgXml xml={label.qrCodeSvg} width={QR_CODE_SIZE} height={QR_CODE_SIZE} />
        ) : (
          <Icon name="qrcode" color="outline" size={QR_CODE_SIZE - SPACING.small} />
        )}
      </View>
      <View style={[styles.hint, { backgroundColor: palette.accentTint }]}>
        <PreviewText size={5} isStrong color="textAccent">
          {t('labels.hint')}
        </PreviewText>
      </View>
    </View>
  );
}

export function LabelsPreview({ products }) {
  const visibleIds = groupProductsByRoom(products)
    .flatMap((room) => room.products.map((product) => product.id))
    .slice(0, LABEL_INDEX_ROWS.flat().length);
  const { data: labels } = useServiceQuery(buildLabels, [visibleIds], {
    topics: ['products'],
    keepsPreviousData: true,
  });
  return LABEL_INDEX_ROWS.map((indexes) => (
    <View key={indexes[0]} style={styles.row}>
      {indexes.map((index) => (
        <MiniatureLabel key={index} label={labels?.[index]} />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.tiny },
  label: { flex: 1, borderWidth: 1, borderStyle: 'dashed', borderRadius: RADII.page, overflow: 'hidden' },
  name: { alignItems: 'center', paddingTop: SPACING.tiny, paddingHorizontal: SPACING.tiny },
  code: { alignItems: 'center', justifyContent: 'center', height: QR_CODE_SIZE },
  hint: { alignItems: 'center', padding: 2 },
});
