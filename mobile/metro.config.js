const { getDefaultConfig } = require('expo/metro-config');
const { version } = require('../package.json');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
// The app's config is compiled into the web bundle, where Metro's cache would keep an old one.
config.cacheVersion = JSON.stringify([version, process.env.SENTRY_DSN]);

module.exports = config;
