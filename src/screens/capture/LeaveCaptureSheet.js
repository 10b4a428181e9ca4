import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/common/ActionSheet.js';
import { PaletteProvider } from '../../context/PaletteContext.js';

export function LeaveCaptureSheet({ isVisible, pageCount, onKeep, onDiscard, onClose }) {
  const { t } = useTranslation('capture');
  const actions = [
    {
      icon: 'content-save-outline',
      label: t('leave.keep'),
      description: t('leave.keepDescription'),
      onPress: onKeep,
    },
    {
      icon: 'trash-can-outline',
      label: t('leave.discard'),
      description: t('pageCount', { count: pageCount }),
      isDestructive: true,
      onPress: onDiscard,
    },
  ];
  return (
    <PaletteProvider scheme="dark">
      <ActionSheet isVisible={isVisible} title={t('leave.title')} actions={actions} onClose={onClose} />
    </PaletteProvider>
  );
}
