import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { joinDetails } from '../../locales/formatters.js';
import { listCaptureDrafts } from '../../services/capture/captureDraft.js';

/** Offers to continue each interrupted capture of `productId`, or of any product if it is omitted. */
export function CaptureDraftNotice({ productId = null }) {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const { data: drafts = [] } = useServiceQuery(listCaptureDrafts, [productId], {
    topics: ['capture', 'products'],
  });
  return drafts.map((draft) => (
    <Notice
      key={draft.manualId ?? draft.productId}
      icon="camera-outline"
      title={t('draft.title')}
      message={joinDetails(
        productId === null && draft.productName,
        t('pageCount', { count: draft.pageCount }),
      )}
      actionLabel={t('draft.resume')}
      onAction={() =>
        navigation.navigate('PageCapture', { productId: draft.productId, manualId: draft.manualId })
      }
    />
  ));
}
