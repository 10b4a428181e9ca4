import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/common/Card.js';
import { ConfirmSheet } from '../../components/common/ConfirmSheet.js';
import { showSuccessToast } from '../../components/common/feedback.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Notice } from '../../components/common/Notice.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { deleteAllData } from '../../services/settings/deleteAllData.js';

export function DeleteAllDataCard() {
  const { t } = useTranslation('settings');
  const context = useServiceContext();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion() {
    await deleteAllData(context);
    showSuccessToast(t('deleteAll.done'));
  }

  return (
    <>
      <RowCard>
        <ListRow
          icon="trash-can-outline"
          tone="error"
          title={t('deleteAll.action')}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </RowCard>
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        icon="trash-can-outline"
        title={t('deleteAll.title')}
        message={t('deleteAll.message')}
        confirmLabel={t('deleteAll.confirm')}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      >
        <Notice icon="information-outline" message={t('deleteAll.kept')} />
      </ConfirmSheet>
    </>
  );
}
