import type { ExpoConfig } from 'expo/config';
import { brand, night } from './constants/brand.json';
import privacyManifests from './constants/privacy-manifest.json';

/** Both stores want a higher number with every upload. */
const BUILD = 1;

const config: ExpoConfig = {
  name: 'Tallyshift',
  slug: 'tallyshift',
  scheme: 'tallyshift',
  version: '0.1.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: night,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: 'app.tallyshift',
    buildNumber: String(BUILD),
    supportsTablet: true,
    // The app signs taps, and leaves all encrypting to the system's HTTPS and keychain.
    config: { usesNonExemptEncryption: false },
    privacyManifests,
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Tallyshift reaches your workplace’s server on this network.',
    },
  },
  android: {
    package: 'app.tallyshift',
    versionCode: BUILD,
    // A sign-in, a tap key and a recorder's state each belong to one device.
    allowBackup: false,
    // Expo's template and libraries ask for these, and the app uses none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: brand,
    },
  },
  web: { output: 'single', favicon: './assets/images/mark.png', themeColor: night },
  plugins: [
    // The site map would be a screen outside the guard.
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/mark.png', imageWidth: 96, backgroundColor: night },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    // The app is in English, and Android would mirror it on a phone set to Arabic or Hebrew.
    ['expo-localization', { supportsRTL: false }],
    './plugins/with-optional-hardware',
    './plugins/with-door-nfc',
    ['./plugins/with-local-alerts', { icon: './assets/images/alert-icon.png', color: brand }],
    'expo-background-task',
    [
      'expo-camera',
      {
        cameraPermission: 'The recorder uses the camera to read clock-in codes.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: {
    // The server's address. A phone build needs it; a browser uses the page's own origin without it.
    apiUrl: process.env.API_URL,
    // Where an invite sends people for the app. Without it, to the browser app on the server.
    appUrl: process.env.APP_URL,
  },
};

export default config;
