import type { ExpoConfig } from 'expo/config'

const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID

// Google returns to the app through a URL scheme, which is the client ID with its segments reversed.
const googlePlugins: [string, object][] = googleIosClientId
  ? [['@react-native-google-signin/google-signin', { iosUrlScheme: googleIosClientId.split('.').reverse().join('.') }]]
  : []

/** Sign-in, the server connection and the devices that friends and chat use. */
export const socialConfig: Partial<ExpoConfig> = {
  ios: { usesAppleSignIn: true },
  android: { permissions: ['android.permission.CAMERA', 'android.permission.BLUETOOTH_ADVERTISE'] },
  plugins: [
    'expo-apple-authentication',
    ...googlePlugins,
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-audio', { enableBackgroundPlayback: false }],
    ['react-native-ble-plx', { neverForLocation: true }],
    './app-config/plugins/without-ml-kit-uploads.ts',
  ],
}
