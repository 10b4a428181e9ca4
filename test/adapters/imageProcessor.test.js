import { ImageManipulator } from 'expo-image-manipulator';
import { createImageProcessor } from '../../src/adapters/imageProcessor.js';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(size) {
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/out.jpg' })),
  };
  const manipulator = {
    resize: jest.fn(),
    rotate: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => image,
  };
  ImageManipulator.manipulate.mockReturnValue(manipulator);
  const fileStore = { importFile: jest.fn() };
  const saveImage = (rotation = 0) =>
    createImageProcessor(fileStore).saveImage('file:///in.heic', 'files/page.jpg', {
      rotation,
      maxDimension: 2400,
    });
  return { image, manipulator, fileStore, saveImage };
}

test('scales the longer side down to maxDimension', async () => {
  const { manipulator, saveImage } = mockImage({ width: 3000, height: 4000 });

  await saveImage();

  expect(manipulator.resize).toHaveBeenCalledWith({ width: 1800, height: 2400 });
});

test('does not enlarge a small image', async () => {
  const { manipulator, saveImage } = mockImage({ width: 300, height: 400 });

  await saveImage();

  expect(manipulator.resize).not.toHaveBeenCalled();
});

test('stores the turned JPEG at outputPath', async () => {
  const { manipulator, fileStore, saveImage } = mockImage({ width: 300, height: 400 });

  await saveImage(90);

  expect(manipulator.rotate).toHaveBeenCalledWith(90);
  expect(fileStore.importFile).toHaveBeenCalledWith('file:///cache/out.jpg', 'files/page.jpg');
});

test('stores the engine’s flattened JPEG at outputPath', async () => {
  const fileStore = { appendBytes: jest.fn() };
  const engine = { flattenImage: async () => '/9j/' };

  await createImageProcessor(fileStore, engine).flattenImage('in.png', 'page.jpg', { maxDimension: 2400 });

  expect(fileStore.appendBytes).toHaveBeenCalledWith('page.jpg', Uint8Array.of(0xff, 0xd8, 0xff));
});

test('releases its bitmaps when saving fails', async () => {
  const { image, manipulator, saveImage } = mockImage({ width: 300, height: 400 });
  image.saveAsync.mockRejectedValue(new Error('write failed'));

  await expect(saveImage()).rejects.toThrow('write failed');

  expect(image.release).toHaveBeenCalledTimes(2);
  expect(manipulator.release).toHaveBeenCalledTimes(1);
});
