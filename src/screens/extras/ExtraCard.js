import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Card } from '../../components/common/Card.js';
import { Notice } from '../../components/common/Notice.js';
import { Pill } from '../../components/common/Pill.js';
import { StyledText } from '../../components/common/StyledText.js';
import { SPACING } from '../../styles/tokens.js';
import { ExtraPreview } from './ExtraPreview.js';

const PURCHASE_NOTICES = {
  pending: { icon: 'clock-outline', tone: 'warning' },
  cancelled: { icon: 'information-outline', tone: 'accent' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
};

function PurchaseControls({ title, purchaseState, requestStatus, price, isPriceLoading, onPurchase }) {
  const { t } = useTranslation('extras');
  const status = purchaseState === 'pending' ? 'pending' : requestStatus;
  const notice = PURCHASE_NOTICES[status];

  function getButtonProps() {
    if (status === 'running') return { label: t('purchase.running'), isBusy: true };
    if (isPriceLoading)
      return { label: t('purchase.loading'), variant: 'secondary', isBusy: true, isDisabled: true };
    if (!price) return { label: t('purchase.unavailable'), variant: 'secondary', isDisabled: true };
    // The store does not report a declined approval, so a pending purchase can be started again.
    if (notice)
      return {
        label: t('purchase.retry', { price }),
        variant: status === 'pending' ? 'secondary' : 'primary',
      };
    return { label: t('purchase.unlock', { price }), icon: 'lock-open-variant-outline' };
  }

  const buttonProps = getButtonProps();
  return (
    <>
      {notice && (
        <Notice {...notice} title={t(`purchase.${status}.title`)} message={t(`purchase.${status}.message`)} />
      )}
      <Button {...buttonProps} accessibleLabel={`${title}: ${buttonProps.label}`} onPress={onPurchase} />
    </>
  );
}

export function ExtraCard({ extraId, products, onOpen, ...purchaseProps }) {
  const { t } = useTranslation('extras');
  const title = t(`${extraId}.title`);
  const isOwned = purchaseProps.purchaseState === 'owned';
  return (
    <Card>
      <ExtraPreview extraId={extraId} products={products} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <StyledText role="heading" variant="section" style={styles.title}>
            {title}
          </StyledText>
          {isOwned ? (
            <Pill label={t('purchase.owned')} icon="check" tone="success" />
          ) : (
            <Pill label={t('purchase.oneTime')} />
          )}
        </View>
        <StyledText color="textSecondary">{t(`${extraId}.description`)}</StyledText>
      </View>
      {isOwned ? (
        <Button label={t(`${extraId}.open`)} icon="file-pdf-box" onPress={onOpen} />
      ) : (
        <PurchaseControls {...purchaseProps} title={title} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.tiny },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.small,
  },
  title: { flexShrink: 1 },
});
