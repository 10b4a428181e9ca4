import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen.js';
import { StackHeader } from '../../components/common/ScreenHeader.js';
import { QueryFallback, StateView } from '../../components/common/StateView.js';

/** Shown while a getProduct query has no product: it is loading, has failed, or the product was deleted. */
export function MissingProductScreen({ query }) {
  const { t } = useTranslation('products');
  return (
    <Screen header={<StackHeader />}>
      {query.data === null ? (
        <StateView icon="package-variant-remove" title={t('errors.PRODUCT_NOT_FOUND')} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
