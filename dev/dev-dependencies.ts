import type { FakeDependencies } from './fakes/fake-dependencies'
import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { readDeviceLocale } from '@/platform/adapters/expo-device-locale'
import { computeSha256 } from '@/platform/adapters/expo-sha256'
import { createExpoScratchDatabase, openExpoSqlDriver } from '@/platform/adapters/expo-sql-driver'
import { createSystemClock } from '@/platform/adapters/system-clock'
import { SERVER_TIMEOUT_MS } from '@/platform/social-dependencies'
import { FakeDateTimePicker } from './fakes/fake-date-time-picker'
import { createFakeDependencies } from './fakes/fake-dependencies'
import { loadPersistentKeyValueStore } from './fakes/fake-key-value-store'
import { FakeAppleSignInButton, FakeQrScanner } from './fakes/fake-social-components'

/** dev/server.ts runs on the machine that serves the bundle. A phone has `hostUri`, and a browser has `location`. */
function getDevServerUrl(): string {
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location.hostname
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT}`
}

/** Fakes on the real SQLite driver, so that the dev entry's data and settings survive a reload. */
export async function createDevDependencies(): Promise<FakeDependencies> {
  const hasServer = Boolean(process.env.EXPO_PUBLIC_DEV_SERVER_PORT)
  return createFakeDependencies({
    openSqlDriver: () => openExpoSqlDriver('daykeel-dev.db'),
    scratchDatabase: createExpoScratchDatabase('daykeel-dev-scratch.db'),
    keyValueStore: await loadPersistentKeyValueStore(await openExpoSqlDriver('daykeel-dev-fakes.db')),
    clock: createSystemClock(),
    deviceLocale: readDeviceLocale(),
    generateId: randomUUID,
    computeSha256,
    server: { url: hasServer ? getDevServerUrl() : '', timeoutMs: SERVER_TIMEOUT_MS },
    DateTimePicker: FakeDateTimePicker,
    AppleSignInButton: FakeAppleSignInButton,
    QrScanner: FakeQrScanner,
  })
}
