import type { ExpoConfig } from 'expo/config'
import { version } from '../package.json'
import { USAGE_DESCRIPTIONS } from './usage-descriptions'

export const APP_ID = 'app.daykeel'

// Both stores reject an upload whose build number is not higher than the previous one.
const BUILD_NUMBER = 3

export const coreConfig: ExpoConfig = {
  name: 'Daykeel',
  slug: 'daykeel',
  scheme: 'daykeel',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  locales: { en: { ios: USAGE_DESCRIPTIONS.en }, es: { ios: USAGE_DESCRIPTIONS.es } },
  ios: {
    bundleIdentifier: APP_ID,
    deploymentTarget: '17.4',
    buildNumber: String(BUILD_NUMBER),
    infoPlist: USAGE_DESCRIPTIONS.en,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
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
    'expo-image-picker',
    'expo-local-authentication',
    'expo-sqlite',
    'expo-background-task',
    ['expo-calendar', { remindersPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-notifications', { icon: './src/assets/notification-icon.png', color: '#2563EB' }],
    ['expo-splash-screen', { image: './src/assets/icon-foreground.png', imageWidth: 220, backgroundColor: '#09090B' }],
    ['expo-build-properties', {
      android: { minSdkVersion: 26 },
      // An app that is built with Xcode 27 terminates at launch without the scene life cycle.
      ios: { enableSceneSupport: true },
    }],
  ],
  experiments: { reactCompiler: true },
}
