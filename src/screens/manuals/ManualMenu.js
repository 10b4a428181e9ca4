import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/common/ActionSheet.js';
import { ConfirmSheet } from '../../components/common/ConfirmSheet.js';
import { showSuccessToast } from '../../components/common/feedback.js';
import { IconButton } from '../../components/common/IconButton.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { deleteManual, shareManual } from '../../services/manuals/manuals.js';
import { RenameManualSheet } from './RenameManualSheet.js';

/** The "More options" button with its sheets. `onHideCitation` is given while a passage is outlined. */
export function ManualMenu({ manual, pageNumber, onHideCitation }) {
  const { t } = useTranslation('viewer');
  const navigation = useNavigation();
  const context = useServiceContext();
  const [visibleSheet, setVisibleSheet] = useState(null);
  const closeSheet = () => setVisibleSheet(null);
  const hasPhotos = manual.fileType === 'images';

  function openCapture(replacePageNumber) {
    navigation.navigate('PageCapture', {
      productId: manual.productId,
      manualId: manual.id,
      replacePageNumber,
    });
  }

  async function confirmDeletion() {
    await deleteManual(context, manual.id);
    showSuccessToast(t('deletion.done'));
    if (navigation.isFocused()) navigation.goBack();
  }

  const actions = [
    onHideCitation && { icon: 'marker-cancel', label: t('menu.hideCitation'), onPress: onHideCitation },
    hasPhotos && { icon: 'camera-plus-outline', label: t('menu.addPages'), onPress: () => openCapture() },
    hasPhotos && {
      icon: 'camera-retake-outline',
      label: t('menu.retakePage', { pageNumber }),
      onPress: () => openCapture(pageNumber),
    },
    { icon: 'pencil-outline', label: t('menu.rename'), onPress: () => setVisibleSheet('rename') },
    manual.fileType && {
      icon: 'share-variant-outline',
      label: t('menu.share'),
      onPress: () => shareManual(context, manual.id),
    },
    {
      icon: 'trash-can-outline',
      label: t('menu.delete'),
      isDestructive: true,
      onPress: () => setVisibleSheet('delete'),
    },
  ];

  return (
    <>
      <IconButton icon="dots-horizontal" label={t('actions.more')} onPress={() => setVisibleSheet('menu')} />
      <ActionSheet
        isVisible={visibleSheet === 'menu'}
        title={manual.title}
        actions={actions}
        onClose={closeSheet}
      />
      <RenameManualSheet isVisible={visibleSheet === 'rename'} manual={manual} onClose={closeSheet} />
      <ConfirmSheet
        isVisible={visibleSheet === 'delete'}
        icon="trash-can-outline"
        title={t('deletion.title')}
        message={t('deletion.message', { title: manual.title })}
        confirmLabel={t('actions.delete')}
        isDestructive
        onConfirm={confirmDeletion}
        onClose={closeSheet}
      />
    </>
  );
}
