import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ActionSheet } from '../../components/common/ActionSheet.js';
import { Button } from '../../components/common/Button.js';
import { Card, RowCard } from '../../components/common/Card.js';
import { ConfirmSheet } from '../../components/common/ConfirmSheet.js';
import { playSuccessHaptic } from '../../components/common/feedback.js';
import { ListRow } from '../../components/common/ListRow.js';
import { SectionHeader } from '../../components/common/SectionHeader.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { listErrorCodes } from '../../services/answers/errorCodeAnswer.js';
import { importManualFile } from '../../services/manuals/importManualFile.js';
import { deleteManual, listProductManuals } from '../../services/manuals/manuals.js';
import { createManualSearchUrl } from '../../services/products/manualSearchUrl.js';
import { LinkSheet } from './LinkSheet.js';
import { ManualRow } from './ManualRow.js';
import { MANUAL_SOURCE_ICONS, pickAnyFile } from './manualSources.js';

function NoManualCard({ product }) {
  const { t } = useTranslation('products');
  const search = useAction(() =>
    Linking.openURL(createManualSearchUrl(product, t('manuals.searchKeywords'))),
  );
  return (
    <Card style={{ paddingTop: 2, gap: 2 }}>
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
  const { data: manuals } = useServiceQuery(listProductManuals, [productId], { topics: ['manuals'] });
  const { data: codes = [] } = useServiceQuery(listErrorCodes, [productId], { topics: ['index', 'manuals'] });
  const [openSheet, setOpenSheet] = useState(null);
  const [removedManualId, setRemovedManualId] = useState(null);

  async function importFile() {
    const file = await pickAnyFile(context);
    if (!file) return;
    await importManualFile(context, { productId, file });
    playSuccessHaptic();
  }

  const sourceHandlers = {
    photos: () => navigation.navigate('PageCapture', { productId }),
    file: importFile,
    link: () => setOpenSheet('link'),
  };

  return (
    <>
      <SectionHeader
        title={t('manuals.title')}
        addLabel={t('manuals.add')}
        onAdd={() => setOpenSheet('sources')}
      />
      {manuals?.length === 0 && <NoManualCard product={product} />}
      {manuals?.length > 0 && (
        <RowCard>
          {manuals.map((manual) => (
            <ManualRow key={manual.id} manual={manual} onRemove={() => setRemovedManualId(manual.id)} />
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
        isVisible={removedManualId !== null}
        icon="trash-can-outline"
        title={t('manuals.removeTitle')}
        message={t('manuals.removeMessage')}
        confirmLabel={t('actions.delete')}
        isDestructive
        onConfirm={() => deleteManual(context, removedManualId)}
        onClose={() => setRemovedManualId(null)}
      />
    </>
  );
}
