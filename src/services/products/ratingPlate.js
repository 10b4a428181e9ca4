import { createTemporaryPath } from '../library/paths.js';
import { convertImage } from '../manuals/images.js';
import { withTemporaryFile } from '../manuals/temporaryFile.js';
import { listProducts } from './products.js';
import { APPLIANCE_BRANDS } from './ratingPlateBrands.js';
import { parseRatingPlate } from './ratingPlateParser.js';

// A plate on the edge of a door is often photographed sideways.
const ROTATIONS = [0, 90, 270, 180];

function recognizePhoto(context, uri, rotation) {
  return withTemporaryFile(context, 'jpg', async (path) => {
    await convertImage(context, uri, path, { rotation });
    return context.textRecognizer.recognizeText(path);
  });
}

/** Moves a photo from the system's cache to the temporary directory, which start-up empties. Returns its URI. */
export async function importPlatePhoto(context, uri) {
  const path = createTemporaryPath(context, 'plate.jpg');
  await context.fileStore.importFile(uri, path);
  return context.fileStore.getFileUri(path);
}

/** Returns { brand, model, serial } from the photo at `uri`, or null if it shows none. Keeps no image. */
export async function scanRatingPlate(context, uri) {
  const ownedBrands = (await listProducts(context)).map((product) => product.brand).filter(Boolean);
  const knownBrands = [...new Set([...ownedBrands, ...APPLIANCE_BRANDS])];
  const label = { brand: null, model: null, serial: null };
  // Each rotation is a fresh reading, which can supply a field that the earlier ones missed.
  for (const rotation of ROTATIONS) {
    const reading = parseRatingPlate(await recognizePhoto(context, uri, rotation), knownBrands);
    for (const field of Object.keys(label)) label[field] ??= reading[field];
    if (label.model && label.serial) break;
  }
  return Object.values(label).some(Boolean) ? label : null;
}
