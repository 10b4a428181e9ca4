import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { CameraView } from './CameraView.js';
import { PdfView } from './PdfView.js';

const cameraPermission = {
  isGranted: async () => (await Camera.getCameraPermissionsAsync()).granted,
  /** Prompts if the system still allows a prompt, and returns whether the permission is granted. */
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  openSettings,
};

export function createViewAdapters() {
  return { PdfView, CameraView, cameraPermission };
}
