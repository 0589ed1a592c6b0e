import type { FakeEnvironment } from '@dev/fakes/core-fakes'
import type { FakeDependencies } from '@dev/fakes/fake-dependencies'
import type { DeviceLocale } from '@/platform/device-locale'
import type { ServiceContext } from '@/services/dependencies'
import { randomUUID } from 'node:crypto'
import { createFakeDependencies } from '@dev/fakes/fake-dependencies'
import { createMemoryKeyValueStore } from '@dev/fakes/fake-key-value-store'
import { toInstant } from '@/domain/date'
import { getServiceContext } from '@/services/start-up'
import { openBetterSqliteDriver } from './better-sqlite-driver'

/** Wednesday 13 January 2027, 10:00 local time. The fake clock stays here until a test moves it. */
export const TEST_NOW = toInstant('2027-01-13', 10 * 60)

export const TEST_LOCALE: DeviceLocale = {
  languageTag: 'en-GB',
  decimalSeparator: '.',
  currencyCode: 'EUR',
  weekStartsOn: 1,
  uses24HourClock: true,
}

/** A service context whose device interfaces expose the controls of their fakes. */
export type TestContext = ServiceContext & FakeDependencies & { dependencies: FakeDependencies }

export function createTestDependencies(overrides: Partial<FakeEnvironment> = {}): FakeDependencies {
  return createFakeDependencies({
    openSqlDriver: () => openBetterSqliteDriver(':memory:'),
    keyValueStore: createMemoryKeyValueStore(),
    clock: { getNow: () => TEST_NOW, subscribe: () => () => {} },
    deviceLocale: TEST_LOCALE,
    generateId: randomUUID,
    DateTimePicker: () => null,
    ...overrides,
  })
}

export async function openTestContext(dependencies: FakeDependencies): Promise<TestContext> {
  return { ...await getServiceContext(dependencies), ...dependencies, dependencies }
}

/** Services on fakes and a migrated in-memory SQLite database, without React. */
export function createTestContext(overrides?: Partial<FakeEnvironment>): Promise<TestContext> {
  return openTestContext(createTestDependencies(overrides))
}
