import { recognizeText } from 'rn-mlkit-ocr';
import { createTextRecognizer } from '../../src/adapters/textRecognizer.js';

jest.mock('rn-mlkit-ocr', () => ({ recognizeText: jest.fn() }));

const recognizer = createTextRecognizer({
  fileStore: { getFileUri: async (path) => `file:///data/${path}` },
  imageProcessor: { getImageSize: async () => ({ width: 1000, height: 2000 }) },
});

const createElement = (text, x) => ({ text, frame: { x, y: 200, width: 90, height: 20 } });

beforeEach(() => recognizeText.mockReset().mockResolvedValue({ text: '', blocks: [] }));

test('always names a script', async () => {
  await recognizer.recognizeText('page.jpg');

  expect(recognizeText).toHaveBeenCalledWith('file:///data/page.jpg', 'latin');
});

test('converts pixel frames to lines in page fractions', async () => {
  recognizeText.mockResolvedValue({
    blocks: [{ lines: [{ elements: [createElement('Drain', 100), createElement('blocked', 200)] }] }],
  });

  const { lines } = await recognizer.recognizeText('page.jpg');

  expect(lines).toEqual([{ text: 'Drain blocked', x: 0.1, y: 0.1, width: 0.19, height: 0.01 }]);
});

test('gives a confidence of 0 for an empty reply', async () => {
  expect(await recognizer.recognizeText('page.jpg')).toMatchObject({ text: '', confidence: 0, lines: [] });
});
