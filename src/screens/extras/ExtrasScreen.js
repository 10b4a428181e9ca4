import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button.js';
import { Notice } from '../../components/common/Notice.js';
import { Screen } from '../../components/common/Screen.js';
import { StackHeader } from '../../components/common/ScreenHeader.js';
import { QueryFallback } from '../../components/common/StateView.js';
import { StyledText } from '../../components/common/StyledText.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { getPurchaseStates } from '../../services/extras/entitlements.js';
import { EXTRA_IDS } from '../../services/extras/extraIds.js';
import { loadStorePrices } from '../../services/extras/purchases.js';
import { listProducts } from '../../services/products/products.js';
import { ExtraCard } from './ExtraCard.js';
import { RESTORE_TARGET, usePurchaseActions } from './usePurchaseActions.js';

const RESTORE_NOTICES = {
  restored: { icon: 'check-circle-outline', tone: 'success' },
  nothingToRestore: { icon: 'information-outline', tone: 'accent' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
};

function RestoreSection({ status, onRestore }) {
  const { t } = useTranslation('extras');
  const notice = RESTORE_NOTICES[status];
  return (
    <>
      {notice && (
        <Notice {...notice} title={t(`restore.${status}.title`)} message={t(`restore.${status}.message`)} />
      )}
      <Button
        label={t('restore.action')}
        icon="restore"
        variant="text"
        isBusy={status === 'running'}
        onPress={onRestore}
      />
    </>
  );
}

export function ExtrasScreen() {
  const { t } = useTranslation('extras');
  const navigation = useNavigation();
  const statesQuery = useServiceQuery(getPurchaseStates, [], { topics: ['entitlements'] });
  const productsQuery = useServiceQuery(listProducts, [], { topics: ['products'] });
  const pricesQuery = useServiceQuery(loadStorePrices, [], { topics: [] });
  const { startRequest, getStatus } = usePurchaseActions();
  const header = <StackHeader title={t('title')} />;

  const incompleteQuery = [statesQuery, productsQuery].find((query) => !query.data);
  if (incompleteQuery) {
    return (
      <Screen header={header}>
        <QueryFallback query={incompleteQuery} />
      </Screen>
    );
  }

  const hasLockedExtra = EXTRA_IDS.some((extraId) => statesQuery.data[extraId] !== 'owned');
  return (
    <Screen header={header}>
      <StyledText color="textSecondary">{t('introduction')}</StyledText>
      {pricesQuery.isError && hasLockedExtra && (
        <Notice
          icon="store-off-outline"
          tone="warning"
          title={t('storeUnavailable.title')}
          message={t('storeUnavailable.message')}
          actionLabel={t('actions.retry')}
          onAction={pricesQuery.refetch}
        />
      )}
      {EXTRA_IDS.map((extraId) => (
        <ExtraCard
          key={extraId}
          extraId={extraId}
          products={productsQuery.data}
          purchaseState={statesQuery.data[extraId]}
          requestStatus={getStatus(extraId)}
          price={pricesQuery.data?.[extraId]}
          isPriceLoading={pricesQuery.isFetching}
          onPurchase={() => startRequest(extraId)}
          onOpen={() => navigation.navigate('ExtraDocument', { extraId })}
        />
      ))}
      <RestoreSection status={getStatus(RESTORE_TARGET)} onRestore={() => startRequest(RESTORE_TARGET)} />
    </Screen>
  );
}
