import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LibraryImage } from '../../components/cards/LibraryImage.js';
import { ActionSheet } from '../../components/common/ActionSheet.js';
import { RowCard } from '../../components/common/Card.js';
import { showSuccessToast } from '../../components/common/feedback.js';
import { getTileShape, IconTile } from '../../components/common/IconTile.js';
import { ListRow } from '../../components/common/ListRow.js';
import { SectionHeader } from '../../components/common/SectionHeader.js';
import { QueryFallback } from '../../components/common/StateView.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { formatDate } from '../../locales/formatters.js';
import { addReceipt, listReceipts } from '../../services/products/receipts.js';
import { SIZES } from '../../styles/tokens.js';
import { createImageActions, pickAnyFile } from './filePicking.js';

function ReceiptRow({ receipt, productName }) {
  const { t } = useTranslation('products');
  const navigation = useNavigation();
  return (
    <ListRow
      leading={
        receipt.fileType === 'image' ? (
          <LibraryImage path={receipt.filePath} style={getTileShape(SIZES.tile)} />
        ) : (
          <IconTile icon="file-pdf-box" />
        )
      }
      title={t(`receipts.types.${receipt.fileType}`)}
      subtitle={t('receipts.added', { date: formatDate(receipt.createdAt) })}
      onPress={() => navigation.navigate('Receipt', { receipt, productName })}
    />
  );
}

export function ReceiptsSection({ product }) {
  const { t } = useTranslation('products');
  const context = useServiceContext();
  const productId = product.id;
  const receiptsQuery = useServiceQuery(listReceipts, [productId], { topics: ['products'] });
  const receipts = receiptsQuery.data;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function saveReceipt(file) {
    await addReceipt(context, { productId, file });
    showSuccessToast(t('receipts.saved'));
  }

  async function importReceipt() {
    const file = await pickAnyFile(context);
    if (file) await saveReceipt(file);
  }

  return (
    <>
      <SectionHeader
        title={t('receipts.title')}
        addLabel={t('receipts.add')}
        onAdd={() => setIsSheetVisible(true)}
      />
      {receiptsQuery.isError && <QueryFallback query={receiptsQuery} />}
      {receipts && (
        <RowCard>
          {receipts.length === 0 && (
            <ListRow
              icon="receipt-text-outline"
              title={t('receipts.emptyTitle')}
              subtitle={t('receipts.emptyMessage')}
              onPress={() => setIsSheetVisible(true)}
            />
          )}
          {receipts.map((receipt) => (
            <ReceiptRow key={receipt.id} receipt={receipt} productName={product.name} />
          ))}
        </RowCard>
      )}
      <ActionSheet
        isVisible={isSheetVisible}
        title={t('receipts.addTitle')}
        actions={[
          ...createImageActions(context, saveReceipt),
          { icon: 'file-pdf-box', label: t('sources.file'), onPress: importReceipt },
        ]}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
