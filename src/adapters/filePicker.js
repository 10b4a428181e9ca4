import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { AppError } from '../services/errors.js';

function getPickedImages({ canceled, assets }) {
  if (canceled) return [];
  return assets.map((asset) => ({ uri: asset.uri, name: asset.fileName ?? '', size: asset.fileSize }));
}

async function pickDocument({ mimeTypes }) {
  const { canceled, assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
  if (canceled) return null;
  const [{ uri, name, size, lastModified }] = assets;
  return { uri, name, size, lastModified };
}

async function pickImages({ maxCount }) {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  return getPickedImages(result);
}

async function takePhoto() {
  const { granted, status } = await requestCameraPermissionsAsync();
  if (!granted) throw new AppError('CAMERA_DENIED', `camera permission status is ${status}`);
  return getPickedImages(await launchCameraAsync({ mediaTypes: ['images'] }))[0] ?? null;
}

/** Each picked file is { uri, name, size }. A cancel gives null, or no images. */
export function createFilePicker() {
  return { pickDocument, pickImages, takePhoto };
}
