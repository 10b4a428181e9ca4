import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, RowCard } from '../../components/common/Card.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Pill } from '../../components/common/Pill.js';
import { ProgressBar } from '../../components/common/ProgressBar.js';
import { StyledText } from '../../components/common/StyledText.js';
import { useToday } from '../../context/ServiceContext.js';
import { formatDate } from '../../locales/formatters.js';
import { computeWarrantyStatus } from '../../services/reminders/schedule.js';
import { SPACING } from '../../styles/tokens.js';
import { KIND_ICONS } from './reminderLabels.js';

const STATUS_TONES = { active: 'success', ending: 'warning', expired: 'neutral' };

function formatStatus(t, { status, remainingDays }) {
  if (status !== 'ending') return t(`warranty.${status}`);
  return remainingDays === 0 ? t('warranty.endsToday') : t('warranty.endsInDays', { count: remainingDays });
}

function MissingWarrantyRow({ product }) {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const hint = product.warrantyMonths ? 'warranty.addPurchaseDate' : 'warranty.addDetails';
  return (
    <RowCard>
      <ListRow
        icon={KIND_ICONS.warranty}
        title={t(product.warrantyMonths === 0 ? 'warranty.none' : 'warranty.track')}
        subtitle={product.warrantyMonths === 0 ? null : t(hint)}
        onPress={() => navigation.navigate('ProductForm', { productId: product.id })}
      />
    </RowCard>
  );
}

export function WarrantyCard({ product }) {
  const { t } = useTranslation('reminders');
  const warranty = computeWarrantyStatus(product, useToday());
  if (!warranty) return <MissingWarrantyRow product={product} />;

  const isExpired = warranty.status === 'expired';
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <StyledText role="heading" variant="rowTitle">
          {t('warranty.title')}
        </StyledText>
        <Pill tone={STATUS_TONES[warranty.status]} label={formatStatus(t, warranty)} />
      </View>
      <ProgressBar
        fraction={warranty.elapsedFraction}
        label={t('warranty.progress')}
        color={isExpired ? 'textSecondary' : 'accentFill'}
      />
      <View style={styles.row}>
        <StyledText variant="caption" color="textSecondary">
          {t('warranty.purchaseDate', { date: formatDate(product.purchaseDate) })}
        </StyledText>
        <StyledText variant="caption" color="textSecondary">
          {t(isExpired ? 'warranty.pastEndDate' : 'warranty.endDate', { date: formatDate(warranty.endDate) })}
        </StyledText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
});
