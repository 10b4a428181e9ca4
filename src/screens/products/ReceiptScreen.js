import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button.js';
import { ConfirmSheet } from '../../components/common/ConfirmSheet.js';
import { showSuccessToast } from '../../components/common/feedback.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Screen } from '../../components/common/Screen.js';
import { StackHeader } from '../../components/common/ScreenHeader.js';
import { LoadingView, StateView } from '../../components/common/StateView.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { countReceiptPages, deleteReceipt, shareReceipt } from '../../services/products/receipts.js';
import { ReceiptPages } from './ReceiptPages.js';

export function ReceiptScreen({ route, navigation }) {
  const { t } = useTranslation('products');
  const context = useServiceContext();
  const { receipt, productName } = route.params;
  const pageCountQuery = useServiceQuery(countReceiptPages, [receipt], { topics: [] });
  const [isConfirming, setIsConfirming] = useState(false);
  const sharing = useAction(() =>
    shareReceipt(context, receipt, t('receipts.fileName', { name: productName })),
  );

  async function confirmDeletion() {
    await deleteReceipt(context, receipt);
    if (navigation.isFocused()) navigation.goBack();
    showSuccessToast(t('receipts.deleted'));
  }

  return (
    <Screen
      isScrollable={!pageCountQuery.isSuccess}
      header={
        <StackHeader title={t('receipts.screenTitle')} subtitle={productName}>
          <IconButton
            icon="trash-can-outline"
            label={t('receipts.delete')}
            onPress={() => setIsConfirming(true)}
          />
        </StackHeader>
      }
      footer={
        <Button
          label={t('receipts.share')}
          icon="share-variant-outline"
          isBusy={sharing.isRunning}
          onPress={sharing.run}
        />
      }
    >
      {pageCountQuery.isPending && <LoadingView />}
      {pageCountQuery.isError && (
        <StateView
          icon="file-pdf-box"
          title={t('receipts.unviewableTitle')}
          message={t('receipts.unviewableMessage')}
        />
      )}
      {pageCountQuery.isSuccess && <ReceiptPages receipt={receipt} pageCount={pageCountQuery.data} />}
      <ConfirmSheet
        isVisible={isConfirming}
        icon="trash-can-outline"
        title={t('receipts.deleteTitle')}
        message={t('receipts.deleteMessage')}
        confirmLabel={t('actions.delete')}
        isDestructive
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
