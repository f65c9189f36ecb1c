import type { ExpoConfig } from 'expo/config';
import english from './platform/phone/config/en.json';

const GREEN = '#1F7A1F';
const MARK = './src/assets/mark.png';
const CONFIG = './platform/phone/config';

const config: ExpoConfig = {
  name: 'Fieldfare',
  slug: 'fieldfare',
  scheme: 'fieldfare',
  version: '1.1.0',
  userInterfaceStyle: 'light',
  icon: './src/assets/icon.png',
  locales: Object.fromEntries(['en', 'es', 'pt-BR'].map((language) => [language, `${CONFIG}/${language}.json`])),
  ios: { bundleIdentifier: 'app.fieldfare', supportsTablet: true },
  android: {
    package: 'app.fieldfare',
    adaptiveIcon: { foregroundImage: MARK, backgroundColor: GREEN },
    // A cloud backup would put the farm's records on a third party's servers.
    allowBackup: false,
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './src/assets/icon.png', themeColor: GREEN },
  plugins: [
    // Mods run last to first, and this one undoes something that expo-notifications does.
    `${CONFIG}/local-notifications-only.cjs`,
    `${CONFIG}/storage-cap.cjs`,
    `${CONFIG}/required-settings.cjs`,
    ['expo-splash-screen', { image: MARK, imageWidth: 240, backgroundColor: GREEN }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: english.ios.NSCameraUsageDescription,
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: MARK, color: GREEN }],
    'expo-background-task',
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
  ],
};

export default config;
