import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LibraryImage } from '../../components/cards/LibraryImage.js';
import { Button } from '../../components/common/Button.js';
import { ButtonRow } from '../../components/common/ButtonRow.js';
import { playSelectionHaptic } from '../../components/common/feedback.js';
import { Notice } from '../../components/common/Notice.js';
import { Sheet } from '../../components/common/Sheet.js';
import { StyledText } from '../../components/common/StyledText.js';
import { PaletteProvider } from '../../context/PaletteContext.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { describeError } from '../../locales/formatters.js';
import {
  deleteCapturePage,
  moveCapturePage,
  rotateCapturePage,
} from '../../services/capture/capturePages.js';
import { SPACING } from '../../styles/tokens.js';

// The title bar, the buttons and the safe areas take about this much; the photo gets the rest.
const CONTROLS_HEIGHT = 370;
const MIN_IMAGE_HEIGHT = 160;

function PagePreview({ page, isFirst, isLast, onRetake, onDeleted }) {
  const { t } = useTranslation('capture');
  const context = useServiceContext();
  const imageHeight = Math.max(useWindowDimensions().height - CONTROLS_HEIGHT, MIN_IMAGE_HEIGHT);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [error, setError] = useState(null);
  const edit = useAction(
    async (editPage) => {
      setError(null);
      await editPage();
      playSelectionHaptic();
    },
    { onError: setError },
  );
  const movePage = (offset) => edit.run(() => moveCapturePage(context, page.id, offset));
  const rotatePage = () => edit.run(() => rotateCapturePage(context, page.id));
  const deletePage = () => edit.run(() => deleteCapturePage(context, page.id).then(onDeleted));
  const buttonProps = { variant: 'secondary', isCompact: true };

  return (
    <>
      <LibraryImage
        path={page.imagePath}
        accessibilityLabel={t('preview.photo', { pageNumber: page.pageNumber })}
        contentFit="contain"
        style={{ height: imageHeight }}
      />
      {error && <Notice icon="alert-circle-outline" tone="error" message={describeError(error)} />}
      {isConfirmingDeletion ? (
        <View style={styles.actions}>
          <StyledText role="alert" variant="rowTitle" isCentered>
            {t('preview.deleteQuestion')}
          </StyledText>
          <Button isCompact variant="destructive" label={t('preview.deleteConfirm')} onPress={deletePage} />
          {/* Cancel takes the position of Delete, so that a double tap deletes nothing. */}
          <Button
            {...buttonProps}
            label={t('actions.cancel')}
            onPress={() => setIsConfirmingDeletion(false)}
          />
        </View>
      ) : (
        <View style={styles.actions}>
          <ButtonRow>
            <Button
              {...buttonProps}
              icon="page-previous-outline"
              label={t('preview.moveEarlier')}
              isDisabled={isFirst}
              onPress={() => movePage(-1)}
            />
            <Button
              {...buttonProps}
              icon="page-next-outline"
              label={t('preview.moveLater')}
              isDisabled={isLast}
              onPress={() => movePage(1)}
            />
            <Button {...buttonProps} icon="rotate-right" label={t('preview.rotate')} onPress={rotatePage} />
            <Button
              {...buttonProps}
              icon="camera-retake-outline"
              label={t('preview.retake')}
              onPress={onRetake}
            />
          </ButtonRow>
          <Button
            isCompact
            variant="destructiveSecondary"
            icon="trash-can-outline"
            label={t('actions.delete')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </View>
      )}
    </>
  );
}

/** Shows the page whose id is `pageId`, with buttons to move, rotate, retake and delete it. */
export function PagePreviewSheet({ pages, pageId, onRetake, onClose }) {
  const { t } = useTranslation('capture');
  const pageIndex = pages.findIndex(({ id }) => id === pageId);
  const page = pages[pageIndex];

  function startRetake() {
    onClose();
    onRetake(page);
  }

  if (!page) return null;
  return (
    <PaletteProvider scheme="dark">
      <Sheet isVisible title={t('preview.title', { pageNumber: page.pageNumber })} onClose={onClose}>
        <PagePreview
          page={page}
          isFirst={pageIndex === 0}
          isLast={pageIndex === pages.length - 1}
          onRetake={startRetake}
          onDeleted={onClose}
        />
      </Sheet>
    </PaletteProvider>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.small },
});
