import { createRecognitionPolicy } from '../../../../src/services/indexing/reading/recognitionPolicy.js';

const FULL_LAYER = { garbledLines: [], letterCount: 1500, isEmpty: false, mayBePartial: false };
const LAYER_WITH_GAP = { ...FULL_LAYER, hasSpaceForPicture: true };
const SPARSE_LAYER = { ...LAYER_WITH_GAP, letterCount: 200, mayBePartial: true };

function createPolicy(graphics, { hasLargeImage = false } = {}) {
  return createRecognitionPolicy({
    measurePageGraphics: async () => ({ imageCoverage: 0, outlineGlyphCount: 0, ...graphics }),
    hasLargeImage: async () => hasLargeImage,
  });
}

test.each([
  ['a logo', { imageCoverage: 0.05 }, null],
  ['a half-page image', { imageCoverage: 0.5 }, 'scanned'],
  ['a few icons', { outlineGlyphCount: 60 }, null],
  ['more outlines than letters', { outlineGlyphCount: 900 }, 'outlined'],
])('decides on a sparse page with %s', async (_description, graphics, expectedReason) => {
  expect(await createPolicy(graphics).findRecognitionReason(1, SPARSE_LAYER)).toBe(expectedReason);
});

test.each([
  ['a picture', { imageCoverage: 0.2 }, 'picture'],
  ['a background image', { imageCoverage: 1 }, null],
  ['a drawing', { outlineGlyphCount: 2000 }, null],
])('decides on a full page that has a gap and %s', async (_description, graphics, expectedReason) => {
  const policy = createPolicy(graphics, { hasLargeImage: true });

  expect(await policy.findRecognitionReason(1, LAYER_WITH_GAP)).toBe(expectedReason);
});

test('does not measure a full page of a PDF that has no large image', async () => {
  expect(await createPolicy({ imageCoverage: 0.2 }).findRecognitionReason(1, LAYER_WITH_GAP)).toBeNull();
});

test.each([
  [1, null],
  [2, 'outlined'],
])(
  'decides on a full page with outlines after %i pages of outlined text',
  async (pageCount, expectedReason) => {
    const policy = createPolicy({ outlineGlyphCount: 60 });
    for (let count = 0; count < pageCount; count += 1) policy.recordRecognition('outlined', 500);

    expect(await policy.findRecognitionReason(3, FULL_LAYER)).toBe(expectedReason);
  },
);

describe('after 12 short pages without graphics', () => {
  const CAPTION_LAYER = { ...SPARSE_LAYER, letterCount: 60 };
  let policy;

  beforeEach(async () => {
    const graphics = { imageCoverage: 0 };
    policy = createPolicy(graphics);
    for (let pageNumber = 1; pageNumber <= 12; pageNumber += 1)
      await policy.findRecognitionReason(pageNumber, SPARSE_LAYER);
    graphics.imageCoverage = 0.5;
  });

  test('does not measure another short page', async () => {
    expect(await policy.findRecognitionReason(13, SPARSE_LAYER)).toBeNull();
  });

  test('still finds a scan under a caption', async () => {
    expect(await policy.findRecognitionReason(13, CAPTION_LAYER)).toBe('scanned');
  });

  test('measures short pages again once a scan is found', async () => {
    await policy.findRecognitionReason(13, CAPTION_LAYER);

    expect(await policy.findRecognitionReason(14, SPARSE_LAYER)).toBe('scanned');
  });
});
