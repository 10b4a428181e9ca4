const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// pdf.js's character maps, fonts and image decoders ship as assets; see src/adapters/pdf/dataFiles.js.
config.resolver.assetExts.push('bcmap', 'pfb', 'wasm');
// Metro's cache is shared between checkouts, and a cached DOM component entry holds its checkout's path.
config.cacheVersion = __dirname;

module.exports = config;
