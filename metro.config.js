const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// pdf.js's character maps, fonts and image decoders ship as assets; see src/adapters/pdf/dataFiles.js.
config.resolver.assetExts.push('bcmap', 'pfb', 'wasm');

module.exports = config;
