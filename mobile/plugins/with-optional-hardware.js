const { withAndroidManifest } = require('expo/config-plugins');

const { replacing } = require('./replacing');

const OPTIONAL = ['camera', 'camera.autofocus', 'nfc.hce'].map((name) => ({
  $: { 'android:name': `android.hardware.${name}`, 'android:required': 'false' },
}));

/** Google Play reads the camera permission as a need for a rear camera, which a door tablet may lack. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest['uses-feature'] = OPTIONAL.reduce(replacing, manifest['uses-feature']);
    return mod;
  });
