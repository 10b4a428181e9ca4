import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

const DATA_DIRECTORIES = { cMapUrl: 'cmaps', standardFontDataUrl: 'standard_fonts', wasmUrl: 'wasm' };

/**
 * Returns one of pdf.js's data files as base64. The iOS WebView may not request them from file://,
 * so they are bundled as assets and passed over the bridge.
 */
export async function readDataFile(kind, fileName) {
  const requireAsset = require.context(
    '../../../node_modules/pdfjs-dist',
    true,
    /^\.\/(cmaps|standard_fonts|wasm)\/[^/]+\.(bcmap|pfb|ttf|wasm)$/,
  );
  const asset = Asset.fromModule(requireAsset(`./${DATA_DIRECTORIES[kind]}/${fileName}`));
  // On Android the local file is a copy in the cache, which the system or "Delete all data" can clear.
  if (asset.downloaded && !new File(asset.localUri).exists) asset.downloaded = false;
  await asset.downloadAsync();
  return new File(asset.localUri).base64();
}
