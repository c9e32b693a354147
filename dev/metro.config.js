const { getDefaultConfig } = require('expo/metro-config');
const { addSvgSupport } = require('../scripts/addSvgSupport');

const config = addSvgSupport(getDefaultConfig(__dirname));
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
