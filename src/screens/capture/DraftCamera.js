import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { showSuccessToast } from '../../components/common/feedback.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import {
  addCapturePage,
  discardCaptureDraft,
  finishCaptureDraft,
} from '../../services/capture/captureDraft.js';
import { retakeCapturePage } from '../../services/capture/capturePages.js';
import { MAX_PHOTO_PAGE_COUNT } from '../../services/manuals/limits.js';
import { SPACING } from '../../styles/tokens.js';
import { CameraLayout } from './CameraLayout.js';
import { LeaveCaptureSheet } from './LeaveCaptureSheet.js';
import { PagePreviewSheet } from './PagePreviewSheet.js';
import { PageStrip } from './PageStrip.js';
import { ShutterRow } from './ShutterRow.js';
import { SinglePhotoCamera } from './SinglePhotoCamera.js';
import { useCamera } from './useCamera.js';
import { usePageQueue } from './usePageQueue.js';

function MultiPhotoCamera({ draft, pages, remainingPageCount, pageQueue, onSelectPage, onExit }) {
  const { t } = useTranslation('capture');
  const context = useServiceContext();
  const camera = useCamera();
  const [isLeaveSheetVisible, setIsLeaveSheetVisible] = useState(false);
  const pageCount = pages.length + pageQueue.pendingCount;
  const availablePageCount = remainingPageCount - pageQueue.pendingCount;
  const isFull = availablePageCount <= 0;

  const pickPhotos = useAction(async () => {
    // A maxCount of 0 means no limit to the picker; addCapturePage then refuses the page with the reason.
    const photos = await context.filePicker.pickImages({ maxCount: Math.max(availablePageCount, 1) });
    photos.forEach(pageQueue.enqueuePhoto);
  });

  const finish = useAction(async () => {
    await pageQueue.waitUntilIdle();
    await finishCaptureDraft(context, draft, t('defaultTitle'));
    showSuccessToast(t('saved'));
    onExit();
  });

  async function discardPages() {
    await pageQueue.waitUntilIdle();
    await discardCaptureDraft(context, draft);
    onExit();
  }

  const doneButton = (
    <Button
      label={t('actions.done')}
      isBusy={finish.isRunning}
      isDisabled={pageCount === 0}
      onPress={finish.run}
      style={styles.doneButton}
    />
  );

  return (
    <>
      <CameraLayout
        camera={camera}
        title={pages.length === 0 ? t('camera.noPages') : t('pageCount', { count: pages.length })}
        hint={isFull ? t('camera.limitHint', { maxCount: MAX_PHOTO_PAGE_COUNT }) : t('camera.hint')}
        onClose={pageCount === 0 ? onExit : () => setIsLeaveSheetVisible(true)}
        onPickPhotos={pickPhotos.run}
      >
        {(pageCount > 0 || !camera.isUnavailable) && (
          <>
            <PageStrip pages={pages} pendingCount={pageQueue.pendingCount} onSelectPage={onSelectPage} />
            {camera.isUnavailable ? (
              <View style={styles.doneRow}>{doneButton}</View>
            ) : (
              <ShutterRow
                camera={camera}
                isDisabled={isFull || finish.isRunning}
                onTakePhoto={() => pageQueue.enqueuePhoto(camera.takePhoto())}
                onPickPhotos={pickPhotos.run}
              >
                {doneButton}
              </ShutterRow>
            )}
          </>
        )}
      </CameraLayout>
      <LeaveCaptureSheet
        isVisible={isLeaveSheetVisible}
        pageCount={pageCount}
        onKeep={onExit}
        onDiscard={discardPages}
        onClose={() => setIsLeaveSheetVisible(false)}
      />
    </>
  );
}

/** The camera for a draft's pages, with the preview and the retake of one page. */
export function DraftCamera({ reloadDraft, ...props }) {
  const { draft, pages } = props;
  const { t } = useTranslation('capture');
  const context = useServiceContext();
  const pageQueue = usePageQueue(async (uri) => {
    await addCapturePage(context, draft, uri);
    // The photo counts as pending until `pages` holds it; otherwise Done would be disabled in between.
    await reloadDraft();
  });
  const [previewPageId, setPreviewPageId] = useState(null);
  const [retakePage, setRetakePage] = useState(null);
  const endRetake = () => setRetakePage(null);
  // Android's back button leaves the retake, not the whole capture.
  usePreventRemove(retakePage !== null, endRetake);

  async function saveRetake(uri) {
    await retakeCapturePage(context, retakePage.id, uri);
    endRetake();
  }

  return (
    <>
      {retakePage ? (
        <SinglePhotoCamera
          title={t('retake.title', { pageNumber: retakePage.pageNumber })}
          hint={t('retake.hint')}
          closeLabel={t('retake.cancel')}
          onPhoto={saveRetake}
          onClose={endRetake}
        />
      ) : (
        <MultiPhotoCamera {...props} pageQueue={pageQueue} onSelectPage={setPreviewPageId} />
      )}
      <PagePreviewSheet
        pages={pages}
        pageId={previewPageId}
        onRetake={setRetakePage}
        onClose={() => setPreviewPageId(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  doneButton: { minWidth: 80 },
  doneRow: { paddingHorizontal: SPACING.screen },
});
