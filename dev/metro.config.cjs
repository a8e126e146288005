// The dev app talks to the server beside it, whatever addresses a release is being built for.
delete process.env.API_URL;
delete process.env.APP_URL;

// With the app's own Metro and Babel settings, the two builds share one cache.
module.exports = require('../mobile/metro.config.js');
