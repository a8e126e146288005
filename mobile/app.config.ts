import type { ExpoConfig } from 'expo/config';
import { brand, night } from './constants/brand.json';

const config: ExpoConfig = {
  name: 'Tallyshift',
  slug: 'tallyshift',
  scheme: 'tallyshift',
  version: '0.1.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: night,
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: 'app.tallyshift', supportsTablet: true },
  android: {
    package: 'app.tallyshift',
    // Expo's template and libraries ask for these, and the app uses none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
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
    'expo-localization',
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
