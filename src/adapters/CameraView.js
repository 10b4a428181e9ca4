import { CameraView as ExpoCameraView } from 'expo-camera';
import PQueue from 'p-queue';
import { useImperativeHandle, useRef, useState } from 'react';
import { AppError } from '../services/errors.js';

const JPEG_QUALITY = 0.9;

async function takePicture(camera) {
  try {
    const { uri } = await camera.takePictureAsync({ quality: JPEG_QUALITY });
    return { uri };
  } catch (error) {
    throw new AppError('PHOTO_FAILED', `takePictureAsync failed: ${error.message}`, { cause: error });
  }
}

/** The rear camera. `ref.current.takePhoto()` resolves to { uri }, and calls resolve in order. */
export function CameraView({ ref, isTorchOn, onReady, onError, style }) {
  const cameraRef = useRef(null);
  // iOS rejects takePictureAsync while the previous call is in progress.
  const [shotQueue] = useState(() => new PQueue({ concurrency: 1 }));

  useImperativeHandle(ref, () => ({
    takePhoto: () => shotQueue.add(() => takePicture(cameraRef.current)),
  }));

  return (
    <ExpoCameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}
