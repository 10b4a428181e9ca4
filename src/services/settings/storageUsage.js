import { selectProducts } from '../../database/products.js';
import { selectReferencedFiles } from '../../database/referencedFiles.js';
import { selectDatabaseByteCount, selectManualOwners } from '../../database/storageUsage.js';
import { getManualCacheDirectory, resolveLibraryPath } from '../library/paths.js';
import { createYieldControl } from '../yieldControl.js';

export const STORAGE_KINDS = ['manuals', 'photos', 'search', 'previews'];

const STORAGE_KIND_BY_FILE_KIND = {
  manualFile: 'manuals',
  pageImage: 'manuals',
  capturePage: 'manuals',
  productPhoto: 'photos',
  receipt: 'photos',
};

async function listPreviewFiles(context) {
  const files = [];
  for (const { manualId, productId } of await selectManualOwners(context.database)) {
    const directory = getManualCacheDirectory(context, manualId);
    for (const { name } of await context.fileStore.listDirectory(directory)) {
      files.push({ kind: 'previews', productId, path: `${directory}/${name}` });
    }
  }
  return files;
}

async function listStoredFiles(context) {
  const referencedFiles = (await selectReferencedFiles(context.database)).map((file) => ({
    kind: STORAGE_KIND_BY_FILE_KIND[file.kind],
    productId: file.productId,
    path: resolveLibraryPath(context, file.path),
  }));
  return [...referencedFiles, ...(await listPreviewFiles(context))];
}

function createEmptyUsage() {
  return { totalBytes: 0, bytesByKind: Object.fromEntries(STORAGE_KINDS.map((kind) => [kind, 0])) };
}

function addBytes(usage, kind, byteCount) {
  usage.totalBytes += byteCount;
  usage.bytesByKind[kind] += byteCount;
}

/**
 * Returns { totalBytes, bytesByKind, availableBytes, products }. `products` holds { product, totalBytes,
 * bytesByKind }, largest first. The database is shared, so it counts toward no product.
 */
export async function measureStorageUsage(context) {
  const products = await selectProducts(context.database);
  const usageByProductId = new Map(
    products.map((product) => [product.id, { product, ...createEmptyUsage() }]),
  );
  const libraryUsage = createEmptyUsage();
  addBytes(libraryUsage, 'search', await selectDatabaseByteCount(context.database));
  const yieldControl = createYieldControl();

  for (const { kind, productId, path } of await listStoredFiles(context)) {
    const byteCount = (await context.fileStore.getFileSize(path)) ?? 0;
    addBytes(libraryUsage, kind, byteCount);
    if (usageByProductId.has(productId)) addBytes(usageByProductId.get(productId), kind, byteCount);
    await yieldControl();
  }
  return {
    ...libraryUsage,
    availableBytes: await context.fileStore.getAvailableBytes(),
    products: [...usageByProductId.values()].sort((first, second) => second.totalBytes - first.totalBytes),
  };
}
