import type { SocialDependencies } from '@/platform/social-dependencies'
import { Platform } from 'react-native'
import { env } from '@/config/env'
import { SERVER_TIMEOUT_MS } from '@/platform/social-dependencies'
import { createAppleIdentityProvider, NativeAppleSignInButton } from './apple-sign-in'
import { createBleDiscovery } from './ble-discovery'
import { createCameraPermission } from './camera-permission'
import { CameraQrScanner } from './camera-qr-scanner'
import { createExpoSecureStore } from './expo-secure-store'
import { createExpoVoicePlayer } from './expo-voice-player'
import { createExpoVoiceRecorder } from './expo-voice-recorder'
import { createGoogleIdentityProvider } from './google-sign-in'

function createIdentityProviders(): SocialDependencies['identityProviders'] {
  const { EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: webClientId, EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: iosClientId } = env
  const isIos = Platform.OS === 'ios'
  return {
    apple: isIos ? createAppleIdentityProvider() : undefined,
    google: webClientId && (iosClientId || !isIos) ? createGoogleIdentityProvider({ webClientId, iosClientId }) : undefined,
  }
}

export function createSocialAdapters(): SocialDependencies {
  return {
    server: { url: env.EXPO_PUBLIC_SERVER_URL ?? '', timeoutMs: SERVER_TIMEOUT_MS },
    secureStore: createExpoSecureStore(),
    identityProviders: env.EXPO_PUBLIC_SERVER_URL ? createIdentityProviders() : {},
    AppleSignInButton: NativeAppleSignInButton,
    camera: createCameraPermission(),
    QrScanner: CameraQrScanner,
    bluetoothDiscovery: createBleDiscovery(),
    voiceRecorder: createExpoVoiceRecorder(),
    voicePlayer: createExpoVoicePlayer(),
  }
}
