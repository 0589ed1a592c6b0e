import type { FakeEnvironment } from '@dev/fakes/core-fakes'
import type { FakeDependencies } from '@dev/fakes/fake-dependencies'
import type { SocialFakeEnvironment } from '@dev/fakes/social-fakes'
import type { DeviceLocale } from '@/platform/device-locale'
import type { ServiceContext } from '@/services/dependencies'
import { createHash, randomUUID } from 'node:crypto'
import { createFakeDependencies } from '@dev/fakes/fake-dependencies'
import { createMemoryKeyValueStore } from '@dev/fakes/fake-key-value-store'
import { toInstant } from '@/domain/date'
import { SERVER_TIMEOUT_MS } from '@/platform/social-dependencies'
import { getServiceContext } from '@/services/start-up'
import { createBetterSqliteScratchDatabase } from './better-sqlite-driver'
import { openTemplateInMemory } from './database-template'

/** Wednesday 13 January 2027, 10:00 local time. The fake clock stays here until a test moves it. */
export const TEST_NOW = toInstant('2027-01-13', 10 * 60)

export const TEST_LOCALE: DeviceLocale = {
  languageTag: 'en-GB',
  decimalSeparator: '.',
  currencyCode: 'EUR',
  measurementSystem: 'metric',
  weekStartsOn: 1,
  uses24HourClock: true,
}

/** A service context whose device interfaces expose the controls of their fakes. */
export type TestContext = ServiceContext & FakeDependencies & { dependencies: FakeDependencies }

export type EnvironmentOverrides = Partial<FakeEnvironment & SocialFakeEnvironment>

export function createTestDependencies(overrides: EnvironmentOverrides = {}): FakeDependencies {
  return createFakeDependencies({
    openSqlDriver: openTemplateInMemory,
    scratchDatabase: createBetterSqliteScratchDatabase(),
    keyValueStore: createMemoryKeyValueStore(),
    clock: { getNow: () => TEST_NOW, subscribe: () => () => {} },
    deviceLocale: TEST_LOCALE,
    generateId: randomUUID,
    computeSha256: async bytes => createHash('sha256').update(bytes).digest('hex'),
    server: { url: '', timeoutMs: SERVER_TIMEOUT_MS },
    DateTimePicker: () => null,
    AppleSignInButton: () => null,
    QrScanner: () => null,
    ...overrides,
  })
}

export async function openTestContext(dependencies: FakeDependencies): Promise<TestContext> {
  return { ...await getServiceContext(dependencies), ...dependencies, dependencies }
}

/** Services on fakes and a migrated in-memory SQLite database, without React. */
export function createTestContext(overrides?: EnvironmentOverrides): Promise<TestContext> {
  return openTestContext(createTestDependencies(overrides))
}
