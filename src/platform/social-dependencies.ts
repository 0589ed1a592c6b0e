import type { ProviderName } from '@contracts/auth'
import type { ComponentType } from 'react'
import type { BluetoothDiscovery } from './bluetooth-discovery'
import type { AppleSignInButtonProps, IdentityProvider } from './identity-provider'
import type { Permission } from './permission'
import type { SecureStore } from './secure-store'
import type { VoicePlayer, VoiceRecorder } from './voice'

export interface ServerSettings {
  url: string
  /** For a request, a connection attempt or an acknowledgement. */
  timeoutMs: number
}

export interface QrScannerProps {
  /** Called repeatedly while a code is in view. */
  onScan: (text: string) => void
  onError: (error: Error) => void
}

/** Sign-in, the server connection and the devices that friends and chat use. */
export interface SocialDependencies {
  server: ServerSettings
  secureStore: SecureStore
  /** The providers that this platform and build offer. */
  identityProviders: Partial<Record<ProviderName, IdentityProvider>>
  AppleSignInButton: ComponentType<AppleSignInButtonProps>
  camera: Permission
  /** Fills its parent. Needs the `camera` permission. */
  QrScanner: ComponentType<QrScannerProps>
  bluetoothDiscovery: BluetoothDiscovery
  voiceRecorder: VoiceRecorder
  voicePlayer: VoicePlayer
}

export const SERVER_TIMEOUT_MS = 10_000
