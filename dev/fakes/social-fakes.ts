import type { CoreFakes } from './core-fakes'
import type { SocialDependencies } from '@/platform/social-dependencies'
import { pick } from 'es-toolkit/object/pick'
import { createFakeBluetoothDiscovery } from './fake-bluetooth-discovery'
import { createFakeIdentityProviders } from './fake-identity-providers'
import { createFakePermission } from './fake-permission'
import { createFakeSecureStore } from './fake-secure-store'
import { createFakeVoicePlayer, createFakeVoiceRecorder } from './fake-voice'

export type SocialFakeEnvironment = Pick<SocialDependencies, 'server' | 'AppleSignInButton' | 'QrScanner'>

export function createSocialFakes(coreFakes: CoreFakes, environment: SocialFakeEnvironment) {
  const { clock, connectivity, keyValueStore, photoPicker } = coreFakes
  return {
    ...pick(environment, ['server', 'AppleSignInButton', 'QrScanner']),
    ...createFakeIdentityProviders({ server: environment.server, connectivity }),
    secureStore: createFakeSecureStore(keyValueStore),
    camera: photoPicker.cameraPermission,
    bluetoothDiscovery: createFakeBluetoothDiscovery(),
    voiceRecorder: createFakeVoiceRecorder(clock, createFakePermission(keyValueStore, 'microphone')),
    voicePlayer: createFakeVoicePlayer(clock),
  }
}
