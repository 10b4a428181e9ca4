import { hasLargeImage } from '../../../../src/services/indexing/reading/largeImages.js';
import { createTestAdapters } from '../../../support/testLibrary.js';

async function searchContent(content) {
  const { fileStore } = createTestAdapters();
  await fileStore.appendBytes('manual.pdf', Buffer.from(content));
  return hasLargeImage(fileStore, 'manual.pdf');
}

test.each([
  ['a scan', '<</Subtype/Image/Width 1700/Height 400>>', true],
  ['an icon', '<</Subtype/Image/Width 64/Height 64>>', false],
  ['an image whose size is an indirect reference', '<</Subtype/Image/Width 12 0 R/Height 13 0 R>>', true],
  ['only a font', '<</Widths [600 600]/AvgWidth 600/CapHeight 700>>', false],
])('decides on a PDF with %s', async (_description, content, expectedResult) => {
  expect(await searchContent(content)).toBe(expectedResult);
});

test('finds a dimension that spans two chunks', async () => {
  expect(await searchContent(`${' '.repeat(32 * 1024 - 9)}/Width 1700`)).toBe(true);
});
