const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The QR decoder and a browser's fonts ship with the app.
config.resolver.assetExts.push('wasm', 'woff2');

// The web build has the app's configuration written into it, so a new address needs a new cache.
config.cacheVersion = JSON.stringify([process.env.API_URL, process.env.APP_URL]);

module.exports = config;
