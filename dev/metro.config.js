const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// The browser preview loads CanvasKit from the dev server.
config.resolver.assetExts.push('wasm');

module.exports = config;
