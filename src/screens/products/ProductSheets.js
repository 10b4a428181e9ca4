import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/common/ActionSheet.js';
import { ConfirmSheet } from '../../components/common/ConfirmSheet.js';
import { copyText, playSuccessHaptic, showSuccessToast } from '../../components/common/feedback.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { formatDate } from '../../locales/formatters.js';
import { removeProductPhoto, setProductPhoto } from '../../services/products/productPhoto.js';
import { deleteProduct } from '../../services/products/products.js';
import { computeWarrantyEndDate } from '../../services/reminders/schedule.js';
import { createImageActions } from './filePicking.js';

/** Returns what a warranty claim or a repairer asks for, one fact a line. */
function formatProductDetails(product, t) {
  const warrantyEndDate = computeWarrantyEndDate(product.purchaseDate, product.warrantyMonths);
  const facts = [
    [t('fields.brand'), product.brand],
    [t('fields.model'), product.model],
    [t('fields.serial'), product.serial],
    [t('fields.purchaseDate'), product.purchaseDate && formatDate(product.purchaseDate)],
    [t('detail.warrantyEnd'), warrantyEndDate && formatDate(warrantyEndDate)],
  ];
  return [product.name, ...facts.filter(([, value]) => value).map((fact) => fact.join(': '))].join('\n');
}

/** The sheets of the product page. `openSheet` is 'menu', 'photo', 'delete' or null. */
export function ProductSheets({ product, openSheet, onChangeSheet }) {
  const { t } = useTranslation('products');
  const context = useServiceContext();
  const navigation = useNavigation();
  const getSheetProps = (name) => ({ isVisible: openSheet === name, onClose: () => onChangeSheet(null) });

  async function savePhoto(file) {
    await setProductPhoto(context, product.id, file.uri);
    playSuccessHaptic();
  }

  async function confirmDeletion() {
    await deleteProduct(context, product.id);
    // The user may have gone back while the deletion waited for a page to be read.
    if (navigation.isFocused()) navigation.goBack();
    showSuccessToast(t('detail.deleted', { name: product.name }));
  }

  return (
    <>
      <ActionSheet
        {...getSheetProps('menu')}
        title={product.name}
        actions={[
          {
            icon: 'content-copy',
            label: t('detail.copyDetails'),
            description: t('detail.copyDetailsHint'),
            onPress: () => copyText(formatProductDetails(product, t)),
          },
          {
            icon: 'trash-can-outline',
            label: t('detail.delete'),
            isDestructive: true,
            onPress: () => onChangeSheet('delete'),
          },
        ]}
      />
      <ActionSheet
        {...getSheetProps('photo')}
        title={t('photo.title')}
        actions={[
          ...createImageActions(context, savePhoto),
          product.photoPath && {
            icon: 'trash-can-outline',
            label: t('photo.remove'),
            isDestructive: true,
            onPress: () => removeProductPhoto(context, product.id),
          },
        ]}
      />
      <ConfirmSheet
        {...getSheetProps('delete')}
        icon="trash-can-outline"
        title={t('detail.deleteTitle', { name: product.name })}
        message={t('detail.deleteMessage')}
        confirmLabel={t('actions.delete')}
        isDestructive
        onConfirm={confirmDeletion}
      />
    </>
  );
}
