import { createRecognitionPolicy } from '../../../../src/services/indexing/reading/recognitionPolicy.js';

const FULL_LAYER = { garbledLines: [], letterCount: 1500, isEmpty: false, mayBePartial: false };
const SPARSE_LAYER = { ...FULL_LAYER, letterCount: 200, mayBePartial: true };

const createPolicy = (graphics) =>
  createRecognitionPolicy(async () => ({ imageCoverage: 0, outlineGlyphCount: 0, ...graphics }));

test.each([
  ['a small picture', { imageCoverage: 0.1 }, null],
  ['a half-page image', { imageCoverage: 0.5 }, 'scanned'],
  ['a few icons', { outlineGlyphCount: 60 }, null],
  ['more outlines than letters', { outlineGlyphCount: 900 }, 'outlined'],
])('decides on a sparse page with %s', async (_description, graphics, expectedReason) => {
  expect(await createPolicy(graphics).findRecognitionReason(1, SPARSE_LAYER)).toBe(expectedReason);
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
