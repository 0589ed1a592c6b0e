import type { ExpoConfig } from 'expo/config'
import { version } from '../package.json'

export const APP_ID = 'app.daykeel'

export const coreConfig: ExpoConfig = {
  name: 'Daykeel',
  slug: 'daykeel',
  scheme: 'daykeel',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './src/assets/icon-foreground.png',
      monochromeImage: './src/assets/icon-foreground.png',
      backgroundColor: '#09090B',
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-image',
    'expo-sqlite',
    'expo-background-task',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-notifications', { icon: './src/assets/notification-icon.png', color: '#2563EB' }],
    ['expo-image-picker', {
      photosPermission: 'Daykeel adds the photos you choose to your workouts and albums.',
      cameraPermission: 'Daykeel uses the camera for workout and album photos and to scan a friend’s QR code.',
    }],
    ['expo-splash-screen', { image: './src/assets/icon-foreground.png', imageWidth: 220, backgroundColor: '#09090B' }],
    ['expo-build-properties', { android: { minSdkVersion: 26 }, ios: { deploymentTarget: '17.4' } }],
  ],
  experiments: { reactCompiler: true },
}
