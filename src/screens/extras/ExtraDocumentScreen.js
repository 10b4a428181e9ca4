import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button.js';
import { playSuccessHaptic } from '../../components/common/feedback.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Screen } from '../../components/common/Screen.js';
import { StackHeader } from '../../components/common/ScreenHeader.js';
import { QueryFallback, StateView } from '../../components/common/StateView.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { formatDate } from '../../locales/formatters.js';
import {
  createExtraDocument,
  getDefaultPaperSize,
  shareExtraDocument,
} from '../../services/extras/extraDocuments.js';
import { HOME_REPORT_ID } from '../../services/extras/extraIds.js';
import { DEFAULT_REPORT_CONTENTS } from '../../services/extras/homeReport.js';
import { listProducts } from '../../services/products/products.js';
import { PaperSizeOptions, ReportContentOptions } from './DocumentOptions.js';
import { ExtraPreview } from './ExtraPreview.js';
import { ProductChooser } from './ProductChooser.js';

function DocumentForm({ extraId, products }) {
  const { t, i18n } = useTranslation('extras');
  const navigation = useNavigation();
  const context = useServiceContext();
  const productIds = products.map((product) => product.id);
  const [chosenIds, setChosenIds] = useState(() => new Set(productIds));
  const [contents, setContents] = useState(DEFAULT_REPORT_CONTENTS);
  const [paperSize, setPaperSize] = useState(() => getDefaultPaperSize(context));
  const isAllChosen = chosenIds.size === products.length;

  const creation = useAction(async () => {
    const localization = { t, language: i18n.language, direction: i18n.dir(), formatDate };
    const options = { productIds: [...chosenIds], contents, paperSize, localization };
    const document = await createExtraDocument(context, extraId, options);
    // The user may have gone back while it was printing.
    if (!navigation.isFocused()) return;
    playSuccessHaptic();
    await shareExtraDocument(context, document);
  });

  const header = (
    <StackHeader
      title={t(`${extraId}.title`)}
      subtitle={t('chosenCount', { chosen: chosenIds.size, total: products.length })}
    >
      <IconButton
        label={t(isAllChosen ? 'chooseNone' : 'chooseAll')}
        icon={isAllChosen ? 'playlist-remove' : 'playlist-check'}
        onPress={() => setChosenIds(new Set(isAllChosen ? [] : productIds))}
      />
    </StackHeader>
  );
  const footer = (
    <Button
      label={t(creation.isRunning ? 'creating' : 'create')}
      icon="share-variant-outline"
      isBusy={creation.isRunning}
      onPress={creation.run}
    />
  );
  const listHeader = (
    <>
      <ExtraPreview extraId={extraId} products={products.filter((product) => chosenIds.has(product.id))} />
      <PaperSizeOptions paperSize={paperSize} onChange={setPaperSize} />
      {extraId === HOME_REPORT_ID && <ReportContentOptions contents={contents} onChange={setContents} />}
    </>
  );
  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <ProductChooser products={products} chosenIds={chosenIds} header={listHeader} onChange={setChosenIds} />
    </Screen>
  );
}

export function ExtraDocumentScreen({ route }) {
  const { extraId } = route.params;
  const { t } = useTranslation('extras');
  const navigation = useNavigation();
  const productsQuery = useServiceQuery(listProducts, [], { topics: ['products'] });
  const products = productsQuery.data;

  // The key starts the choice anew when "Save and add another" adds products behind this screen.
  if (products?.length > 0)
    return <DocumentForm key={products.length} extraId={extraId} products={products} />;
  return (
    <Screen header={<StackHeader title={t(`${extraId}.title`)} />}>
      {products ? (
        <StateView icon="home-plus-outline" title={t('empty.title')} message={t(`${extraId}.emptyMessage`)}>
          <Button label={t('empty.action')} icon="plus" onPress={() => navigation.navigate('ProductForm')} />
        </StateView>
      ) : (
        <QueryFallback query={productsQuery} />
      )}
    </Screen>
  );
}
