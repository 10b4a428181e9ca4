import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { LibraryImage } from '../../components/cards/LibraryImage.js';
import { ConfirmSheet } from '../../components/common/ConfirmSheet.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Screen } from '../../components/common/Screen.js';
import { StackHeader } from '../../components/common/ScreenHeader.js';
import { QueryFallback, StateView } from '../../components/common/StateView.js';
import { usePalette } from '../../context/PaletteContext.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { getLibraryFileUri } from '../../services/library/libraryFiles.js';
import { deleteReceipt, shareReceipt } from '../../services/products/receipts.js';
import { SPACING } from '../../styles/tokens.js';

const IMAGE_HEIGHT_SHARE = 0.75;

function ReceiptImage({ path, label }) {
  const { width, height } = useWindowDimensions();
  return (
    <ResumableZoom>
      <LibraryImage
        path={path}
        accessibilityLabel={label}
        contentFit="contain"
        style={{ width: width - 2 * SPACING.screen, height: height * IMAGE_HEIGHT_SHARE }}
      />
    </ResumableZoom>
  );
}

function ReceiptPdf({ path, label }) {
  const { t } = useTranslation('products');
  const { PdfView } = useServiceContext();
  const palette = usePalette();
  const [pageNumber, setPageNumber] = useState(1);
  const query = useServiceQuery(getLibraryFileUri, [path], { topics: [] });
  if (!query.data) return <QueryFallback query={query} />;
  return (
    <PdfView
      uri={query.data}
      pageNumber={pageNumber}
      onPageChange={setPageNumber}
      backgroundColor={palette.background}
      accessibilityLabel={label}
      fallback={
        <StateView
          icon="file-pdf-box"
          title={t('receipts.unviewableTitle')}
          message={t('receipts.unviewableMessage')}
        />
      }
    />
  );
}

export function ReceiptScreen({ route, navigation }) {
  const { t } = useTranslation('products');
  const context = useServiceContext();
  const { receipt } = route.params;
  const [isConfirming, setIsConfirming] = useState(false);
  const sharing = useAction(() => shareReceipt(context, receipt, t('receipts.fileName')));
  const title = t(`receipts.types.${receipt.fileType}`);
  const Content = receipt.fileType === 'image' ? ReceiptImage : ReceiptPdf;

  async function confirmDeletion() {
    await deleteReceipt(context, receipt);
    navigation.goBack();
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader title={title}>
          <IconButton icon="share-variant-outline" label={t('actions.share')} onPress={sharing.run} />
          <IconButton
            icon="trash-can-outline"
            label={t('receipts.delete')}
            onPress={() => setIsConfirming(true)}
          />
        </StackHeader>
      }
    >
      <Content path={receipt.filePath} label={title} />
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
