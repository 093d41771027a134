const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders.push(...['src', 'platform'].map((name) => path.join(__dirname, '..', name)));
// expo-sqlite runs in the browser as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
