import { useEffect, useImperativeHandle } from 'react';
import { Text, View } from 'react-native';
import { createFakeCameraPermission } from '../../dev/standIns/cameraPermission.js';
import { AppError } from '../../src/services/errors.js';
import { createPickedImage } from '../support/testManuals.js';
import { CANNED_PAGE_TEXT } from './manualFakes.js';

function PdfView({ pageNumber, onPageChange, accessibilityLabel }) {
  return (
    <View aria-label={accessibilityLabel} onPageChange={onPageChange}>
      <Text>{`PDF page ${pageNumber}`}</Text>
    </View>
  );
}

/** Each shot photographs the next entry of `camera.nextPages`: a page's text, or null for a failed shot. */
function createCameraView(camera, controls) {
  async function takePhoto() {
    const page = camera.nextPages.length > 0 ? camera.nextPages.shift() : CANNED_PAGE_TEXT;
    if (page === null) throw new AppError('PHOTO_FAILED', 'the next page is null');
    return createPickedImage(page);
  }

  return function CameraView({ ref, isTorchOn, onReady, onError }) {
    useEffect(() => {
      if (controls.getState().cameraStatus === 'broken') onError();
      else onReady();
    }, [onReady, onError]);
    useImperativeHandle(ref, () => ({ takePhoto }));
    return <Text>{isTorchOn ? 'Viewfinder with torch' : 'Viewfinder'}</Text>;
  };
}

/** Tests drive the fake camera through `camera`. */
export function createViewFakes({ controls }) {
  const camera = { nextPages: [] };
  return {
    PdfView,
    CameraView: createCameraView(camera, controls),
    cameraPermission: createFakeCameraPermission(controls),
    camera,
  };
}
