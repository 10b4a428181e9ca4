import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { createFilePicker } from '../../src/adapters/filePicker.js';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

const filePicker = createFilePicker();

test('gives null for a cancelled document picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickDocument({ mimeTypes: ['*/*'] })).toBeNull();
});

test('gives no images for a cancelled photo library', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickImages({ maxCount: 5 })).toEqual([]);
});

test('gives an empty name to a photo that has none', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a', fileName: null, fileSize: 3 }],
  });

  expect(await filePicker.pickImages({ maxCount: 1 })).toEqual([{ uri: 'file:///a', name: '', size: 3 }]);
});

test('reports a denied camera', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

  await expect(filePicker.takePhoto()).rejects.toMatchObject({ code: 'CAMERA_DENIED' });
});
