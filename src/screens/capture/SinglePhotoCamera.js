import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { CameraLayout } from './CameraLayout.js';
import { ShutterRow } from './ShutterRow.js';
import { useCamera } from './useCamera.js';

/** A camera screen that passes the URI of one photo, taken or picked, to `onPhoto`, which may be async. */
export function SinglePhotoCamera({ onPhoto, ...layoutProps }) {
  const { filePicker } = useServiceContext();
  const camera = useCamera();
  const submission = useAction(async (getPhoto) => {
    const photo = await getPhoto();
    if (photo) await onPhoto(photo.uri);
  });
  const pickPhoto = () => submission.run(async () => (await filePicker.pickImages({ maxCount: 1 }))[0]);

  return (
    <CameraLayout {...layoutProps} camera={camera} onPickPhotos={pickPhoto}>
      {!camera.isUnavailable && (
        <ShutterRow
          camera={camera}
          isBusy={submission.isRunning}
          onTakePhoto={() => submission.run(camera.takePhoto)}
          onPickPhotos={pickPhoto}
        />
      )}
    </CameraLayout>
  );
}
