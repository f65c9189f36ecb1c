import type { ExpoConfig } from 'expo/config';

const GREEN = '#1F7A1F';

const config: ExpoConfig = {
  name: 'Fieldfare',
  slug: 'fieldfare',
  scheme: 'fieldfare',
  version: '1.0.0',
  userInterfaceStyle: 'light',
  icon: './src/assets/icon.png',
  ios: { bundleIdentifier: 'app.fieldfare', supportsTablet: true },
  android: {
    package: 'app.fieldfare',
    adaptiveIcon: { foregroundImage: './src/assets/mark.png', backgroundColor: GREEN },
  },
  web: { output: 'single', favicon: './src/assets/icon.png', themeColor: GREEN },
  plugins: [
    ['expo-splash-screen', { image: './src/assets/mark.png', imageWidth: 240, backgroundColor: GREEN }],
    './platform/phone/config/storage-cap.cjs',
  ],
};

export default config;
