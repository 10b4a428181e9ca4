import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { showSuccessToast } from '../../components/common/feedback.js';
import { Screen } from '../../components/common/Screen.js';
import { StackHeader } from '../../components/common/ScreenHeader.js';
import { QueryFallback } from '../../components/common/StateView.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { getCaptureDraft } from '../../services/capture/captureDraft.js';
import { retakeManualPage } from '../../services/capture/capturePages.js';
import { DraftCamera } from './DraftCamera.js';
import { SinglePhotoCamera } from './SinglePhotoCamera.js';

function ManualPageRetake({ manualId, pageNumber, onExit }) {
  const { t } = useTranslation('capture');
  const context = useServiceContext();

  async function savePhoto(uri) {
    await retakeManualPage(context, { manualId, pageNumber, uri });
    showSuccessToast(t('retake.done', { pageNumber }));
    onExit();
  }

  return (
    <SinglePhotoCamera
      title={t('retake.title', { pageNumber })}
      hint={t('retake.hint')}
      onPhoto={savePhoto}
      onClose={onExit}
    />
  );
}

function DraftCapture({ draft, onExit }) {
  const draftQuery = useServiceQuery(getCaptureDraft, [draft], { topics: ['capture'] });
  if (draftQuery.data)
    return (
      <DraftCamera draft={draft} {...draftQuery.data} reloadDraft={draftQuery.refetch} onExit={onExit} />
    );
  return (
    <Screen header={<StackHeader hasCloseIcon />}>
      <QueryFallback query={draftQuery} />
    </Screen>
  );
}

/** Photographs a new manual for `productId`, more pages for `manualId`, or its page `replacePageNumber` again. */
export function PageCaptureScreen({ route, navigation }) {
  const { productId, manualId = null, replacePageNumber } = route.params;

  // The previous screen's toast would cover the thumbnails.
  useEffect(() => {
    Toast.hide();
  }, []);

  // A save can end after the user has already gone back.
  function exitScreen() {
    if (navigation.isFocused()) navigation.goBack();
  }

  if (replacePageNumber)
    return <ManualPageRetake manualId={manualId} pageNumber={replacePageNumber} onExit={exitScreen} />;
  return <DraftCapture draft={{ productId, manualId }} onExit={exitScreen} />;
}
