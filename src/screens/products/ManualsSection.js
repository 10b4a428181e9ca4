import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { ActionSheet } from '../../components/common/ActionSheet.js';
import { Button } from '../../components/common/Button.js';
import { Card, RowCard } from '../../components/common/Card.js';
import { ConfirmSheet } from '../../components/common/ConfirmSheet.js';
import { playSuccessHaptic } from '../../components/common/feedback.js';
import { ListRow } from '../../components/common/ListRow.js';
import { SectionHeader } from '../../components/common/SectionHeader.js';
import { QueryFallback } from '../../components/common/StateView.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { listErrorCodes } from '../../services/answers/errorCodeAnswer.js';
import { importManualFile } from '../../services/manuals/importManualFile.js';
import { deleteManual, listProductManuals } from '../../services/manuals/manuals.js';
import { createManualSearchUrl } from '../../services/products/manualSearchUrl.js';
import { FileCheckNotice } from './FileCheckNotice.js';
import { LinkSheet } from './LinkSheet.js';
import { ManualRow } from './ManualRow.js';
import { MANUAL_SOURCE_ICONS } from './manualSources.js';
import { useFileCheck } from './useFileCheck.js';

function NoManualCard({ product }) {
  const { t } = useTranslation('products');
  const search = useAction(() =>
    Linking.openURL(createManualSearchUrl(product, t('manuals.searchKeywords'))),
  );
  return (
    <Card style={styles.noManualCard}>
      <ListRow
        icon="book-search-outline"
        title={t('manuals.emptyTitle')}
        subtitle={t('manuals.emptyMessage')}
      />
      <Button
        label={t('manuals.find')}
        icon="open-in-new"
        variant="secondary"
        isCompact
        onPress={search.run}
      />
    </Card>
  );
}

export function ManualsSection({ product }) {
  const { t } = useTranslation('products');
  const context = useServiceContext();
  const navigation = useNavigation();
  const productId = product.id;
  const manualsQuery = useServiceQuery(listProductManuals, [productId], { topics: ['manuals'] });
  const manuals = manualsQuery.data;
  const { data: codes = [] } = useServiceQuery(listErrorCodes, [productId], { topics: ['index', 'manuals'] });
  const [openSheet, setOpenSheet] = useState(null);
  const [manualIdToDelete, setManualIdToDelete] = useState(null);

  const fileCheck = useFileCheck(async (file) => {
    await importManualFile(context, { productId, file });
    playSuccessHaptic();
  });

  function openSources() {
    fileCheck.clearError();
    setOpenSheet('sources');
  }

  const sourceHandlers = {
    photos: () => navigation.navigate('PageCapture', { productId }),
    file: fileCheck.pickFile,
    link: () => setOpenSheet('link'),
  };

  return (
    <>
      <SectionHeader title={t('manuals.title')} addLabel={t('manuals.add')} onAdd={openSources} />
      <FileCheckNotice fileCheck={fileCheck} />
      {manualsQuery.isError && <QueryFallback query={manualsQuery} />}
      {manuals?.length === 0 && <NoManualCard product={product} />}
      {manuals?.length > 0 && (
        <RowCard>
          {manuals.map((manual) => (
            <ManualRow key={manual.id} manual={manual} onDelete={() => setManualIdToDelete(manual.id)} />
          ))}
          {codes.length > 0 && (
            <ListRow
              icon="alert-circle-outline"
              title={t('manuals.errorCodes')}
              subtitle={t('manuals.codeCount', { count: codes.length })}
              onPress={() => navigation.navigate('ErrorCodes', { productId })}
            />
          )}
        </RowCard>
      )}
      <ActionSheet
        isVisible={openSheet === 'sources'}
        title={t('manuals.addTitle')}
        actions={Object.entries(MANUAL_SOURCE_ICONS).map(([source, icon]) => ({
          icon,
          label: t(`sources.${source}`),
          description: t(`sources.descriptions.${source}`),
          onPress: sourceHandlers[source],
        }))}
        onClose={() => setOpenSheet(null)}
      />
      <LinkSheet productId={productId} isVisible={openSheet === 'link'} onClose={() => setOpenSheet(null)} />
      <ConfirmSheet
        isVisible={manualIdToDelete !== null}
        icon="trash-can-outline"
        title={t('manuals.deleteTitle')}
        message={t('manuals.deleteMessage')}
        confirmLabel={t('actions.delete')}
        isDestructive
        onConfirm={() => deleteManual(context, manualIdToDelete)}
        onClose={() => setManualIdToDelete(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  noManualCard: { paddingTop: 2, gap: 2 },
});
