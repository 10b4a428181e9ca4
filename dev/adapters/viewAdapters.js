import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { drawSamplePhoto } from '../sample/drawSamplePhoto.js';
import { createFakeCameraPermission } from '../standIns/cameraPermission.js';

/** A browser has no native PDF view, so the preview always shows the rendered page images. */
function PdfView({ fallback }) {
  return fallback;
}

/** Returns a camera that points at a drawn manual, whose page turns after each photo, or at a rating plate. */
function createCameraView(controls) {
  return function CameraView({ ref, isTorchOn, onReady, onError, style }) {
    const subject = useStore(controls, (state) => state.cameraSubject);
    const shotCount = useRef(0);
    const [shotIndex, setShotIndex] = useState(0);
    const uri = useMemo(() => drawSamplePhoto(subject, shotIndex), [subject, shotIndex]);

    useEffect(() => {
      if (controls.getState().cameraStatus === 'broken') onError();
      else onReady();
    }, [onReady, onError]);
    useImperativeHandle(ref, () => ({
      async takePhoto() {
        const photo = { uri: drawSamplePhoto(subject, shotCount.current) };
        shotCount.current += 1;
        setShotIndex(shotCount.current);
        return photo;
      },
    }));

    return (
      <View style={[style, styles.table, isTorchOn && styles.litTable]}>
        <Image source={{ uri }} resizeMode="contain" style={styles.subject} />
      </View>
    );
  };
}

export function createPreviewViewAdapters({ controls }) {
  return {
    PdfView,
    CameraView: createCameraView(controls),
    cameraPermission: createFakeCameraPermission(controls),
  };
}

const styles = StyleSheet.create({
  table: { paddingTop: 135, paddingBottom: 85, alignItems: 'center', backgroundColor: '#2e2721' },
  litTable: { backgroundColor: '#5a4c40' },
  subject: { flex: 1, width: '68%', transform: [{ rotate: '-1.5deg' }] },
});
