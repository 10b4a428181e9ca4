import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../../components/common/Card.js';
import { copyText } from '../../components/common/feedback.js';
import { Icon } from '../../components/common/Icon.js';
import { SectionHeader } from '../../components/common/SectionHeader.js';
import { StyledText } from '../../components/common/StyledText.js';
import { Touchable } from '../../components/common/Touchable.js';
import { formatDate } from '../../locales/formatters.js';
import { SPACING } from '../../styles/tokens.js';

function Fact({ label, value, variant = 'rowTitle' }) {
  return (
    <View style={styles.fact}>
      <StyledText variant="label" color="textSecondary">
        {label}
      </StyledText>
      <StyledText variant={variant}>{value}</StyledText>
    </View>
  );
}

function CopyableFact({ label, value }) {
  const { t } = useTranslation('products');
  return (
    <Touchable
      label={t('detail.copyFact', { label, value })}
      onPress={() => copyText(value)}
      style={styles.row}
    >
      <Fact label={label} value={value} />
      <Icon name="content-copy" color="textSecondary" />
    </Touchable>
  );
}

export function DetailsSection({ product: { model, serial, purchaseDate, notes } }) {
  const { t } = useTranslation('products');
  if (!model && !serial && !purchaseDate && !notes) return null;
  return (
    <>
      <SectionHeader title={t('detail.details')} />
      <RowCard>
        {serial && <CopyableFact label={t('fields.serial')} value={serial} />}
        {model && <CopyableFact label={t('fields.model')} value={model} />}
        {purchaseDate && <Fact label={t('fields.purchaseDate')} value={formatDate(purchaseDate)} />}
        {notes && <Fact label={t('fields.notes')} value={notes} variant="body" />}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingEnd: SPACING.tiny,
  },
  fact: { flexShrink: 1, paddingHorizontal: 2, paddingVertical: SPACING.card },
});
