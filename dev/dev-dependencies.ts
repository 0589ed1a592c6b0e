import type { FakeDependencies } from './fakes/fake-dependencies'
import { randomUUID } from 'expo-crypto'
import { readDeviceLocale } from '@/platform/adapters/expo-device-locale'
import { openExpoSqlDriver } from '@/platform/adapters/expo-sql-driver'
import { createSystemClock } from '@/platform/adapters/system-clock'
import { FakeDateTimePicker } from './fakes/fake-date-time-picker'
import { createFakeDependencies } from './fakes/fake-dependencies'
import { loadPersistentKeyValueStore } from './fakes/fake-key-value-store'

/** Fakes on the real SQLite driver, so that the dev entry's data and settings survive a reload. */
export async function createDevDependencies(): Promise<FakeDependencies> {
  return createFakeDependencies({
    openSqlDriver: () => openExpoSqlDriver('daykeel-dev.db'),
    keyValueStore: await loadPersistentKeyValueStore(await openExpoSqlDriver('daykeel-dev-fakes.db')),
    clock: createSystemClock(),
    deviceLocale: readDeviceLocale(),
    generateId: randomUUID,
    DateTimePicker: FakeDateTimePicker,
  })
}
