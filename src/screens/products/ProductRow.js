import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ManualProgress } from '../../components/cards/ManualProgress.js';
import { ProductIcon } from '../../components/cards/ProductIcon.js';
import { ListRow } from '../../components/common/ListRow.js';
import { StyledText } from '../../components/common/StyledText.js';
import { joinDetails } from '../../locales/formatters.js';
import { ReminderBadge } from '../reminders/ReminderBadge.js';

export function ProductRow({ product, nextReminder, unreadyManuals }) {
  const { t } = useTranslation('products');
  const navigation = useNavigation();
  const activeManual = unreadyManuals.find((manual) => manual.status !== 'failed');
  const hasFailedManual = !activeManual && unreadyManuals.length > 0;
  return (
    <ListRow
      leading={<ProductIcon product={product} />}
      title={product.name}
      subtitle={joinDetails(product.brand, product.model)}
      badge={nextReminder && <ReminderBadge reminder={nextReminder} />}
      onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
    >
      {activeManual && <ManualProgress manual={activeManual} />}
      {hasFailedManual && (
        <StyledText variant="caption" color="statusError">
          {t('home.manualFailed')}
        </StyledText>
      )}
    </ListRow>
  );
}
