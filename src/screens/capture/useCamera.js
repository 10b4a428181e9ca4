import { useCallback, useRef, useState } from 'react';
import { playSelectionHaptic } from '../../components/common/feedback.js';
import { useCameraPermission } from './useCameraPermission.js';

/**
 * Holds the camera's state. `status` is 'asking', 'denied', 'starting', 'ready' or 'failed', and
 * `viewProps` go to the CameraView adapter.
 */
export function useCamera() {
  const ref = useRef(null);
  const isGranted = useCameraPermission();
  const [viewStatus, setViewStatus] = useState('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const onReady = useCallback(() => setViewStatus('ready'), []);
  const onError = useCallback(() => setViewStatus('failed'), []);
  const permissionStatus = isGranted === null ? 'asking' : 'denied';
  const status = isGranted ? viewStatus : permissionStatus;

  return {
    status,
    isUnavailable: status === 'denied' || status === 'failed',
    viewProps: { ref, isTorchOn, onReady, onError },
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    restart: () => setViewStatus('starting'),
    takePhoto() {
      playSelectionHaptic();
      return ref.current.takePhoto();
    },
  };
}
