import { convertImage } from '../manuals/images.js';
import { withTemporaryFile } from '../manuals/temporaryFile.js';
import { listProducts } from './products.js';
import { APPLIANCE_BRANDS } from './ratingPlateBrands.js';
import { parseRatingPlate } from './ratingPlateParser.js';

// A plate on the edge of a door is often photographed sideways.
const ROTATIONS = [0, 90, 270, 180];

function recognizeLines(context, uri, rotation) {
  return withTemporaryFile(context, 'jpg', async (path) => {
    await convertImage(context, uri, path, { rotation });
    return (await context.textRecognizer.recognizeText(path)).lines;
  });
}

/** Returns { brand, model, serial } from the photo at `uri`, or null if it shows none. Keeps no image. */
export async function scanRatingPlate(context, uri) {
  const ownedBrands = (await listProducts(context)).map((product) => product.brand).filter(Boolean);
  const knownBrands = [...new Set([...ownedBrands, ...APPLIANCE_BRANDS])];
  let brandOnlyLabel = null;
  for (const rotation of ROTATIONS) {
    const label = parseRatingPlate(await recognizeLines(context, uri, rotation), knownBrands);
    if (label.model || label.serial) return label;
    if (label.brand) brandOnlyLabel ??= label;
  }
  return brandOnlyLabel;
}
